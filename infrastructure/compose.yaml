# One host. Only the gateway publishes ports.
name: nearish

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-application: &application
  <<: *service
  build:
    context: ../backend
    dockerfile: ../infrastructure/Dockerfile
  environment:
    PUBLIC_URL: ${PUBLIC_URL:?}
    SECRET_KEY: ${SECRET_KEY:?}
    EMAIL_HASH_KEY: ${EMAIL_HASH_KEY:-}
    DATABASE_URL: postgres://nearish:${POSTGRES_PASSWORD:?}@postgres:5432/nearish
    REDIS_URL: redis://redis:6379/0
    EMAIL_URL: ${EMAIL_URL:?}
    EMAIL_FROM:
    MAPBOX_ACCESS_TOKEN: ${MAPBOX_ACCESS_TOKEN:-}
    PROXY_COUNT: '1'
    S3_BUCKET: nearish
    S3_ENDPOINT_URL: http://storage:8333
    AWS_ACCESS_KEY_ID: nearish
    AWS_SECRET_ACCESS_KEY: ${STORAGE_SECRET_KEY:?}
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_healthy
    storage:
      condition: service_healthy
  read_only: true
  tmpfs: [/tmp]
  cap_drop: [ALL]
  # Longer than the server's 20 s for requests in flight.
  stop_grace_period: 30s

x-open-files: &open-files
  nofile: 65536

services:
  gateway:
    <<: *service
    image: nginx:1.28-alpine
    ports: ['80:80', '443:443']
    volumes:
      - ./nginx.conf:/etc/nginx/nginx.conf:ro
      - ${TLS_DIRECTORY:?}:/etc/nginx/tls:ro
      - ./acme:/var/www/acme:ro
    ulimits: *open-files
    depends_on:
      api:
        condition: service_healthy

  api:
    <<: *application
    ulimits: *open-files
    deploy:
      replicas: 2
      resources:
        limits:
          memory: 2g
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/ready', timeout=5)
      interval: 10s
      start_period: 30s

  worker:
    <<: *application
    command: celery -A nearish worker --concurrency 2

  # Exactly one scheduler may run.
  beat:
    <<: *application
    command: celery -A nearish beat --schedule /tmp/beat-schedule

  migrate:
    <<: *application
    command: python manage.py migrate --no-input
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    <<: *service
    image: postgres:15-bookworm
    environment:
      POSTGRES_USER: nearish
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    # An error's detail and parameters can quote coordinates or a message.
    command: postgres -c log_error_verbosity=terse -c log_min_error_statement=panic
    shm_size: 256m
    volumes: [postgres:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username nearish
      interval: 5s

  # Holds no durable fact, so it writes nothing to disk.
  redis:
    <<: *service
    image: redis:7-alpine
    command: [redis-server, --save, '']
    healthcheck:
      test: redis-cli ping
      interval: 5s

  storage:
    <<: *service
    image: chrislusf/seaweedfs:4.18
    command: server -s3 -dir=/data -ip.bind=0.0.0.0 -master.telemetry=false
    environment:
      AWS_ACCESS_KEY_ID: nearish
      AWS_SECRET_ACCESS_KEY: ${STORAGE_SECRET_KEY:?}
    volumes: [storage:/data]
    healthcheck:
      test: wget --quiet --output-document /dev/null http://127.0.0.1:8333/healthz
      interval: 5s
      start_period: 60s

volumes:
  postgres:
  storage:

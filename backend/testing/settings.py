"""Settings for pytest and mypy. DATABASE_URL and REDIS_URL select other services."""

import os

os.environ.setdefault("DATABASE_URL", "postgres://postgres@127.0.0.1:5432/nearish")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/15")
os.environ.update(
    SECRET_KEY="test-only-secret-key-that-is-long-enough-for-hs256",
    PUBLIC_URL="http://testserver",
    EMAIL_URL="memorymail://",
    MAPBOX_ACCESS_TOKEN="",
    PROXY_COUNT="0",
    S3_BUCKET="",
)

from nearish.settings import *  # noqa: F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
# Without this, each test client scans all static files when it loads the middleware.
WHITENOISE_AUTOREFRESH = True

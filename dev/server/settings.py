"""Settings for `npm run dev`: local services, and mail in the terminal."""

import os
from datetime import timedelta
from pathlib import Path

LOCAL_DIRECTORY = Path(__file__).resolve().parents[2] / ".local"

_DEFAULTS = {
    "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/nearish",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "consolemail://",
    "PUBLIC_URL": "http://localhost:8000",
    "SECRET_KEY": "development-only-secret-key-for-a-local-server",
    "MEDIA_ROOT": str(LOCAL_DIRECTORY / "media"),
    "LOG_LEVEL": "WARNING",
}
# A copy of .env.example leaves variables empty.
os.environ.update({name: os.environ.get(name) or value for name, value in _DEFAULTS.items()})

from nearish.settings import *  # noqa: E402, F403
from nearish.settings import (  # noqa: E402
    CELERY_BEAT_SCHEDULE,
    DATABASES,
    INSTALLED_APPS,
    MIDDLEWARE,
)

INSTALLED_APPS += ["corsheaders", "dev.server"]
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
ROOT_URLCONF = "dev.server.urls"
WHITENOISE_AUTOREFRESH = True

# `prepare_database` creates the database through Django's test database API.
DATABASES["default"]["TEST"] = {"NAME": DATABASES["default"]["NAME"]}

# The worker prints mail; redirection would wrap each line in a log record.
CELERY_WORKER_REDIRECT_STDOUTS = False
CELERY_BEAT_SCHEDULE_FILENAME = str(LOCAL_DIRECTORY / "celerybeat-schedule")
CELERY_BEAT_SCHEDULE["refresh-demo-presences"] = {
    "task": "dev.server.tasks.refresh_demo_presences",
    "schedule": timedelta(minutes=1),
}

"""Settings for Playwright. playwright.config.ts supplies the addresses and directories."""

import os
from uuid import uuid4

from dev.server.settings import *  # noqa: F403

ROOT_URLCONF = "dev.server.e2e_urls"
# Each run starts with empty rate limits and its own event channels.
REDIS_KEY_PREFIX = f"nearish-e2e-{uuid4()}"
EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = os.environ["MAIL_DIRECTORY"]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

import os
import subprocess
import sys
from unittest.mock import patch

import pytest
from django.conf import settings
from django.db import OperationalError, connection

from nearish.celery import app

PRODUCTION_ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "nearish.settings",
    "SECRET_KEY": "abcdefghijklmnopqrstuvwxyz0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ",
    "PUBLIC_URL": "https://nearish.example.com",
}


def run_deployment_check(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_production_settings_pass_the_deployment_check():
    result = run_deployment_check({**os.environ, **PRODUCTION_ENVIRONMENT})

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "EMAIL_URL"])
def test_production_settings_refuse_to_load_without_a_variable(name):
    environment = {**os.environ, **PRODUCTION_ENVIRONMENT}
    del environment[name]

    result = run_deployment_check(environment)

    assert result.returncode != 0
    assert name in result.stderr


def test_every_scheduled_task_exists():
    app.loader.import_default_modules()

    assert set(settings.CELERY_BEAT_SCHEDULE) <= set(app.tasks)


def test_health_needs_no_database(anonymous_client, django_assert_num_queries):
    with django_assert_num_queries(0):
        assert anonymous_client.get("/health").status_code == 204


def test_readiness_fails_without_the_database(anonymous_client):
    with patch.object(connection, "ensure_connection", side_effect=OperationalError):
        assert anonymous_client.get("/ready").status_code == 503

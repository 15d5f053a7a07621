from collections.abc import Iterator
from contextlib import contextmanager
from shutil import rmtree
from typing import Any

import psycopg
from django.conf import settings
from django.core.mail import get_connection
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import OperationalError, connection
from redis import RedisError

from nearish.core.redis import get_redis


@contextmanager
def _report_unreachable(service_name: str, variable_name: str) -> Iterator[None]:
    try:
        yield
    except (psycopg.OperationalError, RedisError, OSError) as error:
        reason = str(error).splitlines()[0]
        message = f"Cannot reach {service_name}. Start it or set {variable_name}. ({reason})"
        raise CommandError(message) from error


def _check_services() -> None:
    with _report_unreachable("PostgreSQL", "DATABASE_URL"):
        psycopg.connect(**{**connection.get_connection_params(), "dbname": "postgres"}).close()
    with _report_unreachable("Redis", "REDIS_URL"):
        get_redis().ping()
    with _report_unreachable("the mail server", "EMAIL_URL"), get_connection():
        pass


def _has_database() -> bool:
    try:
        connection.ensure_connection()
    except OperationalError:
        return False
    return True


class Command(BaseCommand):
    help = "Check the services, create the database if it is missing, and migrate it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="first delete the database and the uploads"
        )

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        _check_services()
        if reset:
            rmtree(settings.MEDIA_ROOT, ignore_errors=True)
            if _has_database():
                connection.creation.destroy_test_db(verbosity=0)
        # Django's only public API that creates a database.
        connection.creation.create_test_db(verbosity=0, serialize=False, keepdb=True)

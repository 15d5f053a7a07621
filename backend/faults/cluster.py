import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import django
from django.core.management import call_command
from django.db import connection

from faults.services import ServiceProcess, create_postgres, create_redis, require_free_port
from testing.servers import BACKEND_DIRECTORY, ServerProcess

WORKER_ARGUMENTS = ["--app=nearish", "worker", "--pool=solo", "--loglevel=INFO"]


class Check(NamedTuple):
    description: str
    passed: bool


class Member(NamedTuple):
    id: str
    access: str
    refresh: str


@dataclass(frozen=True)
class Cluster:
    postgres: ServiceProcess
    redis: ServiceProcess
    servers: list[ServerProcess]
    application_log: Path


@contextmanager
def start_cluster(directory: Path, base_port: int) -> Iterator[Cluster]:
    """Run two servers and a worker with the production settings. Nothing listens for mail."""
    ports = range(base_port, base_port + 5)
    for port in ports:
        require_free_port(port)
    postgres_port, redis_port, mail_port, *server_ports = ports
    os.environ.update(
        DJANGO_SETTINGS_MODULE="nearish.settings",
        DATABASE_URL=f"postgres://postgres@127.0.0.1:{postgres_port}/postgres",
        REDIS_URL=f"redis://127.0.0.1:{redis_port}/0",
        EMAIL_URL=f"smtp://127.0.0.1:{mail_port}",
        PUBLIC_URL=f"http://127.0.0.1:{server_ports[0]}",
        SECRET_KEY=secrets.token_urlsafe(50),
        MEDIA_ROOT=str(directory / "media"),
        MAPBOX_ACCESS_TOKEN="",
        S3_BUCKET="",
        PROXY_COUNT="0",
        LOG_LEVEL="INFO",
    )
    application_log = directory / "application.log"

    with ExitStack() as stack:
        service_log = stack.enter_context((directory / "services.log").open("ab"))
        log_file = stack.enter_context(application_log.open("ab"))
        postgres = stack.enter_context(
            create_postgres(directory / "postgres", postgres_port, service_log)
        )
        redis = stack.enter_context(create_redis(redis_port, service_log))
        django.setup()
        call_command("migrate", verbosity=0)

        worker = stack.enter_context(
            subprocess.Popen(
                [sys.executable, "-m", "celery", *WORKER_ARGUMENTS],
                cwd=BACKEND_DIRECTORY,
                stdout=log_file,
                stderr=log_file,
            )
        )
        stack.callback(worker.kill)
        servers = [stack.enter_context(ServerProcess({}, port, log_file)) for port in server_ports]
        yield Cluster(postgres, redis, servers, application_log)


def create_members(count: int) -> list[Member]:
    # Models can be imported only after `start_cluster` has configured Django.
    from nearish.accounts.tests.factories import SessionFactory
    from nearish.accounts.tokens import issue_tokens

    members = []
    for session in SessionFactory.create_batch(count):
        tokens = issue_tokens(session)
        members.append(Member(str(session.user_id), tokens.access, tokens.refresh))
    # A connection left open would not survive the next PostgreSQL restart.
    connection.close()
    return members

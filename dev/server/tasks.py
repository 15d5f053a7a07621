from celery import shared_task

from dev.server.demo_members import refresh_presences


@shared_task
def refresh_demo_presences() -> None:
    refresh_presences()

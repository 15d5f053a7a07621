from celery import shared_task

from nearish.safety.services import delete_expired_data


@shared_task
def expire_shares() -> None:
    delete_expired_data()

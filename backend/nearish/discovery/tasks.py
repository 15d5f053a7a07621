from celery import shared_task

from nearish.discovery.models import Presence, get_presence_cutoff


@shared_task
def delete_expired_presences() -> None:
    Presence.objects.filter(updated_at__lte=get_presence_cutoff()).delete()

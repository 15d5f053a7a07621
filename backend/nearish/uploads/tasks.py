from celery import shared_task
from django.utils import timezone

from nearish.uploads.models import Upload
from nearish.uploads.services import delete_uploads


@shared_task
def delete_expired_uploads() -> None:
    delete_uploads(Upload.objects.filter(expires_at__lte=timezone.now()))

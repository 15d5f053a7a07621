from celery import shared_task
from django.contrib.sessions.backends.db import SessionStore
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from nearish.accounts.models import EmailCode, Session, User
from nearish.accounts.services.lifecycle import RETENTION_PERIOD, purge_account


# SMTPException and socket errors are OSErrors.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=6)
def send_code_email(email: str, code: str, lifetime_minutes: int) -> None:
    context = {"code": code, "lifetime_minutes": lifetime_minutes}
    send_mail(
        subject="Your Nearish code",
        message=render_to_string("accounts/code_email.txt", context),
        from_email=None,
        recipient_list=[email],
    )


@shared_task
def purge_deleted_accounts() -> None:
    due_users = User.objects.filter(deleted_at__lte=timezone.now() - RETENTION_PERIOD)
    for user_id in due_users.values_list("id", flat=True):
        purge_account(user_id=user_id)


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    EmailCode.objects.filter(expires_at__lte=now).delete()
    Session.objects.filter(refreshed_at__lte=now - RefreshToken.lifetime).delete()
    SessionStore.clear_expired()

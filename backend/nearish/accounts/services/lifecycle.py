"""Changes of `User.status`: bans, suspensions, their reversal, deletion and purging."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from nearish.accounts import signals
from nearish.accounts.models import EmailRestriction, User, UserStatus
from nearish.core.realtime import RevocationReason, revoke_sockets
from nearish.uploads.files import publish_photos, withdraw_photos
from nearish.uploads.services import discard_uploads

# How long a deleted member's profile and messages remain reportable.
RETENTION_PERIOD = timedelta(days=28)

_REVOCATION_REASONS = {
    UserStatus.BANNED: RevocationReason.ACCOUNT_BANNED,
    UserStatus.INELIGIBLE: RevocationReason.ACCOUNT_INELIGIBLE,
    UserStatus.DELETED: RevocationReason.SESSION_ENDED,
}


@transaction.atomic
def restrict_email(*, email_hash: str, status: UserStatus) -> None:
    """Ban or suspend an address and its current account, if any. A ban outranks a suspension."""
    restriction, _ = EmailRestriction.objects.select_for_update().get_or_create(
        email_hash=email_hash, defaults={"status": status}
    )
    if status == UserStatus.BANNED:
        restriction.status = status
        restriction.save()
    for user in _lock_current_accounts(email_hash):
        _deactivate_user(user, UserStatus(restriction.status))


@transaction.atomic
def lift_restriction(*, email_hash: str) -> None:
    EmailRestriction.objects.filter(email_hash=email_hash).delete()
    for user in _lock_current_accounts(email_hash).exclude(status=UserStatus.ACTIVE):
        user.status = UserStatus.ACTIVE
        user.hidden = True
        user.save(update_fields=["status", "hidden"])
        signals.account_reactivated.send(User, user=user)
        publish_photos(user.photo_ids)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Hide the account and free its address now; `purge_account` erases the rest later."""
    user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))
    user.email = None
    user.deleted_at = timezone.now()
    user.set_unusable_password()
    user.save(update_fields=["email", "deleted_at", "password"])
    _deactivate_user(user, UserStatus.DELETED)
    signals.account_deleted.send(User, user=user)


@transaction.atomic
def purge_account(*, user_id: UUID) -> None:
    """Erase a deleted account with its files; idempotent."""
    for user in User.objects.select_for_update().filter(id=user_id, status=UserStatus.DELETED):
        signals.account_purging.send(User, user=user)
        discard_uploads(user.uploads.all())
        user.delete()


def _lock_current_accounts(email_hash: str) -> QuerySet[User]:
    accounts = User.objects.filter(email_hash=email_hash, is_staff=False, deleted_at=None)
    return accounts.select_for_update(no_key=True)


def _deactivate_user(user: User, status: UserStatus) -> None:
    was_active = user.status == UserStatus.ACTIVE
    user.status = status
    user.save(update_fields=["status"])
    # An ineligible member stays signed in, to read why and to delete the account.
    if status != UserStatus.INELIGIBLE:
        user.sessions.all().delete()
    transaction.on_commit(partial(revoke_sockets, user.id, _REVOCATION_REASONS[status]))
    if was_active:
        signals.account_deactivated.send(User, user=user)
        discard_uploads(user.uploads.filter(expires_at__isnull=False))
        # Inside the transaction: a storage failure aborts the change instead of leaving it with
        # public photos.
        withdraw_photos(user.photo_ids)

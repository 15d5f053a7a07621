"""Changes of `User.status`: bans, suspensions, their reversal, deletion and purging."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from nearish.accounts import signals
from nearish.accounts.models import EmailCode, EmailRestriction, User, UserStatus
from nearish.accounts.selectors import get_restriction, select_current_accounts
from nearish.accounts.services.locks import lock_user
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
    """Ban or suspend an address and its current account, if any; idempotent."""
    # A registration holds this row until it commits, so it either precedes the account lookup or
    # sees the restriction.
    EmailCode.objects.select_for_update().filter(email_hash=email_hash).exists()
    user = _lock_current_account(email_hash)
    EmailRestriction.objects.get_or_create(email_hash=email_hash, status=status)
    if user is not None:
        _apply_restrictions(user)


@transaction.atomic
def lift_restriction(*, email_hash: str, status: UserStatus) -> bool:
    """Remove the restriction with `status`, and return whether it existed."""
    user = _lock_current_account(email_hash)
    deleted_count, _ = EmailRestriction.objects.filter(
        email_hash=email_hash, status=status
    ).delete()
    if user is not None and deleted_count:
        _apply_restrictions(user)
    return bool(deleted_count)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Hide the account and free its address now; `purge_account` erases the rest later."""
    lock_user(user)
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


def _lock_current_account(email_hash: str) -> User | None:
    return select_current_accounts(email_hash).select_for_update(no_key=True).first()


def _apply_restrictions(user: User) -> None:
    """Set the status of the locked `user` from the restrictions on its address."""
    if status := get_restriction(user.email_hash):
        _deactivate_user(user, status)
    else:
        _reactivate_user(user)


def _reactivate_user(user: User) -> None:
    user.status = UserStatus.ACTIVE
    user.hidden = True
    user.save(update_fields=["status", "hidden"])
    signals.account_reactivated.send(User, user=user)
    publish_photos(user.photo_ids)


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

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from nearish.accounts.models import User
from nearish.core.errors import ApiError, ErrorCode
from nearish.safety.models import (
    MAX_TRUSTED_CONTACTS,
    SHARE_RETENTION,
    LocationShare,
    ShareFix,
    ShareKind,
    TrustedContact,
    build_expired_fix_filter,
    hash_token,
)
from nearish.safety.selectors import select_active_shares

# A fix dated up to this much before the stored one was overtaken in transit. A larger step back
# means that the phone's clock was changed.
REORDER_WINDOW = timedelta(seconds=60)
# Bounds the date arithmetic for a phone whose clock is wrong by centuries.
MAX_OFFSET_SECONDS = int(SHARE_RETENTION.total_seconds())


@transaction.atomic
def save_trusted_contact(*, user: User, id: UUID, name: str, phone_e164: str) -> TrustedContact:
    """Create or update the contact `id` of `user`."""
    # The lock on the user makes the limit hold under concurrent requests.
    User.objects.select_for_update(no_key=True).values_list("id").get(id=user.id)
    other_numbers = list(user.trusted_contacts.exclude(id=id).values_list("phone_e164", flat=True))
    if phone_e164 in other_numbers:
        raise ApiError(ErrorCode.CONTACT_DUPLICATE)
    if len(other_numbers) >= MAX_TRUSTED_CONTACTS:
        raise ApiError(ErrorCode.CONTACT_LIMIT_REACHED)
    try:
        contact, _ = TrustedContact.objects.update_or_create(
            id=id, user=user, defaults={"name": name, "phone_e164": phone_e164}
        )
    except IntegrityError as error:
        raise ApiError(ErrorCode.CONFLICT, "id belongs to another account.") from error
    return contact


def delete_trusted_contact(*, user: User, contact_id: UUID) -> None:
    user.trusted_contacts.filter(id=contact_id).delete()


@transaction.atomic
def register_share(
    *,
    user: User,
    session_id: UUID,
    id: UUID,
    token: str,
    kind: ShareKind,
    duration_minutes: int,
    elapsed_seconds: int,
    contact_ids: Collection[UUID],
    police_number: str = "",
) -> LocationShare:
    """Register a share that the device started `elapsed_seconds` ago; idempotent on `id`."""
    share = _lock_or_create_share(user, id)
    if share.user_id != user.id:
        raise ApiError(ErrorCode.CONFLICT, "id belongs to another account.")
    if share.token_hash is not None:
        return share

    share.token_hash = hash_token(token)
    share.session_id = session_id
    share.kind = kind
    share.police_number = police_number
    share.expires_at = timezone.now() + timedelta(
        minutes=duration_minutes, seconds=-min(elapsed_seconds, MAX_OFFSET_SECONDS)
    )
    try:
        share.save()
    except IntegrityError as error:
        raise ApiError(ErrorCode.CONFLICT, "token belongs to another share.") from error
    share.contacts.set(user.trusted_contacts.filter(id__in=contact_ids))
    return share


@transaction.atomic
def stop_share(*, user: User, share_id: UUID) -> None:
    """Stop a share and erase its fix. A share that is registered later starts out stopped."""
    share = _lock_or_create_share(user, share_id)
    if share.user_id == user.id and share.stopped_at is None:
        share.stopped_at = timezone.now()
        share.save(update_fields=["stopped_at"])
        ShareFix.objects.filter(share=share).delete()


def stop_session_shares(*, user: User, session_id: UUID) -> None:
    shares = select_active_shares(user).filter(session_id=session_id)
    for share_id in shares.values_list("id", flat=True):
        stop_share(user=user, share_id=share_id)


@transaction.atomic
def record_fix(
    *,
    user: User,
    share_id: UUID,
    lat: float,
    lon: float,
    accuracy_meters: float,
    device_recorded_at: datetime,
    age_seconds: float | None = None,
    battery_percent: int | None = None,
    session_id: UUID | None = None,
) -> None:
    """Replace the fix of an active share, unless the stored one is newer.

    The share moves to `session_id`: a phone that signs in again resumes it under a new session.
    """
    # The lock keeps a fix from being written after a concurrent Stop has erased the last one.
    share = user.location_shares.select_for_update().filter(id=share_id).first()
    if share is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    now = timezone.now()
    if not share.is_active:
        raise ApiError(ErrorCode.SHARE_ENDED)
    if session_id and session_id != share.session_id:
        share.session_id = session_id
        share.save(update_fields=["session_id"])

    if age_seconds is None:
        age_seconds = (now - device_recorded_at).total_seconds()
    fix = ShareFix(
        share=share,
        lat=lat,
        lon=lon,
        accuracy_meters=accuracy_meters,
        battery_percent=battery_percent,
        recorded_at=now - timedelta(seconds=min(max(age_seconds, 0), MAX_OFFSET_SECONDS)),
        device_recorded_at=device_recorded_at,
        received_at=now,
    )
    stored = ShareFix.objects.filter(share=share).first()
    if stored is None or _is_newer(fix, stored):
        fix.save()


def erase_safety_data(user: User) -> None:
    user.location_shares.all().delete()
    user.trusted_contacts.all().delete()


def delete_expired_data() -> None:
    now = timezone.now()
    ShareFix.objects.filter(build_expired_fix_filter(now)).delete()
    LocationShare.objects.filter(expires_at__lte=now - SHARE_RETENTION).delete()


def _lock_or_create_share(user: User, share_id: UUID) -> LocationShare:
    share, _ = LocationShare.objects.select_for_update().get_or_create(
        id=share_id, defaults={"user": user, "expires_at": timezone.now()}
    )
    return share


def _is_newer(fix: ShareFix, stored: ShareFix) -> bool:
    was_overtaken = (
        timedelta() <= stored.device_recorded_at - fix.device_recorded_at <= REORDER_WINDOW
    )
    return fix.recorded_at >= stored.recorded_at and not was_overtaken

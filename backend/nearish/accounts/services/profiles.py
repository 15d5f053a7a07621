from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from nearish.accounts.age import MAXIMUM_AGE, MINIMUM_AGE, calculate_age
from nearish.accounts.models import User, UserStatus, VerificationStatus
from nearish.accounts.services.lifecycle import restrict_email
from nearish.accounts.services.locks import lock_eligible_user
from nearish.core.errors import ApiError, ErrorCode, FieldError, FieldErrorCode
from nearish.core.text import fold_text
from nearish.uploads.models import UploadPurpose
from nearish.uploads.services import attach_uploads, discard_uploads


def set_birth_date(*, user: User, birth_date: date, time_zone: ZoneInfo) -> None:
    """Set the date once. Under 18, the account becomes ineligible and the date is not stored."""
    age = calculate_age(birth_date, timezone.localdate(timezone=time_zone))
    if not 0 <= age <= MAXIMUM_AGE:
        raise FieldError("birthDate", FieldErrorCode.OUT_OF_RANGE)
    with transaction.atomic():
        lock_eligible_user(user)
        if user.birth_date not in (None, birth_date):
            raise ApiError(ErrorCode.BIRTH_DATE_ALREADY_SET)
        if user.birth_date or age >= MINIMUM_AGE:
            user.birth_date = birth_date
            user.save(update_fields=["birth_date"])
            return
        restrict_email(email_hash=user.email_hash, status=UserStatus.INELIGIBLE)
    raise ApiError(ErrorCode.ACCOUNT_INELIGIBLE)


@transaction.atomic
def update_profile(
    *, user: User, display_name: str, bio: str, interests: list[str], photo_ids: list[UUID]
) -> None:
    lock_eligible_user(user)
    if user.birth_date is None:
        raise ApiError(ErrorCode.BIRTH_DATE_REQUIRED)
    attach_uploads(photo_ids, owner_id=user.id, purpose=UploadPurpose.PHOTO, field_name="photoIds")

    interests_by_key: dict[str, str] = {}
    for interest in interests:
        interests_by_key.setdefault(fold_text(interest), interest)
    user.display_name = display_name
    user.bio = bio
    user.interests = list(interests_by_key.values())
    user.interest_keys = list(interests_by_key)
    user.save(update_fields=["display_name", "bio", "interests", "interest_keys"])
    set_photos(user=user, photo_ids=photo_ids)


def set_photos(*, user: User, photo_ids: list[UUID]) -> None:
    """Replace the photos of the locked `user`. A profile needs a photo, so none unpublishes it."""
    discard_uploads(user.uploads.filter(id__in=set(user.photo_ids) - set(photo_ids)))
    user.photo_ids = photo_ids
    user.thumbnail_key = str(photo_ids[0]) if photo_ids else ""
    user.has_profile = bool(photo_ids)
    user.save(update_fields=["photo_ids", "thumbnail_key", "has_profile"])
    if user.has_badge and not set(photo_ids) & set(user.reviewed_photo_ids):
        set_verification_status(user=user, status=VerificationStatus.NONE)


def set_verification_status(*, user: User, status: VerificationStatus) -> None:
    """Set the status of the locked `user`; a badge vouches for the current photos."""
    user.verification_status = status
    user.reviewed_photo_ids = user.photo_ids if user.has_badge else []
    user.save(update_fields=["verification_status", "reviewed_photo_ids"])


@transaction.atomic
def set_hidden(*, user: User, hidden: bool) -> None:
    lock_eligible_user(user)
    user.hidden = hidden
    user.save(update_fields=["hidden"])

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from nearish.accounts.events import emit_account_update
from nearish.accounts.models import User, VerificationStatus
from nearish.accounts.services.locks import lock_eligible_user, lock_user
from nearish.accounts.services.profiles import set_verification_status
from nearish.core.errors import ApiError, ErrorCode
from nearish.moderation.models import AuditAction, VerificationRequest, VerificationState
from nearish.moderation.services.audit import DecisionError, record_member_decision
from nearish.uploads.models import UploadPurpose
from nearish.uploads.services import attach_uploads, discard_uploads


@transaction.atomic
def request_verification(*, user: User, selfie_id: UUID) -> None:
    """Queue the selfie for review; idempotent on `selfie_id`."""
    lock_eligible_user(user)
    if user.verification_requests.filter(selfie_id=selfie_id).exists():
        return
    if user.verification_status == VerificationStatus.PENDING:
        raise ApiError(ErrorCode.VERIFICATION_PENDING)
    if user.verification_status == VerificationStatus.VERIFIED:
        raise ApiError(ErrorCode.ALREADY_VERIFIED)
    attach_uploads(
        [selfie_id], owner_id=user.id, purpose=UploadPurpose.SELFIE, field_name="selfieId"
    )
    VerificationRequest.objects.create(user=user, selfie_id=selfie_id)
    set_verification_status(user=user, status=VerificationStatus.PENDING)


@transaction.atomic
def review_verification(
    *,
    moderator: User,
    verification: VerificationRequest,
    is_approved: bool,
    shown_photo_ids: list[UUID],
    note: str,
) -> None:
    """Decide on the photos that the moderator saw (`shown_photo_ids`), and delete the selfie."""
    user = verification.user
    lock_user(user)
    if is_approved and set(user.photo_ids) != set(shown_photo_ids):
        raise DecisionError("The member has just changed their photos. Compare the new ones.")
    pending = user.verification_requests.filter(id=verification.id, state=VerificationState.PENDING)
    if not pending.update(
        state=VerificationState.APPROVED if is_approved else VerificationState.REJECTED,
        reviewed_at=timezone.now(),
    ):
        raise DecisionError("This request is no longer waiting for review.")

    discard_uploads(user.uploads.filter(id=verification.selfie_id))
    status = VerificationStatus.VERIFIED if is_approved else VerificationStatus.REJECTED
    set_verification_status(user=user, status=status)
    action = AuditAction.APPROVE_VERIFICATION if is_approved else AuditAction.REJECT_VERIFICATION
    record_member_decision(moderator=moderator, member=user, action=action, note=note)
    emit_account_update(user.id)


def cancel_verification(*, user: User) -> None:
    """Drop the pending request of the locked `user`, with its selfie."""
    if user.verification_status == VerificationStatus.PENDING:
        user.verification_requests.filter(state=VerificationState.PENDING).delete()
        discard_uploads(user.uploads.filter(purpose=UploadPurpose.SELFIE))
        set_verification_status(user=user, status=VerificationStatus.NONE)

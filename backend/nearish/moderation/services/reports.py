from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction

from nearish.accounts.models import User
from nearish.accounts.services.locks import lock_eligible_user
from nearish.chat.models import Message
from nearish.core.errors import ApiError, ErrorCode, FieldError, FieldErrorCode
from nearish.core.rate_limits import RateLimit
from nearish.discovery.visibility import select_visible_users
from nearish.moderation.models import Report, ReportCategory
from nearish.moderation.selectors import select_report_candidates
from nearish.uploads.models import UploadPurpose
from nearish.uploads.services import attach_uploads, copy_photos, retain_uploads

SNAPSHOT_MESSAGE_COUNT = 1000
REPORT_LIMIT = RateLimit(name="report", limit=30, window=timedelta(days=1), fail_open=True)


@transaction.atomic
def create_report(
    *,
    reporter: User,
    report_id: UUID,
    category: ReportCategory,
    description: str,
    screenshot_ids: list[UUID],
    reported_user_id: UUID | None = None,
) -> Report:
    """Open a case, or return the one that `reporter` already opened with `report_id`."""
    # The lock serializes concurrent submissions of one draft.
    lock_eligible_user(reporter)
    existing = Report.objects.filter(id=report_id).first()
    if existing is not None:
        if existing.reporter_id != reporter.id:
            raise ApiError(ErrorCode.CONFLICT, "Another account has used this report id.")
        return existing

    if reported_user_id == reporter.id:
        raise FieldError("reportedUserId", FieldErrorCode.INVALID)
    attach_uploads(
        screenshot_ids,
        owner_id=reporter.id,
        purpose=UploadPurpose.SCREENSHOT,
        field_name="screenshotIds",
    )
    retain_uploads(screenshot_ids)
    REPORT_LIMIT.enforce(reporter.id)

    report = Report(
        id=report_id,
        reporter=reporter,
        category=category,
        description=description,
        screenshot_ids=screenshot_ids,
    )
    # An unknown id still opens a case: a refusal would show which accounts exist.
    for reported_user in User.objects.filter(id__in=[reported_user_id], is_staff=False):
        _capture_evidence(report, reporter=reporter, reported_user=reported_user)
    report.save(force_insert=True)
    return report


def _capture_evidence(report: Report, *, reporter: User, reported_user: User) -> None:
    report.reported_user = reported_user
    report.reported_email_hash = reported_user.email_hash
    report.reported_name = reported_user.display_name
    report.profile_snapshot = _snapshot_profile(reported_user)
    report.photo_ids = copy_photos(reported_user.photo_ids)
    report.message_snapshot = _snapshot_messages(reporter, reported_user)
    report.disclosed_name = _get_known_name(reporter, reported_user)


def _get_known_name(reporter: User, reported_user: User) -> str:
    """Return the name that another route already shows to `reporter`, or an empty string."""
    if select_visible_users(reporter.id).filter(id=reported_user.id).exists():
        return reported_user.display_name
    candidate = select_report_candidates(reporter).filter(peer=reported_user).first()
    return candidate.peer_name if candidate else ""


def _snapshot_profile(user: User) -> dict[str, Any]:
    return {
        "age": user.age,
        "bio": user.bio,
        "interests": user.interests,
        "has_badge": user.has_badge,
    }


def _snapshot_messages(reporter: User, reported_user: User) -> list[dict[str, Any]]:
    """Return the pair's most recent messages, oldest first."""
    conversation_ids = reporter.participations.filter(peer=reported_user).values("conversation_id")
    newest_messages = (
        Message.objects.filter(conversation_id=conversation_ids[:1])
        .order_by("-sequence")
        .values_list("sender_id", "body", "sent_at")[:SNAPSHOT_MESSAGE_COUNT]
    )
    return [
        {"is_from_reporter": sender_id == reporter.id, "body": body, "sent_at": sent_at.isoformat()}
        for sender_id, body, sent_at in reversed(newest_messages)
    ]

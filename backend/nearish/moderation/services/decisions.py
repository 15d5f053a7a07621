"""What a moderator can do to a case or a member. Each decision writes one audit entry."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from nearish.accounts.events import emit_account_update
from nearish.accounts.models import User, UserStatus
from nearish.accounts.selectors import list_restrictions, select_current_accounts
from nearish.accounts.services.lifecycle import lift_restriction, restrict_email
from nearish.accounts.services.locks import lock_user
from nearish.accounts.services.profiles import set_photos
from nearish.moderation.models import QUEUE_ORDER, AuditAction, Report, ReportState, WarningKind
from nearish.moderation.services.audit import (
    DecisionError,
    record_case_decision,
    record_member_decision,
)
from nearish.moderation.services.warnings import warn_member

PHOTO_REMOVED_MESSAGE = (
    "We removed one of your profile photos because it broke the community rules."
)

_RESTRICTIONS = {AuditAction.SUSPEND: UserStatus.INELIGIBLE, AuditAction.BAN: UserStatus.BANNED}


@transaction.atomic
def take_case(*, moderator: User, report: Report, shown_assignee_id: UUID | None) -> None:
    """Assign the case. Of two moderators who saw the same `shown_assignee_id`, the first wins."""
    _lock_open_case(report)
    if report.assignee_id != shown_assignee_id:
        raise DecisionError(f"{report.assignee} has just taken this case.")
    report.assignee = moderator
    report.state = ReportState.REVIEWING
    report.save(update_fields=["assignee", "state"])
    record_case_decision(moderator=moderator, report=report, action=AuditAction.TAKE)


@transaction.atomic
def take_next_case(*, moderator: User) -> Report | None:
    """Assign the first unassigned case in the queue, skipping any that is being taken."""
    report = (
        Report.objects.filter(closed_at=None, assignee=None)
        .order_by(*QUEUE_ORDER)
        .select_for_update(skip_locked=True, no_key=True)
        .first()
    )
    if report is not None:
        take_case(moderator=moderator, report=report, shown_assignee_id=None)
    return report


@transaction.atomic
def decide_case(
    *, moderator: User, report: Report, action: AuditAction, note: str, member_message: str = ""
) -> None:
    """Apply `action` and close the case. `member_message` is the text of a warning."""
    _lock_open_case(report)
    if report.assignee_id != moderator.id:
        raise DecisionError("Take the case before you decide it.")
    if action not in list_case_actions(report):
        raise DecisionError("That decision doesn't apply to this case.")

    report.state = ReportState.DISMISSED if action == AuditAction.DISMISS else ReportState.ACTIONED
    report.closed_at = timezone.now()
    report.save(update_fields=["state", "closed_at"])
    record_case_decision(
        moderator=moderator, report=report, action=action, note=note, member_message=member_message
    )
    if report.reporter_id:
        emit_account_update(report.reporter_id)

    if action in _RESTRICTIONS:
        restrict_email(email_hash=report.reported_email_hash, status=_RESTRICTIONS[action])
    elif action == AuditAction.WARN:
        for member in select_current_accounts(report.reported_email_hash):
            warn_member(member=member, kind=WarningKind.CONDUCT, message=member_message)


def list_case_actions(report: Report) -> list[AuditAction]:
    """Return the decisions that can close `report`, mildest first."""
    actions = [AuditAction.DISMISS, AuditAction.RESOLVE]
    if not report.reported_email_hash:
        return actions
    restrictions = list_restrictions(report.reported_email_hash)
    if not restrictions and select_current_accounts(report.reported_email_hash).exists():
        actions.append(AuditAction.WARN)
    actions += [action for action, status in _RESTRICTIONS.items() if status not in restrictions]
    return actions


@transaction.atomic
def reinstate_reported_member(
    *, moderator: User, report: Report, status: UserStatus, note: str
) -> None:
    """Reverse a ban or suspension through a case, which works after the account is purged."""
    _lift_restriction(report.reported_email_hash, status)
    record_case_decision(
        moderator=moderator, report=report, action=AuditAction.REINSTATE, note=note
    )


@transaction.atomic
def reinstate_member(*, moderator: User, member: User, status: UserStatus, note: str) -> None:
    _lift_restriction(member.email_hash, status)
    record_member_decision(
        moderator=moderator, member=member, action=AuditAction.REINSTATE, note=note
    )


@transaction.atomic
def remove_photo(*, moderator: User, member: User, photo_id: UUID, note: str) -> None:
    lock_user(member)
    if photo_id not in member.photo_ids:
        raise DecisionError("That photo is no longer on the profile.")
    set_photos(user=member, photo_ids=[other for other in member.photo_ids if other != photo_id])
    warn_member(member=member, kind=WarningKind.PHOTO_REMOVED, message=PHOTO_REMOVED_MESSAGE)
    record_member_decision(
        moderator=moderator,
        member=member,
        action=AuditAction.REMOVE_PHOTO,
        note=note,
        member_message=PHOTO_REMOVED_MESSAGE,
    )


def _lock_open_case(report: Report) -> None:
    report.refresh_from_db(from_queryset=Report.objects.select_for_update(no_key=True))
    if report.closed_at is not None:
        raise DecisionError("This case is already closed.")


def _lift_restriction(email_hash: str, status: UserStatus) -> None:
    if not lift_restriction(email_hash=email_hash, status=status):
        raise DecisionError("That decision has already been reversed.")
    for member in select_current_accounts(email_hash):
        emit_account_update(member.id)

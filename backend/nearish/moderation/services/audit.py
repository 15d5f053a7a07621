from nearish.accounts.models import User
from nearish.moderation.models import AuditAction, AuditEntry, Report


class DecisionError(Exception):
    """The decision no longer applies. The console shows the message to the moderator."""


def record_case_decision(
    *,
    moderator: User,
    report: Report,
    action: AuditAction,
    note: str = "",
    member_message: str = "",
) -> None:
    AuditEntry.objects.create(
        moderator=moderator,
        action=action,
        report=report,
        member_id=report.reported_user_id,
        member_email_hash=report.reported_email_hash,
        note=note,
        member_message=member_message,
    )


def record_member_decision(
    *, moderator: User, member: User, action: AuditAction, note: str, member_message: str = ""
) -> None:
    AuditEntry.objects.create(
        moderator=moderator,
        action=action,
        member=member,
        member_email_hash=member.email_hash,
        note=note,
        member_message=member_message,
    )

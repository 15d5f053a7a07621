from uuid import UUID

from django.utils import timezone

from nearish.accounts.events import emit_account_update
from nearish.accounts.models import User
from nearish.core.errors import ApiError, ErrorCode
from nearish.moderation.models import MemberWarning, WarningKind


def warn_member(*, member: User, kind: WarningKind, message: str) -> None:
    MemberWarning.objects.create(user=member, kind=kind, message=message)
    emit_account_update(member.id)


def acknowledge_warning(*, user: User, warning_id: UUID) -> None:
    """Idempotent. Raises `not_found` for an unknown warning or another member's."""
    warnings = user.warnings.filter(id=warning_id)
    if not warnings.exists():
        raise ApiError(ErrorCode.NOT_FOUND)
    warnings.filter(acknowledged_at=None).update(acknowledged_at=timezone.now())

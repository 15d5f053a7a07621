from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from nearish.accounts.models import User
from nearish.accounts.services.lifecycle import RETENTION_PERIOD
from nearish.chat.models import Participant
from nearish.core.pagination import decode_cursor, split_page
from nearish.moderation.models import AuditEntry, MemberWarning, Report

PAGE_SIZE = 50
SNAPSHOT_FIELDS = ("message_snapshot", "profile_snapshot")


def select_own_reports(user: User) -> QuerySet[Report]:
    return user.reports_made.defer(*SNAPSHOT_FIELDS).order_by("-created_at", "-id")


def list_own_reports(*, user: User, cursor: str | None) -> tuple[list[Report], str | None]:
    reports = select_own_reports(user).filter(_build_cursor_filter(cursor, "created_at", "id"))
    return split_page(
        reports[: PAGE_SIZE + 1], PAGE_SIZE, lambda report: (report.created_at, report.id)
    )


def select_report_candidates(user: User) -> QuerySet[Participant]:
    """Select the conversations of `user` with a message in the last RETENTION_PERIOD.

    Nothing is read from the peer's account or from Block, and `peer_name` is a copy. A block, a
    ban and a deletion are therefore indistinguishable, and a later name stays private.
    """
    return user.participations.filter(last_message_at__gt=timezone.now() - RETENTION_PERIOD)


def list_report_candidates(*, user: User, cursor: str | None) -> tuple[list[Any], str | None]:
    rows = (
        select_report_candidates(user)
        .filter(_build_cursor_filter(cursor, "last_message_at", "peer_id"))
        .order_by("-last_message_at", "-peer_id")
        .values("peer_id", "peer_name", "last_message_at")
    )
    return split_page(
        rows[: PAGE_SIZE + 1], PAGE_SIZE, lambda row: (row["last_message_at"], row["peer_id"])
    )


def select_unacknowledged_warnings(user: User) -> QuerySet[MemberWarning]:
    return user.warnings.filter(acknowledged_at=None).order_by("created_at")


def select_audit_entries() -> QuerySet[AuditEntry]:
    entries = AuditEntry.objects.select_related("moderator", "member", "report")
    return entries.defer(*(f"report__{field}" for field in SNAPSHOT_FIELDS))


def _build_cursor_filter(cursor: str | None, time_field: str, id_field: str) -> Q:
    """Match the rows after `cursor` in descending (`time_field`, `id_field`) order."""
    if not cursor:
        return Q()
    time, row_id = decode_cursor(cursor, datetime.fromisoformat, UUID)
    return Q(**{f"{time_field}__lt": time}) | Q(**{time_field: time, f"{id_field}__lt": row_id})

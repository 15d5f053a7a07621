from typing import Any

from django.db.models import Q

from nearish.accounts.selectors import get_restriction
from nearish.moderation.models import Report
from nearish.moderation.selectors import SNAPSHOT_FIELDS, select_audit_entries

MAX_HISTORY_LENGTH = 50


def build_history_context(email_hash: str, *, report: Report | None = None) -> dict[str, Any]:
    """Return the restriction, other cases and decisions of the person with `email_hash`."""
    cases = Report.objects.filter(reported_email_hash=email_hash).exclude(reported_email_hash="")
    entry_condition = Q(member_email_hash=email_hash) & ~Q(member_email_hash="")
    if report is not None:
        cases = cases.exclude(id=report.id)
        entry_condition |= Q(report=report)
    entries = select_audit_entries().filter(entry_condition)
    return {
        "restriction": get_restriction(email_hash),
        "case_count": cases.count(),
        "cases": cases.defer(*SNAPSHOT_FIELDS).order_by("-created_at")[:MAX_HISTORY_LENGTH],
        "audit_entries": entries.order_by("-created_at")[:MAX_HISTORY_LENGTH],
    }

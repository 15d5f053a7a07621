from django.contrib.admin import display
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html

from nearish.moderation.console.base import ChipFilter, ListAdmin, ModeratorRequest, format_label
from nearish.moderation.models import AuditAction, AuditEntry
from nearish.moderation.selectors import select_audit_entries


class ActionFilter(ChipFilter):
    title = "Decision"
    parameter_name = "action"

    def get_conditions(self, request: ModeratorRequest) -> dict[str, tuple[str, Q]]:
        actions = {value: (label, Q(action=value)) for value, label in AuditAction.choices}
        return {"any": ("All", Q()), **actions}


class AuditEntryAdmin(ListAdmin):
    list_display = (
        "format_time",
        "moderator",
        "format_action",
        "format_case",
        "format_member",
        "note",
    )
    list_display_links = None
    list_filter = (ActionFilter,)
    ordering = ("-created_at",)
    search_fields = (
        "report__case_id",
        "moderator__display_name__unaccent",
        "member__display_name__unaccent",
        "note__unaccent",
    )
    search_help_text = "Case ID, moderator, member or note"
    empty_message = "No decisions match."

    def get_queryset(self, request: HttpRequest) -> QuerySet[AuditEntry]:
        return select_audit_entries()

    @display(description="When (UTC)")
    def format_time(self, entry: AuditEntry) -> str:
        return format_html("<time>{}</time>", f"{entry.created_at:%d %b %Y, %H:%M}")

    @display(description="Decision")
    def format_action(self, entry: AuditEntry) -> str:
        return format_label(entry.action, entry.get_action_display())

    @display(description="Case")
    def format_case(self, entry: AuditEntry) -> str | None:
        if entry.report is None:
            return None
        url = reverse("admin:moderation_report_change", args=[entry.report.id])
        return format_html('<a class="case-id" href="{}">{}</a>', url, entry.report.case_id)

    @display(description="Member")
    def format_member(self, entry: AuditEntry) -> str | None:
        if entry.member is None:
            return None
        url = reverse("admin:accounts_user_change", args=[entry.member.id])
        return format_html('<a class="link" href="{}">{}</a>', url, entry.member)

from datetime import datetime
from typing import Any

from django.contrib.admin import display
from django.db.models import F, Func, IntegerField, OuterRef, Q, QuerySet, Subquery
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import URLPattern
from django.utils.html import format_html
from django.views.decorators.http import require_POST

from nearish.moderation.console import forms
from nearish.moderation.console.base import (
    ChipFilter,
    ModeratorRequest,
    ReviewAdmin,
    format_elapsed_time,
    format_label,
)
from nearish.moderation.console.history import build_history_context
from nearish.moderation.models import QUEUE_ORDER, Report, ReportCategory, ReportState
from nearish.moderation.selectors import SNAPSHOT_FIELDS
from nearish.moderation.services.decisions import take_next_case


class QueueFilter(ChipFilter):
    title = "Queue"
    parameter_name = "queue"

    def get_conditions(self, request: ModeratorRequest) -> dict[str, tuple[str, Q]]:
        return {
            "waiting": ("Waiting", Q(closed_at=None)),
            "unassigned": ("Unassigned", Q(closed_at=None, assignee=None)),
            "mine": ("Mine", Q(closed_at=None, assignee=request.user)),
            "closed": ("Closed", Q(closed_at__isnull=False)),
            "all": ("All", Q()),
        }

    def get_default(self) -> str:
        # A search by case ID must find a closed case too.
        return "all" if self.request.GET.get("q") else "waiting"


class CategoryFilter(ChipFilter):
    title = "Category"
    parameter_name = "category"

    def get_conditions(self, request: ModeratorRequest) -> dict[str, tuple[str, Q]]:
        categories = {value: (label, Q(category=value)) for value, label in ReportCategory.choices}
        return {"any": ("Any category", Q()), **categories}


class ReportAdmin(ReviewAdmin):
    change_list_template = "console/report_list.html"
    list_display = (
        "format_case_id",
        "format_category",
        "format_reported_name",
        "format_earlier_count",
        "format_description",
        "format_filing_time",
        "format_state",
    )
    list_filter = (QueueFilter, CategoryFilter)
    search_fields = ("case_id", "reported_name__unaccent")
    search_help_text = "Case ID or reported name"
    empty_message = "No reports here."
    review_template = "console/report.html"
    form_classes = (forms.TakeCaseForm, forms.DecideCaseForm, forms.ReinstateReportedMemberForm)

    def get_urls(self) -> list[URLPattern]:
        take_next = self.build_route("next/", require_POST(self.take_next_view), "take_next")
        return [*super().get_urls(), take_next]

    def get_ordering(self, request: HttpRequest) -> tuple[str, ...]:
        return ("-closed_at",) if request.GET.get("queue") == "closed" else QUEUE_ORDER

    def get_queryset(self, request: HttpRequest) -> QuerySet[Report]:
        earlier_reports = Report.objects.filter(
            reported_email_hash=OuterRef("reported_email_hash"),
            created_at__lt=OuterRef("created_at"),
        ).exclude(reported_email_hash="")
        row_count = Func(F("id"), function="COUNT", output_field=IntegerField())
        return (
            Report.objects.select_related("assignee")
            .defer(*SNAPSHOT_FIELDS)
            .annotate(earlier_count=Subquery(earlier_reports.values(count=row_count)))
        )

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Report], search_term: str
    ) -> tuple[QuerySet[Report], bool]:
        """Also match a case ID that is typed with other punctuation, or none."""
        matches, _ = super().get_search_results(request, queryset, search_term)
        characters = "".join(filter(str.isalnum, search_term.upper()))
        return matches | queryset.filter(case_id=f"{characters[:4]}-{characters[4:]}"), False

    def get_review_context(self, subject: Report) -> dict[str, Any]:
        filed_reports = Report.objects.filter(reporter__in=[subject.reporter_id])
        return {
            **build_history_context(subject.reported_email_hash, report=subject),
            "conversation": [
                {**message, "sent_at": datetime.fromisoformat(message["sent_at"])}
                for message in subject.message_snapshot
            ],
            "filed_count": filed_reports.count(),
            "dismissed_count": filed_reports.filter(state=ReportState.DISMISSED).count(),
        }

    def take_next_view(self, request: ModeratorRequest) -> HttpResponse:
        report = take_next_case(moderator=request.user)
        if report is None:
            self.message_user(request, "Every waiting case already has a moderator.")
            return redirect("admin:moderation_report_changelist")
        return redirect("admin:moderation_report_change", report.id)

    @display(description="Case")
    def format_case_id(self, report: Report) -> str:
        return format_html('<span class="case-id">{}</span>', report.case_id)

    @display(description="Category")
    def format_category(self, report: Report) -> str:
        return format_label(report.category, report.get_category_display())

    @display(description="Reported")
    def format_reported_name(self, report: Report) -> str | None:
        return report.reported_name or None

    @display(description="Earlier reports")
    def format_earlier_count(self, report: Any) -> str | None:
        return format_label("count", report.earlier_count) if report.earlier_count else None

    @display(description="Description")
    def format_description(self, report: Report) -> str:
        return format_html('<span class="excerpt">{}</span>', report.description[:200])

    @display(description="Filed")
    def format_filing_time(self, report: Report) -> str:
        return format_elapsed_time(report.created_at)

    @display(description="State")
    def format_state(self, report: Report) -> str:
        is_taken = report.state == ReportState.REVIEWING
        text = f"With {report.assignee}" if is_taken else report.get_state_display()
        return format_label(report.state, text)

from django.contrib.admin import display
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.loader import render_to_string

from nearish.moderation.console.base import ReviewAdmin, format_elapsed_time
from nearish.moderation.console.forms import ReviewVerificationForm
from nearish.moderation.models import VerificationRequest, VerificationState


class VerificationAdmin(ReviewAdmin):
    list_display = ("format_name", "format_images", "format_request_time")
    list_display_links = ("format_name", "format_images")
    list_per_page = 20
    ordering = ("created_at",)
    empty_message = "No selfies are waiting for review."
    review_template = "console/verification.html"
    form_classes = (ReviewVerificationForm,)

    def get_queryset(self, request: HttpRequest) -> QuerySet[VerificationRequest]:
        return VerificationRequest.objects.select_related("user")

    @display(description="Member")
    def format_name(self, verification: VerificationRequest) -> str:
        return str(verification.user)

    @display(description="Selfie and profile photos")
    def format_images(self, verification: VerificationRequest) -> str:
        return render_to_string("console/partials/comparison.html", {"verification": verification})

    @display(description="Requested")
    def format_request_time(self, verification: VerificationRequest) -> str:
        return format_elapsed_time(verification.created_at)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[VerificationRequest], search_term: str
    ) -> tuple[QuerySet[VerificationRequest], bool]:
        """List pending requests only. A decided one keeps its page, for a stale link."""
        return queryset.filter(state=VerificationState.PENDING), False

from typing import Any

from django.contrib.admin import display
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.http import HttpRequest

from nearish.accounts.models import User, UserStatus
from nearish.moderation.console import forms
from nearish.moderation.console.base import ChipFilter, ModeratorRequest, ReviewAdmin, format_label
from nearish.moderation.console.history import build_history_context
from nearish.moderation.models import Report


class StatusFilter(ChipFilter):
    title = "Status"
    parameter_name = "status"

    def get_conditions(self, request: ModeratorRequest) -> dict[str, tuple[str, Q]]:
        statuses = {value: (label, Q(status=value)) for value, label in UserStatus.choices}
        return {"any": ("Any status", Q()), **statuses}


class MemberAdmin(ReviewAdmin):
    list_display = ("format_name", "email", "format_status", "verification_status", "format_joined")
    list_filter = (StatusFilter,)
    ordering = ("-created_at",)
    search_fields = ("=email", "display_name__unaccent")
    search_help_text = "Whole email address or name"
    empty_message = "No members match."
    review_template = "console/member.html"
    form_classes = (forms.RemovePhotoForm, forms.ReinstateMemberForm)

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        """A deleted account is retained only as evidence, so it needs a report to be shown."""
        is_reported = Exists(Report.objects.filter(reported_user=OuterRef("id")))
        return User.objects.filter(Q(deleted_at=None) | is_reported, is_staff=False)

    def get_review_context(self, subject: User) -> dict[str, Any]:
        return build_history_context(subject.email_hash)

    @display(description="Member")
    def format_name(self, member: User) -> str:
        return member.display_name or "No profile yet"

    @display(description="Status")
    def format_status(self, member: User) -> str:
        return format_label(member.status, member.get_status_display())

    @display(description="Joined")
    def format_joined(self, member: User) -> str:
        return f"{member.created_at:%d %b %Y}"

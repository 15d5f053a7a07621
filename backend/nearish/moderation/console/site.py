from typing import Any
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import URLPattern, path
from unfold.sites import UnfoldAdminSite

from nearish.accounts.models import User
from nearish.moderation.console.audit import AuditEntryAdmin
from nearish.moderation.console.login import LoginForm
from nearish.moderation.console.members import MemberAdmin
from nearish.moderation.console.reports import ReportAdmin
from nearish.moderation.console.verifications import VerificationAdmin
from nearish.moderation.models import AuditEntry, Report, VerificationRequest, VerificationState
from nearish.uploads.files import read_image
from nearish.uploads.models import Upload


class ConsoleSite(UnfoldAdminSite):
    """Only the four models below are registered: no presence, share, contact or chat model."""

    login_form = LoginForm
    login_template = "console/login.html"

    def has_permission(self, request: Any) -> bool:
        """Require the second factor, which django-otp's middleware reads from the session."""
        return super().has_permission(request) and bool(request.user.is_verified())

    def index(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        return redirect("admin:moderation_report_changelist")

    app_index = index

    def extra_urls(self) -> list[URLPattern]:
        return [path("images/<uuid:upload_id>", self.admin_view(serve_image), name="image")]


def serve_image(request: HttpRequest, upload_id: UUID) -> HttpResponse:
    """Serve an attached upload: a profile photo, a pending selfie or a report's evidence."""
    is_attached = Upload.objects.filter(id=upload_id, expires_at=None).exists()
    content = read_image(upload_id) if is_attached else None
    if content is None:
        raise Http404
    return HttpResponse(content, content_type="image/jpeg")


def count_waiting_reports(request: HttpRequest) -> int:
    return Report.objects.filter(closed_at=None).count()


def count_waiting_verifications(request: HttpRequest) -> int:
    return VerificationRequest.objects.filter(state=VerificationState.PENDING).count()


console = ConsoleSite(name="admin")
console.register(Report, ReportAdmin)
console.register(VerificationRequest, VerificationAdmin)
console.register(User, MemberAdmin)
console.register(AuditEntry, AuditEntryAdmin)

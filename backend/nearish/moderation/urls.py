from django.conf import settings
from django.urls import path

from nearish.moderation import views
from nearish.moderation.console.site import console

urlpatterns = [
    path("reports", views.ReportsView.as_view()),
    path("reports/candidates", views.ReportCandidatesView.as_view()),
    path("verification", views.VerificationView.as_view()),
    path("warnings", views.WarningsView.as_view()),
    path("warnings/<uuid:id>/acknowledge", views.AcknowledgeWarningView.as_view()),
    path(settings.CONSOLE_PATH.lstrip("/"), console.urls),
]

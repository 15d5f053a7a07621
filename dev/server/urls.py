from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import include, path
from django.views.decorators.cache import never_cache
from django_otp.plugins.otp_totp.models import TOTPDevice

from dev.server.moderators import DEVICE_NAME, calculate_otp
from nearish.urls import handler400, handler404, handler500

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]


@never_cache
def get_otp(request: HttpRequest, email: str) -> HttpResponse:
    """Stand in for the authenticator app of a moderator that dev/ created."""
    device = get_object_or_404(TOTPDevice, user__email=email, name=DEVICE_NAME)
    return HttpResponse(calculate_otp(device), content_type="text/plain")


urlpatterns = [
    path("", include("nearish.urls")),
    path("dev/otp/<str:email>", get_otp),
]

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import include, path
from django.views.decorators.cache import never_cache
from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice

from nearish.urls import handler400, handler404, handler500

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]


@never_cache
def get_otp(request: HttpRequest, email: str) -> HttpResponse:
    """Stand in for the authenticator app of a moderator at example.com."""
    device = get_object_or_404(TOTPDevice, user__email=email, user__email__endswith="@example.com")
    code = totp(device.bin_key, step=device.step, t0=device.t0, digits=device.digits)
    return HttpResponse(f"{code:0{device.digits}}", content_type="text/plain")


urlpatterns = [
    path("", include("nearish.urls")),
    path("dev/otp/<str:email>", get_otp),
]

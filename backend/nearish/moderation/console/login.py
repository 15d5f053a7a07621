import math
from datetime import timedelta
from typing import Any

from django import forms
from django.db import transaction
from django.http import HttpRequest
from django_otp.plugins.otp_totp.models import TOTPDevice
from unfold.forms import AuthenticationForm
from unfold.widgets import UnfoldAdminTextInputWidget

from nearish.accounts.emails import normalize_email
from nearish.accounts.services.sessions import PASSWORD_LIMIT
from nearish.core.errors import ApiError
from nearish.core.rate_limits import RateLimit, get_client_address
from nearish.core.text import extract_digits

CONSOLE_IP_LIMIT = RateLimit(
    name="console-ip", limit=60, window=timedelta(minutes=15), fail_open=False
)


class LoginForm(AuthenticationForm):
    """Asks for both factors at once and gives one error, so that neither can be guessed alone."""

    code = forms.CharField(
        label="Authenticator code",
        widget=UnfoldAdminTextInputWidget(
            attrs={"autocomplete": "one-time-code", "inputmode": "numeric"}
        ),
    )
    request: HttpRequest
    error_messages = {"invalid_login": "The email, password or code is incorrect."}

    def clean_username(self) -> str:
        return normalize_email(self.cleaned_data["username"])

    def clean(self) -> dict[str, Any]:
        if not self.errors:
            self._enforce_rate_limits()
            super().clean()
            self._verify_code()
            PASSWORD_LIMIT.reset(self.cleaned_data["username"])
        return dict(self.cleaned_data)

    def _enforce_rate_limits(self) -> None:
        try:
            CONSOLE_IP_LIMIT.enforce(get_client_address(self.request))
            PASSWORD_LIMIT.enforce(self.cleaned_data["username"])
        except ApiError as error:
            if error.retry_after_seconds is None:
                raise forms.ValidationError("Sign-in is unavailable. Try again soon.") from error
            minutes = math.ceil(error.retry_after_seconds / 60)
            raise forms.ValidationError(
                f"Too many attempts. Try again in {minutes} min."
            ) from error

    def _verify_code(self) -> None:
        moderator: Any = self.get_user()
        # The lock makes a code single-use, and the block ends before the error so that django-otp's
        # failure count is committed.
        with transaction.atomic():
            device = TOTPDevice.objects.select_for_update().filter(user=moderator).first()
            is_valid = device and device.verify_token(extract_digits(self.cleaned_data["code"]))
        if not is_valid:
            raise self.get_invalid_login_error()
        # django-otp stores this device in the session at login.
        moderator.otp_device = device

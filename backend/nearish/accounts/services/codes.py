"""Six-digit codes that prove control of an email address."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from kombu.exceptions import OperationalError as BrokerError

from nearish.accounts.emails import hash_email
from nearish.accounts.models import EmailCode
from nearish.accounts.tasks import send_code_email
from nearish.core.errors import ApiError, ErrorCode, FieldError, FieldErrorCode
from nearish.core.rate_limits import RateLimit

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
CODE_LIMIT = RateLimit(name="code", limit=10, window=timedelta(days=1), fail_open=False)


def send_code(*, email: str) -> None:
    """Replace the address's code and mail it. Nothing here depends on having an account."""
    CODE_LIMIT.enforce(email)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    EmailCode.objects.update_or_create(
        email_hash=hash_email(email),
        defaults={
            "code_hash": _hash_code(email, code),
            "attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )
    try:
        send_code_email.apply_async(
            (email, code, CODE_LIFETIME // timedelta(minutes=1)),
            expires=CODE_LIFETIME.total_seconds(),
        )
    except BrokerError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE) from error


@contextmanager
def consume_code(*, email: str, code: str) -> Iterator[None]:
    """Run the block in a transaction that uses up `code`; if the block raises, it stays valid."""
    unexpired_codes = EmailCode.objects.filter(
        email_hash=hash_email(email), expires_at__gt=timezone.now()
    )
    # Counted before the transaction starts, so that a failed attempt is not rolled back.
    usable_codes = unexpired_codes.filter(attempt_count__lt=MAX_ATTEMPTS)
    if not usable_codes.update(attempt_count=F("attempt_count") + 1):
        raise FieldError("verificationCode", FieldErrorCode.CODE_EXPIRED)
    with transaction.atomic():
        deleted_count, _ = unexpired_codes.filter(code_hash=_hash_code(email, code)).delete()
        if not deleted_count:
            raise FieldError("verificationCode", FieldErrorCode.CODE_INCORRECT)
        yield


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("nearish.code", f"{email}:{code}", algorithm="sha256").hexdigest()

"""Registration, sign-in and sign-out. Each `email` and `password` is already normalized."""

from datetime import timedelta
from functools import partial

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from nearish.accounts import signals
from nearish.accounts.emails import hash_email
from nearish.accounts.models import Session, User, UserStatus
from nearish.accounts.selectors import get_restriction
from nearish.accounts.services.codes import consume_code
from nearish.accounts.tokens import TokenPair, authenticate_refresh_token, issue_tokens
from nearish.core.errors import ApiError, ErrorCode, FieldError, FieldErrorCode
from nearish.core.rate_limits import RateLimit
from nearish.core.realtime import RevocationReason, revoke_sockets

PASSWORD_LIMIT = RateLimit(name="password", limit=10, window=timedelta(minutes=15), fail_open=False)

_members = User.objects.filter(is_staff=False)


def register_user(*, email: str, verification_code: str, password: str) -> TokenPair:
    with consume_code(email=email, code=verification_code):
        _refuse_restricted_email(email)
        user, created = User.objects.get_or_create(
            email=email,
            defaults={"email_hash": hash_email(email), "password": make_password(password)},
        )
        if not created:
            raise ApiError(ErrorCode.EMAIL_TAKEN)
        return _start_session(user)


def sign_in(*, email: str, password: str) -> TokenPair:
    PASSWORD_LIMIT.enforce(email)
    user = _members.filter(email=email).first()
    if user is None:
        # Hashing anyway keeps the response time from showing that the address has no account.
        make_password(password)
    if user is None or not user.check_password(password):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    PASSWORD_LIMIT.reset(email)

    with transaction.atomic():
        # A reset, ban or deletion that committed during hashing must not leave a session behind.
        user = (
            _members.select_for_update(no_key=True)
            .filter(email=email, password=user.password)
            .first()
        )
        if user is None:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        return _start_session(user)


def reset_password(*, email: str, verification_code: str, password: str) -> TokenPair:
    """Set the password, end every session and start a new one."""
    with consume_code(email=email, code=verification_code):
        user = _members.select_for_update(no_key=True).filter(email=email).first()
        if user is None:
            _refuse_restricted_email(email)
            raise ApiError(ErrorCode.ACCOUNT_NOT_FOUND)
        user.set_password(password)
        user.save(update_fields=["password"])
        user.sessions.all().delete()
        signals.signed_out.send(User, user=user, session_id=None)
        transaction.on_commit(partial(revoke_sockets, user.id, RevocationReason.SESSION_ENDED))
        transaction.on_commit(partial(PASSWORD_LIMIT.reset, email))
        return _start_session(user)


def refresh_session(*, refresh: str) -> TokenPair:
    """Issue new tokens. The old ones stay valid, so a lost response signs nobody out."""
    credentials = authenticate_refresh_token(refresh)
    Session.objects.filter(id=credentials.session_id).update(refreshed_at=timezone.now())
    return issue_tokens(Session(id=credentials.session_id, user=credentials.user))


@transaction.atomic
def sign_out(*, refresh: str) -> None:
    """End the token's session; idempotent for a session that has already ended."""
    try:
        credentials = authenticate_refresh_token(refresh)
    except ApiError as error:
        if error.code in (ErrorCode.NOT_AUTHENTICATED, ErrorCode.ACCOUNT_DELETED):
            return
        raise
    user, session_id = credentials.user, credentials.session_id
    Session.objects.filter(id=session_id).delete()
    signals.signed_out.send(User, user=user, session_id=session_id)
    transaction.on_commit(
        partial(revoke_sockets, user.id, RevocationReason.SESSION_ENDED, session_id=session_id)
    )


def confirm_password(*, user: User, password: str) -> None:
    """Reauthenticate a signed-in `user` before an irreversible action."""
    PASSWORD_LIMIT.enforce(user.email)
    if not user.check_password(password):
        raise FieldError("password", FieldErrorCode.PASSWORD_INCORRECT)


def _start_session(user: User) -> TokenPair:
    if user.status == UserStatus.BANNED:
        raise ApiError(ErrorCode.ACCOUNT_BANNED)
    if user.uses_geofences:
        # Geofences are stored on one phone, and this may be another.
        user.hidden = True
        user.save(update_fields=["hidden"])
    return issue_tokens(Session.objects.create(user=user))


def _refuse_restricted_email(email: str) -> None:
    if restriction := get_restriction(hash_email(email)):
        is_banned = restriction == UserStatus.BANNED
        raise ApiError(ErrorCode.ACCOUNT_BANNED if is_banned else ErrorCode.ACCOUNT_INELIGIBLE)

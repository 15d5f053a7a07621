"""Tokens are signed claims that name a Session row; the database stores none of them."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from django.db.models import QuerySet
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from nearish.accounts.models import Session, User, UserStatus
from nearish.core.errors import ApiError, ErrorCode

ALL_USERS = User.objects.all()


@dataclass(frozen=True)
class TokenPair:
    access: str
    refresh: str


@dataclass(frozen=True)
class Credentials:
    user: User
    session_id: UUID
    expires_at: datetime


def issue_tokens(session: Session) -> TokenPair:
    refresh = RefreshToken()
    refresh["sub"] = str(session.user_id)
    refresh["sid"] = str(session.id)
    return TokenPair(access=str(refresh.access_token), refresh=str(refresh))


def authenticate_access_token(raw_token: str, users: QuerySet[User] = ALL_USERS) -> Credentials:
    """Verify `raw_token` in one query. Raises `not_authenticated` or `account_banned`."""
    return _load_credentials(_decode_token(AccessToken, raw_token), users)


def authenticate_refresh_token(raw_token: str) -> Credentials:
    """Also raises `account_deleted`, on which a phone erases what it stores for the account."""
    token = _decode_token(RefreshToken, raw_token)
    if not User.objects.filter(id=token["sub"], deleted_at=None).exists():
        raise ApiError(ErrorCode.ACCOUNT_DELETED)
    return _load_credentials(token, ALL_USERS)


def get_session_user(
    *, session_id: UUID, user_id: UUID | str, users: QuerySet[User] = ALL_USERS
) -> User:
    """Return the user of an existing session. Raises `not_authenticated` or `account_banned`."""
    # Iterating avoids the ORDER BY or LIMIT, and the queryset clone, of first() and get().
    for user in users.filter(sessions=session_id):
        if user.status != UserStatus.BANNED:
            return user
    # A ban deletes the sessions, and the app must still learn why it is signed out.
    is_banned = User.objects.filter(id=user_id, status=UserStatus.BANNED).exists()
    raise ApiError(ErrorCode.ACCOUNT_BANNED if is_banned else ErrorCode.NOT_AUTHENTICATED)


def _decode_token(token_class: type[Token], raw_token: str) -> Token:
    try:
        return token_class(raw_token)  # type: ignore[arg-type]
    except (TokenError, UnicodeError) as error:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED) from error


def _load_credentials(token: Token, users: QuerySet[User]) -> Credentials:
    session_id = UUID(token["sid"])
    return Credentials(
        user=get_session_user(session_id=session_id, user_id=token["sub"], users=users),
        session_id=session_id,
        expires_at=datetime.fromtimestamp(token["exp"], UTC),
    )

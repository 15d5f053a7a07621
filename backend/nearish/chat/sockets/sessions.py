"""The checks that tie a socket to a live session. All of them block on PostgreSQL."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from nearish.accounts.models import Session, User, UserStatus
from nearish.accounts.permissions import require_profile
from nearish.accounts.tokens import authenticate_access_token, get_session_user
from nearish.core.errors import ApiError, ErrorCode
from nearish.core.realtime import RevocationReason

REVOCATION_REASONS = {
    ErrorCode.NOT_AUTHENTICATED: RevocationReason.SESSION_ENDED,
    ErrorCode.ACCOUNT_BANNED: RevocationReason.ACCOUNT_BANNED,
    ErrorCode.ACCOUNT_INELIGIBLE: RevocationReason.ACCOUNT_INELIGIBLE,
}


@dataclass(frozen=True, slots=True)
class SocketSession:
    user_id: UUID
    session_id: UUID
    expires_at: datetime


def authenticate_socket(auth: object) -> SocketSession:
    """Return the session that the handshake's `auth` payload names."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise ApiError(ErrorCode.NOT_AUTHENTICATED)
    credentials = authenticate_access_token(token)
    return SocketSession(credentials.user.id, credentials.session_id, credentials.expires_at)


def authorize_session(session: SocketSession) -> User:
    """Return the user of `session`, or raise the error that an HTTP request would get."""
    user = get_session_user(session_id=session.session_id, user_id=session.user_id)
    require_profile(user)
    return user


def find_revoked_sessions(
    sessions: Collection[SocketSession],
) -> dict[SocketSession, RevocationReason]:
    """Return the `sessions` that are no longer valid; one query clears all the valid ones."""
    active_ids = set(
        Session.objects.filter(
            id__in=[session.session_id for session in sessions], user__status=UserStatus.ACTIVE
        ).values_list("id", flat=True)
    )
    reasons = {}
    for session in sessions:
        if session.session_id not in active_ids:
            try:
                authorize_session(session)
            except ApiError as error:
                reasons[session] = REVOCATION_REASONS[error.code]
    return reasons

from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from nearish.accounts.models import User
from nearish.accounts.tokens import ALL_USERS, Credentials, authenticate_access_token


class AuthenticatedRequest(Request):
    """The static type of `request` in a view that requires an access token."""

    user: User
    auth: Credentials


class BearerAuthentication(BaseAuthentication):
    # A subclass may narrow or annotate the one query that loads `request.user`.
    users = ALL_USERS

    def authenticate(self, request: Request) -> tuple[User, Credentials] | None:
        scheme, _, raw_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        credentials = authenticate_access_token(raw_token, self.users)
        return credentials.user, credentials

"""Access levels. Authentication has already refused banned and deleted accounts."""

from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from nearish.accounts.models import User, UserStatus
from nearish.core.errors import ApiError, ErrorCode

if TYPE_CHECKING:
    from rest_framework.views import APIView


def require_eligibility(user: User) -> None:
    if user.status != UserStatus.ACTIVE:
        raise ApiError(ErrorCode.ACCOUNT_INELIGIBLE)


def require_profile(user: User) -> None:
    require_eligibility(user)
    if not user.has_profile:
        raise ApiError(ErrorCode.PROFILE_REQUIRED)


class IsEligible(BasePermission):
    """The default: an active account, with or without a profile."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not isinstance(request.user, User):
            return False
        require_eligibility(request.user)
        return True


class HasProfile(BasePermission):
    """An active account with a profile, required to see or contact other members."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not isinstance(request.user, User):
            return False
        require_profile(request.user)
        return True

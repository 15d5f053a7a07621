from django.db.models import QuerySet

from nearish.accounts.models import EmailRestriction, User, UserStatus


def select_current_accounts(email_hash: str) -> QuerySet[User]:
    """Select the member who holds the address now, if any; deleted accounts share its hash."""
    return User.objects.filter(email_hash=email_hash, is_staff=False, deleted_at=None)


def list_restrictions(email_hash: str) -> set[UserStatus]:
    restrictions = EmailRestriction.objects.filter(email_hash=email_hash)
    return set(map(UserStatus, restrictions.values_list("status", flat=True)))


def get_restriction(email_hash: str) -> UserStatus | None:
    """Return the restriction that is in effect. A ban outranks a suspension."""
    restrictions = list_restrictions(email_hash)
    if UserStatus.BANNED in restrictions:
        return UserStatus.BANNED
    return UserStatus.INELIGIBLE if restrictions else None

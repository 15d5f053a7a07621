from nearish.accounts.models import User
from nearish.accounts.permissions import require_eligibility


def lock_user(user: User) -> None:
    """Lock and reload `user`, so that a concurrent ban or deletion is not overwritten."""
    user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))


def lock_eligible_user(user: User) -> None:
    lock_user(user)
    require_eligibility(user)

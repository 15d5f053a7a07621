from calendar import isleap
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from nearish.accounts.age import MINIMUM_AGE
from nearish.accounts.models import VerificationStatus
from nearish.core.text import fold_text


@dataclass(frozen=True, kw_only=True)
class MemberFilters:
    min_age: int = MINIMUM_AGE
    max_age: int | None = None
    verified_only: bool = False
    interests: Sequence[str] = ()

    def build_lookups(self, today: date) -> dict[str, object]:
        """Return the `filter` arguments for Presence; there are none when no filter is set.

        The age bounds match exactly the members whose shown age on `today` is within them, so a
        filter reveals no more of a birth date than the age does.
        """
        lookups: dict[str, object] = {}
        # A member who is 18 only in a time zone ahead of `today` is shown as 18.
        if self.min_age > MINIMUM_AGE:
            lookups["user__birth_date__lte"] = _get_latest_birth_date(self.min_age, today)
        if self.max_age is not None:
            lookups["user__birth_date__gt"] = _get_latest_birth_date(self.max_age + 1, today)
        if self.verified_only:
            lookups["user__verification_status"] = VerificationStatus.VERIFIED
        if self.interests:
            lookups["user__interest_keys__overlap"] = [fold_text(tag) for tag in self.interests]
        return lookups


def _get_latest_birth_date(age: int, today: date) -> date:
    """Return the birth date of the youngest person who is `age` years old on `today`."""
    year = today.year - age
    if (today.month, today.day) == (2, 29) and not isleap(year):
        return date(year, 2, 28)
    return today.replace(year=year)

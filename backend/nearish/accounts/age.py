from datetime import date

MINIMUM_AGE = 18
MAXIMUM_AGE = 120


def calculate_age(birth_date: date, today: date) -> int:
    """Return the completed years; in a common year, 29 February counts as 1 March."""
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - is_before_birthday


def calculate_profile_age(birth_date: date, today: date) -> int:
    """Return the age of an eligible member, who may have turned 18 in a zone ahead of `today`."""
    return max(calculate_age(birth_date, today), MINIMUM_AGE)

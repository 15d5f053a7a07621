import pytest
import time_machine

from nearish.accounts.tests.factories import UserFactory
from nearish.accounts.tests.helpers import get_error


@pytest.fixture
def user(db):
    return UserFactory(without_profile=True)


def put_birth_date(client, birth_date, time_zone="UTC"):
    return client.put("/me/birth-date", {"birthDate": birth_date, "timeZone": time_zone})


@pytest.mark.parametrize(
    ("now", "birth_date", "time_zone", "expected_status"),
    [
        ("2026-06-15 12:00Z", "2008-06-15", "UTC", 200),
        ("2026-06-15 12:00Z", "2008-06-16", "UTC", 403),
        ("2026-06-15 12:00Z", "2008-06-16", "Pacific/Kiritimati", 200),
        ("2026-06-15 01:00Z", "2008-06-15", "America/Recife", 403),
        ("2026-02-28 12:00Z", "2008-02-29", "Asia/Calcutta", 403),
        ("2026-03-01 12:00Z", "2008-02-29", "Asia/Calcutta", 200),
    ],
)
def test_age_uses_the_local_date(create_client, user, now, birth_date, time_zone, expected_status):
    with time_machine.travel(now):
        response = put_birth_date(create_client(user), birth_date, time_zone)

    assert response.status_code == expected_status


@time_machine.travel("2026-06-15 12:00Z")
def test_member_who_turned_eighteen_ahead_of_utc_is_shown_as_eighteen(create_client, user):
    response = put_birth_date(create_client(user), "2008-06-16", "Pacific/Kiritimati")

    assert response.json()["age"] == 18


@time_machine.travel("2026-06-15 12:00Z")
def test_under_eighteen_is_final(create_client, user):
    client = create_client(user)
    put_birth_date(client, "2009-01-01")

    assert get_error(put_birth_date(client, "1990-01-01")) == (403, "account_ineligible")
    assert client.get("/me").json()["status"] == "ineligible"


def test_birth_date_cannot_change(client):
    put_birth_date(client, "1990-01-01")

    assert get_error(put_birth_date(client, "1991-01-01")) == (409, "birth_date_already_set")


def test_repeating_the_birth_date_succeeds(client):
    assert [put_birth_date(client, "1990-01-01").status_code for _ in range(2)] == [200, 200]


@pytest.mark.parametrize(
    ("birth_date", "time_zone", "expected"),
    [
        ("2990-01-01", "UTC", {"birthDate": "out_of_range"}),
        ("0199-01-01", "UTC", {"birthDate": "out_of_range"}),
        ("1990-02-30", "UTC", {"birthDate": "invalid"}),
        ("1990-01-01", "Mars/Olympus", {"timeZone": "invalid"}),
    ],
)
def test_typing_mistake_does_not_lock_the_account(client, birth_date, time_zone, expected):
    assert put_birth_date(client, birth_date, time_zone).json()["fields"] == expected
    assert client.get("/me").json()["status"] == "active"

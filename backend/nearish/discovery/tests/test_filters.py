from datetime import date, timedelta

import pytest
import time_machine

from nearish.accounts.models import VerificationStatus
from nearish.discovery.tests.factories import PresenceFactory
from nearish.discovery.tests.helpers import CITY_MEMBERS_PATH, list_ids


@pytest.mark.parametrize("today", ["2027-06-15", "2027-02-28", "2027-03-01", "2028-02-29"])
def test_age_filter_agrees_with_the_shown_age(create_client, today):
    with time_machine.travel(f"{today} 23:00 +0000"):
        month, day = (6, 15) if "-06-" in today else (2, 28)
        for year in (2000, 2001, 2009, 2010):
            for offset in (-1, 0, 1, 2):
                PresenceFactory(user__birth_date=date(year, month, day) + timedelta(days=offset))
        client = create_client(PresenceFactory().user)
        entries = client.get(CITY_MEMBERS_PATH).json()["results"]

        for age in (18, 19, 25, 26, 27, 28):
            response = client.get(CITY_MEMBERS_PATH, {"minAge": age, "maxAge": age})

            assert response.json()["results"] == [e for e in entries if e["age"] == age]


def test_verified_keeps_verified_members_only(client, list_path):
    verified = PresenceFactory(user__verification_status=VerificationStatus.VERIFIED)
    PresenceFactory(user__verification_status=VerificationStatus.PENDING)

    assert list_ids(client.get(list_path, {"verified": "true"})) == [str(verified.user_id)]


def test_verified_false_is_no_filter(client, list_path, nearby_member):
    PresenceFactory(user__verification_status=VerificationStatus.VERIFIED)

    assert len(list_ids(client.get(list_path, {"verified": "false"}))) == 2


def test_any_interest_matches(client, list_path):
    first, second, _ = (
        PresenceFactory(user__interests=tags) for tags in (["Jazz", "Chess"], ["Yoga"], ["Surf"])
    )

    response = client.get(list_path, {"interest": ["Chess", "Yoga"]})

    assert set(list_ids(response)) == {str(first.user_id), str(second.user_id)}


@pytest.mark.parametrize("interest", ["cafe culture", " CAFÉ  Culture ", "Cafe\u0301 culture"])
def test_interest_ignores_case_accents_and_spacing(client, list_path, interest):
    member = PresenceFactory(user__interests=["Café culture"]).user

    assert list_ids(client.get(list_path, {"interest": interest})) == [str(member.id)]


def test_filters_combine(client, list_path):
    verified = VerificationStatus.VERIFIED
    match = PresenceFactory(user__interests=["Jazz"], user__verification_status=verified)
    PresenceFactory(user__interests=["Jazz"])
    PresenceFactory(user__verification_status=verified)

    response = client.get(list_path, {"interest": "jazz", "verified": "true", "minAge": 25})

    assert list_ids(response) == [str(match.user_id)]


def test_total_count_follows_the_filters(client, viewer_presence):
    PresenceFactory.create_batch(102, user__interests=["Jazz"])
    PresenceFactory.create_batch(3)

    assert client.get("/nearby", {"interest": "jazz"}).json()["totalCount"] == 102


@pytest.mark.parametrize(
    ("params", "expected_fields"),
    [
        ({"minAge": 17}, {"minAge": "out_of_range"}),
        ({"maxAge": 10**20}, {"maxAge": "out_of_range"}),
        ({"minAge": "25.5"}, {"minAge": "invalid"}),
        ({"minAge": 30, "maxAge": 29}, {"maxAge": "out_of_range"}),
        ({"verified": "maybe"}, {"verified": "invalid"}),
        ({"interest": list("abcdef")}, {"interest": "too_many"}),
        ({"interest": "a\0"}, {"interest": "invalid_characters"}),
    ],
    ids=str,
)
def test_names_an_invalid_filter(client, list_path, params, expected_fields):
    assert client.get(list_path, params).json()["fields"] == expected_fields

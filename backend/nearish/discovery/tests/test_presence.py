from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pygeohash
import pytest
from django.db import connection

from nearish.accounts.models import User, UserStatus
from nearish.accounts.signals import account_deactivated
from nearish.accounts.tests.factories import PASSWORD, SessionFactory, UserFactory
from nearish.accounts.tokens import issue_tokens
from nearish.cities.geometry import Position
from nearish.discovery.grid import get_cell_center, get_cell_id
from nearish.discovery.models import Presence
from nearish.discovery.services import update_presence
from nearish.discovery.tasks import delete_expired_presences
from nearish.discovery.tests.factories import ORIGIN, ORIGIN_CITY_ID, PresenceFactory
from nearish.discovery.tests.helpers import put_presence, save_fields, travel_forward


def test_returns_the_members_city(client):
    assert put_presence(client, ORIGIN).json() == {
        "city": {
            "id": ORIGIN_CITY_ID,
            "name": "New York City",
            "state": "New York",
            "country": "US",
        }
    }


@pytest.mark.parametrize("position", [Position(30, -40), Position(90, 0), Position(-90, 180)])
def test_returns_no_city_far_from_any(client, position):
    assert put_presence(client, position).json() == {"city": None}


def test_geohash_is_that_of_the_cell_center(client):
    put_presence(client, ORIGIN)

    center = get_cell_center(get_cell_id(ORIGIN))
    assert Presence.objects.get().geohash7 == pygeohash.encode(*center, precision=7)


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({}, {"lat": "required", "lon": "required"}),
        ({"lat": 90.1, "lon": -180.1}, {"lat": "out_of_range", "lon": "out_of_range"}),
        ({"lat": "NaN", "lon": "north"}, {"lat": "invalid", "lon": "invalid"}),
        ({"lat": [1], "lon": 10**400}, {"lat": "invalid", "lon": "invalid"}),
        ({"lat": 0, "lon": 0, "insideGeofence": "maybe"}, {"insideGeofence": "invalid"}),
    ],
)
def test_names_an_invalid_field(client, body, expected_fields):
    assert client.put("/presence", body).json()["fields"] == expected_fields


def test_allows_ten_reports_a_minute(client):
    statuses = [put_presence(client, ORIGIN).status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]


def test_requires_a_profile(create_client):
    client = create_client(UserFactory(without_profile=True))

    assert put_presence(client, ORIGIN).json()["code"] == "profile_required"


def test_update_takes_two_queries(client, viewer_presence, django_assert_num_queries):
    with django_assert_num_queries(2):
        put_presence(client, ORIGIN)


def test_job_deletes_only_expired_presences(db):
    PresenceFactory()
    with travel_forward(seconds=601):
        current = PresenceFactory()

        delete_expired_presences()

    assert list(Presence.objects.all()) == [current]


def test_sign_out_deletes_the_presence(client, user, viewer_presence):
    client.post("/auth/logout", {"refresh": issue_tokens(SessionFactory(user=user)).refresh})

    assert not Presence.objects.exists()


def test_account_deletion_deletes_the_presence(client, viewer_presence):
    client.delete("/me", {"password": PASSWORD})

    assert not Presence.objects.exists()


def test_ban_deletes_the_presence(user, viewer_presence):
    account_deactivated.send(sender=User, user=user)

    assert not Presence.objects.exists()


def test_report_in_flight_during_a_ban_stores_nothing(user):
    User.objects.filter(id=user.id).update(status=UserStatus.BANNED)

    update_presence(user=user, position=ORIGIN)

    assert not Presence.objects.exists()


def test_export_holds_the_members_own_presence(client, viewer_presence):
    presence = client.get("/me/export").json()["presence"]

    assert (presence["lat"], presence["lon"]) == pytest.approx(ORIGIN)


@pytest.mark.django_db(transaction=True)
def test_first_reports_racing_with_a_hidden_change_end_discoverable():
    def run_in_thread(action):
        try:
            action()
        finally:
            connection.close()

    for user in UserFactory.create_batch(10, hidden=True):
        report = partial(update_presence, user=user, position=ORIGIN)
        actions = [report, partial(save_fields, user, hidden=False), report]
        with ThreadPoolExecutor(len(actions)) as executor:
            list(executor.map(run_in_thread, actions))

    assert Presence.objects.filter(is_discoverable=True).count() == 10

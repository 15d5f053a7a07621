import pytest

from nearish.cities.geometry import Position
from nearish.discovery.tests.factories import PresenceFactory
from nearish.discovery.tests.helpers import CITY_MEMBERS_PATH, list_ids


def test_viewer_needs_no_presence(client, nearby_member):
    assert list_ids(client.get(CITY_MEMBERS_PATH)) == [str(nearby_member.id)]


def test_keeps_cities_of_the_same_name_apart(client):
    in_oregon = PresenceFactory(position=Position(45.523, -122.676))
    in_maine = PresenceFactory(position=Position(43.657, -70.259))

    assert list_ids(client.get("/city/5746545/members")) == [str(in_oregon.user_id)]
    assert list_ids(client.get("/city/4975802/members")) == [str(in_maine.user_id)]


def test_excludes_a_member_who_left_the_city(client, nearby_member):
    PresenceFactory(user=nearby_member, position=Position(30, -40))

    assert list_ids(client.get(CITY_MEMBERS_PATH)) == []


@pytest.mark.parametrize("city_id", [0, 10**30, "paris"])
def test_unknown_city_is_not_found(client, city_id):
    assert client.get(f"/city/{city_id}/members").json()["code"] == "not_found"

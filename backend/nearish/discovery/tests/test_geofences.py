import pytest

from nearish.accounts.tests.factories import PASSWORD
from nearish.discovery.grid import get_cell_center, get_cell_id
from nearish.discovery.models import Presence
from nearish.discovery.tests.factories import ORIGIN
from nearish.discovery.tests.helpers import list_ids, put_presence


def sign_in(anonymous_client, user):
    response = anonymous_client.post("/auth/login", {"email": user.email, "password": PASSWORD})
    anonymous_client.credentials(HTTP_AUTHORIZATION=f"Bearer {response.json()['access']}")
    return anonymous_client


def test_stores_only_the_cell_center(client):
    put_presence(client, ORIGIN)

    put_presence(client, ORIGIN, insideGeofence=True)

    presence = Presence.objects.get()
    assert (presence.lat, presence.lon) == get_cell_center(get_cell_id(ORIGIN))


def test_member_inside_is_not_listed(client, create_client, list_path, nearby_member):
    put_presence(create_client(nearby_member), ORIGIN, insideGeofence=True)

    assert list_ids(client.get(list_path)) == []


def test_member_inside_can_browse(client, list_path, nearby_member):
    put_presence(client, ORIGIN, insideGeofence=True)

    assert list_ids(client.get(list_path)) == [str(nearby_member.id)]


def test_member_is_listed_again_outside(client, create_client, list_path, nearby_member):
    neighbour_client = create_client(nearby_member)
    put_presence(neighbour_client, ORIGIN, insideGeofence=True)

    put_presence(neighbour_client, ORIGIN)

    assert list_ids(client.get(list_path)) == [str(nearby_member.id)]


def test_profile_does_not_reveal_that_the_member_is_inside(client, create_client, nearby_member):
    expected_content = client.get(f"/users/{nearby_member.id}").content

    put_presence(create_client(nearby_member), ORIGIN, insideGeofence=True)

    assert client.get(f"/users/{nearby_member.id}").content == expected_content


def test_report_from_inside_records_geofence_use_until_cleared(client):
    put_presence(client, ORIGIN, insideGeofence=True)
    put_presence(client, ORIGIN, insideGeofence=False)

    assert client.get("/me").json()["usesGeofences"] is True


@pytest.mark.parametrize("uses_geofences", [True, False])
def test_new_phone_is_listed_only_without_geofences(
    client, create_client, anonymous_client, list_path, nearby_member, uses_geofences
):
    old_phone = create_client(nearby_member)
    old_phone.put("/me/geofences", {"usesGeofences": True})
    old_phone.put("/me/geofences", {"usesGeofences": uses_geofences})

    put_presence(sign_in(anonymous_client, nearby_member), ORIGIN)

    assert list_ids(client.get(list_path)) == ([] if uses_geofences else [str(nearby_member.id)])


@pytest.mark.parametrize(
    ("uses_geofences", "has_geofences", "is_listed"),
    [(True, False, False), (True, True, True), (False, False, True)],
)
def test_phone_that_lacks_the_geofences_is_not_listed(
    client, create_client, list_path, nearby_member, uses_geofences, has_geofences, is_listed
):
    second_phone = create_client(nearby_member)
    create_client(nearby_member).put("/me/geofences", {"usesGeofences": uses_geofences})

    put_presence(second_phone, ORIGIN, hasGeofences=has_geofences)

    assert list_ids(client.get(list_path)) == ([str(nearby_member.id)] if is_listed else [])


@pytest.mark.parametrize(
    ("path", "body"), [("/me/hidden", {"hidden": True}), ("/me/geofences", {"usesGeofences": True})]
)
def test_another_phone_is_told_of_a_privacy_change(connect_socket, client, user, path, body):
    socket = connect_socket(user)

    client.put(path, body)

    assert socket.wait_for_event("account:update") == {}

"""Rules that the nearby list and the city list share."""

import uuid

import pytest

from nearish.accounts.models import User, UserStatus
from nearish.accounts.tests.factories import UserFactory
from nearish.discovery.tests.factories import BlockFactory, PresenceFactory
from nearish.discovery.tests.helpers import list_ids, list_pages, save_fields, travel_forward


def create_crowd(size):
    return [PresenceFactory(user__id=uuid.UUID(int=index * 2 + 2)).user for index in range(size)]


def test_lists_a_member_but_not_the_viewer(client, list_path, nearby_member):
    assert list_ids(client.get(list_path)) == [str(nearby_member.id)]


def test_entry_has_no_position_or_distance(client, list_path, nearby_member):
    [entry] = client.get(list_path).json()["results"]

    assert set(entry) == {"userId", "displayName", "age", "thumbUrl", "verified", "bucket"}
    assert entry["bucket"] == ("within300" if list_path == "/nearby" else "city")


@pytest.mark.parametrize(
    "change",
    [
        {"hidden": True},
        {"has_profile": False},
        {"status": UserStatus.BANNED},
        {"status": UserStatus.INELIGIBLE},
        {"status": UserStatus.DELETED},
    ],
    ids=str,
)
def test_excludes_an_undiscoverable_member(client, list_path, nearby_member, change):
    save_fields(nearby_member, **change)

    assert list_ids(client.get(list_path)) == []


def test_excludes_a_member_hidden_without_the_save_signal(client, list_path, nearby_member):
    User.objects.filter(id=nearby_member.id).update(hidden=True)

    assert list_ids(client.get(list_path)) == []


def test_lists_a_member_as_soon_as_hidden_is_off(client, create_client, list_path):
    member = PresenceFactory(user__hidden=True).user

    create_client(member).put("/me/hidden", {"hidden": False})

    assert list_ids(client.get(list_path)) == [str(member.id)]


def test_hidden_viewer_can_browse(client, user, list_path, nearby_member):
    save_fields(user, hidden=True)

    assert list_ids(client.get(list_path)) == [str(nearby_member.id)]


@pytest.mark.parametrize("viewer_blocks", [True, False])
def test_excludes_a_block_in_either_direction(
    client, user, list_path, nearby_member, viewer_blocks
):
    blocker, blocked = (user, nearby_member) if viewer_blocks else (nearby_member, user)
    BlockFactory(blocker=blocker, blocked=blocked)

    assert list_ids(client.get(list_path)) == []


@pytest.mark.parametrize(("seconds", "expected_count"), [(590, 1), (601, 0)])
def test_presence_counts_for_ten_minutes(
    client, user, list_path, nearby_member, seconds, expected_count
):
    with travel_forward(seconds=seconds):
        PresenceFactory(user=user)

        assert len(list_ids(client.get(list_path))) == expected_count


def test_requires_a_profile(create_client, list_path):
    response = create_client(UserFactory(without_profile=True)).get(list_path)

    assert response.json()["code"] == "profile_required"


@pytest.mark.parametrize("viewer_index", [0, 30, 70, 120])
def test_pages_start_after_the_viewer_and_wrap_around(create_client, user, list_path, viewer_index):
    save_fields(user, hidden=True)
    ids = [str(member.id) for member in create_crowd(120)]
    viewer = PresenceFactory(user__id=uuid.UUID(int=viewer_index * 2 + 1)).user

    pages = list_pages(create_client(viewer), list_path)

    assert [len(page["results"]) for page in pages] == [50, 50, 20]
    assert [entry["userId"] for page in pages for entry in page["results"]] == [
        *ids[viewer_index:],
        *ids[:viewer_index],
    ]


def test_a_full_last_page_has_no_cursor(client, list_path):
    create_crowd(50)

    assert client.get(list_path).json()["nextCursor"] is None


def test_paging_has_no_gap_when_listed_members_leave(client, list_path):
    crowd = create_crowd(60)
    first_page = client.get(list_path).json()
    for member in crowd[45:50]:
        save_fields(member, hidden=True)

    response = client.get(list_path, {"cursor": first_page["nextCursor"]})

    assert list_ids(response) == [str(member.id) for member in crowd[50:]]


def test_order_ignores_distance_and_update_time(client, list_path):
    crowd = create_crowd(5)
    expected_ids = list_ids(client.get(list_path))

    for index, member in enumerate(reversed(crowd)):
        PresenceFactory(user=member, distance_meters=index * 60)

    assert list_ids(client.get(list_path)) == expected_ids


@pytest.mark.parametrize("cursor", ["x", "W10", "WzFd", "é"])
def test_names_an_invalid_cursor(client, list_path, cursor):
    assert client.get(list_path, {"cursor": cursor}).json()["fields"] == {"cursor": "invalid"}


def test_one_page_takes_two_queries(client, user, list_path, django_assert_num_queries):
    create_crowd(50)
    BlockFactory.create_batch(3, blocker=user)

    with django_assert_num_queries(2):
        client.get(list_path)

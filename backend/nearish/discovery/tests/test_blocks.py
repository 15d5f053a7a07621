import uuid

import pytest
from django.utils import timezone

from nearish.accounts.models import UserStatus
from nearish.accounts.tests.factories import UserFactory
from nearish.discovery.models import Block
from nearish.discovery.signals import block_changed
from nearish.discovery.tests.factories import BlockFactory
from nearish.discovery.tests.helpers import list_ids, list_pages, save_fields


@pytest.fixture
def signalled_user_ids():
    received = []

    def record_signal(user_ids, **kwargs):
        received.append(user_ids)

    block_changed.connect(record_signal)
    yield received
    block_changed.disconnect(record_signal)


def post_block(client, user_id):
    return client.post("/blocks", {"userId": str(user_id)})


def test_block_is_listed_with_the_members_name(client, nearby_member):
    response = post_block(client, nearby_member.id)

    assert response.status_code == 201
    assert response.json()["displayName"] == nearby_member.display_name
    assert client.get("/blocks").json()["results"] == [response.json()]


def test_block_is_idempotent(client, nearby_member):
    assert (
        post_block(client, nearby_member.id).json() == post_block(client, nearby_member.id).json()
    )


def test_cannot_block_oneself(client, user):
    assert post_block(client, user.id).json()["fields"] == {"userId": "invalid"}


def test_can_block_a_member_who_blocked_first(client, user, nearby_member):
    BlockFactory(blocker=nearby_member, blocked=user)

    post_block(client, nearby_member.id)

    assert list_ids(client.get("/blocks")) == [str(nearby_member.id)]


def test_blocking_an_unavailable_member_reveals_nothing(client, user):
    user_ids = [
        uuid.uuid4(),
        UserFactory(hidden=True).id,
        UserFactory(status=UserStatus.BANNED).id,
        BlockFactory(blocked=user).blocker_id,
    ]

    responses = [post_block(client, user_id) for user_id in user_ids]

    assert {(item.status_code, item.json()["displayName"]) for item in responses} == {(201, None)}


def test_list_shows_no_later_change(client, nearby_member):
    post_block(client, nearby_member.id)
    expected_content = client.get("/blocks").content

    save_fields(nearby_member, display_name="Renamed", hidden=True)
    assert client.get("/blocks").content == expected_content

    nearby_member.delete()
    assert client.get("/blocks").content == expected_content


def test_list_omits_blocks_by_others(client, user):
    BlockFactory(blocked=user)

    assert list_ids(client.get("/blocks")) == []


def test_list_pages_through_equal_timestamps(client, user):
    blocks = BlockFactory.create_batch(55, blocker=user, created_at=timezone.now())

    ids = [entry["userId"] for page in list_pages(client, "/blocks") for entry in page["results"]]

    assert ids == sorted(str(block.blocked_id) for block in blocks)


def test_unblock_restores_the_member(client, list_path, nearby_member):
    post_block(client, nearby_member.id)

    assert client.delete(f"/blocks/{nearby_member.id}").status_code == 204
    assert list_ids(client.get(list_path)) == [str(nearby_member.id)]


def test_unblock_keeps_the_other_members_block(client, user, nearby_member):
    opposite_block = BlockFactory(blocker=nearby_member, blocked=user)

    assert client.delete(f"/blocks/{nearby_member.id}").status_code == 204
    assert list(Block.objects.all()) == [opposite_block]


def test_signal_follows_each_change_and_hides_who_blocked(
    client, user, nearby_member, signalled_user_ids, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        post_block(client, nearby_member.id)
        post_block(client, nearby_member.id)
        client.delete(f"/blocks/{nearby_member.id}")
        client.delete(f"/blocks/{nearby_member.id}")
        assert signalled_user_ids == []

    assert signalled_user_ids == [tuple(sorted((user.id, nearby_member.id)))] * 2


def test_export_holds_only_the_members_own_blocks(client, user, nearby_member):
    BlockFactory(blocker=user, blocked=nearby_member)
    BlockFactory(blocked=user)

    blocks = client.get("/me/export").json()["blocks"]

    assert [block["userId"] for block in blocks] == [str(nearby_member.id)]

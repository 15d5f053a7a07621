import uuid
from datetime import date

import pytest
import time_machine

from nearish.accounts.models import UserStatus
from nearish.accounts.tests.factories import UserFactory
from nearish.chat.services import send_message
from nearish.discovery.tests.factories import BlockFactory, PresenceFactory
from nearish.discovery.tests.helpers import save_fields


def start_conversation(sender, recipient):
    send_message(sender=sender, recipient_id=recipient.id, client_id=uuid.uuid4(), body="Hello")


def assert_same_as_unknown(client, member):
    response, unknown = client.get(f"/users/{member.id}"), client.get(f"/users/{uuid.uuid4()}")

    assert (response.status_code, response.content) == (404, unknown.content)


@time_machine.travel("2030-06-14 12:00 +0000")
def test_profile_has_an_age_and_nothing_about_location(create_client, user):
    member = UserFactory(
        display_name="Ana", birth_date=date(2003, 6, 15), bio="Hi", interests=["Jazz"]
    )
    PresenceFactory(user=member)
    photo_url = f"http://testserver/photos/{member.photo_ids[0]}"

    assert create_client(user).get(f"/users/{member.id}").json() == {
        "userId": str(member.id),
        "displayName": "Ana",
        "age": 26,
        "bio": "Hi",
        "interests": ["Jazz"],
        "photos": [
            {
                "id": str(member.photo_ids[0]),
                "url": f"{photo_url}.jpg",
                "thumbUrl": f"{photo_url}-thumb.jpg",
            }
        ],
        "verified": False,
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"hidden": True},
        {"without_profile": True},
        {"status": UserStatus.BANNED},
        {"status": UserStatus.INELIGIBLE},
        {"status": UserStatus.DELETED},
    ],
    ids=str,
)
def test_unavailable_member_looks_unknown(client, fields):
    assert_same_as_unknown(client, UserFactory(**fields))


@pytest.mark.parametrize("viewer_blocks", [True, False])
def test_block_overrides_a_conversation(client, user, nearby_member, viewer_blocks):
    start_conversation(user, nearby_member)
    blocker, blocked = (user, nearby_member) if viewer_blocks else (nearby_member, user)
    BlockFactory(blocker=blocker, blocked=blocked)

    assert_same_as_unknown(client, nearby_member)


def test_hidden_member_opens_for_a_conversation_partner(client, user):
    member = UserFactory(hidden=True)
    start_conversation(member, user)

    assert client.get(f"/users/{member.id}").status_code == 200


def test_conversation_with_a_third_member_opens_nothing(client, user, nearby_member):
    member = UserFactory(hidden=True)
    start_conversation(member, nearby_member)
    start_conversation(user, nearby_member)

    assert_same_as_unknown(client, member)


def test_hidden_member_opens_their_own_profile(client, user):
    save_fields(user, hidden=True)

    assert client.get(f"/users/{user.id}").status_code == 200

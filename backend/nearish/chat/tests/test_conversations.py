from datetime import timedelta

import pytest
from django.utils import timezone

from nearish.accounts.models import UserStatus
from nearish.accounts.services.lifecycle import delete_account, purge_account, restrict_email
from nearish.accounts.tests.factories import UserFactory
from nearish.chat.models import Conversation, Message
from nearish.chat.serializers import ConversationSerializer, MessageSerializer
from nearish.chat.tests.factories import create_active_conversation, create_message, read_message
from nearish.core.errors import ApiError
from nearish.discovery.tests.factories import BlockFactory


def fetch_all_results(client, path, **query):
    page = client.get(path, query).json()
    if page["nextCursor"] is None:
        return page["results"]
    return page["results"] + fetch_all_results(
        client, path, **{**query, "cursor": page["nextCursor"]}
    )


def list_peer_ids(client, **query):
    return [
        row["participant"]["userId"] for row in fetch_all_results(client, "/conversations", **query)
    ]


def get_conversation(client, peer):
    return client.get(f"/conversations/with/{peer.id}").json()


def create_history(user, peer, message_count):
    reply = create_active_conversation(user, peer)
    for _ in range(message_count - 2):
        create_message(user, peer)
    return f"/conversations/{reply.conversation_id}/messages"


def test_request_is_in_requests_for_recipient_and_in_messages_for_sender(
    user, client, peer, peer_client
):
    create_message(user, peer)

    assert list_peer_ids(client) == [str(peer.id)]
    assert list_peer_ids(client, section="requests") == []
    assert list_peer_ids(peer_client) == []
    assert list_peer_ids(peer_client, section="requests") == [str(user.id)]


def test_list_is_ordered_by_last_message(user, client, peer):
    other = UserFactory()
    create_active_conversation(user, peer)
    create_active_conversation(user, other)
    create_message(peer, user)

    assert list_peer_ids(client) == [str(peer.id), str(other.id)]


def test_list_pages_through_equal_timestamps_without_repeat_or_gap(user, client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    senders = UserFactory.create_batch(65)
    for sender in senders:
        create_message(sender, user)

    assert sorted(list_peer_ids(client, section="requests")) == sorted(str(s.id) for s in senders)


def test_payloads_have_exactly_the_documented_fields(user, client, peer):
    create_message(user, peer)

    conversation = get_conversation(client, peer)

    assert conversation.keys() == ConversationSerializer().fields.keys()
    assert conversation["lastMessage"].keys() == MessageSerializer().fields.keys()


def test_client_id_is_shown_to_sender_only(user, client, peer, peer_client):
    message = create_message(user, peer)

    assert get_conversation(client, peer)["lastMessage"]["clientId"] == str(message.client_id)
    assert get_conversation(peer_client, user)["lastMessage"]["clientId"] is None


def test_lookup_without_conversation_is_not_found(client, peer):
    assert get_conversation(client, peer)["code"] == "not_found"


def test_summary_counts_unread_messages_and_requests(user, client, peer):
    create_active_conversation(user, peer)
    create_message(peer, user)
    create_message(UserFactory(), user)
    read_message(user, create_message(UserFactory(), user))

    assert client.get("/conversations/summary").json() == {"unreadCount": 3, "requestCount": 2}


def test_history_pages_newest_first(user, client, peer):
    path = create_history(user, peer, 101)

    assert [row["sequence"] for row in fetch_all_results(client, path)] == list(range(101, 0, -1))


def test_catch_up_returns_only_later_messages(user, client, peer):
    path = create_history(user, peer, 60)

    messages = fetch_all_results(client, path, afterSequence=5)

    assert [row["sequence"] for row in messages] == list(range(60, 5, -1))


@pytest.mark.parametrize("name", ["cursor", "afterSequence"])
def test_history_names_invalid_parameter(user, client, peer, name):
    response = client.get(create_history(user, peer, 2), {name: "x"})

    assert response.json()["fields"] == {name: "invalid"}


def test_stranger_cannot_read_history(user, peer, create_client):
    assert create_client(UserFactory()).get(create_history(user, peer, 2)).status_code == 404


def test_query_counts_are_constant(user, client, peer, django_assert_num_queries):
    path = create_history(user, peer, 5)
    for _ in range(5):
        create_message(user)

    for route, expected_count in {
        "/conversations": 2,
        "/conversations/summary": 2,
        path: 3,
    }.items():
        with django_assert_num_queries(expected_count):
            client.get(route)


@pytest.mark.parametrize(
    "hide_peer",
    [
        lambda user, peer: BlockFactory(blocker=user, blocked=peer),
        lambda user, peer: BlockFactory(blocker=peer, blocked=user),
        lambda user, peer: restrict_email(email_hash=peer.email_hash, status=UserStatus.BANNED),
        lambda user, peer: delete_account(user=peer),
    ],
    ids=["blocked", "blocked_by", "banned", "deleted"],
)
def test_conversation_with_unreachable_peer_is_hidden_everywhere(user, client, peer, hide_peer):
    path = create_history(user, peer, 2)

    hide_peer(user, peer)

    assert list_peer_ids(client) == []
    assert client.get("/conversations/summary").json()["unreadCount"] == 0
    assert get_conversation(client, peer)["code"] == "not_found"
    assert client.get(path).status_code == 404
    assert [row["body"] for row in client.get("/me/export").json()["messages"]] == ["Hello"]


def test_purge_deletes_conversation_that_other_member_started(user, peer, time_machine):
    create_active_conversation(user, peer)
    delete_account(user=peer)
    time_machine.move_to(timezone.now() + timedelta(days=29))

    purge_account(user_id=peer.id)

    assert not Conversation.objects.exists()
    assert not Message.objects.exists()


def test_read_clears_unread_messages_up_to_that_message(user, client, peer, peer_client):
    create_active_conversation(user, peer)
    third = create_message(peer, user)
    create_message(peer, user)

    read_message(user, third)

    assert get_conversation(client, peer)["unreadCount"] == 1
    assert get_conversation(peer_client, user)["peerReadSequence"] == 3


def test_read_position_never_moves_back(user, client, peer):
    reply = create_active_conversation(user, peer)
    read_message(user, create_message(peer, user))

    read_message(user, reply)

    assert get_conversation(client, peer)["readSequence"] == 3


def test_sending_leaves_received_messages_unread(user, client, peer):
    create_active_conversation(user, peer)

    create_message(user, peer)

    assert get_conversation(client, peer)["unreadCount"] == 1


def test_read_of_request_is_revealed_by_reply_only(user, client, peer):
    read_message(peer, create_message(user, peer))
    assert get_conversation(client, peer)["peerReadSequence"] == 0

    create_message(peer, user)

    assert get_conversation(client, peer)["peerReadSequence"] == 1


def test_stranger_cannot_mark_read(user, peer):
    with pytest.raises(ApiError, match="does not exist"):
        read_message(UserFactory(), create_message(user, peer))

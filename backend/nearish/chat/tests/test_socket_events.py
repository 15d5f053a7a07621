import uuid

import pytest

from nearish.accounts.models import UserStatus
from nearish.accounts.services.lifecycle import lift_restriction, restrict_email
from nearish.chat.limits import MAX_FRAME_BYTES, MAX_SENDS_PER_MINUTE
from nearish.chat.models import Message
from nearish.chat.tests.factories import create_active_conversation, create_message
from nearish.discovery.services import block_user, unblock_user
from nearish.discovery.tests.factories import BlockFactory
from testing.servers import ServerProcess


def get_event_names(events):
    return [name for name, _ in events]


def test_message_reaches_recipient_on_another_process(
    connect_socket, server_environment, user, peer
):
    with ServerProcess(server_environment) as other_server:
        recipient_socket = connect_socket(peer, url=other_server.url)

        ack = connect_socket(user).send_message(peer, "Olá 👋")

        assert recipient_socket.wait_for_event("message:new") == {
            "id": ack["messageId"],
            "conversationId": ack["conversationId"],
            "senderId": str(user.id),
            "recipientId": str(peer.id),
            "clientId": None,
            "sequence": 1,
            "body": "Olá 👋",
            "sentAt": ack["sentAt"],
        }


def test_conversation_precedes_message_on_each_socket_of_both_members(connect_socket, user, peer):
    sockets = [(connect_socket(member), member) for member in (user, user, peer)]

    create_message(user, peer)

    for socket, member in sockets:
        assert get_event_names(socket.drain_events(member)) == [
            "conversation:update",
            "message:new",
        ]


def test_resend_after_lost_ack_stores_one_message(connect_socket, user, peer):
    client_id = uuid.uuid4()
    first_socket = connect_socket(user)
    first_socket.emit(
        "message:send", {"clientId": str(client_id), "recipientId": str(peer.id), "body": "Hi"}
    )
    stored = first_socket.wait_for_event("message:new")
    first_socket.close()

    ack = connect_socket(user).send_message(peer, "Hi", client_id)

    assert ack["messageId"] == stored["id"]
    assert Message.objects.count() == 1


def test_resend_delivers_message_whose_event_was_lost(connect_socket, user, peer):
    message = create_message(user, peer)
    recipient_socket = connect_socket(peer)

    connect_socket(user).send_message(peer, client_id=message.client_id)

    assert recipient_socket.wait_for_event("message:new")["id"] == str(message.id)


@pytest.mark.parametrize(
    ("body", "expected_body"),
    [
        ("😀" * 1000, "😀" * 1000),
        ("  <b>Hi</b>\n\nthere \n", "<b>Hi</b>\n\nthere"),
        ("e\u0301", "é"),
    ],
    ids=["1000_emoji", "outer_whitespace", "nfd"],
)
def test_valid_body_is_stored(connect_socket, user, peer, body, expected_body):
    connect_socket(user).send_message(peer, body)

    assert Message.objects.get().body == expected_body


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ("😀" * 1001, "too_long"),
        (" \n", "required"),
        ("a\x00b", "invalid_characters"),
        ("a\ud83d", "invalid_characters"),
        (5, "invalid"),
    ],
    ids=["1001_emoji", "blank", "nul", "lone_surrogate", "number"],
)
def test_invalid_body_is_named_and_not_stored(connect_socket, user, peer, body, expected_code):
    ack = connect_socket(user).send_message(peer, body)

    assert ack["error"]["fields"] == {"body": expected_code}
    assert not Message.objects.exists()


@pytest.mark.parametrize("payload", [None, "text", [1], ({}, {})], ids=str)
@pytest.mark.parametrize("name", ["message:send", "message:read"])
def test_malformed_payload_gets_error_ack(connect_socket, user, name, payload):
    assert connect_socket(user).call(name, payload)["error"]["code"] == "validation_error"


def test_oversized_frame_closes_socket(connect_socket, user):
    socket = connect_socket(user)

    socket.emit("message:send", {"body": "a" * MAX_FRAME_BYTES})

    socket.wait_for_disconnect()
    assert not socket.client.connected


def test_send_past_rate_limit_is_refused(connect_socket, user, peer):
    socket = connect_socket(user)
    for _ in range(MAX_SENDS_PER_MINUTE):
        socket.call("message:send", {})

    error = socket.send_message(peer)["error"]

    assert error["code"] == "rate_limited"
    assert error["retryAfterSeconds"] > 0


def test_read_sends_receipt_to_peer_and_update_to_reader(connect_socket, user, peer):
    reply = create_active_conversation(user, peer)
    socket, peer_socket = connect_socket(user), connect_socket(peer)
    position = {"conversationId": str(reply.conversation_id), "messageId": str(reply.id)}

    assert socket.call("message:read", position) == {}

    assert peer_socket.wait_for_event("message:read") == {**position, "sequence": 2}
    assert socket.wait_for_event("conversation:update")["unreadCount"] == 0


def test_block_removes_and_unblock_restores_conversation_for_both(connect_socket, user, peer):
    create_active_conversation(user, peer)
    sockets = {member: connect_socket(member) for member in (user, peer)}

    block_user(blocker=user, blocked_id=peer.id)
    unblock_user(blocker=user, blocked_id=peer.id)

    for member, socket in sockets.items():
        assert get_event_names(socket.drain_events(member)) == [
            "visibility:update",
            "conversation:remove",
            "visibility:update",
            "conversation:update",
        ]


def test_ban_and_reversal_send_same_events_as_block_and_unblock(connect_socket, user, peer):
    create_active_conversation(user, peer)
    socket = connect_socket(user)
    block_user(blocker=peer, blocked_id=user.id)
    unblock_user(blocker=peer, blocked_id=user.id)
    expected_events = socket.drain_events(user)

    restrict_email(email_hash=peer.email_hash, status=UserStatus.BANNED)
    lift_restriction(email_hash=peer.email_hash, status=UserStatus.BANNED)

    assert socket.drain_events(user) == expected_events


def test_ban_sends_no_event_across_block(connect_socket, user, peer):
    create_active_conversation(user, peer)
    BlockFactory(blocker=peer, blocked=user)
    socket = connect_socket(user)

    restrict_email(email_hash=peer.email_hash, status=UserStatus.BANNED)
    lift_restriction(email_hash=peer.email_hash, status=UserStatus.BANNED)

    assert socket.drain_events(user) == []

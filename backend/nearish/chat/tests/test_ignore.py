from django.utils import timezone

from nearish.accounts.tests.factories import UserFactory
from nearish.chat.tests.factories import create_active_conversation, create_message, read_message


def post_ignore(client, message):
    return client.post(f"/conversations/{message.conversation_id}/ignore")


def get_state(client, peer):
    return client.get(f"/conversations/with/{peer.id}").json()["state"]


def test_ignored_request_leaves_lists_and_counts(user, client, peer):
    response = post_ignore(client, create_message(peer, user))

    assert response.status_code == 204
    assert client.get("/conversations?section=requests").json()["results"] == []
    assert client.get("/conversations").json()["results"] == []
    assert client.get("/conversations/summary").json() == {"unreadCount": 0, "requestCount": 0}


def test_sender_observes_no_difference_after_read_and_ignore(
    connect_socket, user, client, peer, peer_client, time_machine
):
    time_machine.move_to(timezone.now(), tick=False)
    socket = connect_socket(user)
    request = create_message(user, peer)
    socket.drain_events(user)

    def observe_as_sender():
        paths = [
            "/conversations",
            "/conversations?section=requests",
            "/conversations/summary",
            f"/conversations/with/{peer.id}",
            f"/conversations/{request.conversation_id}/messages",
            f"/users/{peer.id}",
            "/reports/candidates",
            "/me/export",
        ]
        responses = [client.get(path) for path in paths]
        assert {response.status_code for response in responses} == {200}
        return {
            "responses": [(response.content, dict(response.headers)) for response in responses],
            "second_send": socket.send_message(peer),
            "repeated_send": socket.send_message(peer, client_id=request.client_id),
            "own_ignore": post_ignore(client, request).status_code,
            "events": socket.drain_events(user),
        }

    before = observe_as_sender()
    read_message(peer, request)
    post_ignore(peer_client, request)

    assert get_state(peer_client, user) == "ignored"
    assert observe_as_sender() == before


def test_repeated_send_does_not_notify_recipient_who_ignored(connect_socket, user, client, peer):
    request = create_message(peer, user)
    post_ignore(client, request)
    socket = connect_socket(user)

    create_message(peer, user, client_id=request.client_id)

    assert socket.drain_events(user) == []


def test_reply_after_ignore_activates_conversation(user, client, peer, peer_client):
    post_ignore(client, create_message(peer, user))

    create_message(user, peer)

    assert get_state(client, peer) == get_state(peer_client, user) == "active"


def test_ignore_has_no_effect_on_active_conversation(user, client, peer):
    post_ignore(client, create_active_conversation(peer, user))

    assert get_state(client, peer) == "active"


def test_stranger_cannot_ignore(client, peer):
    assert post_ignore(client, create_message(peer, UserFactory())).status_code == 404

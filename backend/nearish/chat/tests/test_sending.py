import uuid
from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from nearish.accounts.models import UserStatus
from nearish.accounts.tests.factories import UserFactory
from nearish.chat.models import Conversation, Message, Participant
from nearish.chat.tests.factories import create_active_conversation, create_message, read_message
from nearish.core.errors import ApiError
from nearish.discovery.services import unblock_user
from nearish.discovery.tests.factories import BlockFactory
from testing.concurrency import run_concurrently


def get_send_result(*args, **kwargs):
    try:
        create_message(*args, **kwargs)
    except ApiError as error:
        return error.code
    return "stored"


def get_states():
    return list(Participant.objects.values_list("state", flat=True))


def test_first_message_creates_request(user, peer):
    create_message(user, peer)

    assert get_states() == ["request", "request"]


def test_second_message_before_reply_is_refused_and_not_stored(user, peer):
    create_message(user, peer)

    assert get_send_result(user, peer) == "awaiting_reply"
    assert Message.objects.count() == 1


def test_reply_lets_initiator_send_again(user, peer):
    create_active_conversation(user, peer)

    assert create_message(user, peer).sequence == 3
    assert get_states() == ["active", "active"]


@pytest.mark.parametrize(
    "attributes",
    [
        {"hidden": True},
        {"status": UserStatus.BANNED},
        {"status": UserStatus.INELIGIBLE},
        {"status": UserStatus.DELETED},
        {"without_profile": True},
    ],
    ids=str,
)
def test_first_message_to_unavailable_member_is_refused(user, attributes):
    assert get_send_result(user, UserFactory(**attributes)) == "recipient_unavailable"


def test_message_to_unknown_id_is_refused(user):
    assert get_send_result(user, UserFactory.build()) == "recipient_unavailable"


def test_message_to_self_is_refused(user):
    assert get_send_result(user, user) == "recipient_unavailable"


def test_hidden_member_can_send_and_be_answered(peer):
    hidden_user = UserFactory(hidden=True)

    assert create_active_conversation(hidden_user, peer).sequence == 2


def test_block_refuses_messages_in_both_directions(user, peer):
    create_active_conversation(user, peer)
    BlockFactory(blocker=user, blocked=peer)

    assert get_send_result(user, peer) == get_send_result(peer, user) == "recipient_unavailable"


def test_unblock_grants_no_new_first_message(user, peer):
    create_message(user, peer)
    BlockFactory(blocker=user, blocked=peer)
    unblock_user(blocker=user, blocked_id=peer.id)

    assert get_send_result(user, peer) == "awaiting_reply"


def test_repeated_client_id_returns_first_message_of_request(user, peer):
    first = create_message(user, peer)

    assert create_message(user, peer, client_id=first.client_id) == first


def test_repeated_client_id_changes_nothing_in_active_conversation(user, peer):
    reply = create_active_conversation(peer, user)
    expected_rows = list(Participant.objects.order_by("id").values())

    assert create_message(user, peer, "Changed", reply.client_id).body == reply.body
    assert list(Participant.objects.order_by("id").values()) == expected_rows


def test_repeated_client_id_returns_first_message_after_block(user, peer):
    first = create_message(user, peer)
    BlockFactory(blocker=peer, blocked=user)

    assert create_message(user, peer, client_id=first.client_id) == first


def test_client_id_is_scoped_to_sender(user, peer):
    first = create_message(user, peer)

    assert create_message(peer, user, client_id=first.client_id).sequence == 2


def test_request_limit_reports_when_oldest_request_leaves_window(user, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    create_message(user)
    time_machine.shift(timedelta(hours=23))
    for _ in range(19):
        create_message(user)

    with pytest.raises(ApiError) as refusal:
        create_message(user)

    assert refusal.value.code == "request_limit_reached"
    assert refusal.value.retry_after_seconds == 3600
    time_machine.shift(3600)
    assert [get_send_result(user), get_send_result(user)] == ["stored", "request_limit_reached"]


def test_request_limit_does_not_apply_to_replies(user, peer):
    for _ in range(20):
        create_message(user)

    assert create_active_conversation(peer, user).sequence == 2


def test_send_in_active_conversation_takes_four_statements(user, peer, django_assert_num_queries):
    create_active_conversation(user, peer)

    # The lock, the insert and two updates, between SAVEPOINT and RELEASE.
    with django_assert_num_queries(6):
        create_message(user, peer)


@pytest.mark.django_db(transaction=True)
class TestConcurrency:
    def test_two_first_messages_make_one_active_conversation(self, user, peer):
        run_concurrently(partial(create_message, user, peer), partial(create_message, peer, user))

        assert Conversation.objects.count() == 1
        assert get_states() == ["active", "active"]

    def test_21_requests_store_20(self, user):
        recipients = UserFactory.create_batch(21)

        results = run_concurrently(*(partial(get_send_result, user, peer) for peer in recipients))

        assert sorted(results) == ["request_limit_reached"] + ["stored"] * 20
        assert Message.objects.count() == 20

    def test_first_messages_to_one_member_store_one(self, user, peer):
        results = run_concurrently(*[partial(get_send_result, user, peer)] * 5)

        assert sorted(results) == ["awaiting_reply"] * 4 + ["stored"]

    def test_repeats_store_one_message(self, user, peer):
        create_active_conversation(user, peer)

        messages = run_concurrently(*[partial(create_message, user, peer, "Hi", uuid.uuid4())] * 5)

        assert {message.sequence for message in messages} == {3}

    def test_sends_and_reads_keep_sequences_and_unread_counts_exact(self, user, peer):
        reply = create_active_conversation(user, peer)

        run_concurrently(
            *[partial(create_message, user, peer), partial(create_message, peer, user)] * 5,
            *[partial(read_message, user, reply)] * 3,
        )

        sequences = Message.objects.order_by("sent_at").values_list("sequence", flat=True)
        assert list(sequences) == list(range(1, 13))
        assert user.participations.get().unread_count == 5
        assert peer.participations.get().unread_count == 6

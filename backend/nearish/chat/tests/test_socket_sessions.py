from datetime import timedelta
from urllib.parse import urlsplit

import pytest
from rest_framework_simplejwt.tokens import AccessToken

from nearish.accounts.models import UserStatus
from nearish.accounts.services.lifecycle import delete_account, restrict_email
from nearish.accounts.services.sessions import sign_out
from nearish.accounts.tests.factories import SessionFactory, UserFactory
from nearish.accounts.tokens import issue_tokens
from nearish.chat.models import Message
from nearish.chat.tests.factories import create_message
from testing.servers import ServerProcess
from testing.sockets import ConnectionRefusalError
from testing.tcp_proxy import TcpProxy


def build_auth(user, lifetime):
    token = AccessToken(issue_tokens(SessionFactory(user=user)).access)
    token.set_exp(lifetime=lifetime)
    return {"token": str(token)}


def wait_for_revocation(socket):
    socket.wait_for_disconnect()
    return socket.wait_for_event("session:revoked")["code"]


@pytest.mark.parametrize("auth", [None, {"token": 5}, {"token": "invalid"}, ["token"]], ids=str)
def test_connect_without_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(ConnectionRefusalError, match="not_authenticated"):
        connect_socket(auth=auth)


def test_connect_with_expired_token_is_refused(connect_socket, user):
    with pytest.raises(ConnectionRefusalError, match="not_authenticated"):
        connect_socket(auth=build_auth(user, timedelta(seconds=-1)))


@pytest.mark.parametrize(
    ("attributes", "expected_code"),
    [
        ({"status": UserStatus.BANNED}, "account_banned"),
        ({"status": UserStatus.INELIGIBLE}, "account_ineligible"),
        ({"without_profile": True}, "profile_required"),
    ],
)
def test_connect_refusal_names_account_state(connect_socket, attributes, expected_code):
    with pytest.raises(ConnectionRefusalError, match=expected_code):
        connect_socket(UserFactory(**attributes))


def test_token_expiry_closes_socket(connect_socket, user):
    socket = connect_socket(auth=build_auth(user, timedelta(seconds=4)))

    assert wait_for_revocation(socket) == "token_expired"


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [(UserStatus.BANNED, "account_banned"), (UserStatus.INELIGIBLE, "account_ineligible")],
)
def test_restriction_closes_every_socket(connect_socket, user, status, expected_code):
    sockets = [connect_socket(user), connect_socket(user)]

    restrict_email(email_hash=user.email_hash, status=status)

    assert [wait_for_revocation(socket) for socket in sockets] == [expected_code] * 2


def test_deletion_closes_socket(connect_socket, user):
    socket = connect_socket(user)

    delete_account(user=user)

    assert wait_for_revocation(socket) == "session_ended"


def test_sign_out_closes_only_socket_of_that_session(connect_socket, user, peer):
    tokens = issue_tokens(SessionFactory(user=user))
    socket, other_socket = connect_socket(auth={"token": tokens.access}), connect_socket(user)

    sign_out(refresh=tokens.refresh)

    assert wait_for_revocation(socket) == "session_ended"
    create_message(peer, user)
    assert other_socket.wait_for_event("message:new")["sequence"] == 1


def test_send_checks_session_when_revocation_was_lost(connect_socket, user, peer):
    socket = connect_socket(user)
    user.sessions.all().delete()

    assert socket.send_message(peer)["error"]["code"] == "not_authenticated"
    assert wait_for_revocation(socket) == "session_ended"
    assert not Message.objects.exists()


class TestRedisOutage:
    @pytest.fixture
    def redis_proxy(self, settings):
        redis_url = urlsplit(settings.REDIS_URL)
        proxy = TcpProxy(redis_url.hostname, redis_url.port or 6379)
        proxy.start()
        yield proxy
        proxy.stop()

    @pytest.fixture
    def server_url(self, server_environment, redis_proxy, settings):
        redis_url = urlsplit(settings.REDIS_URL)
        credentials, separator, _ = redis_url.netloc.rpartition("@")
        proxy_url = redis_url._replace(
            netloc=f"{credentials}{separator}127.0.0.1:{redis_proxy.port}"
        )
        with ServerProcess({**server_environment, "REDIS_URL": proxy_url.geturl()}) as server:
            yield server.url

    def test_socket_opened_during_outage_sends_and_later_receives(
        self, connect_socket, server_url, redis_proxy, user, peer
    ):
        redis_proxy.stop()
        socket = connect_socket(user, url=server_url)
        assert socket.send_message(peer)["sequence"] == 1

        redis_proxy.start()
        socket.wait_for_event("sync:required")
        create_message(peer, user)

        assert socket.wait_for_event("message:new")["sequence"] == 2

    def test_recovery_closes_revoked_socket_and_tells_others_to_catch_up(
        self, connect_socket, server_url, redis_proxy, user, peer
    ):
        socket, peer_socket = (connect_socket(member, url=server_url) for member in (user, peer))
        redis_proxy.stop()
        restrict_email(email_hash=user.email_hash, status=UserStatus.BANNED)

        redis_proxy.start()

        assert wait_for_revocation(socket) == "account_banned"
        assert peer_socket.wait_for_event("sync:required") == {}

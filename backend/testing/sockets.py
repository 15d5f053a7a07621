"""pytest fixtures for real sockets on real server processes."""

import os
import uuid
from urllib.parse import urlsplit

import pytest
import socketio
from django.db import connection

from nearish.accounts.tests.factories import SessionFactory
from nearish.accounts.tokens import issue_tokens
from nearish.core.realtime import publish_event
from testing.event_loop import run_coroutine
from testing.servers import DEFAULT_TIMEOUT_SECONDS, ServerProcess, wait_until

BARRIER_EVENT = "test:barrier"


class ConnectionRefusalError(Exception):
    def __init__(self, error):
        super().__init__(error["code"])
        self.code = error["code"]


class SocketClient:
    """A Socket.IO client that records what the server sends."""

    def __init__(self, url, auth):
        self.events = []
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        refusals = []
        self.client.on("connect_error", refusals.append)
        try:
            run_coroutine(
                self.client.connect(
                    url, auth=auth, transports=["websocket"], wait_timeout=DEFAULT_TIMEOUT_SECONDS
                )
            )
        except socketio.exceptions.ConnectionError as error:
            raise ConnectionRefusalError(refusals[0]["data"]) from error

    def call(self, name, payload):
        return run_coroutine(self.client.call(name, payload, timeout=DEFAULT_TIMEOUT_SECONDS))

    def emit(self, name, payload):
        run_coroutine(self.client.emit(name, payload))

    def close(self):
        run_coroutine(self.client.disconnect())

    def send_message(self, recipient, body="Hello", client_id=None):
        payload = {
            "clientId": str(client_id or uuid.uuid4()),
            "recipientId": str(recipient.id),
            "body": body,
        }
        return self.call("message:send", payload)

    def get_payloads(self, name):
        return [payload for event_name, payload in self.events if event_name == name]

    def wait_for_event(self, name):
        """Return the payload of the first `name` event."""
        wait_until(lambda: self.get_payloads(name), f"event {name}")
        return self.get_payloads(name)[0]

    def wait_for_disconnect(self):
        wait_until(lambda: not self.client.connected, "disconnect")

    def drain_events(self, user):
        """Return and forget every event published to `user` so far."""
        publish_event(user.id, BARRIER_EVENT, {})
        self.wait_for_event(BARRIER_EVENT)
        events, self.events = self.events[:-1], []
        return events


@pytest.fixture(scope="session")
def server_environment(django_db_setup):
    """The variables that point a server process at the test database."""
    database_url = urlsplit(os.environ["DATABASE_URL"])
    test_url = database_url._replace(path=f"/{connection.settings_dict['NAME']}")
    return {"DATABASE_URL": test_url.geturl(), "DJANGO_SETTINGS_MODULE": "testing.settings"}


@pytest.fixture(scope="session")
def server(server_environment):
    with ServerProcess(server_environment) as process:
        yield process


@pytest.fixture
def connect_socket(transactional_db, server):
    """Return a function that opens a socket as `user`, or with the handshake payload `auth`."""
    sockets = []

    def connect(user=None, *, auth=None, url=server.url):
        if user:
            auth = {"token": issue_tokens(SessionFactory(user=user)).access}
        sockets.append(SocketClient(url, auth))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.close()

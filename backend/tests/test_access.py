import re
from collections import defaultdict
from uuid import uuid4

import pytest
from django.urls import URLResolver, get_resolver, resolve
from rest_framework.test import APIClient

from nearish.accounts.export import build_export
from nearish.accounts.models import UserStatus
from nearish.accounts.services.lifecycle import restrict_email
from nearish.accounts.tests.factories import (
    PASSWORD,
    SessionFactory,
    UserFactory,
    create_user_with_photos,
)
from nearish.accounts.tests.helpers import request_code
from nearish.accounts.tokens import issue_tokens
from nearish.chat.sockets.commands import COMMANDS
from nearish.chat.tests.factories import create_message
from nearish.discovery.tests.factories import ORIGIN_CITY_ID, BlockFactory, PresenceFactory
from nearish.moderation.console.site import console
from nearish.moderation.models import MemberWarning
from nearish.moderation.tests.factories import file_report
from nearish.safety.tests.payloads import build_contact, build_share
from testing.sockets import ConnectionRefusalError
from tests.access_table import OK, ROUTES, SOCKET_EVENTS

ROLES = ["owner", "anonymous", "stranger", "blocked", "ineligible", "banned"]
PRIVATE_TEXT = "Only the owner may read this"
SAMPLE_IDS = defaultdict(uuid4, city_id=1, photo=f"{uuid4()}.jpg")


class Scenario:
    """An owner with one of every resource, and a caller in `role`."""

    def __init__(self, role, create_client):
        self.owner = create_user_with_photos()
        peer = UserFactory()
        self.ids = self._create_resources(create_client(self.owner), peer)

        caller = {"anonymous": None, "stranger": UserFactory(), "blocked": peer}.get(
            role, self.owner
        )
        self.is_other_member = role in ("stranger", "blocked")
        self.ids["peer_id"] = self.owner.id if self.is_other_member else peer.id
        self.email = caller.email if caller else "nobody@example.com"
        self.access_token = self.refresh_token = "none"
        self.client = APIClient()
        if caller:
            PresenceFactory(user=caller)
            tokens = issue_tokens(SessionFactory(user=caller))
            self.access_token, self.refresh_token = tokens.access, tokens.refresh
            self.client.credentials(HTTP_AUTHORIZATION=f"Bearer {tokens.access}")

        if role == "blocked":
            BlockFactory(blocker=self.owner, blocked=peer)
        if role in ("ineligible", "banned"):
            restrict_email(email_hash=self.owner.email_hash, status=UserStatus(role))

    def _create_resources(self, owner_client, peer):
        PresenceFactory(user=self.owner)
        create_message(self.owner, body=PRIVATE_TEXT)
        message = create_message(peer, self.owner)
        file_report(reporter=self.owner, description=PRIVATE_TEXT)
        warning = MemberWarning.objects.create(
            user=self.owner, kind="conduct", message=PRIVATE_TEXT
        )
        contact, share = build_contact(name=PRIVATE_TEXT), build_share()
        assert owner_client.post("/trusted-contacts", contact).status_code == 201
        assert owner_client.post("/shares", share).status_code == 201
        return {
            "city_id": ORIGIN_CITY_ID,
            "contact_id": contact["id"],
            "conversation_id": message.conversation_id,
            "message_id": message.id,
            "photo": f"{self.owner.photo_ids[0]}.jpg",
            "share_id": share["id"],
            "token": share["token"],
            "warning_id": warning.id,
        }

    def build_email_proof(self):
        code = request_code(APIClient(), self.email)
        return {"email": self.email, "verificationCode": code, "password": PASSWORD}

    def call_route(self, route):
        method, path = route.split()
        build_body = ROUTES[route].build_body
        return getattr(self.client, method.lower())(
            path.format_map(self.ids),
            build_body and build_body(self),
            format="multipart" if path == "/uploads" else "json",
        )

    def read_owner_data(self):
        export = build_export(user=self.owner)
        sections = ("account", "presence", "blocks", "trustedContacts", "shares", "reports")
        return [export[name] for name in sections], self.owner.warnings.get().acknowledged_at


def list_url_patterns(patterns):
    for pattern in patterns:
        if not isinstance(pattern, URLResolver):
            yield pattern
        elif pattern.namespace != console.name:
            yield from list_url_patterns(pattern.url_patterns)


def list_methods(view):
    if not hasattr(view, "view_class"):
        return {"GET"}
    return set(view.view_class().allowed_methods) - {"OPTIONS"}


def list_console_paths():
    for pattern in console.get_urls():
        prefix = str(pattern.pattern) if isinstance(pattern, URLResolver) else ""
        for leaf in list_url_patterns([pattern]):
            route = re.sub(r"<uuid:\w+>", str(uuid4()), f"{prefix}{leaf.pattern}")
            # The admin's own regular expression routes lead to its index or to a 404.
            if "<" not in route and route not in ("login/", "logout/"):
                yield f"/console/{route}"


def test_table_lists_every_route():
    routed = {
        (method, str(pattern.pattern))
        for pattern in list_url_patterns(get_resolver().url_patterns)
        for method in list_methods(pattern.callback)
    }
    listed = {
        (method, resolve(path.format_map(SAMPLE_IDS)).route)
        for method, path in map(str.split, ROUTES)
    }

    assert {(method, route.lstrip("^")) for method, route in routed} == {
        (method, route.lstrip("^")) for method, route in listed
    }


def test_table_lists_every_socket_event():
    assert set(SOCKET_EVENTS) == set(COMMANDS)


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("route", ROUTES)
def test_route_access(create_client, time_machine, route, role):
    time_machine.move_to("2026-06-15 12:00Z", tick=False)
    scenario = Scenario(role, create_client)
    owner_data = scenario.read_owner_data()

    response = scenario.call_route(route)

    outcome = OK if response.status_code < 300 else response.json()["code"]
    assert outcome == getattr(ROUTES[route], role)
    if scenario.is_other_member or role == "anonymous":
        assert PRIVATE_TEXT.encode() not in response.content
        assert scenario.owner.email.encode() not in response.content
        scenario.owner.refresh_from_db()
        assert scenario.read_owner_data() == owner_data


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("event", SOCKET_EVENTS)
def test_socket_event_access(connect_socket, create_client, event, role):
    scenario = Scenario(role, create_client)
    access = SOCKET_EVENTS[event]

    try:
        socket = connect_socket(auth={"token": scenario.access_token})
        outcome = socket.call(event, access.build_body(scenario)).get("error", {}).get("code", OK)
    except ConnectionRefusalError as refusal:
        outcome = refusal.code

    assert outcome == getattr(access, role)


def test_member_token_opens_no_console_page(client):
    paths = list(list_console_paths())

    destinations = {client.get(path).url.partition("?")[0] for path in paths}

    assert "/console/moderation/report/" in paths
    assert destinations == {"/console/login/"}

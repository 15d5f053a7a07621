"""Schemathesis against openapi.yaml: no server error, and no response outside the schema."""

import uuid

import pytest
import schemathesis
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from nearish.accounts.tests.factories import SessionFactory, UserFactory
from nearish.accounts.tokens import issue_tokens
from nearish.chat.tests.factories import create_active_conversation, create_message
from nearish.discovery.tests.factories import BlockFactory, PresenceFactory
from nearish.safety.tests.payloads import build_contact, build_fix, build_share

EXAMPLES_PER_OPERATION = 25
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()


@pytest.fixture
def existing_parameters(transactional_db, user, client):
    """Fill the member's lists, and return path parameters that name real rows, by path prefix."""
    peer = UserFactory()
    PresenceFactory(user=user)
    PresenceFactory(user=peer)
    BlockFactory(blocker=user)
    create_message(UserFactory(), user)
    reply = create_active_conversation(user, peer)
    contact = client.post("/trusted-contacts", build_contact()).json()
    share = build_share(contactIds=[contact["id"]])
    client.post("/shares", share)
    client.put(f"/shares/{share['id']}/location", build_fix())
    return {
        "/conversations/with/": {"userId": str(peer.id)},
        "/conversations/{id}": {"id": str(reply.conversation_id)},
        "/users/": {"id": str(peer.id)},
        "/shares/": {"id": share["id"]},
        "/live/": {"token": share["token"]},
    }


@schema.parametrize()
@hypothesis_settings(max_examples=EXAMPLES_PER_OPERATION, suppress_health_check=list(HealthCheck))
def test_operation_conforms_to_schema(case, user, existing_parameters, settings):
    headers = {"Authorization": f"Bearer {issue_tokens(SessionFactory(user=user)).access}"}
    # New counters for each example, so that a rate limit does not hide the route behind it.
    settings.REDIS_KEY_PREFIX = f"test:{uuid.uuid4()}"

    case.call_and_validate(headers=headers, checks=CHECKS)

    for path_prefix, path_parameters in existing_parameters.items():
        if case.path.startswith(path_prefix):
            case.path_parameters = path_parameters
            case.call_and_validate(headers=headers, checks=CHECKS)

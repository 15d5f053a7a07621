"""Who may call what. Each row calls a route or socket event on the resources of one owner."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import uuid4

from nearish.accounts.tests.factories import PASSWORD
from nearish.moderation.tests.factories import DESCRIPTION
from nearish.safety.tests.payloads import build_contact, build_fix, build_share
from nearish.uploads.tests.factories import create_upload_id, encode_image

UNAUTHENTICATED = "not_authenticated"
INELIGIBLE = "account_ineligible"
BANNED = "account_banned"
NOT_FOUND = "not_found"
CONFLICT = "conflict"
OK = "ok"


@dataclass(frozen=True)
class Access:
    """The outcome for each caller: OK or an error code.

    `owner` proves that the request is valid. `stranger` has no relation to the owner. `blocked`
    talked to the owner and was then blocked. `ineligible` and `banned` are the owner, restricted.
    """

    build_body: Callable | None = None
    owner: str = OK
    stranger: str = OK
    blocked: str = OK
    anonymous: str = UNAUTHENTICATED
    ineligible: str = INELIGIBLE
    banned: str = BANNED


def allow_everyone(build_body=None, **outcomes):
    return Access(build_body, **{"anonymous": OK, "ineligible": OK, "banned": OK, **outcomes})


def allow_owner(build_body=None, refusal=NOT_FOUND):
    return Access(build_body, stranger=refusal, blocked=refusal)


ROUTES = {
    "GET /health": allow_everyone(),
    "GET /ready": allow_everyone(),
    "GET /photos/{photo}": allow_everyone(ineligible=NOT_FOUND, banned=NOT_FOUND),
    "GET /live/{token}": allow_everyone(),
    "GET /live/{token}/location": allow_everyone(),
    # These routes identify the caller by the body, so the anonymous caller has an unknown address.
    "POST /auth/code": allow_everyone(lambda scenario: {"email": scenario.email}),
    "POST /auth/register": Access(
        lambda scenario: scenario.build_email_proof(),
        owner="email_taken",
        stranger="email_taken",
        blocked="email_taken",
        anonymous=OK,
    ),
    "POST /auth/login": Access(
        lambda scenario: {"email": scenario.email, "password": PASSWORD},
        anonymous="invalid_credentials",
        ineligible=OK,
    ),
    "POST /auth/password-reset": Access(
        lambda scenario: scenario.build_email_proof(), anonymous="account_not_found", ineligible=OK
    ),
    "POST /auth/refresh": Access(
        lambda scenario: {"refresh": scenario.refresh_token}, ineligible=OK
    ),
    "POST /auth/logout": allow_everyone(
        lambda scenario: {"refresh": scenario.refresh_token}, banned=BANNED
    ),
    "GET /me": Access(ineligible=OK),
    "DELETE /me": Access(lambda scenario: {"password": PASSWORD}, ineligible=OK),
    "GET /me/export": Access(),
    "PUT /me/birth-date": Access(
        lambda scenario: {"birthDate": scenario.owner.birth_date, "timeZone": "UTC"}
    ),
    "PUT /me/profile": allow_owner(
        lambda scenario: {
            "displayName": "Ana",
            "bio": "",
            "interests": [],
            "photoIds": scenario.owner.photo_ids,
        },
        refusal="validation_error",
    ),
    "PUT /me/hidden": Access(lambda scenario: {"hidden": True}),
    "PUT /me/geofences": Access(lambda scenario: {"usesGeofences": True}),
    "POST /uploads": Access(lambda scenario: {"file": encode_image(), "purpose": "photo"}),
    "PUT /presence": Access(lambda scenario: {"lat": 10, "lon": 10}),
    "GET /nearby": Access(),
    "GET /cities": Access(),
    "GET /city/{city_id}/members": Access(),
    "GET /users/{peer_id}": Access(blocked=NOT_FOUND),
    "GET /blocks": Access(),
    "POST /blocks": Access(lambda scenario: {"userId": scenario.ids["peer_id"]}),
    "DELETE /blocks/{peer_id}": Access(),
    "GET /conversations": Access(),
    "GET /conversations/summary": Access(),
    "GET /conversations/with/{peer_id}": allow_owner(),
    "GET /conversations/{conversation_id}/messages": allow_owner(),
    "POST /conversations/{conversation_id}/ignore": allow_owner(),
    "GET /trusted-contacts": Access(),
    "POST /trusted-contacts": allow_owner(
        lambda scenario: build_contact(id=scenario.ids["contact_id"]), refusal=CONFLICT
    ),
    "DELETE /trusted-contacts/{contact_id}": Access(),
    "GET /shares": Access(),
    "POST /shares": allow_owner(
        lambda scenario: build_share(id=scenario.ids["share_id"]), refusal=CONFLICT
    ),
    "DELETE /shares/{share_id}": Access(),
    "PUT /shares/{share_id}/location": allow_owner(lambda scenario: build_fix()),
    "GET /reports": Access(),
    "POST /reports": Access(
        lambda scenario: {
            "id": uuid4(),
            "reportedUserId": scenario.ids["peer_id"],
            "category": "other",
            "description": DESCRIPTION,
            "screenshotIds": [],
        }
    ),
    "GET /reports/candidates": Access(),
    "POST /verification": allow_owner(
        lambda scenario: {"selfieId": create_upload_id(scenario.owner, "selfie")},
        refusal="validation_error",
    ),
    "GET /warnings": Access(),
    "POST /warnings/{warning_id}/acknowledge": allow_owner(),
}

SOCKET_EVENTS = {
    "message:send": Access(
        lambda scenario: {
            "clientId": str(uuid4()),
            "recipientId": str(scenario.ids["peer_id"]),
            "body": "Hello",
        },
        blocked="recipient_unavailable",
    ),
    "message:read": allow_owner(
        lambda scenario: {
            "conversationId": str(scenario.ids["conversation_id"]),
            "messageId": str(scenario.ids["message_id"]),
        }
    ),
}

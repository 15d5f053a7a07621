from unittest.mock import patch

import pytest
from django.db import OperationalError


def test_unknown_route_returns_the_error_shape(anonymous_client):
    response = anonymous_client.get("/no-such-route")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_returns_the_error_shape(client):
    response = client.post("/me")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


@pytest.mark.parametrize("body", [b"{", b'{"hidden": NaN}', b"\xff\xff\xff", b"[" * 50_000])
def test_unparsable_json_is_malformed(client, body):
    response = client.put("/me/hidden", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "malformed_request")


@pytest.mark.parametrize("body", [b"[]", b"null", b"7"])
def test_json_that_is_not_an_object_is_a_validation_error(client, body):
    response = client.put("/me/hidden", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


def test_oversized_json_is_refused(client):
    response = client.put("/me/hidden", {"hidden": True, "padding": "x" * 70_000})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_form_encoding_is_refused(client):
    response = client.put("/me/hidden", {"hidden": True}, format="multipart")

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_media_type")


def test_every_bad_field_is_named(anonymous_client):
    response = anonymous_client.post("/auth/register", {"email": "ana", "password": "short"})

    assert response.json()["fields"] == {
        "email": "invalid",
        "verificationCode": "required",
        "password": "too_short",
    }


def test_database_outage_is_retryable_and_signs_nobody_out(client):
    with patch("nearish.accounts.tokens.get_session_user", side_effect=OperationalError):
        response = client.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_programming_error_returns_the_error_shape_without_details(client):
    client.raise_request_exception = False
    with patch("nearish.accounts.tokens.get_session_user", side_effect=KeyError("secret")):
        response = client.get("/me")

    assert (response.status_code, response.json()["code"]) == (500, "server_error")
    assert b"secret" not in response.content

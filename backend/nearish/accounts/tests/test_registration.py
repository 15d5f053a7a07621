from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from kombu.exceptions import OperationalError
from rest_framework.test import APIClient

from nearish.accounts.models import EmailCode, User
from nearish.accounts.tests.helpers import (
    get_error,
    get_me,
    register_account,
    request_code,
    reset_password,
    sign_in,
)
from testing.concurrency import run_concurrently

EMAIL = "ana@example.com"


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_new_account_is_hidden_and_has_no_profile(anonymous_client):
    response = register_account(anonymous_client, EMAIL)

    me = get_me(anonymous_client, response.json()).json()
    assert response.status_code == 201
    assert (me["email"], me["hidden"], me["hasProfile"]) == (EMAIL, True, False)


def test_address_ignores_case_and_outer_spaces(anonymous_client):
    code = request_code(anonymous_client, " Ana@Example.COM ")
    register_account(anonymous_client, "ANA@example.com", code=code)

    assert sign_in(anonymous_client, "\u00a0ana@EXAMPLE.com").status_code == 200


@pytest.mark.parametrize(
    ("registered", "typed"),
    [
        (EMAIL, f"{EMAIL}\u200b"),
        (EMAIL, f"\u202a{EMAIL}\u202c"),
        (EMAIL, f"\ufeff {EMAIL}"),
        (EMAIL, "ana@exam\u00adple.com"),
        (EMAIL, "ａｎａ＠example。com"),
        ("ana@bücher.example", "ana@xn--bcher-kva.example"),
    ],
)
def test_spellings_of_one_mailbox_share_an_account(anonymous_client, registered, typed):
    register_account(anonymous_client, registered)

    tokens = sign_in(anonymous_client, typed).json()

    assert get_me(anonymous_client, tokens).json()["email"] == registered


@pytest.mark.parametrize("email", [f"ana@{'ä' * 60}.example", "ana@a\ufffd.example", "\u200b"])
def test_undeliverable_address_is_refused(anonymous_client, email):
    response = anonymous_client.post("/auth/code", {"email": email})

    assert response.json()["fields"] == {"email": "invalid"}


def test_code_ignores_spacing_and_digit_script(anonymous_client):
    code = request_code(anonymous_client, EMAIL)
    typed = f"{code[:3]} {code[3:]}".translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert register_account(anonymous_client, EMAIL, code=typed).status_code == 201


def test_password_ignores_accent_composition(anonymous_client):
    register_account(anonymous_client, EMAIL, password="cafe\u0301 com leite")

    assert sign_in(anonymous_client, EMAIL, "caf\u00e9 com leite").status_code == 200


def test_code_request_does_not_reveal_membership(anonymous_client, user):
    member, stranger = (
        anonymous_client.post("/auth/code", {"email": email}) for email in (user.email, EMAIL)
    )

    assert (member.status_code, member.content) == (stranger.status_code, stranger.content)


@pytest.mark.parametrize("submit_form", [register_account, reset_password])
def test_wrong_code_does_not_reveal_membership(anonymous_client, user, submit_form):
    member, stranger = (
        submit_form(
            anonymous_client, email, code=build_wrong_code(request_code(anonymous_client, email))
        )
        for email in (user.email, EMAIL)
    )

    assert member.json() == stranger.json()
    assert member.json()["fields"] == {"verificationCode": "code_incorrect"}


def test_taken_address_keeps_its_code_for_a_reset(anonymous_client, user):
    code = request_code(anonymous_client, user.email)

    assert get_error(register_account(anonymous_client, user.email, code=code)) == (
        409,
        "email_taken",
    )
    assert reset_password(anonymous_client, user.email, code=code).status_code == 200


def test_code_works_once(anonymous_client):
    code = request_code(anonymous_client, EMAIL)
    register_account(anonymous_client, EMAIL, code=code)

    response = reset_password(anonymous_client, EMAIL, code=code)

    assert response.json()["fields"] == {"verificationCode": "code_expired"}


def test_code_expires_after_ten_minutes(anonymous_client):
    code = request_code(anonymous_client, EMAIL)

    with time_machine.travel(timedelta(minutes=10, seconds=1)):
        response = register_account(anonymous_client, EMAIL, code=code)

    assert response.json()["fields"] == {"verificationCode": "code_expired"}


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 201), (5, 400)])
def test_code_allows_five_attempts(anonymous_client, failure_count, expected_status):
    code = request_code(anonymous_client, EMAIL)
    for _ in range(failure_count):
        register_account(anonymous_client, EMAIL, code=build_wrong_code(code))

    assert register_account(anonymous_client, EMAIL, code=code).status_code == expected_status


def test_attempt_limit_holds_under_concurrency(transactional_db):
    wrong_code = build_wrong_code(request_code(APIClient(), EMAIL))

    responses = run_concurrently(
        *[lambda: register_account(APIClient(), EMAIL, code=wrong_code)] * 12
    )

    codes = [response.json()["fields"]["verificationCode"] for response in responses]
    assert codes.count("code_incorrect") == 5


def test_concurrent_registrations_create_one_account(transactional_db):
    code = request_code(APIClient(), EMAIL)

    responses = run_concurrently(*[lambda: register_account(APIClient(), EMAIL, code=code)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 400, 400]
    assert User.objects.count() == 1


def test_address_gets_ten_codes_a_day(anonymous_client):
    for _ in range(10):
        request_code(anonymous_client, EMAIL)

    response = anonymous_client.post("/auth/code", {"email": EMAIL.upper()})

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["retryAfterSeconds"] > 23 * 3600


@pytest.mark.parametrize(
    ("password", "expected"),
    [("tiny", "too_short"), ("password123", "password_too_common"), ("x" * 129, "too_long")],
)
def test_refused_password_uses_no_attempt(anonymous_client, password, expected):
    response = register_account(anonymous_client, EMAIL, password=password)

    assert response.json()["fields"] == {"password": expected}
    assert EmailCode.objects.get().attempt_count == 0


def test_unreachable_job_queue_is_reported(anonymous_client):
    with patch("celery.app.task.Task.apply_async", side_effect=OperationalError):
        response = anonymous_client.post("/auth/code", {"email": EMAIL})

    assert get_error(response) == (503, "service_unavailable")

from unittest.mock import patch

import pytest
from django.core.management import CommandError, call_command
from django.test import Client
from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice

from nearish.accounts.tests.factories import PASSWORD
from nearish.moderation.services.moderators import enroll_moderator
from nearish.moderation.tests.factories import file_report
from nearish.moderation.tests.helpers import QUEUE_URL, get_page_url

EMAIL = "morgan@example.com"
INVALID_LOGIN = "The email, password or code is incorrect."


@pytest.fixture
def device(db):
    return enroll_moderator(email=EMAIL, name="Morgan", password=PASSWORD)


def get_code(device, drift=0):
    return f"{totp(device.bin_key, drift=drift):06}"


def sign_in(code, email=EMAIL, password=PASSWORD):
    body = {"username": email, "password": password, "code": code}
    return Client().post("/console/login/", body, follow=True)


def has_access(browser):
    return browser.get(QUEUE_URL).status_code == 200


def run_enroll_command(email, password=PASSWORD):
    getpass = "nearish.moderation.management.commands.enroll_moderator.getpass"
    with patch(getpass, return_value=password):
        call_command("enroll_moderator", email, name="Morgan")


def test_both_factors_open_the_queue(device):
    code = get_code(device)

    page = sign_in(f"{code[:3]} {code[3:]}", email=" Morgan@Example.com")

    assert page.request["PATH_INFO"] == QUEUE_URL


def test_wrong_code_and_wrong_password_are_indistinguishable(device):
    for page in (sign_in(get_code(device, drift=100)), sign_in(get_code(device), password="x")):
        assert INVALID_LOGIN in page.text
        assert not has_access(page.client)


def test_code_works_once(device):
    code = get_code(device)
    sign_in(code)

    assert INVALID_LOGIN in sign_in(code).text


def test_session_without_the_second_factor_has_no_access(device):
    browser = Client()
    browser.force_login(device.user)

    assert not has_access(browser)


def test_member_cannot_sign_in(user):
    assert INVALID_LOGIN in sign_in("123456", email=user.email).text


def test_sign_in_is_throttled(device):
    for _ in range(10):
        sign_in("123456", password="wrong password")

    page = sign_in(get_code(device))

    assert "Too many attempts" in page.text
    assert not has_access(page.client)


def test_decision_needs_a_csrf_token(console):
    browser = Client(enforce_csrf_checks=True)
    browser.cookies = console.cookies

    assert browser.post(get_page_url(file_report()), {"form": "take"}).status_code == 403


def test_console_cannot_be_framed(console):
    assert console.get(QUEUE_URL)["X-Frame-Options"] == "DENY"


def test_enroll_command_prints_a_working_authenticator(db, capsys):
    run_enroll_command(EMAIL)

    device = TOTPDevice.objects.get()
    assert device.config_url in capsys.readouterr().out
    assert has_access(sign_in(get_code(device)).client)


def test_enrolling_again_ends_existing_sessions(console):
    run_enroll_command(EMAIL)

    assert not has_access(console)


def test_enroll_command_refuses_a_members_address(user):
    with pytest.raises(CommandError, match="belongs to a member"):
        run_enroll_command(user.email)


def test_revoke_command_ends_access(console):
    call_command("revoke_moderator", EMAIL)

    assert not has_access(console)

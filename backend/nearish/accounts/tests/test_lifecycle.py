from datetime import timedelta
from functools import partial
from pathlib import Path
from threading import Thread
from unittest.mock import patch

import pytest
import time_machine
from django.contrib.auth.hashers import make_password

from nearish.accounts.models import User, UserStatus
from nearish.accounts.services.lifecycle import delete_account, lift_restriction, restrict_email
from nearish.accounts.tasks import purge_deleted_accounts
from nearish.accounts.tests.factories import PASSWORD, create_user_with_photos
from nearish.accounts.tests.helpers import get_error, register_account, reset_password, sign_in
from nearish.chat.models import Message
from nearish.chat.tests.factories import create_message
from nearish.uploads.photo_urls import build_photo_url, build_thumbnail_url
from nearish.uploads.tests.factories import create_upload_id
from testing.concurrency import run_concurrently

EMAIL = "ana@example.com"

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def user():
    return create_user_with_photos(email=EMAIL)


def ban_user(user):
    restrict_email(email_hash=user.email_hash, status=UserStatus.BANNED)


def suspend_user(user):
    restrict_email(email_hash=user.email_hash, status=UserStatus.INELIGIBLE)


def delete_user(user):
    delete_account(user=user)


def run_purge_after(days):
    with time_machine.travel(timedelta(days=days)):
        purge_deleted_accounts()


@pytest.mark.parametrize("deactivate_user", [ban_user, suspend_user, delete_user])
def test_deactivation_ends_every_photo_url(anonymous_client, user, deactivate_user):
    photo_ids = [*user.photo_ids, create_upload_id(user)]

    deactivate_user(user)

    urls = [
        build_url(id_) for build_url in (build_photo_url, build_thumbnail_url) for id_ in photo_ids
    ]
    assert {anonymous_client.get(url).status_code for url in urls} == {404}


@pytest.mark.parametrize(
    ("deactivate_user", "expected"),
    [
        (ban_user, "account_banned"),
        (suspend_user, "account_ineligible"),
        (delete_user, "session_ended"),
    ],
)
def test_deactivation_closes_sockets(connect_socket, user, deactivate_user, expected):
    socket = connect_socket(user)

    deactivate_user(user)

    assert socket.wait_for_event("session:revoked") == {"code": expected}
    socket.wait_for_disconnect()


def test_ban_is_revealed_only_after_the_password(anonymous_client, user):
    ban_user(user)

    assert get_error(sign_in(anonymous_client, EMAIL, "wrong")) == (400, "invalid_credentials")
    assert get_error(sign_in(anonymous_client, EMAIL)) == (403, "account_banned")


def test_password_reset_does_not_evade_a_ban(anonymous_client, user):
    ban_user(user)

    assert get_error(reset_password(anonymous_client, EMAIL)) == (403, "account_banned")


def test_suspension_does_not_weaken_a_ban(client, user):
    ban_user(user)
    suspend_user(user)

    assert get_error(client.get("/me")) == (403, "account_banned")


def test_reversal_restores_the_account_hidden_and_signed_out(anonymous_client, client, user):
    ban_user(user)

    lift_restriction(email_hash=user.email_hash, status=UserStatus.BANNED)

    user.refresh_from_db()
    assert (user.status, user.hidden) == (UserStatus.ACTIVE, True)
    assert client.get("/me").status_code == 401
    assert anonymous_client.get(build_thumbnail_url(user.thumbnail_key)).status_code == 200


def test_deletion_needs_the_password(client):
    response = client.delete("/me", {"password": "wrong password"})

    assert response.json()["fields"] == {"password": "password_incorrect"}
    assert client.get("/me").status_code == 200


def test_deletion_ends_sessions_and_sign_in(anonymous_client, client):
    assert client.delete("/me", {"password": PASSWORD}).status_code == 204

    assert client.get("/me").status_code == 401
    assert get_error(sign_in(anonymous_client, EMAIL)) == (400, "invalid_credentials")


def test_deleted_address_can_register_again(anonymous_client, user):
    delete_user(user)

    assert register_account(anonymous_client, EMAIL).status_code == 201


@pytest.mark.parametrize(
    ("restrict_user", "expected"),
    [(ban_user, "account_banned"), (suspend_user, "account_ineligible")],
)
def test_restricted_address_cannot_register_after_the_purge(
    anonymous_client, user, restrict_user, expected
):
    restrict_user(user)
    delete_user(user)
    run_purge_after(29)

    assert get_error(register_account(anonymous_client, EMAIL)) == (403, expected)


def test_ban_reaches_an_account_created_after_a_secret_key_change(anonymous_client, user, settings):
    delete_user(user)
    settings.SECRET_KEY = settings.SECRET_KEY[::-1]
    register_account(anonymous_client, EMAIL)

    ban_user(user)

    assert get_error(sign_in(anonymous_client, EMAIL)) == (403, "account_banned")


def test_ban_of_a_deleted_account_reaches_a_new_account_with_its_address(anonymous_client, user):
    delete_user(user)
    register_account(anonymous_client, EMAIL)

    ban_user(user)

    assert get_error(sign_in(anonymous_client, EMAIL)) == (403, "account_banned")


def test_ban_during_registration_reaches_the_new_account(anonymous_client, user):
    delete_user(user)
    ban_thread = Thread(target=run_concurrently, args=[partial(ban_user, user)])

    def hash_password_during_ban(password):
        ban_thread.start()
        # The timeout elapses if the ban waits for this transaction, as it should.
        ban_thread.join(timeout=0.5)
        return make_password(password)

    with patch("nearish.accounts.services.sessions.make_password", hash_password_during_ban):
        register_account(anonymous_client, EMAIL)
    ban_thread.join()

    assert User.objects.get(email=EMAIL).status == UserStatus.BANNED


def test_deleted_account_is_retained_for_28_days(user):
    delete_user(user)

    run_purge_after(27)

    assert User.objects.filter(id=user.id).exists()


def test_purge_erases_the_account_its_messages_and_files(user, settings):
    create_message(user)
    delete_user(user)

    run_purge_after(29)

    assert not User.objects.filter(id=user.id).exists()
    assert not Message.objects.exists()
    assert list(Path(settings.MEDIA_ROOT).rglob("*.jpg")) == []


def test_overlapping_purges_both_succeed(user):
    create_message(user)
    delete_user(user)

    with time_machine.travel(timedelta(days=29)):
        run_concurrently(purge_deleted_accounts, purge_deleted_accounts)

    assert not User.objects.filter(id=user.id).exists()


def test_export_has_a_section_from_every_app(client, user):
    export = client.get("/me/export").json()

    assert export["account"]["email"] == EMAIL
    assert {"blocks", "conversations", "trustedContacts", "reports", "warnings"} <= set(export)

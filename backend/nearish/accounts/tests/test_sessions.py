from datetime import timedelta

import pytest
import time_machine

from nearish.accounts.models import Session
from nearish.accounts.services.lifecycle import delete_account, purge_account
from nearish.accounts.tasks import delete_expired_credentials
from nearish.accounts.tests.factories import UserFactory
from nearish.accounts.tests.helpers import get_error, get_me, reset_password, sign_in

NEW_PASSWORD = "another long password"


@pytest.fixture
def tokens(anonymous_client, user):
    return sign_in(anonymous_client, user.email).json()


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", {"refresh": tokens["refresh"]})


def sign_out(client, tokens):
    return client.post("/auth/logout", {"refresh": tokens["refresh"]})


def test_authentication_takes_one_query(client, django_assert_num_queries):
    with django_assert_num_queries(1):
        assert client.get("/me").status_code == 200


def test_wrong_password_and_unknown_address_are_indistinguishable(anonymous_client, user):
    wrong = sign_in(anonymous_client, user.email, "wrong password")
    unknown = sign_in(anonymous_client, "nobody@example.com")

    assert get_error(wrong) == (400, "invalid_credentials")
    assert wrong.json() == unknown.json()


def test_sign_in_is_throttled_after_ten_failures(anonymous_client, user):
    for _ in range(10):
        sign_in(anonymous_client, user.email, "wrong password")

    assert get_error(sign_in(anonymous_client, user.email)) == (429, "rate_limited")


def test_successful_sign_ins_are_not_throttled(anonymous_client, user):
    assert {sign_in(anonymous_client, user.email).status_code for _ in range(12)} == {200}


def test_moderator_cannot_use_the_app_routes(anonymous_client):
    email = UserFactory(is_staff=True).email

    assert get_error(sign_in(anonymous_client, email)) == (400, "invalid_credentials")
    assert get_error(reset_password(anonymous_client, email)) == (404, "account_not_found")


@pytest.mark.parametrize("uses_geofences", [True, False])
def test_sign_in_hides_only_a_member_with_geofences(anonymous_client, uses_geofences):
    user = UserFactory(uses_geofences=uses_geofences)

    tokens = sign_in(anonymous_client, user.email).json()

    assert get_me(anonymous_client, tokens).json()["hidden"] == uses_geofences


def test_expired_access_token_is_replaced_by_a_refresh(anonymous_client, tokens):
    with time_machine.travel(timedelta(minutes=16)):
        assert get_error(get_me(anonymous_client, tokens)) == (401, "not_authenticated")
        assert (
            get_me(anonymous_client, refresh_tokens(anonymous_client, tokens).json()).status_code
            == 200
        )


def test_lost_refresh_response_leaves_the_old_token_valid(anonymous_client, tokens):
    refresh_tokens(anonymous_client, tokens)

    assert refresh_tokens(anonymous_client, tokens).status_code == 200


def test_token_types_are_not_interchangeable(anonymous_client, tokens):
    swapped = {"access": tokens["refresh"], "refresh": tokens["access"]}

    assert get_me(anonymous_client, swapped).status_code == 401
    assert refresh_tokens(anonymous_client, swapped).status_code == 401


@pytest.mark.parametrize("token", ["", "a.b.c", "é"])
def test_malformed_access_token_is_unauthenticated(anonymous_client, token):
    assert get_error(get_me(anonymous_client, {"access": token})) == (401, "not_authenticated")


def test_sign_out_ends_only_its_own_session(anonymous_client, client, tokens):
    sign_out(anonymous_client, tokens)

    assert get_me(anonymous_client, tokens).status_code == 401
    assert refresh_tokens(anonymous_client, tokens).status_code == 401
    assert client.get("/me").status_code == 200


def test_sign_out_is_idempotent(anonymous_client, tokens):
    assert [sign_out(anonymous_client, tokens).status_code for _ in range(2)] == [204, 204]


def test_sign_out_after_deletion_succeeds(anonymous_client, user, tokens):
    delete_account(user=user)

    assert sign_out(anonymous_client, tokens).status_code == 204


@pytest.mark.parametrize("is_purged", [False, True])
def test_refresh_reports_a_deleted_account(anonymous_client, user, tokens, is_purged):
    delete_account(user=user)
    if is_purged:
        purge_account(user_id=user.id)

    assert get_error(refresh_tokens(anonymous_client, tokens)) == (401, "account_deleted")


def test_reset_ends_other_sessions(anonymous_client, client, user):
    tokens = reset_password(anonymous_client, user.email, password=NEW_PASSWORD).json()

    assert client.get("/me").status_code == 401
    assert get_me(anonymous_client, tokens).status_code == 200


def test_reset_replaces_the_password(anonymous_client, user):
    reset_password(anonymous_client, user.email, password=NEW_PASSWORD)

    assert sign_in(anonymous_client, user.email).status_code == 400
    assert sign_in(anonymous_client, user.email, NEW_PASSWORD).status_code == 200


def test_cleanup_deletes_only_sessions_unused_for_ninety_days(anonymous_client, client, tokens):
    with time_machine.travel(timedelta(days=60)):
        tokens = refresh_tokens(anonymous_client, tokens).json()

    with time_machine.travel(timedelta(days=120)):
        delete_expired_credentials()

        assert Session.objects.count() == 1
        assert refresh_tokens(anonymous_client, tokens).status_code == 200

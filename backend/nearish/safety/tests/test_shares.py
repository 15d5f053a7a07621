import uuid
from datetime import datetime, timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from nearish.accounts.services.lifecycle import delete_account
from nearish.accounts.tests.factories import SessionFactory, UserFactory
from nearish.accounts.tokens import issue_tokens
from nearish.safety.models import LocationShare, ShareFix, TrustedContact
from nearish.safety.tasks import expire_shares
from nearish.safety.tests.payloads import build_contact, build_fix, build_share


def list_share_ids(client):
    return [row["id"] for row in client.get("/shares").json()["results"]]


def test_panic_is_active_for_four_hours(client, panic):
    (listed,) = client.get("/shares").json()["results"]

    assert panic.response.status_code == 201
    assert listed == panic.response.json()
    assert (listed["kind"], listed["active"], listed["remainingSeconds"]) == ("panic", True, 14400)
    assert datetime.fromisoformat(listed["expiresAt"]) == timezone.now() + timedelta(hours=4)


def test_late_registration_keeps_original_expiry(start_share):
    assert start_share(elapsedSeconds=600).response.json()["remainingSeconds"] == 3000


@pytest.mark.parametrize("elapsed_seconds", [3600, 10**15])
def test_registration_after_duration_is_ended(start_share, elapsed_seconds):
    assert start_share(elapsedSeconds=elapsed_seconds).get_live_data()["state"] == "ended"


def test_repeated_registration_does_not_extend_share(client, share, clock):
    clock.shift(60)

    response = client.post("/shares", share.payload)

    assert response.status_code == 201
    assert response.json()["expiresAt"] == share.response.json()["expiresAt"]


def test_only_own_contacts_are_attached(client, create_client, start_share):
    own, foreign = build_contact(), build_contact()
    client.post("/trusted-contacts", own)
    create_client(UserFactory()).post("/trusted-contacts", foreign)

    share = start_share(contactIds=[own["id"], foreign["id"], str(uuid.uuid4())])

    assert share.response.json()["contactIds"] == [own["id"]]


def test_database_holds_no_token(share):
    assert share.payload["token"] not in str(LocationShare.objects.values().get())


@pytest.mark.parametrize(
    ("name", "value"),
    [("token", "short"), ("durationMinutes", 30), ("elapsedSeconds", -1), ("policeNumber", "1;2")],
)
def test_invalid_field_is_named(start_share, name, value):
    assert list(start_share(**{name: value}).response.json()["fields"]) == [name]


def test_token_of_another_share_is_refused(share, start_share):
    assert start_share(token=share.payload["token"]).response.json()["code"] == "conflict"
    assert LocationShare.objects.count() == 1


def test_stranger_cannot_register_move_or_stop_share(share, create_client):
    stranger = create_client(UserFactory())

    assert stranger.post("/shares", share.payload).json()["code"] == "conflict"
    assert stranger.put(f"{share.path}/location", build_fix()).status_code == 404
    assert stranger.delete(share.path).status_code == 204
    assert share.get_live_data()["state"] == "waiting"


def test_stop_erases_position_and_can_be_repeated(client, panic):
    panic.put_fix()

    assert [panic.stop().status_code, panic.stop().status_code] == [204, 204]

    assert panic.get_live_data()["state"] == "ended"
    assert not ShareFix.objects.exists()
    assert list_share_ids(client) == []


def test_stop_before_registration_ends_share(client, start_share):
    share_id = str(uuid.uuid4())
    assert client.delete(f"/shares/{share_id}").status_code == 204

    share = start_share(id=share_id)

    assert share.response.json()["active"] is False
    assert share.get_live_data()["state"] == "ended"


def test_fix_after_stop_is_refused(share):
    share.stop()

    assert share.put_fix().json()["code"] == "share_ended"


def test_list_shows_when_last_fix_arrived(client, share):
    share.put_fix(ageSeconds=30)

    (listed,) = client.get("/shares").json()["results"]

    assert datetime.fromisoformat(listed["locationReceivedAt"]) == timezone.now()


@pytest.mark.parametrize("clock_offset", [timedelta(), timedelta(hours=1)], ids=["right", "fast"])
@pytest.mark.parametrize("age", [{}, {"ageSeconds": 0}], ids=["without_age", "with_age"])
def test_overtaken_fix_does_not_replace_newer_fix(share, clock, clock_offset, age):
    newer_time = timezone.now() + clock_offset
    share.put_fix(lat=2, recordedAt=newer_time, **age)
    clock.shift(1)

    share.put_fix(lat=1, recordedAt=newer_time - timedelta(seconds=5), **age)

    assert share.get_live_data()["location"]["lat"] == 2


def test_much_older_fix_does_not_replace_newer_fix(share):
    share.put_fix(lat=2)

    share.put_fix(lat=1, recordedAt=timezone.now() - timedelta(minutes=10))

    assert share.get_live_data()["location"]["lat"] == 2


def test_fix_dated_in_future_does_not_freeze_page(share):
    share.put_fix(lat=1, recordedAt=timezone.now() + timedelta(days=1))

    share.put_fix(lat=2)

    assert share.get_live_data()["location"]["lat"] == 2


def test_fix_from_slow_clock_is_live(share):
    share.put_fix(recordedAt=timezone.now() - timedelta(hours=3), ageSeconds=4)

    data = share.get_live_data()

    assert (data["state"], data["location"]["ageSeconds"]) == ("live", 4)


def test_fix_becomes_stale_after_two_minutes(share, clock):
    share.put_fix()
    clock.shift(120)
    assert share.get_live_data()["state"] == "live"

    clock.shift(1)

    assert share.get_live_data()["state"] == "stale"


def test_expiry_hides_position_before_job_erases_it(share, clock):
    share.put_fix()
    clock.shift(timedelta(hours=1))

    data = share.get_live_data()

    assert (data["state"], data["location"]) == ("ended", None)
    expire_shares()
    assert not ShareFix.objects.exists()


def test_expired_panic_keeps_last_fix_for_24_hours(panic, clock):
    panic.put_fix()
    clock.shift(timedelta(hours=28, seconds=-1))
    expire_shares()
    assert panic.get_live_data()["location"]["lat"] == -8.0631

    clock.shift(1)

    assert panic.get_live_data()["location"] is None
    expire_shares()
    assert not ShareFix.objects.exists()


def test_stop_erases_last_fix_of_expired_panic(user, panic, clock, create_client):
    panic.put_fix()
    clock.shift(timedelta(hours=5))

    create_client(user).delete(panic.path)

    assert panic.get_live_data()["location"] is None


def test_job_deletes_share_30_days_after_expiry(share, clock):
    clock.shift(timedelta(days=30, hours=1))

    expire_shares()

    assert not LocationShare.objects.exists()


def test_sign_out_stops_only_shares_of_that_session(user, client, share):
    tokens = issue_tokens(SessionFactory(user=user))
    other_phone = APIClient(headers={"Authorization": f"Bearer {tokens.access}"})
    assert other_phone.post("/shares", build_share()).status_code == 201

    other_phone.post("/auth/logout", {"refresh": tokens.refresh})

    assert list_share_ids(client) == [share.payload["id"]]


def test_sign_out_stops_a_share_that_the_session_resumed(user, share):
    tokens = issue_tokens(SessionFactory(user=user))
    share.owner_client = APIClient(headers={"Authorization": f"Bearer {tokens.access}"})
    share.put_fix()

    share.owner_client.post("/auth/logout", {"refresh": tokens.refresh})

    assert share.get_live_data()["state"] == "ended"


def test_account_deletion_erases_contacts_and_shares(user, client, panic):
    client.post("/trusted-contacts", build_contact())
    panic.put_fix()

    delete_account(user=user)

    assert panic.get_live_data() == {"state": "waiting", "location": None}
    assert not TrustedContact.objects.exists()


def test_export_holds_contacts_and_shares(client, share):
    contact = client.post("/trusted-contacts", build_contact()).json()
    share.put_fix()

    export = client.get("/me/export").json()

    assert export["trustedContacts"] == [contact]
    assert export["shares"][0]["location"]["lat"] == -8.0631

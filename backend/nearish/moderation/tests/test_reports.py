import re
import uuid
from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine

from nearish.accounts.models import UserStatus
from nearish.accounts.services.lifecycle import delete_account, purge_account, restrict_email
from nearish.accounts.tests.factories import UserFactory, create_user_with_photos
from nearish.chat.tests.factories import create_active_conversation, create_message
from nearish.discovery.tests.factories import BlockFactory
from nearish.moderation.models import Report
from nearish.moderation.tests.factories import DESCRIPTION, file_report
from nearish.uploads.files import read_image
from nearish.uploads.photo_urls import build_photo_url
from nearish.uploads.tests.factories import create_upload_id
from testing.concurrency import run_concurrently


def post_report(client, **fields):
    body = {"id": uuid.uuid4(), "category": "harassment", "description": DESCRIPTION}
    return client.post("/reports", {**body, "screenshotIds": [], **fields})


def test_report_with_screenshots_opens_a_case(client, user):
    screenshot_ids = [create_upload_id(user, "screenshot") for _ in range(2)]

    response = post_report(client, screenshotIds=screenshot_ids)

    assert (response.status_code, response.json()["state"]) == (201, "open")
    assert re.fullmatch(r"[2-9B-Y]{4}-[2-9B-Y]{4}", response.json()["caseId"])
    assert Report.objects.get().screenshot_ids == screenshot_ids


def test_concurrent_submissions_of_one_draft_open_one_case(transactional_db, create_client, user):
    fields = {"id": uuid.uuid4(), "screenshotIds": [create_upload_id(user, "screenshot")]}
    clients = [create_client(user) for _ in range(3)]

    responses = run_concurrently(*[lambda c=client: post_report(c, **fields) for client in clients])

    assert {response.json()["caseId"] for response in responses} == {Report.objects.get().case_id}


def test_another_members_report_id_discloses_nothing(client):
    response = post_report(client, id=file_report().id)

    assert (response.status_code, response.json()["code"]) == (409, "conflict")


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("description", " " * 10 + "x" * 19, "too_short"),
        ("description", "😀" * 2001, "too_long"),
        ("category", "spam", "invalid"),
        ("screenshotIds", [uuid.UUID(int=index) for index in range(6)], "too_many"),
        ("screenshotIds", [uuid.UUID(int=1)], "not_found"),
    ],
)
def test_names_the_bad_field(client, field, value, expected):
    assert post_report(client, **{field: value}).json()["fields"] == {field: expected}
    assert not Report.objects.exists()


def test_member_cannot_report_themselves(client, user):
    response = post_report(client, reportedUserId=user.id)

    assert response.json()["fields"] == {"reportedUserId": "invalid"}


def test_reporting_reveals_neither_a_hidden_member_nor_an_unknown_id(client):
    for reported_user_id in (UserFactory(hidden=True).id, uuid.uuid4()):
        response = post_report(client, reportedUserId=reported_user_id)

        assert (response.status_code, response.json()["reportedName"]) == (201, None)


def test_member_who_was_blocked_can_report_the_sender(client, user):
    sender = UserFactory()
    create_message(sender, user, body="I know where you live")
    BlockFactory(blocker=sender, blocked=user)

    response = post_report(client, reportedUserId=sender.id)

    assert response.json()["reportedName"] == sender.display_name
    assert Report.objects.get().message_snapshot[0]["body"] == "I know where you live"


def test_blocked_member_does_not_learn_the_blockers_new_name(client, user):
    blocker = UserFactory(display_name="Old name")
    create_message(user, blocker)
    BlockFactory(blocker=blocker, blocked=user)
    blocker.display_name = "New name"
    blocker.save()

    [candidate] = client.get("/reports/candidates").json()["results"]
    case = post_report(client, reportedUserId=blocker.id).json()

    assert (candidate["displayName"], case["reportedName"]) == ("Old name", "Old name")
    assert Report.objects.get().reported_name == "New name"


def test_snapshot_has_only_the_pairs_newest_messages_in_order(user):
    sender = UserFactory()
    create_active_conversation(sender, user)
    create_message(sender, user, body="Second last")
    create_message(user, sender, body="Last")
    create_message(sender, body="To someone else")

    with patch("nearish.moderation.services.reports.SNAPSHOT_MESSAGE_COUNT", 2):
        snapshot = file_report(sender, reporter=user).message_snapshot

    assert [(message["body"], message["is_from_reporter"]) for message in snapshot] == [
        ("Second last", False),
        ("Last", True),
    ]


def test_evidence_outlives_both_accounts(transactional_db, user):
    sender = create_user_with_photos(bio="Original bio")
    create_message(sender, user)
    report = file_report(
        sender, reporter=user, screenshot_ids=[create_upload_id(user, "screenshot")]
    )

    for member in (sender, user):
        delete_account(user=member)
        purge_account(user_id=member.id)

    report.refresh_from_db()
    assert (report.profile_snapshot["bio"], len(report.message_snapshot)) == ("Original bio", 1)
    assert [bool(read_image(id_)) for id_ in report.photo_ids + report.screenshot_ids] == [True] * 2


def test_evidence_has_no_public_url(client, user):
    assert client.get(build_photo_url(file_report(user).photo_ids[0])).status_code == 404


def test_reported_member_learns_nothing(client, user):
    report = file_report(user)

    assert client.get("/reports").json()["results"] == []
    assert report.case_id not in client.get("/me/export").text


def test_own_cases_page_newest_first(client, user):
    case_ids = [file_report(reporter=user).case_id for _ in range(3)]

    with patch("nearish.moderation.selectors.PAGE_SIZE", 2):
        first = client.get("/reports").json()
        second = client.get("/reports", {"cursor": first["nextCursor"]}).json()

    assert [case["caseId"] for case in first["results"] + second["results"]] == case_ids[::-1]
    assert second["nextCursor"] is None


def test_candidates_are_indistinguishable_after_a_block_ban_or_deletion(client, user):
    blocker, banned, deleted = UserFactory.create_batch(3)
    for sender in (blocker, banned, deleted):
        create_message(sender, user)
    expected = client.get("/reports/candidates").json()

    BlockFactory(blocker=blocker, blocked=user)
    restrict_email(email_hash=banned.email_hash, status=UserStatus.BANNED)
    delete_account(user=deleted)

    assert len(expected["results"]) == 3
    assert client.get("/reports/candidates").json() == expected


@pytest.mark.parametrize(("days", "expected_count"), [(27, 1), (29, 0)])
def test_candidates_cover_28_days(client, user, days, expected_count):
    with time_machine.travel(-timedelta(days=days)):
        create_message(UserFactory(), user)

    assert len(client.get("/reports/candidates").json()["results"]) == expected_count

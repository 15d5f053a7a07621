import pytest

from nearish.accounts.services.lifecycle import delete_account, purge_account
from nearish.accounts.tests.factories import UserFactory
from nearish.accounts.tests.helpers import get_error, register_account, sign_in
from nearish.chat.tests.factories import create_message
from nearish.discovery.models import Presence
from nearish.discovery.tests.factories import PresenceFactory
from nearish.moderation.models import AuditEntry
from nearish.moderation.tests.factories import file_report
from nearish.moderation.tests.helpers import decide_case, submit_form
from nearish.uploads.photo_urls import build_photo_url


@pytest.fixture
def report(user):
    return file_report(user)


def reverse_restriction(console, subject, status):
    return submit_form(console, subject, "reinstate", status=status, note="Appeal upheld.")


def purge_user(user):
    delete_account(user=user)
    purge_account(user_id=user.id)


def list_audited_actions():
    return list(AuditEntry.objects.order_by("id").values_list("action", flat=True))


@pytest.mark.parametrize(
    ("action", "expected_state", "expected_status"),
    [
        ("dismiss", "dismissed", "active"),
        ("resolve", "actioned", "active"),
        ("warn", "actioned", "active"),
        ("suspend", "actioned", "ineligible"),
        ("ban", "actioned", "banned"),
    ],
)
def test_decision_closes_the_case_and_is_audited(
    console, create_client, user, report, action, expected_state, expected_status
):
    decide_case(console, report, action, member_message="Be kind.")

    user.refresh_from_db()
    [case] = create_client(report.reporter).get("/reports").json()["results"]
    entry = AuditEntry.objects.get(action=action)
    assert (case["state"], user.status) == (expected_state, expected_status)
    assert (str(entry.moderator), entry.member, entry.note) == ("Morgan", user, "Checked.")


def test_ban_removes_the_member_from_the_reporters_app(
    console, connect_socket, create_client, user
):
    reporter = UserFactory()
    PresenceFactory(user=user)
    create_message(user, reporter)
    sender_socket, reporter_socket = connect_socket(user), connect_socket(reporter)

    decide_case(console, file_report(user, reporter=reporter), "ban")

    assert sender_socket.wait_for_event("session:revoked") == {"code": "account_banned"}
    assert reporter_socket.wait_for_event("conversation:remove")["userId"] == str(user.id)
    assert reporter_socket.wait_for_event("account:update") == {}
    assert create_client(reporter).get("/conversations?section=requests").json()["results"] == []
    assert not Presence.objects.exists()


def test_decision_needs_a_note(console, report):
    page = decide_case(console, report, "ban", note=" ")

    assert "This field is required" in page.text
    assert list_audited_actions() == ["take"]


def test_warning_needs_a_message(console, report):
    assert "A warning needs a message" in decide_case(console, report, "warn").text


def test_only_the_assignee_decides(console, create_console, report):
    submit_form(create_console("Sam"), report, "take")

    page = decide_case(console, report, "ban")

    assert "Take the case before" in page.text
    assert list_audited_actions() == ["take"]


def test_moderator_can_take_over_knowingly(console, create_console, report):
    submit_form(create_console("Sam"), report, "take")
    report.refresh_from_db()

    submit_form(console, report, "take", shown_assignee_id=report.assignee_id)

    report.refresh_from_db()
    assert str(report.assignee) == "Morgan"


def test_closed_case_cannot_be_decided_again(console, report):
    decide_case(console, report, "dismiss")

    assert "already closed" in decide_case(console, report, "ban").text
    assert list_audited_actions() == ["take", "dismiss"]


def test_report_without_a_member_cannot_lead_to_a_ban(console):
    decide_case(console, file_report(), "ban")

    assert list_audited_actions() == ["take"]


def test_purged_member_can_be_banned(console, anonymous_client, user, report):
    email = user.email
    purge_user(user)

    decide_case(console, report, "ban")

    assert get_error(register_account(anonymous_client, email)) == (403, "account_banned")


def test_ban_of_a_purged_member_can_be_reversed(console, anonymous_client, user, report):
    email = user.email
    purge_user(user)
    decide_case(console, report, "ban")

    reverse_restriction(console, report, "banned")

    assert register_account(anonymous_client, email).status_code == 201


@pytest.mark.parametrize(("action", "status"), [("ban", "banned"), ("suspend", "ineligible")])
def test_reversal_restores_access_and_conversations(
    console, anonymous_client, create_client, user, report, action, status
):
    create_message(report.reporter, user)
    decide_case(console, report, action)

    reverse_restriction(console, user, status)

    assert sign_in(anonymous_client, user.email).status_code == 200
    assert len(create_client(report.reporter).get("/conversations").json()["results"]) == 1
    assert list_audited_actions() == ["take", action, "reinstate"]


@pytest.mark.parametrize("actions", [("suspend", "ban"), ("ban", "suspend")])
def test_reversing_a_ban_keeps_a_suspension_for_age(console, create_client, user, actions):
    for action in actions:
        decide_case(console, file_report(user), action)

    page = reverse_restriction(console, user, "banned")

    assert create_client(user).get("/me").json()["status"] == "ineligible"
    assert "still suspended for age" in page.text


def test_repeated_reversal_of_a_ban_lifts_nothing_else(console, user):
    for action in ("suspend", "ban"):
        decide_case(console, file_report(user), action)
    reverse_restriction(console, user, "banned")

    page = reverse_restriction(console, user, "banned")

    user.refresh_from_db()
    assert "already been reversed" in page.text
    assert user.status == "ineligible"


def test_warning_stays_until_acknowledged(console, client, report):
    decide_case(console, report, "warn", member_message="Be kind.")

    [warning] = client.get("/warnings").json()["results"]
    assert (warning["kind"], warning["message"]) == ("conduct", "Be kind.")

    for _ in range(2):
        assert client.post(f"/warnings/{warning['id']}/acknowledge").status_code == 204
    assert client.get("/warnings").json()["results"] == []


def test_member_never_sees_the_internal_note(console, client, report):
    decide_case(console, report, "warn", member_message="Be kind.", note="Reported by Bruno")

    assert "Bruno" not in client.get("/warnings").text + client.get("/me/export").text


def test_photo_removal_deletes_it_and_tells_the_member(transactional_db, console, client, user):
    removed_id, kept_id = user.photo_ids

    submit_form(console, user, "remove_photo", photo_id=removed_id, note="Nudity.")

    assert [photo["id"] for photo in client.get("/me").json()["photos"]] == [str(kept_id)]
    assert client.get(build_photo_url(removed_id)).status_code == 404
    assert client.get("/warnings").json()["results"][0]["kind"] == "photo_removed"
    assert list_audited_actions() == ["remove_photo"]


def test_removing_the_last_photo_unpublishes_the_profile(console, client, create_client, user):
    for photo_id in user.photo_ids:
        submit_form(console, user, "remove_photo", photo_id=photo_id, note="Nudity.")

    assert client.get("/me").json()["hasProfile"] is False
    assert create_client(UserFactory()).get(f"/users/{user.id}").status_code == 404

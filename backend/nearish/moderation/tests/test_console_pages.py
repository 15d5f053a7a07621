import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from nearish.accounts.services.lifecycle import delete_account
from nearish.accounts.tests.factories import UserFactory, create_user_with_photos
from nearish.chat.tests.factories import create_message
from nearish.moderation.console.site import console as console_site
from nearish.moderation.services.verification import request_verification
from nearish.moderation.tests.factories import file_report
from nearish.moderation.tests.helpers import QUEUE_URL, decide_case, get_page_url, submit_form
from nearish.uploads.tests.factories import create_upload_id

AUDIT_LOG_URL = "/console/moderation/auditentry/"
MEMBERS_URL = "/console/accounts/user/"
MARKUP = "<i>Ana</i>"


def list_rows(console, url, **parameters):
    return list(console.get(url, parameters).context["cl"].result_list)


def list_queue(console, **parameters):
    return list_rows(console, QUEUE_URL, **parameters)


def count_queries(console, url):
    with CaptureQueriesContext(connection) as queries:
        assert console.get(url).status_code == 200
    return len(queries)


def test_queue_puts_urgent_cases_first_then_the_oldest(console):
    fake, threat, other, underage = (
        file_report(category=category) for category in ("fake", "threat", "other", "underage")
    )

    assert list_queue(console) == [threat, underage, fake, other]


def test_queue_filters(console):
    closed, mine, unassigned = file_report(), file_report(), file_report(category="fake")
    decide_case(console, closed, "dismiss")
    submit_form(console, mine, "take")

    assert list_queue(console) == [mine, unassigned]
    assert list_queue(console, queue="mine") == [mine]
    assert list_queue(console, queue="unassigned") == [unassigned]
    assert list_queue(console, queue="closed") == [closed]
    assert list_queue(console, category="fake") == [unassigned]


@pytest.mark.parametrize("separator", ["-", "", " ", "–"])
def test_search_finds_a_closed_case_however_its_id_is_typed(console, separator):
    report = file_report()
    file_report()
    decide_case(console, report, "dismiss")

    assert list_queue(console, q=f" {report.case_id.lower().replace('-', separator)}") == [report]


@pytest.mark.parametrize("query", ["joao", "JOÃO", "Joa\u0303o"])
@pytest.mark.parametrize("url", [QUEUE_URL, MEMBERS_URL, AUDIT_LOG_URL])
def test_name_search_ignores_case_and_accents(console, url, query):
    for name in ("João", "Joana"):
        submit_form(console, file_report(UserFactory(display_name=name)), "take")

    assert len(list_rows(console, url, q=query)) == 1


def test_queue_counts_earlier_reports_against_the_same_member(console, user):
    for reported_user in (user, None, user, None, UserFactory(), user):
        file_report(reported_user)

    assert [report.earlier_count for report in list_queue(console)] == [0, 0, 1, 0, 0, 2]


def test_take_next_skips_assigned_cases(console, create_console):
    first, second = file_report(), file_report()

    urls = [browser.post(f"{QUEUE_URL}next/").url for browser in (create_console("Sam"), console)]

    assert urls == [get_page_url(first), get_page_url(second)]


def test_closing_a_case_returns_to_the_filtered_queue(console):
    report = file_report()
    submit_form(console, report, "take")

    response = console.post(
        f"{get_page_url(report)}?_changelist_filters=category%3Dharassment",
        {"form": "decide", "decide-action": "dismiss", "decide-note": "Checked."},
    )

    assert response.url == f"{QUEUE_URL}?category=harassment"


@pytest.mark.parametrize("url", [QUEUE_URL, AUDIT_LOG_URL])
def test_list_query_count_is_constant(console, user, url):
    submit_form(console, file_report(user), "take")
    expected = count_queries(console, url)
    for _ in range(5):
        submit_form(console, file_report(UserFactory()), "take")

    assert count_queries(console, url) == expected


def test_case_shows_only_the_messages_stored_with_it(console, user):
    reporter = UserFactory()
    create_message(user, reporter, body="Before the report")
    create_message(user, body="To someone else")
    report = file_report(user, reporter=reporter)
    create_message(reporter, user, body="After the report")

    page = console.get(get_page_url(report)).text

    assert "Before the report" in page
    assert "To someone else" not in page
    assert "After the report" not in page


def test_members_text_stays_text_on_every_page(console):
    member = create_user_with_photos(display_name=MARKUP, bio=MARKUP, interests=[MARKUP])
    reporter = UserFactory(display_name=MARKUP)
    create_message(member, reporter, body=MARKUP)
    report = file_report(member, reporter=reporter, description=MARKUP * 3)
    decide_case(console, report, "warn", note=MARKUP, member_message=MARKUP)
    request_verification(user=member, selfie_id=create_upload_id(member, "selfie"))
    verification = member.verification_requests.get()
    urls = [
        *map(get_page_url, (report, member, verification)),
        f"{QUEUE_URL}?queue=all",
        MEMBERS_URL,
        AUDIT_LOG_URL,
        "/console/moderation/verificationrequest/",
    ]

    pages = [console.get(url) for url in urls]
    pages.append(submit_form(console, verification, "review", decision="reject"))

    for page in pages:
        assert "&lt;i&gt;Ana" in page.text
        assert "<i>ana" not in page.text.lower()


def test_console_registers_no_location_contact_or_chat_model():
    assert {model.__name__ for model in console_site._registry} == {
        "AuditEntry",
        "Report",
        "User",
        "VerificationRequest",
    }


@pytest.mark.parametrize("lookup", ["presence__lat__gt=0", "presence__isnull=0", "hidden=1"])
def test_query_string_cannot_filter_by_private_data(console, lookup):
    assert console.get(f"{MEMBERS_URL}?{lookup}").status_code == 400


def test_deleted_account_is_listed_only_if_it_was_reported(console):
    reported, reporter = UserFactory.create_batch(2)
    file_report(reported, reporter=reporter)
    for member in (reported, reporter):
        delete_account(user=member)

    assert list_rows(console, MEMBERS_URL) == [reported]


def test_unattached_upload_is_not_served(console, user):
    assert console.get(f"/console/images/{create_upload_id(user, 'selfie')}").status_code == 404

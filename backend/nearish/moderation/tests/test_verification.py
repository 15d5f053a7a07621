import pytest

from nearish.accounts.services.lifecycle import delete_account
from nearish.accounts.tests.helpers import get_error
from nearish.moderation.models import AuditEntry, VerificationRequest
from nearish.moderation.tests.helpers import get_page_url, submit_form
from nearish.uploads.files import read_image
from nearish.uploads.tests.factories import create_upload_id

QUEUE_URL = "/console/moderation/verificationrequest/"


def post_selfie(client, user, selfie_id=None):
    return client.post("/verification", {"selfieId": selfie_id or create_upload_id(user, "selfie")})


def submit_review(console, verification, decision):
    shown_photo_ids = ",".join(map(str, verification.user.photo_ids))
    return submit_form(
        console, verification, "review", decision=decision, shown_photo_ids=shown_photo_ids
    )


def replace_photos(client, photo_ids):
    body = {"displayName": "Ana", "bio": "", "interests": [], "photoIds": photo_ids}
    return client.put("/me/profile", body)


def get_status(client):
    return client.get("/me").json()["verificationStatus"]


@pytest.fixture
def verification(client, user):
    post_selfie(client, user)
    return VerificationRequest.objects.select_related("user").get()


def test_repeated_request_stays_pending(client, user, verification):
    response = post_selfie(client, user, verification.selfie_id)

    assert response.json()["verificationStatus"] == "pending"


def test_second_selfie_is_refused_while_pending(client, user, verification):
    assert get_error(post_selfie(client, user)) == (409, "verification_pending")


def test_profile_photo_is_not_a_selfie(client, user):
    response = post_selfie(client, user, user.photo_ids[0])

    assert response.json()["fields"] == {"selfieId": "not_found"}


def test_page_shows_the_selfie_beside_the_photos(console, user, verification):
    page = console.get(get_page_url(verification)).text

    for image_id in (verification.selfie_id, *user.photo_ids):
        assert f"/console/images/{image_id}" in page
        assert console.get(f"/console/images/{image_id}").status_code == 200


@pytest.mark.parametrize(
    ("decision", "expected"), [("approve", "verified"), ("reject", "rejected")]
)
def test_review_sets_the_status_and_deletes_the_selfie(
    transactional_db, console, client, verification, decision, expected
):
    submit_review(console, verification, decision)

    assert get_status(client) == expected
    assert read_image(verification.selfie_id) is None


@pytest.mark.parametrize("decision", ["approve", "reject"])
def test_review_is_audited(console, verification, decision):
    submit_review(console, verification, decision)

    assert AuditEntry.objects.get().action == f"{decision}_verification"


def test_reviewed_request_leaves_the_queue(console, verification):
    page = submit_review(console, verification, "approve")

    assert page.context["cl"].result_count == 0


def test_rejected_member_can_try_again(console, client, user, verification):
    submit_review(console, verification, "reject")

    assert post_selfie(client, user).json()["verificationStatus"] == "pending"


def test_verified_member_cannot_request_again(console, client, user, verification):
    submit_review(console, verification, "approve")

    assert get_error(post_selfie(client, user)) == (409, "already_verified")


def test_second_review_changes_nothing(console, client, verification):
    submit_review(console, verification, "reject")

    assert "no longer waiting" in submit_review(console, verification, "approve").text
    assert get_status(client) == "rejected"


def test_approval_is_refused_for_photos_that_were_not_shown(console, client, user, verification):
    replace_photos(client, [create_upload_id(user)])

    assert "changed their photos" in submit_review(console, verification, "approve").text
    assert get_status(client) == "pending"


@pytest.mark.parametrize(("kept_count", "expected"), [(1, "verified"), (0, "none")])
def test_badge_needs_one_reviewed_photo(console, client, user, verification, kept_count, expected):
    submit_review(console, verification, "approve")

    response = replace_photos(client, [create_upload_id(user), *user.photo_ids[:kept_count]])

    assert response.json()["verificationStatus"] == expected
    assert bool(response.json()["reviewedPhotoIds"]) == bool(kept_count)


def test_review_of_a_cancelled_request_returns_to_the_queue(console, user, verification):
    delete_account(user=user)

    page = submit_review(console, verification, "approve")

    assert page.request["PATH_INFO"] == QUEUE_URL
    assert "That verification request no longer exists." in page.text


def test_deletion_erases_a_pending_selfie(transactional_db, user, verification):
    delete_account(user=user)

    assert not VerificationRequest.objects.exists()
    assert read_image(verification.selfie_id) is None

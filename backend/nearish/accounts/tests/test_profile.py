import json
import uuid

import pytest

from nearish.accounts.tests.factories import UserFactory, create_user_with_photos
from nearish.accounts.tests.helpers import get_error
from nearish.uploads.photo_urls import build_photo_url
from nearish.uploads.tests.factories import create_upload_id


@pytest.fixture
def user(db):
    return create_user_with_photos(2)


@pytest.fixture
def put_profile(client, user):
    def put(**fields):
        body = {"displayName": "Ana", "bio": "", "interests": [], "photoIds": user.photo_ids}
        content = json.dumps({**body, **fields}, default=str)
        return client.put("/me/profile", content, content_type="application/json")

    return put


def test_trims_and_composes_text(put_profile):
    me = put_profile(displayName="  Jose\u0301 \n Luis ", bio=" One\nTwo ").json()

    assert (me["displayName"], me["bio"]) == ("José Luis", "One\nTwo")


def test_counts_code_points(put_profile):
    assert put_profile(displayName="😀" * 30, bio="😀" * 300).status_code == 200


@pytest.mark.parametrize("name", ["李明", "O'Neil", "می\u200cنا", "👩\u200d🚀", "<b>Ana</b>"])
def test_accepts_names_in_any_script(put_profile, name):
    assert put_profile(displayName=name).json()["displayName"] == name


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("displayName", " A ", "too_short"),
        ("displayName", "   ", "required"),
        ("displayName", "😀" * 31, "too_long"),
        ("displayName", "An\0a", "invalid_characters"),
        ("displayName", "Ana\ud83d", "invalid_characters"),
        ("displayName", "\u200b\u3164", "invalid_characters"),
        ("displayName", "\u202eAna", "invalid_characters"),
        ("displayName", 42, "invalid"),
        ("bio", "x" * 301, "too_long"),
        ("interests", list("abcdef"), "too_many"),
        ("interests", ["x" * 31], "too_long"),
        ("interests", "running", "invalid"),
        ("photoIds", [], "too_few"),
        ("photoIds", [uuid.UUID(int=index) for index in range(5)], "too_many"),
        ("photoIds", [uuid.UUID(int=1)] * 2, "duplicate"),
        ("photoIds", [uuid.UUID(int=1)], "not_found"),
    ],
)
def test_names_the_bad_field(put_profile, field, value, expected):
    response = put_profile(**{field: value})

    assert (response.status_code, response.json()["fields"]) == (400, {field: expected})


def test_merges_tags_that_differ_in_case_or_accents(put_profile, user):
    me = put_profile(interests=["Forró", "forro", "Yoga"]).json()

    user.refresh_from_db()
    assert (me["interests"], user.interest_keys) == (["Forró", "Yoga"], ["forro", "yoga"])


def test_first_photo_becomes_the_thumbnail(put_profile, user):
    reordered = user.photo_ids[::-1]

    me = put_profile(photoIds=reordered).json()

    user.refresh_from_db()
    assert [photo["id"] for photo in me["photos"]] == [str(photo_id) for photo_id in reordered]
    assert user.thumbnail_key == str(reordered[0])


def test_removed_photo_loses_its_url(put_profile, client, user, django_capture_on_commit_callbacks):
    kept_id, removed_id = user.photo_ids

    with django_capture_on_commit_callbacks(execute=True):
        put_profile(photoIds=[kept_id])

    assert client.get(build_photo_url(removed_id)).status_code == 404
    assert client.get(build_photo_url(kept_id)).status_code == 200


def test_cannot_attach_another_members_photo(put_profile):
    response = put_profile(photoIds=[create_upload_id(UserFactory())])

    assert response.json()["fields"] == {"photoIds": "not_found"}


def test_cannot_publish_a_selfie(put_profile, user):
    response = put_profile(photoIds=[create_upload_id(user, "selfie")])

    assert response.json()["fields"] == {"photoIds": "not_found"}


def test_profile_needs_a_birth_date(put_profile, user):
    user.birth_date = None
    user.save()

    assert get_error(put_profile()) == (409, "birth_date_required")


@pytest.mark.parametrize("hidden", [True, False])
def test_hidden_is_stored_and_confirmed(client, hidden):
    assert client.put("/me/hidden", {"hidden": hidden}).json()["hidden"] == hidden
    assert client.get("/me").json()["hidden"] == hidden

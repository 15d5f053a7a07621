from datetime import timedelta
from io import BytesIO
from threading import BoundedSemaphore
from unittest.mock import patch

import pytest
import time_machine
from PIL import Image

from nearish.uploads.files import read_file, read_image, withdraw_photos
from nearish.uploads.images import MAX_FILE_BYTES
from nearish.uploads.models import Upload
from nearish.uploads.photo_urls import build_photo_url
from nearish.uploads.services import attach_uploads
from nearish.uploads.tasks import delete_expired_uploads
from nearish.uploads.tests.factories import create_upload_id, encode_image


def post_upload(client, file=None, purpose="photo"):
    body = {"file": file or encode_image(), "purpose": purpose}
    return client.post("/uploads", body, format="multipart")


def build_padded_file(byte_count):
    file = BytesIO(encode_image().getvalue().ljust(byte_count, b"\0"))
    file.name = "image.jpg"
    return file


def test_photo_gets_cacheable_public_urls(client, anonymous_client):
    upload = post_upload(client, encode_image(Image.new("RGB", (900, 600)))).json()

    photo, thumbnail = (anonymous_client.get(upload[key]) for key in ("url", "thumbUrl"))

    assert Image.open(BytesIO(photo.content)).size == (900, 600)
    assert Image.open(BytesIO(thumbnail.content)).size == (384, 384)
    assert "immutable" in photo["Cache-Control"]


@pytest.mark.parametrize("purpose", ["selfie", "screenshot"])
def test_private_upload_has_no_public_url(client, purpose):
    upload = post_upload(client, purpose=purpose).json()

    assert list(upload) == ["id"]
    assert client.get(build_photo_url(upload["id"])).status_code == 404


def test_scrolling_screenshot_keeps_its_width(client):
    file = encode_image(Image.new("RGB", (1080, 12_000)), "PNG")

    upload = post_upload(client, file, purpose="screenshot").json()

    assert Image.open(BytesIO(read_image(upload["id"]))).size == (1080, 12_000)


def test_format_comes_from_the_bytes_not_the_name(client):
    assert post_upload(client, encode_image(None, "PNG")).status_code == 201


def test_accepts_a_file_at_the_size_limit(client):
    assert post_upload(client, build_padded_file(MAX_FILE_BYTES)).status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_refuses_a_file_over_the_size_limit(client, excess_bytes):
    response = post_upload(client, build_padded_file(MAX_FILE_BYTES + excess_bytes))

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")


def test_refused_image_stores_nothing(client):
    response = post_upload(client, encode_image(None, "GIF"))

    assert (response.status_code, response.json()["code"]) == (400, "image_unsupported")
    assert not Upload.objects.exists()


def test_names_missing_fields(client):
    response = client.post("/uploads", {"purpose": "banner"}, format="multipart")

    assert response.json()["fields"] == {"file": "required", "purpose": "invalid"}


def test_refuses_two_files(client):
    response = post_upload(client, [encode_image(), encode_image()])

    assert (response.status_code, response.json()["code"]) == (400, "malformed_request")


def test_full_queue_gives_a_retryable_refusal(client):
    with patch("nearish.uploads.services._queue_slots", BoundedSemaphore(0)):
        response = post_upload(client)

    assert (response.status_code, response["Retry-After"]) == (503, "2")


@pytest.mark.parametrize(("days", "is_kept"), [(6, True), (8, False)])
def test_unattached_upload_is_deleted_after_seven_days(user, days, is_kept):
    upload_id = create_upload_id(user)

    with time_machine.travel(timedelta(days=days)):
        delete_expired_uploads()

    assert Upload.objects.exists() == is_kept
    assert bool(read_image(upload_id)) == is_kept


def test_attached_upload_does_not_expire(user):
    upload_id = create_upload_id(user)
    attach_uploads([upload_id], owner_id=user.id, purpose="photo", field_name="photoIds")

    with time_machine.travel(timedelta(days=8)):
        delete_expired_uploads()

    assert read_image(upload_id)


def test_photo_withdrawn_during_a_read_is_still_found(user):
    photo_id = create_upload_id(user)

    def read_then_withdraw(directory, file_name):
        content = read_file(directory, file_name)
        with patch("nearish.uploads.files.read_file", read_file):
            withdraw_photos([photo_id])
        return content

    with patch("nearish.uploads.files.read_file", read_then_withdraw):
        assert read_image(photo_id)

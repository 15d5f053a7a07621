"""Storage layout. Only `photos/` is served without authentication, by Django or the gateway."""

from collections.abc import Iterable
from contextlib import suppress
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

PUBLIC_DIRECTORY = "photos"
PRIVATE_DIRECTORY = "private"
IMAGE_SUFFIX = ".jpg"
THUMBNAIL_SUFFIX = "-thumb.jpg"


def write_file(directory: str, file_name: str, content: bytes) -> None:
    default_storage.save(f"{directory}/{file_name}", ContentFile(content))


def read_file(directory: str, file_name: str) -> bytes | None:
    with suppress(FileNotFoundError), default_storage.open(f"{directory}/{file_name}") as file:
        return bytes(file.read())
    return None


def read_image(upload_id: UUID) -> bytes | None:
    """Return the full-size image, public or private. The caller checks access."""
    file_name = f"{upload_id}{IMAGE_SUFFIX}"
    # The order in which `withdraw_photos` moves a file, so that a concurrent move cannot hide it.
    return read_file(PUBLIC_DIRECTORY, file_name) or read_file(PRIVATE_DIRECTORY, file_name)


def delete_files(upload_id: UUID) -> None:
    for directory in (PUBLIC_DIRECTORY, PRIVATE_DIRECTORY):
        for suffix in (IMAGE_SUFFIX, THUMBNAIL_SUFFIX):
            default_storage.delete(f"{directory}/{upload_id}{suffix}")


def withdraw_photos(photo_ids: Iterable[UUID]) -> None:
    """End the photos' public URLs while keeping the files; idempotent."""
    _move_files(photo_ids, source=PUBLIC_DIRECTORY, destination=PRIVATE_DIRECTORY)


def publish_photos(photo_ids: Iterable[UUID]) -> None:
    """Undo `withdraw_photos`; idempotent."""
    _move_files(photo_ids, source=PRIVATE_DIRECTORY, destination=PUBLIC_DIRECTORY)


def _move_files(upload_ids: Iterable[UUID], *, source: str, destination: str) -> None:
    for upload_id in upload_ids:
        for suffix in (IMAGE_SUFFIX, THUMBNAIL_SUFFIX):
            file_name = f"{upload_id}{suffix}"
            content = read_file(source, file_name)
            if content is not None:
                write_file(destination, file_name, content)
                default_storage.delete(f"{source}/{file_name}")

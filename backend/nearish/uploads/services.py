from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import BoundedSemaphore
from typing import IO
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from nearish.core.errors import ApiError, ErrorCode, FieldError, FieldErrorCode
from nearish.uploads import files
from nearish.uploads.images import EncodedImage, Size, reencode_image
from nearish.uploads.models import Upload, UploadPurpose

UNATTACHED_LIFETIME = timedelta(days=7)
MAX_QUEUED_IMAGES = 6
_MAX_SIZES = {
    UploadPurpose.PHOTO: (1600, 1600),
    UploadPurpose.SELFIE: (1600, 1600),
    # A moderator must be able to read a scrolling screenshot of a whole chat.
    UploadPurpose.SCREENSHOT: (2048, 16_384),
}

# One decoder per process bounds memory to one image and leaves CPU for chat. The queue limit
# keeps waiting uploads from occupying every request thread.
_decoder = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-decoder")
_queue_slots = BoundedSemaphore(MAX_QUEUED_IMAGES)


def create_upload(*, owner_id: UUID, purpose: UploadPurpose, file: IO[bytes]) -> Upload:
    encoded = _reencode_in_queue(file, _MAX_SIZES[purpose])
    # The row comes first: if a write fails, expiry still removes the files written so far.
    upload = Upload.objects.create(
        owner_id=owner_id, purpose=purpose, expires_at=timezone.now() + UNATTACHED_LIFETIME
    )
    is_photo = purpose == UploadPurpose.PHOTO
    directory = files.PUBLIC_DIRECTORY if is_photo else files.PRIVATE_DIRECTORY
    files.write_file(directory, f"{upload.id}{files.IMAGE_SUFFIX}", encoded.image)
    if is_photo:
        files.write_file(directory, f"{upload.id}{files.THUMBNAIL_SUFFIX}", encoded.thumbnail)
    return upload


def attach_uploads(
    upload_ids: Sequence[UUID], *, owner_id: UUID, purpose: UploadPurpose, field_name: str
) -> None:
    """Cancel the expiry of the owner's uploads. Call it in a transaction.

    Raises a FieldError on `field_name` for an id that is repeated, unknown, expired, another
    member's or of another purpose.
    """
    if len(set(upload_ids)) != len(upload_ids):
        raise FieldError(field_name, FieldErrorCode.DUPLICATE)
    uploads = Upload.objects.filter(id__in=upload_ids, owner_id=owner_id, purpose=purpose)
    if uploads.exclude(expires_at__lte=timezone.now()).update(expires_at=None) != len(upload_ids):
        raise FieldError(field_name, FieldErrorCode.NOT_FOUND)


def retain_uploads(upload_ids: Sequence[UUID]) -> None:
    """Detach attached uploads from their owner, so that they outlive the account."""
    Upload.objects.filter(id__in=upload_ids).update(owner=None)


def copy_photos(photo_ids: Sequence[UUID]) -> list[UUID]:
    """Return the ids of private, ownerless copies of the photos that still exist."""
    copy_ids = []
    for photo_id in photo_ids:
        content = files.read_image(photo_id)
        if content is not None:
            copy = Upload.objects.create(purpose=UploadPurpose.PHOTO)
            files.write_file(files.PRIVATE_DIRECTORY, f"{copy.id}{files.IMAGE_SUFFIX}", content)
            copy_ids.append(copy.id)
    return copy_ids


def discard_uploads(uploads: QuerySet[Upload]) -> None:
    """Delete `uploads` after the commit. If storage fails then, the expiry job deletes them."""
    discarded = Upload.objects.filter(id__in=list(uploads.values_list("id", flat=True)))
    discarded.update(owner=None, expires_at=timezone.now())
    transaction.on_commit(lambda: delete_uploads(discarded), robust=True)


def delete_uploads(uploads: QuerySet[Upload]) -> None:
    """Delete the files before each row, so that an interrupted run can be repeated."""
    for upload in uploads.iterator():
        files.delete_files(upload.id)
        upload.delete()


def _reencode_in_queue(file: IO[bytes], max_size: Size) -> EncodedImage:
    if not _queue_slots.acquire(blocking=False):
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE, "The image queue is full.", retry_after_seconds=2
        )
    try:
        return _decoder.submit(reencode_image, file, max_size=max_size).result()
    finally:
        _queue_slots.release()

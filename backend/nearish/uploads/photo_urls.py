from uuid import UUID

from django.conf import settings

from nearish.uploads.files import IMAGE_SUFFIX, THUMBNAIL_SUFFIX


def build_photo_url(photo_id: UUID | str) -> str:
    return f"{settings.PUBLIC_URL}/photos/{photo_id}{IMAGE_SUFFIX}"


def build_thumbnail_url(photo_id: UUID | str) -> str:
    return f"{settings.PUBLIC_URL}/photos/{photo_id}{THUMBNAIL_SUFFIX}"

from uuid import UUID

from django.conf import settings


def build_photo_url(photo_id: UUID | str) -> str:
    return f"{settings.PUBLIC_URL}/photos/{photo_id}.jpg"


def build_thumbnail_url(photo_id: UUID | str) -> str:
    return f"{settings.PUBLIC_URL}/photos/{photo_id}-thumb.jpg"

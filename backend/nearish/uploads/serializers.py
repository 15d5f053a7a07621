from typing import Any
from uuid import UUID

from rest_framework import serializers

from nearish.uploads.photo_urls import build_photo_url, build_thumbnail_url


class PhotoSerializer(serializers.Serializer[UUID]):
    id = serializers.UUIDField()
    url = serializers.URLField()
    thumbUrl = serializers.URLField()

    def to_representation(self, instance: UUID) -> dict[str, Any]:
        return {
            "id": instance,
            "url": build_photo_url(instance),
            "thumbUrl": build_thumbnail_url(instance),
        }

from typing import Any
from uuid import UUID

from rest_framework import serializers

from nearish.uploads.models import Upload, UploadPurpose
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


class CreateUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField()
    purpose = serializers.ChoiceField(UploadPurpose.choices)


class UploadSerializer(serializers.Serializer[Upload]):
    """Only a photo has URLs."""

    id = serializers.UUIDField()
    url = serializers.URLField(required=False)
    thumbUrl = serializers.URLField(required=False)

    def to_representation(self, instance: Upload) -> dict[str, Any]:
        if instance.purpose == UploadPurpose.PHOTO:
            return PhotoSerializer().to_representation(instance.id)
        return {"id": instance.id}

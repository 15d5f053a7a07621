from collections.abc import Iterable
from datetime import date
from typing import Any

from django.db import models
from django.utils import timezone
from rest_framework import serializers

from nearish.accounts.age import MINIMUM_AGE, calculate_profile_age
from nearish.accounts.models import User, VerificationStatus
from nearish.cities.serializers import CitySerializer
from nearish.core.errors import FieldErrorCode
from nearish.core.fields import ListField, TextField
from nearish.discovery.lists import MemberRow
from nearish.discovery.models import Block
from nearish.uploads.photo_urls import build_thumbnail_url
from nearish.uploads.serializers import PhotoSerializer

MAX_FILTER_AGE = 120
MAX_FILTER_INTEREST_COUNT = 5
MAX_FILTER_INTEREST_LENGTH = 100


class Bucket(models.TextChoices):
    WITHIN_300 = "within300"
    CITY = "city"


class PresenceSerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lon = serializers.FloatField(min_value=-180, max_value=180)
    insideGeofence = serializers.BooleanField(source="inside_geofence", required=False)
    hasGeofences = serializers.BooleanField(
        source="has_geofences",
        required=False,
        help_text="Whether this phone holds any. False with `usesGeofences` counts as inside one.",
    )


class PresenceResultSerializer(serializers.Serializer[Any]):
    city = CitySerializer(allow_null=True)


class GeofenceUseSerializer(serializers.Serializer[Any]):
    usesGeofences = serializers.BooleanField(source="uses_geofences")


class ListQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.CharField(required=False, help_text="`nextCursor` of the previous page")
    minAge = serializers.IntegerField(
        source="min_age", min_value=MINIMUM_AGE, max_value=MAX_FILTER_AGE, required=False
    )
    maxAge = serializers.IntegerField(
        source="max_age", min_value=MINIMUM_AGE, max_value=MAX_FILTER_AGE, required=False
    )
    verified = serializers.BooleanField(
        source="verified_only", required=False, help_text="If true, verified members only"
    )
    interest = ListField(
        source="interests",
        child=TextField(max_length=MAX_FILTER_INTEREST_LENGTH),
        max_length=MAX_FILTER_INTEREST_COUNT,
        required=False,
        help_text="Members with any of these interests, ignoring case and accents",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("min_age", MINIMUM_AGE) > attrs.get("max_age", MAX_FILTER_AGE):
            raise serializers.ValidationError(
                {"maxAge": "maxAge must not be less than minAge."},
                code=FieldErrorCode.OUT_OF_RANGE,
            )
        return attrs


class NearbyEntrySerializer(serializers.Serializer[Any]):
    userId = serializers.UUIDField()
    displayName = serializers.CharField()
    age = serializers.IntegerField()
    thumbUrl = serializers.URLField()
    verified = serializers.BooleanField()
    bucket = serializers.ChoiceField(Bucket.choices)


class NearbyPageSerializer(serializers.Serializer[Any]):
    results = NearbyEntrySerializer(many=True)
    nextCursor = serializers.CharField(allow_null=True)
    totalCount = serializers.IntegerField()


def serialize_entries(
    rows: Iterable[MemberRow], bucket: Bucket, today: date
) -> list[dict[str, object]]:
    """Return NearbyEntry objects; NearbyEntrySerializer would take longer than the query."""
    bucket_name, verified_status = bucket.value, VerificationStatus.VERIFIED.value
    return [
        {
            "userId": user_id,
            "displayName": display_name,
            "age": calculate_profile_age(birth_date, today),
            "thumbUrl": build_thumbnail_url(thumbnail_key),
            "verified": verification_status == verified_status,
            "bucket": bucket_name,
        }
        for user_id, display_name, birth_date, thumbnail_key, verification_status in rows
    ]


class MemberProfileSerializer(serializers.Serializer[User]):
    userId = serializers.UUIDField(source="id")
    displayName = serializers.CharField(source="display_name")
    age = serializers.SerializerMethodField()
    bio = serializers.CharField()
    interests = serializers.ListField(child=serializers.CharField())
    photos = PhotoSerializer(source="photo_ids", many=True)
    verified = serializers.BooleanField(source="has_badge")

    def get_age(self, user: User) -> int:
        assert user.birth_date is not None, "a member with a profile has a birth_date"
        return calculate_profile_age(user.birth_date, timezone.now().date())


class BlockSerializer(serializers.Serializer[Any]):
    userId = serializers.UUIDField(source="blocked_id")


class BlockedUserSerializer(serializers.Serializer[Any]):
    userId = serializers.UUIDField(source="blocked_id")
    displayName = serializers.SerializerMethodField("get_display_name")
    createdAt = serializers.DateTimeField(source="created_at")

    def get_display_name(self, block: Block) -> str | None:
        """The name at the time of blocking; null if the profile was unavailable then."""
        return block.display_name or None

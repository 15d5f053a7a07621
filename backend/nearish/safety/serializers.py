from typing import Any

import phonenumbers
from rest_framework import serializers

from nearish.core.errors import FieldErrorCode
from nearish.core.fields import ListField, TextField
from nearish.safety.models import (
    MAX_CONTACT_NAME_LENGTH,
    MAX_TRUSTED_CONTACTS,
    TOKEN_LENGTH,
    ShareKind,
)
from nearish.safety.selectors import LiveState

SHARE_DURATIONS_MINUTES = [(15, "15 min"), (60, "1 h"), (240, "4 h")]
EARTH_CIRCUMFERENCE_METERS = 40_075_000


class PhoneNumberField(TextField):
    """An international number in any common notation, normalized to E.164.

    The number must be possible, not known to be valid: a phone with newer numbering data must not
    have its contact refused.
    """

    def to_internal_value(self, data: Any) -> str:
        error = serializers.ValidationError(
            "Expected a phone number with its country code.", code=FieldErrorCode.INVALID
        )
        try:
            number = phonenumbers.parse(super().to_internal_value(data))
        except phonenumbers.NumberParseException as cause:
            raise error from cause
        if (
            phonenumbers.is_possible_number_with_reason(number)
            != phonenumbers.ValidationResult.IS_POSSIBLE
        ):
            raise error
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class TrustedContactSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = TextField(max_length=MAX_CONTACT_NAME_LENGTH, single_line=True)
    phoneE164 = PhoneNumberField(source="phone_e164")


class CreateShareSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    token = serializers.RegexField(
        f"^[A-Za-z0-9_-]{{{TOKEN_LENGTH}}}$", help_text="128 bits in base64url."
    )
    kind = serializers.ChoiceField(ShareKind.choices)
    durationMinutes = serializers.ChoiceField(SHARE_DURATIONS_MINUTES, source="duration_minutes")
    elapsedSeconds = serializers.IntegerField(
        source="elapsed_seconds", min_value=0, help_text="Time since the device started the share."
    )
    contactIds = ListField(
        source="contact_ids", child=serializers.UUIDField(), max_length=MAX_TRUSTED_CONTACTS
    )
    policeNumber = serializers.RegexField(r"^[0-9]{2,8}$", source="police_number", required=False)


class ShareSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(ShareKind.choices)
    active = serializers.BooleanField(source="is_active")
    expiresAt = serializers.DateTimeField(source="expires_at")
    remainingSeconds = serializers.IntegerField(source="remaining_seconds")
    contactIds = serializers.PrimaryKeyRelatedField[Any](
        source="contacts", many=True, read_only=True, pk_field=serializers.UUIDField()
    )
    locationReceivedAt = serializers.DateTimeField(source="fix.received_at", allow_null=True)


class PositionSerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lon = serializers.FloatField(min_value=-180, max_value=180)
    accuracyMeters = serializers.FloatField(
        source="accuracy_meters", min_value=0, max_value=EARTH_CIRCUMFERENCE_METERS
    )


class ShareLocationSerializer(PositionSerializer):
    recordedAt = serializers.DateTimeField(source="device_recorded_at")
    ageSeconds = serializers.FloatField(
        source="age_seconds",
        required=False,
        help_text="Age of the fix when sent. It dates the fix whatever the phone's clock says.",
    )
    batteryPercent = serializers.IntegerField(
        source="battery_percent", min_value=0, max_value=100, required=False, allow_null=True
    )


class LiveLocationSerializer(PositionSerializer):
    recordedAt = serializers.DateTimeField(source="recorded_at")
    ageSeconds = serializers.IntegerField(source="age_seconds")
    batteryPercent = serializers.IntegerField(source="battery_percent", allow_null=True)


class LiveShareSerializer(serializers.Serializer[Any]):
    """For an unknown token, `displayName`, `kind` and `expiresAt` are absent."""

    state = serializers.ChoiceField(LiveState.choices)
    displayName = serializers.CharField(source="share.user.display_name", required=False)
    kind = serializers.ChoiceField(ShareKind.choices, source="share.kind", required=False)
    expiresAt = serializers.DateTimeField(source="share.expires_at", required=False)
    location = LiveLocationSerializer(source="fix", allow_null=True)


class ShareExportSerializer(ShareSerializer):
    location = LiveLocationSerializer(source="fix", allow_null=True)

import unicodedata
from functools import cache
from typing import Any
from zoneinfo import ZoneInfo, available_timezones

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from nearish.accounts.emails import normalize_email
from nearish.accounts.models import User, UserStatus, VerificationStatus
from nearish.accounts.passwords import normalize_password
from nearish.accounts.services.codes import CODE_LENGTH
from nearish.accounts.tokens import TokenPair
from nearish.core.errors import FieldErrorCode
from nearish.core.fields import ListField, TextField
from nearish.core.text import extract_digits
from nearish.uploads.serializers import PhotoSerializer

# Letters and symbols that render as blank space: the Hangul fillers and the blank Braille cell.
_BLANK_GLYPHS = frozenset("\u115f\u1160\u3164\uffa0\u2800")

_get_time_zone_names = cache(available_timezones)


def validate_label(text: str) -> None:
    """Refuse a name or tag that is invisible, or that holds control or direction overrides."""
    has_glyph = any(
        unicodedata.category(char)[0] not in "MZ"
        and unicodedata.category(char) != "Cf"
        and char not in _BLANK_GLYPHS
        for char in text
    )
    has_control = any(
        unicodedata.category(char) == "Cc" or unicodedata.bidirectional(char) in ("LRO", "RLO")
        for char in text
    )
    if has_control or not has_glyph:
        raise serializers.ValidationError(
            "Expected visible text without control characters.",
            code=FieldErrorCode.INVALID_CHARACTERS,
        )


class EmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: Any) -> str:
        return normalize_email(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return normalize_password(super().to_internal_value(data))


class CodeSerializer(serializers.Serializer[Any]):
    email = EmailField()


class LoginSerializer(CodeSerializer):
    password = PasswordField()


class NewPasswordSerializer(CodeSerializer):
    verificationCode = serializers.CharField(source="verification_code", max_length=32)
    password = PasswordField(min_length=8, validators=[validate_password])

    def validate_verificationCode(self, text: str) -> str:
        digits = extract_digits(text)
        if len(digits) != CODE_LENGTH:
            raise serializers.ValidationError(f"Expected {CODE_LENGTH} digits.")
        return digits


class RefreshSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField(max_length=1024)


class TokenPairSerializer(serializers.Serializer[TokenPair]):
    access = serializers.CharField()
    refresh = serializers.CharField()


class DeleteAccountSerializer(serializers.Serializer[Any]):
    password = PasswordField()


class BirthDateSerializer(serializers.Serializer[Any]):
    birthDate = serializers.DateField(source="birth_date")
    timeZone = serializers.CharField(source="time_zone", help_text="An IANA time zone name")

    def validate_timeZone(self, name: str) -> ZoneInfo:
        if name not in _get_time_zone_names():
            raise serializers.ValidationError("Expected an IANA time zone name.")
        return ZoneInfo(name)


class UpdateProfileSerializer(serializers.Serializer[Any]):
    displayName = TextField(
        source="display_name",
        min_length=2,
        max_length=30,
        single_line=True,
        validators=[validate_label],
    )
    bio = TextField(max_length=300, allow_blank=True)
    interests = ListField(
        child=TextField(max_length=30, single_line=True, validators=[validate_label]), max_length=5
    )
    photoIds = ListField(
        source="photo_ids", child=serializers.UUIDField(), min_length=1, max_length=4
    )


class HiddenSerializer(serializers.Serializer[Any]):
    hidden = serializers.BooleanField()


class MeSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    status = serializers.ChoiceField(UserStatus.choices)
    birthDate = serializers.DateField(source="birth_date", allow_null=True)
    age = serializers.IntegerField(allow_null=True)
    displayName = serializers.CharField(source="display_name", allow_blank=True)
    bio = serializers.CharField(allow_blank=True)
    interests = serializers.ListField(child=serializers.CharField())
    photos = PhotoSerializer(source="photo_ids", many=True)
    hidden = serializers.BooleanField()
    verificationStatus = serializers.ChoiceField(
        VerificationStatus.choices, source="verification_status"
    )
    reviewedPhotoIds = serializers.ListField(
        source="reviewed_photo_ids",
        child=serializers.UUIDField(),
        help_text="The badge is removed when none of these photos remains.",
    )
    hasProfile = serializers.BooleanField(source="has_profile")
    usesGeofences = serializers.BooleanField(source="uses_geofences")
    createdAt = serializers.DateTimeField(source="created_at")

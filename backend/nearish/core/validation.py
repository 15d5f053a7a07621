from typing import Any

from rest_framework.exceptions import ErrorDetail
from rest_framework.serializers import Serializer
from rest_framework.settings import api_settings

from nearish.core.errors import ApiError, ErrorCode, FieldErrorCode

_FIELD_ERROR_CODES = {
    **{code.value: code for code in FieldErrorCode},
    "blank": FieldErrorCode.REQUIRED,
    "null": FieldErrorCode.REQUIRED,
    "empty": FieldErrorCode.REQUIRED,
    "min_length": FieldErrorCode.TOO_SHORT,
    "max_length": FieldErrorCode.TOO_LONG,
    "min_value": FieldErrorCode.OUT_OF_RANGE,
    "max_value": FieldErrorCode.OUT_OF_RANGE,
    "null_characters_not_allowed": FieldErrorCode.INVALID_CHARACTERS,
    "surrogate_characters_not_allowed": FieldErrorCode.INVALID_CHARACTERS,
    "password_too_short": FieldErrorCode.TOO_SHORT,
}


def validate_input(serializer_class: type[Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated `data`, or raise a `validation_error` that names each bad field."""
    serializer = serializer_class(data=data)
    if serializer.is_valid():
        return dict(serializer.validated_data)

    details = {name: _get_first_detail(errors) for name, errors in serializer.errors.items()}
    raise ApiError(
        ErrorCode.VALIDATION_ERROR,
        " ".join(f"{name}: {detail}" for name, detail in details.items()),
        fields={
            name: _FIELD_ERROR_CODES.get(str(detail.code), FieldErrorCode.INVALID)
            for name, detail in details.items()
            if name != api_settings.NON_FIELD_ERRORS_KEY
        },
    )


def _get_first_detail(errors: Any) -> ErrorDetail:
    if isinstance(errors, ErrorDetail):
        return errors
    children = errors.values() if isinstance(errors, dict) else errors
    return _get_first_detail(next(child for child in children if child))

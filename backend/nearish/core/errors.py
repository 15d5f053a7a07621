"""The error contract shared by HTTP responses and socket acknowledgements."""

from collections.abc import Mapping
from typing import Any

from django.db import models


class ErrorCode(models.TextChoices):
    """Each label is the default `message` of the error."""

    VALIDATION_ERROR = "validation_error", "One or more fields are invalid."
    MALFORMED_REQUEST = "malformed_request", "The request could not be parsed."
    NOT_AUTHENTICATED = "not_authenticated", "The token is missing, expired or revoked."
    INVALID_CREDENTIALS = "invalid_credentials", "The email address or password is incorrect."
    ACCOUNT_BANNED = "account_banned", "The account is banned."
    ACCOUNT_DELETED = "account_deleted", "The account is deleted."
    ACCOUNT_INELIGIBLE = "account_ineligible", "The account does not meet the minimum age."
    PROFILE_REQUIRED = "profile_required", "The account has no profile."
    NOT_FOUND = "not_found", "The resource does not exist."
    METHOD_NOT_ALLOWED = "method_not_allowed", "The route does not accept this HTTP method."
    PAYLOAD_TOO_LARGE = "payload_too_large", "The request body exceeds the size limit."
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type", "The Content-Type is not supported."
    RATE_LIMITED = "rate_limited", "The rate limit is exceeded."
    SERVER_ERROR = "server_error", "The server failed to process the request."
    SERVICE_UNAVAILABLE = "service_unavailable", "The service is temporarily unavailable."

    EMAIL_TAKEN = "email_taken", "The email address already has an account."
    ACCOUNT_NOT_FOUND = "account_not_found", "The email address has no account."
    BIRTH_DATE_ALREADY_SET = "birth_date_already_set", "The birth date can be set only once."
    BIRTH_DATE_REQUIRED = "birth_date_required", "The birth date must be set before the profile."

    IMAGE_TOO_LARGE = "image_too_large", "The image exceeds 10 MB or 64 megapixels."
    IMAGE_UNSUPPORTED = "image_unsupported", "The file is not a decodable JPEG or PNG image."

    PRESENCE_REQUIRED = "presence_required", "The member has no current presence."

    AWAITING_REPLY = "awaiting_reply", "The recipient has not replied to the first message."
    REQUEST_LIMIT_REACHED = "request_limit_reached", "The 24-hour request limit is reached."
    RECIPIENT_UNAVAILABLE = "recipient_unavailable", "The recipient cannot be messaged."

    CONTACT_LIMIT_REACHED = "contact_limit_reached", "The trusted contact limit is reached."
    CONTACT_DUPLICATE = "contact_duplicate", "The phone number is already a trusted contact."
    SHARE_ENDED = "share_ended", "The location share is stopped or expired."

    ALREADY_VERIFIED = "already_verified", "The profile is already verified."
    VERIFICATION_PENDING = "verification_pending", "A verification request is awaiting review."
    CONFLICT = "conflict", "The request conflicts with an existing resource."


class FieldErrorCode(models.TextChoices):
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    TOO_FEW = "too_few"
    TOO_MANY = "too_many"
    OUT_OF_RANGE = "out_of_range"
    INVALID_CHARACTERS = "invalid_characters"
    DUPLICATE = "duplicate"
    NOT_FOUND = "not_found"
    PASSWORD_TOO_COMMON = "password_too_common"
    PASSWORD_INCORRECT = "password_incorrect"
    CODE_INCORRECT = "code_incorrect"
    CODE_EXPIRED = "code_expired"


_HTTP_STATUSES = {
    ErrorCode.VALIDATION_ERROR: 400,
    ErrorCode.MALFORMED_REQUEST: 400,
    ErrorCode.INVALID_CREDENTIALS: 400,
    ErrorCode.IMAGE_UNSUPPORTED: 400,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.ACCOUNT_BANNED: 403,
    ErrorCode.ACCOUNT_INELIGIBLE: 403,
    ErrorCode.PROFILE_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.ACCOUNT_NOT_FOUND: 404,
    ErrorCode.RECIPIENT_UNAVAILABLE: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.IMAGE_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.REQUEST_LIMIT_REACHED: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """An expected refusal. Services raise it; views and socket handlers serialize it."""

    def __init__(
        self,
        code: ErrorCode,
        message: str | None = None,
        *,
        fields: Mapping[str, FieldErrorCode] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        self.code = code
        self.message = message or str(code.label)
        self.fields = fields
        self.retry_after_seconds = retry_after_seconds
        super().__init__(self.message)

    @property
    def http_status(self) -> int:
        """The status for `code`; a code without an entry is a state conflict (409)."""
        return _HTTP_STATUSES.get(self.code, 409)

    def to_dict(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code.value, "message": self.message}
        if self.fields:
            body["fields"] = {name: code.value for name, code in self.fields.items()}
        if self.retry_after_seconds is not None:
            body["retryAfterSeconds"] = self.retry_after_seconds
        return body


class FieldError(ApiError):
    """A `validation_error` for the single field with the camelCase name `field_name`."""

    def __init__(self, field_name: str, code: FieldErrorCode) -> None:
        super().__init__(
            ErrorCode.VALIDATION_ERROR, f"{field_name}: {code.value}", fields={field_name: code}
        )

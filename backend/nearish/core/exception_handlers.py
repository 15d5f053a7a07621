"""Translate every failure into the `{code, message, fields?}` error shape."""

import logging
from typing import Any

from django.core.exceptions import SuspiciousOperation
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from nearish.core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

_ERROR_CODES: dict[type[Exception], ErrorCode] = {
    Http404: ErrorCode.NOT_FOUND,
    SuspiciousOperation: ErrorCode.MALFORMED_REQUEST,
    exceptions.NotFound: ErrorCode.NOT_FOUND,
    exceptions.ParseError: ErrorCode.MALFORMED_REQUEST,
    exceptions.NotAuthenticated: ErrorCode.NOT_AUTHENTICATED,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    exceptions.UnsupportedMediaType: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def convert_to_api_error(exception: Exception) -> ApiError | None:
    """Return the ApiError for an expected `exception`, or None for a programming error."""
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, OperationalError | InterfaceError):
        logger.error("Database unavailable", exc_info=exception)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE)
    for exception_class, code in _ERROR_CODES.items():
        if isinstance(exception, exception_class):
            return ApiError(code)
    return None


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = convert_to_api_error(exception)
    if error is None:
        return None
    response = Response(error.to_dict(), status=error.http_status)
    if error.retry_after_seconds is not None:
        response["Retry-After"] = error.retry_after_seconds
    if error.http_status == 401:
        response["WWW-Authenticate"] = "Bearer"
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_response(ErrorCode.MALFORMED_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_response(ErrorCode.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _build_response(ErrorCode.SERVER_ERROR)


def _build_response(code: ErrorCode) -> JsonResponse:
    error = ApiError(code)
    return JsonResponse(error.to_dict(), status=error.http_status)

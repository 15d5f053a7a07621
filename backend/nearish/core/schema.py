"""OpenAPI generation."""

from functools import cache
from typing import Any, TypeVar

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import (
    Direction,
    OpenApiParameter,
    extend_schema_field,
    inline_serializer,
)
from rest_framework import serializers

from nearish.core.errors import ErrorCode, FieldErrorCode

SerializerClass = TypeVar("SerializerClass", bound=type[serializers.Serializer[Any]])

CURSOR_PARAMETER = OpenApiParameter("cursor", str, description="`nextCursor` of the previous page")

_socket_payloads: list[type[serializers.Serializer[Any]]] = []


@extend_schema_field(
    {"type": "string", "enum": FieldErrorCode.values}, component_name="FieldErrorCode"
)
class FieldErrorCodeField(serializers.CharField):
    """drf-spectacular names an enum by itself only where it is a property, not a map value."""


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField()
    retryAfterSeconds = serializers.IntegerField(required=False)

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named `fields` would shadow Serializer.fields.
        field_errors = serializers.DictField(child=FieldErrorCodeField(), required=False)
        return {**super().get_fields(), "fields": field_errors}


def register_socket_payload(serializer_class: SerializerClass) -> SerializerClass:
    """Class decorator that publishes a serializer that no route uses as a schema component."""
    _socket_payloads.append(serializer_class)
    return serializer_class


@cache
def build_page_serializer(item_class: type[serializers.Serializer[Any]]) -> Any:
    """Return the `{results, nextCursor}` serializer, named `<Item>Page`, for `item_class`."""
    return inline_serializer(
        f"{item_class.__name__.removesuffix('Serializer')}Page",
        {"results": item_class(many=True), "nextCursor": serializers.CharField(allow_null=True)},
    )


class ApiSchema(AutoSchema):
    """Add the shared error responses to each operation, and register the socket payloads."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        direction: Direction = "response"
        for payload_class in _socket_payloads:
            self.resolve_serializer(payload_class(), direction)
        error = self.resolve_serializer(ErrorSerializer(), direction)
        for status, description in {"4XX": "Refused", "5XX": "Failed; safe to retry"}.items():
            operation["responses"][status] = {
                "description": description,
                "content": {"application/json": {"schema": error.ref}},
            }
        return operation


class DeleteWithBodySchema(ApiSchema):
    """Document the body of a DELETE, which OpenAPI 3.1 allows and drf-spectacular omits."""

    def _get_request_body(self, direction: str = "request") -> Any:
        method = self.method
        self.method = "POST" if method == "DELETE" else method
        body = super()._get_request_body(direction)  # type: ignore[no-untyped-call]
        self.method = method
        return body

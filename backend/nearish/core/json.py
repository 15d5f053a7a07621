import json
from collections.abc import Iterable, Mapping
from typing import IO, Any

import orjson
from django.conf import settings
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

from nearish.core.errors import ApiError, ErrorCode


def encode_json(value: Any) -> bytes:
    """Serialize `value`, including UUIDs, dates, enums and dataclasses."""
    return orjson.dumps(value, option=orjson.OPT_UTC_Z)


class JsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else encode_json(data)


class JsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        max_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        body = stream.read(max_bytes + 1)
        if len(body) > max_bytes:
            raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
        # orjson refuses a whole document for one lone surrogate. The standard parser lets the
        # serializer name the field that holds it.
        try:
            return json.loads(body, parse_constant=_reject_constant)
        except (ValueError, RecursionError) as error:
            raise ApiError(ErrorCode.MALFORMED_REQUEST) from error


class JsonNegotiation(DefaultContentNegotiation):
    """Skip Accept parsing: each view has exactly one renderer."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type


def _reject_constant(name: str) -> None:
    raise ValueError(f"{name} is not a JSON number")

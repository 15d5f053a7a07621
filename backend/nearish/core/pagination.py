"""Keyset paging: a cursor is the opaque encoding of the last row's sort key."""

from collections.abc import Callable, Iterable
from typing import Any, TypeVar

import orjson
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode

from nearish.core.errors import FieldError, FieldErrorCode
from nearish.core.json import encode_json

Row = TypeVar("Row")


def encode_cursor(*values: object) -> str:
    return urlsafe_base64_encode(encode_json(values))


def decode_cursor(cursor: str, *parsers: Callable[[Any], Any]) -> tuple[Any, ...]:
    """Decode `cursor`, converting each value with the parser at the same index."""
    try:
        values = orjson.loads(urlsafe_base64_decode(cursor))
        return tuple(parse(value) for parse, value in zip(parsers, values, strict=True))
    except (ValueError, TypeError, AttributeError) as error:
        raise FieldError("cursor", FieldErrorCode.INVALID) from error


def split_page(
    rows: Iterable[Row], page_size: int, get_sort_key: Callable[[Row], tuple[object, ...]]
) -> tuple[list[Row], str | None]:
    """Return the page and its next cursor from `rows`, fetched with a limit of `page_size + 1`."""
    page = list(rows)
    if len(page) <= page_size:
        return page, None
    return page[:page_size], encode_cursor(*get_sort_key(page[page_size - 1]))

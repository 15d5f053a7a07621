import logging
import re
import traceback
from datetime import UTC, datetime

import psycopg
from django import db

from nearish.core.json import encode_json

# A live share's token and a photo's name are credentials; a query string may hold a search.
_SENSITIVE_URL_PART = re.compile(r"(?<=/live/)[^/\s\"'?]+|(?<=/photos/)[^/\s\"'?]+|(?<=\w\?)\S+")


class JsonFormatter(logging.Formatter):
    """One JSON object per line, without URL secrets, record extras or database row values."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "message": _redact_text(record.getMessage()),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = _redact_text(_format_exception(record.exc_info[1]))
        return encode_json(entry).decode()


def _redact_text(text: str) -> str:
    return _SENSITIVE_URL_PART.sub("[redacted]", text.encode(errors="replace").decode())


def _format_exception(exception: BaseException) -> str:
    summary = str(exception)
    if isinstance(exception, db.Error | psycopg.Error):
        # PostgreSQL's DETAIL line quotes the row, which may hold coordinates or a message body.
        summary = summary.partition("\n")[0]
    frames = "".join(traceback.format_tb(exception.__traceback__))
    cause = f"{_format_exception(exception.__cause__)}\n" if exception.__cause__ else ""
    return f"{cause}{frames}{type(exception).__name__}: {summary}"

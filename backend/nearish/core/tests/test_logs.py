import json
import logging

import pytest
from django.db import IntegrityError

from nearish.accounts.models import User
from nearish.core.logs import JsonFormatter


def format_record(message, exception=None):
    exc_info = exception and (type(exception), exception, exception.__traceback__)
    record = logging.LogRecord("test", logging.ERROR, "", 0, message, (), exc_info)
    return json.loads(JsonFormatter().format(record))


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Error: /live/s3cr3t/location", "Error: /live/[redacted]/location"),
        ("Error: /photos/s3cr3t.jpg", "Error: /photos/[redacted]"),
        ("GET /cities?q=Recife", "GET /cities?[redacted]"),
    ],
)
def test_redacts_url_secrets(message, expected):
    assert format_record(message)["message"] == expected


def test_omits_the_row_from_a_database_error(user):
    with pytest.raises(IntegrityError) as raised:
        User.objects.create(email=user.email)

    exception_text = format_record("Failed", raised.value)["exception"]

    assert "duplicate key" in exception_text
    assert user.email not in exception_text

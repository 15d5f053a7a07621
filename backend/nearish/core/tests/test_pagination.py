from uuid import UUID, uuid4

import pytest

from nearish.core.errors import FieldError
from nearish.core.pagination import decode_cursor, encode_cursor, split_page


def test_cursor_round_trips():
    row_id = uuid4()

    assert decode_cursor(encode_cursor(7, row_id), int, UUID) == (7, row_id)


@pytest.mark.parametrize("cursor", ["?", "é", encode_cursor(), encode_cursor(1), "NQ"])
def test_bad_cursor_names_the_field(cursor):
    with pytest.raises(FieldError, match="cursor"):
        decode_cursor(cursor, UUID)


def test_exactly_full_page_has_no_next_cursor():
    assert split_page([1, 2], 2, lambda row: (row,)) == ([1, 2], None)


def test_next_cursor_names_the_last_row_of_the_page():
    assert split_page([1, 2, 3], 2, lambda row: (row,)) == ([1, 2], encode_cursor(2))

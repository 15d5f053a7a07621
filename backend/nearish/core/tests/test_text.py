import pytest

from nearish.core.text import extract_digits, fold_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" Forró  Pé ", "forro pe"),
        ("Forro\u0301", "forro"),
        ("ŁÓDŹ", "lodz"),
        ("Straße", "strasse"),
        ("İzmir", "izmir"),
        ("ＹＯＧＡ", "yoga"),
    ],
)
def test_fold_text_ignores_case_accents_and_spacing(text, expected):
    assert fold_text(text) == expected


def test_fold_text_keeps_marks_that_distinguish_words():
    assert fold_text("バス") != fold_text("パス")


def test_extract_digits_accepts_any_script():
    assert extract_digits("١٢٣ ４５-6") == "123456"

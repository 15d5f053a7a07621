import unicodedata

# Latin letters that NFKD does not decompose, and how people type them on a plain keyboard.
_ASCII_EQUIVALENTS = str.maketrans(
    {
        "ł": "l",
        "ø": "o",
        "đ": "d",
        "ð": "d",
        "ħ": "h",
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
        "æ": "ae",
        "œ": "oe",
        "þ": "th",
    }
)


def fold_text(text: str) -> str:
    """Return a comparison key that ignores case, accents, width and repeated whitespace."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    # Only U+0300-U+036F are accents. Other combining marks, as in kana, distinguish words.
    letters = "".join(char for char in decomposed if not "\u0300" <= char <= "\u036f")
    return " ".join(letters.translate(_ASCII_EQUIVALENTS).split())


def extract_digits(text: str) -> str:
    """Return the decimal digits of `text`, from any script, as ASCII digits."""
    return "".join(str(unicodedata.decimal(char)) for char in text if char.isdecimal())

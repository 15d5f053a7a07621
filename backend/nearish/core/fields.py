import unicodedata
from typing import Any

from rest_framework import serializers

from nearish.core.errors import FieldErrorCode


class TextField(serializers.CharField):
    """Trimmed NFC text whose length is counted in code points.

    CharField itself refuses NUL and lone surrogates. With `single_line`, each run of whitespace
    becomes one space.
    """

    def __init__(self, *, single_line: bool = False, **kwargs: Any) -> None:
        self.single_line = single_line
        super().__init__(**kwargs)

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        text = unicodedata.normalize("NFC", super().to_internal_value(data))
        return " ".join(text.split()) if self.single_line else text


class ListField(serializers.ListField):
    """A list whose length errors (`too_few`, `too_many`) differ from those of its items."""

    def to_internal_value(self, data: Any) -> list[Any]:
        if not isinstance(data, list):
            self.fail("not_a_list", input_type=type(data).__name__)
        if self.min_length is not None and len(data) < self.min_length:
            raise serializers.ValidationError(
                f"Expected at least {self.min_length} items.", code=FieldErrorCode.TOO_FEW
            )
        if self.max_length is not None and len(data) > self.max_length:
            raise serializers.ValidationError(
                f"Expected at most {self.max_length} items.", code=FieldErrorCode.TOO_MANY
            )
        return super().to_internal_value(data)

from typing import Any

from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import BigIntegerField, Lookup, OneToOneField, UUIDField
from django.db.models.sql.compiler import SQLCompiler


@BigIntegerField.register_lookup
@OneToOneField.register_lookup
@UUIDField.register_lookup
class AnyLookup(Lookup[Any]):
    """`field__any=values`: like `__in`, with a set of ints or UUIDs bound as one array parameter.

    `__in` prepares each value in Python, and yields another statement for each number of values.
    """

    lookup_name = "any"
    prepare_rhs = False

    def as_sql(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper
    ) -> tuple[str, list[Any]]:
        column, column_params = self.process_lhs(compiler, connection)
        array_text = "{" + ",".join(map(str, self.rhs)) + "}"
        return f"{column} = ANY(%s)", [*column_params, array_text]

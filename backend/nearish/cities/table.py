"""The bundled city table. It is read-only, so each process keeps it in memory."""

import csv
import gzip
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from sys import intern

from nearish.cities.geometry import Position

TABLE_PATH = Path(__file__).parent / "data" / "cities.tsv.gz"


@dataclass(frozen=True, slots=True, eq=False)
class City:
    id: int
    name: str
    state: str | None
    state_code: str
    country: str
    position: Position
    population: int


def read_rows() -> Iterator[dict[str, str]]:
    with gzip.open(TABLE_PATH, "rt", encoding="utf-8", newline="") as file:
        yield from csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE)


@cache
def load_cities() -> dict[int, City]:
    """Return every city by its GeoNames id."""
    cities = (
        City(
            id=int(row["geonameid"]),
            name=row["name"],
            state=intern(row["state"]) or None,
            state_code=intern(row["state_code"]),
            country=intern(row["country"]),
            position=Position(float(row["lat"]), float(row["lon"])),
            population=int(row["population"]),
        )
        for row in read_rows()
    )
    return {city.id: city for city in cities}

"""Type-ahead over the city table."""

import re
from bisect import bisect_left
from dataclasses import dataclass
from functools import cache
from sys import maxunicode

import pycountry

from nearish.cities.table import City, load_cities, read_rows
from nearish.core.text import fold_text

MAX_RESULT_COUNT = 10

_APOSTROPHES = re.compile("['`\u2018\u2019\u02bb\u02bc]")
_SEPARATORS = re.compile(r"[\s.()/\-\u2010-\u2015]+")
_SAINT = re.compile(r"\b(?:saint|st)(e?)\b")
# Names in everyday use that ISO 3166 lacks.
_COUNTRY_ALIASES = {"GB": "UK", "AE": "UAE", "TR": "Turkey", "CZ": "Czech Republic"}


@dataclass(frozen=True, slots=True)
class SortedNames:
    """Normalized names in sort order, and in parallel the population rank of each one's city."""

    names: list[str]
    ranks: list[int]

    @classmethod
    def from_pairs(cls, pairs: list[tuple[str, int]]) -> "SortedNames":
        pairs.sort()
        return cls([name for name, _ in pairs], [rank for _, rank in pairs])

    def match_exactly(self, name: str) -> list[int]:
        return self._slice_ranks(name, name + chr(0))

    def match_prefix(self, prefix: str) -> list[int]:
        return self._slice_ranks(prefix, prefix + chr(maxunicode))

    def _slice_ranks(self, start: str, stop: str) -> list[int]:
        return self.ranks[bisect_left(self.names, start) : bisect_left(self.names, stop)]


@dataclass(frozen=True, slots=True)
class SearchIndex:
    cities_by_rank: list[City]
    primary_names: SortedNames
    alternate_names: SortedNames


def search_cities(query: str) -> list[City]:
    """Return the most populous cities whose name starts with, or alternate name equals, `query`.

    Each part after a comma narrows by state or country, and is ignored if it matches none.
    """
    name, *regions = (part.strip() for part in _normalize_name(query).split(","))
    cities = _match_name(name) or _match_name_and_region(name)
    for region in filter(None, regions):
        cities = _match_region(cities, region) or cities
    return cities[:MAX_RESULT_COUNT]


@cache
def build_search_index() -> SearchIndex:
    cities = sorted(load_cities().values(), key=lambda city: -city.population)
    ranks_by_id = {city.id: rank for rank, city in enumerate(cities)}
    primary_pairs: list[tuple[str, int]] = []
    alternate_pairs: list[tuple[str, int]] = []
    for row in read_rows():
        rank = ranks_by_id[int(row["geonameid"])]
        primary_names = {*_list_spellings(row["name"]), *_list_spellings(row["ascii_name"])}
        alternate_names = {
            name.strip() for name in _normalize_name(row["alternate_names"]).split(",")
        }
        primary_pairs += ((name, rank) for name in primary_names)
        alternate_pairs += ((name, rank) for name in alternate_names - primary_names)
    return SearchIndex(
        cities, SortedNames.from_pairs(primary_pairs), SortedNames.from_pairs(alternate_pairs)
    )


def _normalize_name(text: str) -> str:
    return _SEPARATORS.sub(" ", _APOSTROPHES.sub("", fold_text(text))).strip()


def _list_spellings(name: str) -> tuple[str, str]:
    """Return `name` with "saint" and with "st"; folding the query instead would lose "sain"."""
    normalized = _normalize_name(name)
    return _SAINT.sub(r"saint\1", normalized), _SAINT.sub(r"st\1", normalized)


def _match_name(name: str) -> list[City]:
    if not name:
        return []
    index = build_search_index()
    ranks = {*index.primary_names.match_prefix(name), *index.alternate_names.match_exactly(name)}
    return [index.cities_by_rank[rank] for rank in sorted(ranks)]


def _match_name_and_region(text: str) -> list[City]:
    """Read `text` as a name followed by a region, typed without the comma."""
    words = text.split()
    for name_length in range(len(words) - 1, 0, -1):
        name, region = " ".join(words[:name_length]), " ".join(words[name_length:])
        if cities := _match_region(_match_name(name), region):
            return cities
    return []


def _match_region(cities: list[City], region: str) -> list[City]:
    """Keep the cities with `region` as a code, else as the start of a word of a region name."""
    code, word_start = region.upper(), f" {region}"
    return [city for city in cities if code in (city.state_code, city.country)] or [
        city for city in cities if word_start in _join_region_names(city.state, city.country)
    ]


@cache
def _join_region_names(state: str | None, country_code: str) -> str:
    """Return the state's and the country's names, normalized, each word preceded by a space."""
    country = pycountry.countries.get(alpha_2=country_code)
    country_names = (getattr(country, field, "") for field in ("name", "common_name", "alpha_3"))
    names = (state or "", _COUNTRY_ALIASES.get(country_code, ""), *country_names)
    return " " + _normalize_name(" ".join(names))

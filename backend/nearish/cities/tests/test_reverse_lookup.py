from math import dist, sqrt

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from nearish.cities.geometry import Position, convert_to_vector
from nearish.cities.reverse_lookup import find_city
from nearish.cities.table import load_cities
from nearish.cities.tests.cases import describe_city, describe_expected_city, read_cases

# The population weight assigns these points to their much larger neighbour.
KNOWN_ERRORS = {"Jersey City (Journal Square)", "Niteroi (Icarai)"}
KNOWN_ERROR = pytest.mark.xfail(reason="beside a much larger city", strict=True)


@pytest.mark.parametrize(
    "case",
    [
        pytest.param(
            case, id=case["label"], marks=[KNOWN_ERROR] if case["label"] in KNOWN_ERRORS else []
        )
        for case in read_cases("city_points.tsv")
    ],
)
def test_finds_the_labelled_city(case):
    city = find_city(Position(float(case["lat"]), float(case["lon"])))

    assert describe_city(city) == describe_expected_city(case)


def test_table_has_every_row():
    assert len(load_cities()) == 50_114


@settings(max_examples=20)
@given(st.integers(0, 50_113), st.floats(-0.5, 0.5), st.floats(-0.5, 0.5))
def test_index_agrees_with_a_full_scan(city_index, lat_offset, lon_offset):
    cities = list(load_cities().values())
    lat, lon = cities[city_index].position
    position = Position(lat + lat_offset, lon + lon_offset)
    vector = convert_to_vector(position)
    scores = {
        city: distance / sqrt(max(city.population, 1000))
        for city in cities
        if (distance := dist(vector, convert_to_vector(city.position))) <= 50_000
    }

    assert find_city(position) is min(scores, key=scores.get, default=None)

import unicodedata

import pytest

from nearish.cities.search import search_cities
from nearish.cities.tests.cases import describe_city, describe_expected_city, read_cases


@pytest.mark.parametrize("case", read_cases("city_queries.tsv"), ids=lambda case: case["query"])
def test_ranks_the_labelled_city_first(case):
    first_city = next(iter(search_cities(case["query"])), None)

    assert describe_city(first_city) == describe_expected_city(case)


@pytest.mark.parametrize(
    ("query", "expected_name", "expected_state"),
    [
        ("  SÃO   PAULO ", "São Paulo", "São Paulo"),
        (unicodedata.normalize("NFD", "São Paulo"), "São Paulo", "São Paulo"),
        ("Ｐａｒｉｓ，ＴＸ", "Paris", "Texas"),
        ("İSTANBUL", "Istanbul", "Istanbul"),
        ("saint lou", "St. Louis", "Missouri"),
        ("st. etienne", "Saint-Étienne", "Auvergne-Rhône-Alpes"),
        ("Xi’an", "Xi’an", "Shaanxi"),
        ("london, canada", "London", "Ontario"),
        ("london, ca", "London", "Ontario"),
        ("cambridge, uk", "Cambridge", "England"),
        ("paris, usa", "Paris", "Texas"),
        ("portland, mai", "Portland", "Maine"),
        ("portland, maine, us", "Portland", "Maine"),
        ("portland maine", "Portland", "Maine"),
        ("kansas city ks", "Kansas City", "Kansas"),
        ("portland,", "Portland", "Oregon"),
    ],
)
def test_accepts_input_as_people_type_it(query, expected_name, expected_state):
    city = search_cities(query)[0]

    assert (city.name, city.state) == (expected_name, expected_state)


def test_saint_does_not_match_other_names_that_start_with_st():
    assert "Stockholm" not in [city.name for city in search_cities("saint")]


def test_route_keeps_cities_of_the_same_name_apart(client):
    results = client.get("/cities", {"q": "portland"}).json()["results"]

    assert results[:2] == [
        {"id": 5746545, "name": "Portland", "state": "Oregon", "country": "US"},
        {"id": 4975802, "name": "Portland", "state": "Maine", "country": "US"},
    ]


def test_route_returns_at_most_ten_cities(client):
    assert len(client.get("/cities", {"q": "s"}).json()["results"]) == 10


@pytest.mark.parametrize("params", [{}, {"q": ""}, {"q": " "}, {"q": ", texas"}, {"q": "%"}])
def test_route_returns_nothing_without_a_name(client, params):
    assert client.get("/cities", params).json() == {"results": [], "nextCursor": None}


@pytest.mark.parametrize(
    ("query", "code"), [("a" * 201, "too_long"), ("a\0", "invalid_characters")]
)
def test_route_names_an_invalid_query(client, query, code):
    assert client.get("/cities", {"q": query}).json()["fields"] == {"q": code}


def test_route_requires_a_token(anonymous_client):
    assert anonymous_client.get("/cities", {"q": "paris"}).status_code == 401

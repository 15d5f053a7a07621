import csv
from pathlib import Path


def read_cases(file_name):
    """Return the rows of a model-labelled TSV file in this directory."""
    with (Path(__file__).parent / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE))


def describe_city(city):
    return (city.name, city.state, city.country) if city else ("", "", "")


def describe_expected_city(case):
    return case["expected_city"], case["expected_state"], case["country"]

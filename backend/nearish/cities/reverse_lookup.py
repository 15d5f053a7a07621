"""Finds the city that a position belongs to.

The nearest row is often a suburb, so distance is weighed against population. The result errs
beside a much larger neighbour (Jersey City, Windsor): never derive a police number from it.
"""

from collections import defaultdict
from functools import cache
from itertools import product
from math import dist, inf, sqrt

from nearish.cities.geometry import Position, Vector, convert_to_vector
from nearish.cities.table import City, load_cities

MAX_DISTANCE_METERS = 50_000
MIN_POPULATION = 1_000

BucketKey = tuple[int, ...]
WeightedCity = tuple[Vector, float, City]


def find_city(position: Position) -> City | None:
    """Return the city with the lowest distance / sqrt(population) within 50 km, if any."""
    index = build_spatial_index()
    vector = convert_to_vector(position)
    best_city, best_score = None, inf
    for key in product(*((axis - 1, axis, axis + 1) for axis in _get_bucket_key(vector))):
        for city_vector, weight, city in index.get(key, ()):
            # At 50 km, the chord is 13 cm shorter than the arc.
            distance = dist(vector, city_vector)
            if distance <= MAX_DISTANCE_METERS and distance / weight < best_score:
                best_city, best_score = city, distance / weight
    return best_city


@cache
def build_spatial_index() -> dict[BucketKey, list[WeightedCity]]:
    """Group cities into cubes, so that every candidate is in a position's cube or next to it."""
    index = defaultdict(list)
    for city in load_cities().values():
        vector = convert_to_vector(city.position)
        weight = sqrt(max(city.population, MIN_POPULATION))
        index[_get_bucket_key(vector)].append((vector, weight, city))
    return dict(index)


def _get_bucket_key(vector: Vector) -> BucketKey:
    return tuple(int(axis // MAX_DISTANCE_METERS) for axis in vector)

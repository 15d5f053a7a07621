"""Positions on a spherical Earth."""

from math import cos, radians, sin
from typing import NamedTuple

EARTH_RADIUS_METERS = 6_371_008.8

Vector = tuple[float, float, float]


class Position(NamedTuple):
    """Latitude and longitude in degrees."""

    lat: float
    lon: float


def convert_to_vector(position: Position) -> Vector:
    """Return Earth-centered coordinates in metres, which have no antimeridian or pole case."""
    lat, lon = radians(position.lat), radians(position.lon)
    axis_distance = EARTH_RADIUS_METERS * cos(lat)
    return axis_distance * cos(lon), axis_distance * sin(lon), EARTH_RADIUS_METERS * sin(lat)

"""Spherical formulas that share no code with the grid, so that they can check it."""

from math import asin, atan2, cos, degrees, radians, sin, sqrt

from nearish.cities.geometry import EARTH_RADIUS_METERS, Position


def measure_haversine(first, second):
    lat1, lon1, lat2, lon2 = map(radians, (*first, *second))
    haversine = sin((lat2 - lat1) / 2) ** 2 + cos(lat1) * cos(lat2) * sin((lon2 - lon1) / 2) ** 2
    return 2 * EARTH_RADIUS_METERS * asin(sqrt(haversine))


def offset_position(origin, distance_meters, bearing_degrees=0):
    lat, bearing = radians(origin.lat), radians(bearing_degrees)
    arc = distance_meters / EARTH_RADIUS_METERS
    # The destination as a unit vector, with the x axis on the meridian of `origin`.
    x = cos(lat) * cos(arc) - sin(lat) * sin(arc) * cos(bearing)
    y = sin(arc) * sin(bearing)
    z = sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(bearing)
    lon = (origin.lon + degrees(atan2(y, x)) + 180) % 360 - 180
    return Position(degrees(atan2(z, sqrt(x * x + y * y))), lon)

"""The privacy grid.

With an exact 300 m test, someone who fakes their own position can find its edge from three sides
and locate a member to a few metres. So the Earth is divided into fixed cells, and everything that
another member can observe depends on a cell's center alone.

Rows are bands of latitude about 65 m high, centered from pole to pole. Each row is divided into as
many columns as make them at most 65 m wide. A center is under 50 m from every point of its cell.
"""

from math import asin, ceil, cos, degrees, floor, pi, radians, sin, sqrt

from nearish.cities.geometry import EARTH_RADIUS_METERS, Position

CELL_SIZE_METERS = 65

_LAST_ROW = round(pi * EARTH_RADIUS_METERS / CELL_SIZE_METERS)
_ROW_HEIGHT_DEGREES = 180 / _LAST_ROW
# A cell id is row * _ROW_STRIDE + column. The equator has 615,850 columns.
_ROW_STRIDE = 1_000_000


def get_cell_id(position: Position) -> int:
    row = _get_row(position.lat)
    column_count = _count_columns(row)
    return row * _ROW_STRIDE + floor((position.lon + 180) / 360 * column_count) % column_count


def get_cell_center(cell_id: int) -> Position:
    row, column = divmod(cell_id, _ROW_STRIDE)
    return Position(_get_row_latitude(row), (column + 0.5) / _count_columns(row) * 360 - 180)


def find_cells_within(origin: Position, radius_meters: float) -> set[int]:
    """Return the ids of the cells whose center is within a haversine distance of `origin`."""
    radius = radius_meters / EARTH_RADIUS_METERS
    first_row = _get_row(max(origin.lat - degrees(radius), -90))
    last_row = _get_row(min(origin.lat + degrees(radius), 90))
    return {
        row * _ROW_STRIDE + column
        for row in range(first_row, last_row + 1)
        for column in _list_columns_within(row, origin, radius)
    }


def _list_columns_within(row: int, origin: Position, radius: float) -> list[int]:
    """Solve the haversine formula for the longitude difference; `radius` is in radians."""
    lat, origin_lat = radians(_get_row_latitude(row)), radians(origin.lat)
    remainder = sin(radius / 2) ** 2 - sin((lat - origin_lat) / 2) ** 2
    if remainder < 0:
        return []
    column_count = _count_columns(row)
    scale = cos(lat) * cos(origin_lat)
    if remainder >= scale:
        # Beside a pole, the whole row is in range.
        return list(range(column_count))
    half_span = degrees(2 * asin(sqrt(remainder / scale)))
    first_column = ceil((origin.lon - half_span + 180) / 360 * column_count - 0.5)
    last_column = floor((origin.lon + half_span + 180) / 360 * column_count - 0.5)
    return [column % column_count for column in range(first_column, last_column + 1)]


def _get_row(lat: float) -> int:
    return round((lat + 90) / _ROW_HEIGHT_DEGREES)


def _get_row_latitude(row: int) -> float:
    return row / _LAST_ROW * 180 - 90


def _count_columns(row: int) -> int:
    circumference = 2 * pi * EARTH_RADIUS_METERS * cos(radians(_get_row_latitude(row)))
    return max(1, ceil(circumference / CELL_SIZE_METERS))

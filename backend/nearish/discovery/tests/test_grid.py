from math import degrees

from hypothesis import example, given, settings
from hypothesis import strategies as st

from nearish.cities.geometry import EARTH_RADIUS_METERS, Position
from nearish.discovery.grid import find_cells_within, get_cell_center, get_cell_id
from nearish.discovery.tests.geometry import measure_haversine, offset_position

# Uniform values alone would almost never land within 350 m of a pole or of the antimeridian.
latitudes = st.floats(-90, 90) | st.floats(89.995, 90) | st.floats(-90, -89.995)
longitudes = st.floats(-180, 180) | st.floats(179.995, 180) | st.floats(-180, -179.995)
positions = st.builds(Position, latitudes, longitudes)
# Cells narrow below 60 m only within 200 m of a pole.
nonpolar_positions = st.builds(Position, st.floats(-89.997, 89.997), longitudes)
bearings = st.floats(0, 360)
many_examples = settings(max_examples=1000)


def is_in_range(viewer, member):
    return get_cell_id(member) in find_cells_within(viewer, 300)


@many_examples
@given(positions)
def test_center_is_under_50_meters_away(position):
    assert measure_haversine(position, get_cell_center(get_cell_id(position))) < 50


@many_examples
@given(positions)
def test_center_lies_in_its_own_cell(position):
    cell_id = get_cell_id(position)

    assert get_cell_id(get_cell_center(cell_id)) == cell_id


@many_examples
@given(positions, st.just(250) | st.floats(0, 250), bearings)
@example(Position(-16.79, 179.9999), 250, 90)
def test_250_meters_is_always_in_range(viewer, distance, bearing):
    assert is_in_range(viewer, offset_position(viewer, distance, bearing))


@many_examples
@given(positions, st.just(350) | st.floats(350, 5000), bearings)
def test_350_meters_is_never_in_range(viewer, distance, bearing):
    assert not is_in_range(viewer, offset_position(viewer, distance, bearing))


@many_examples
@given(positions, st.floats(250, 350), bearings)
def test_range_is_the_haversine_distance_to_the_center(viewer, distance, bearing):
    member = offset_position(viewer, distance, bearing)
    center_distance = measure_haversine(viewer, get_cell_center(get_cell_id(member)))

    assert is_in_range(viewer, member) == (center_distance <= 300)


@many_examples
@given(nonpolar_positions)
def test_cell_is_60_to_70_meters_a_side(position):
    cell_id = get_cell_id(position)
    center = get_cell_center(cell_id)

    def list_cells_at(distance):
        step = degrees(distance / EARTH_RADIUS_METERS)
        return [
            get_cell_id(Position(center.lat + step, center.lon)),
            get_cell_id(Position(center.lat - step, center.lon)),
            get_cell_id(offset_position(center, distance, 90)),
            get_cell_id(offset_position(center, distance, 270)),
        ]

    assert list_cells_at(30) == [cell_id] * 4
    assert cell_id not in list_cells_at(35)


@given(latitudes)
def test_both_signs_of_the_antimeridian_share_a_cell(lat):
    assert get_cell_id(Position(lat, 180)) == get_cell_id(Position(lat, -180))

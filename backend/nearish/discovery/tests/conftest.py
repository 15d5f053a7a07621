import pytest

from nearish.discovery.tests.factories import PresenceFactory
from nearish.discovery.tests.helpers import CITY_MEMBERS_PATH


@pytest.fixture
def viewer_presence(user):
    return PresenceFactory(user=user)


@pytest.fixture(params=["/nearby", CITY_MEMBERS_PATH])
def list_path(request, viewer_presence):
    """Each of the two member lists, with the `user` fixture present at ORIGIN."""
    return request.param


@pytest.fixture
def nearby_member(db):
    """A visible member 100 m from ORIGIN."""
    return PresenceFactory(distance_meters=100).user

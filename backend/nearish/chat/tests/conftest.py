import pytest

from nearish.accounts.tests.factories import UserFactory


@pytest.fixture
def peer(db):
    return UserFactory()


@pytest.fixture
def peer_client(create_client, peer):
    return create_client(peer)

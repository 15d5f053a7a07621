import uuid

import pytest
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from nearish.accounts.tests.factories import SessionFactory, UserFactory
from nearish.accounts.tokens import issue_tokens

pytest_plugins = ["testing.sockets"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _isolate_storage(settings, tmp_path):
    """Give each test its own rate limit counters and media directory."""
    settings.REDIS_KEY_PREFIX = f"test:{uuid.uuid4()}"
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def create_client(db):
    """Return a function that signs a user in and returns an APIClient with the access token."""

    def create(user):
        tokens = issue_tokens(SessionFactory(user=user))
        return APIClient(headers={"Authorization": f"Bearer {tokens.access}"})

    return create


@pytest.fixture
def client(create_client, user):
    """An APIClient signed in as the `user` fixture."""
    return create_client(user)

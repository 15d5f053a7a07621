import pytest
from django.test import Client
from django_otp import DEVICE_ID_SESSION_KEY

from nearish.accounts.tests.factories import PASSWORD, create_user_with_photos
from nearish.moderation.services.moderators import enroll_moderator


@pytest.fixture
def user(db):
    return create_user_with_photos(2)


@pytest.fixture
def create_console(db):
    """Return a function that enrols a moderator and returns a browser signed in as them."""

    def create(name):
        device = enroll_moderator(email=f"{name}@example.com", name=name, password=PASSWORD)
        browser = Client()
        browser.force_login(device.user)
        session = browser.session
        session[DEVICE_ID_SESSION_KEY] = device.persistent_id
        session.save()
        return browser

    return create


@pytest.fixture
def console(create_console):
    return create_console("Morgan")

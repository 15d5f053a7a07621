import pytest
from django.utils import timezone

from nearish.safety.tests.payloads import build_fix, build_share


class RegisteredShare:
    """Drives one share as its owner's phone, and reads it as a trusted contact."""

    def __init__(self, owner_client, contact_client, payload):
        self.owner_client = owner_client
        self.contact_client = contact_client
        self.payload = payload
        self.path = f"/shares/{payload['id']}"
        self.link = f"/live/{payload['token']}"
        self.response = owner_client.post("/shares", payload)

    def put_fix(self, **overrides):
        return self.owner_client.put(f"{self.path}/location", build_fix(**overrides))

    def stop(self):
        return self.owner_client.delete(self.path)

    def get_live_data(self):
        return self.contact_client.get(f"{self.link}/location").json()

    def get_page(self, **headers):
        return self.contact_client.get(self.link, headers=headers).text


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    return time_machine


@pytest.fixture
def start_share(clock, client, anonymous_client):
    return lambda **overrides: RegisteredShare(client, anonymous_client, build_share(**overrides))


@pytest.fixture
def share(start_share):
    return start_share()


@pytest.fixture
def panic(start_share):
    return start_share(kind="panic", durationMinutes=240, policeNumber="190")

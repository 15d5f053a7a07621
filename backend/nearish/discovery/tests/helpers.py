from datetime import timedelta

import time_machine
from django.utils import timezone

from nearish.discovery.tests.factories import ORIGIN_CITY_ID

CITY_MEMBERS_PATH = f"/city/{ORIGIN_CITY_ID}/members"


def list_ids(response):
    assert response.status_code == 200, response.content
    return [entry["userId"] for entry in response.json()["results"]]


def list_pages(client, path):
    pages = [client.get(path).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get(path, {"cursor": cursor}).json())
    return pages


def put_presence(client, position, **fields):
    return client.put("/presence", {"lat": position.lat, "lon": position.lon, **fields})


def travel_forward(**duration):
    return time_machine.travel(timezone.now() + timedelta(**duration))


def save_fields(user, **values):
    for name, value in values.items():
        setattr(user, name, value)
    user.save(update_fields=values)

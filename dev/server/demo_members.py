"""The invented members of dev/demo, and their presence."""

import json
from dataclasses import dataclass
from datetime import timedelta
from math import cos, degrees, radians, sin
from pathlib import Path
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from django.utils import timezone

from nearish.accounts.models import User, UserStatus
from nearish.cities.geometry import EARTH_RADIUS_METERS, Position
from nearish.discovery.services import update_presence

# A member whose phone is open reports every minute, and keeps that position.
REFRESH_AGE = timedelta(minutes=3)
# The golden angle spreads successive members evenly around their city's center.
BEARING_STEP_RADIANS = 2.4


@dataclass(frozen=True, kw_only=True)
class DemoMember:
    handle: str
    name: str
    age: int
    bio: str
    interests: list[str]
    verified: bool
    position: Position

    @property
    def email(self) -> str:
        return f"{self.handle}@example.com"

    @property
    def id(self) -> UUID:
        return uuid5(NAMESPACE_URL, f"mailto:{self.email}")


def read_demo_file(file_name: str) -> Any:
    return json.loads((Path(__file__).parents[1] / "demo" / file_name).read_text("utf-8"))


def load_demo_members() -> list[DemoMember]:
    cities = read_demo_file("cities.json")
    return [
        DemoMember(
            handle=record["handle"],
            name=record["name"],
            age=record["age"],
            bio=record["bio"],
            interests=record["interests"],
            verified=record["verified"],
            position=_offset_position(
                Position(**cities[record["city"]]),
                distance_meters=record["distanceMeters"],
                bearing_radians=index * BEARING_STEP_RADIANS,
            ),
        )
        for index, record in enumerate(read_demo_file("members.json"))
    ]


def refresh_presences() -> None:
    positions = {member.id: member.position for member in load_demo_members()}
    due_users = User.objects.filter(id__in=positions, status=UserStatus.ACTIVE).exclude(
        presence__updated_at__gt=timezone.now() - REFRESH_AGE
    )
    for user in due_users:
        update_presence(user=user, position=positions[user.id])


def _offset_position(
    origin: Position, *, distance_meters: float, bearing_radians: float
) -> Position:
    arc_degrees = degrees(distance_meters / EARTH_RADIUS_METERS)
    return Position(
        origin.lat + arc_degrees * cos(bearing_radians),
        origin.lon + arc_degrees * sin(bearing_radians) / cos(radians(origin.lat)),
    )

"""Authentication for the busiest routes: its one query loads what the route needs, and no more."""

from datetime import datetime
from typing import NamedTuple, TypedDict, cast
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef
from django_stubs_ext import WithAnnotations

from nearish.accounts.authentication import BearerAuthentication
from nearish.accounts.models import User
from nearish.cities.geometry import Position
from nearish.discovery.models import get_presence_cutoff
from nearish.discovery.visibility import select_blocked_ids

_blocked_ids, _blocker_ids = select_blocked_ids(OuterRef("id"))


class PresenceAuthentication(BearerAuthentication):
    users = User.objects.only("status", "has_profile", "uses_geofences")


class ViewerAnnotations(TypedDict):
    lat: float
    lon: float
    presence_updated_at: datetime | None
    blocked_ids: list[UUID]
    blocker_ids: list[UUID]


class ViewerAuthentication(BearerAuthentication):
    users = User.objects.only("status", "has_profile").annotate(
        lat=F("presence__lat"),
        lon=F("presence__lon"),
        presence_updated_at=F("presence__updated_at"),
        blocked_ids=ArraySubquery(_blocked_ids),
        blocker_ids=ArraySubquery(_blocker_ids),
    )


class Viewer(NamedTuple):
    id: UUID
    # None without a current Presence.
    position: Position | None
    # The viewer, and each member with a Block in either direction.
    excluded_ids: set[UUID]


def build_viewer(authenticated_user: User) -> Viewer:
    """Return the Viewer for a user that ViewerAuthentication has loaded."""
    user = cast("WithAnnotations[User, ViewerAnnotations]", authenticated_user)
    updated_at = user.presence_updated_at
    is_current = updated_at is not None and updated_at > get_presence_cutoff()
    return Viewer(
        id=user.id,
        position=Position(user.lat, user.lon) if is_current else None,
        excluded_ids={user.id, *user.blocked_ids, *user.blocker_ids},
    )

from functools import partial
from typing import Any
from uuid import UUID

import pygeohash
from django.db import transaction
from django.db.models import Exists
from django.utils import timezone

from nearish.accounts.models import User, UserStatus
from nearish.cities.geometry import Position
from nearish.cities.reverse_lookup import find_city
from nearish.cities.table import City
from nearish.core.errors import FieldError, FieldErrorCode
from nearish.discovery.grid import get_cell_center, get_cell_id
from nearish.discovery.models import Block, Presence
from nearish.discovery.signals import block_changed
from nearish.discovery.visibility import DISCOVERABLE, select_visible_users


def update_presence(
    *, user: User, position: Position, inside_geofence: bool = False
) -> City | None:
    """Store the position of `user`, and return the city of its cell."""
    cell_id = get_cell_id(position)
    center = get_cell_center(cell_id)
    city = find_city(center)
    stored_position = center if inside_geofence else position
    values = {
        "lat": stored_position.lat,
        "lon": stored_position.lon,
        "geohash7": pygeohash.encode(center.lat, center.lon, precision=7),
        "cell_id": None if inside_geofence else cell_id,
        "city_id": None if inside_geofence or city is None else city.id,
        "updated_at": timezone.now(),
    }
    if inside_geofence and not user.uses_geofences:
        set_uses_geofences(user=user, uses_geofences=True)
    if not Presence.objects.filter(pk=user.id).update(**values):
        _create_presence(user.id, values)
    return city


@transaction.atomic
def _create_presence(user_id: UUID, values: dict[str, Any]) -> None:
    # The row lock orders this after a concurrent ban or Hidden change, or before its receivers.
    active_user = User.objects.filter(id=user_id, status=UserStatus.ACTIVE)
    if active_user.select_for_update(no_key=True).exists():
        is_discoverable = active_user.filter(DISCOVERABLE).exists()
        Presence.objects.update_or_create(
            user_id=user_id, defaults={**values, "is_discoverable": is_discoverable}
        )


@transaction.atomic
def sync_discoverability(*, user_id: UUID) -> None:
    """Copy DISCOVERABLE from the stored User row to its Presence."""
    user = User.objects.filter(id=user_id)
    # The row lock keeps two concurrent changes from writing their copies in the opposite order.
    if user.select_for_update(no_key=True).exists():
        Presence.objects.filter(pk=user_id).update(
            is_discoverable=Exists(user.filter(DISCOVERABLE))
        )


def set_uses_geofences(*, user: User, uses_geofences: bool) -> None:
    user.uses_geofences = uses_geofences
    user.save(update_fields=["uses_geofences"])


@transaction.atomic
def block_user(*, blocker: User, blocked_id: UUID) -> Block:
    """Create the Block from `blocker` to `blocked_id`; idempotent for an existing pair.

    Any id can be blocked, and all that `blocker` may not see give the same result.
    """
    if blocked_id == blocker.id:
        raise FieldError("userId", FieldErrorCode.INVALID)
    visible_user = select_visible_users(blocker.id).filter(id=blocked_id).first()
    block, created = Block.objects.get_or_create(
        blocker=blocker,
        blocked_id=blocked_id,
        defaults={"display_name": visible_user.display_name if visible_user else ""},
    )
    if created:
        _send_block_changed(blocker.id, blocked_id)
    return block


@transaction.atomic
def unblock_user(*, blocker: User, blocked_id: UUID) -> None:
    deleted_count, _ = Block.objects.filter(blocker=blocker, blocked=blocked_id).delete()
    if deleted_count:
        _send_block_changed(blocker.id, blocked_id)


def _send_block_changed(blocker_id: UUID, blocked_id: UUID) -> None:
    user_ids = tuple(sorted((blocker_id, blocked_id)))
    transaction.on_commit(partial(block_changed.send, sender=Block, user_ids=user_ids))

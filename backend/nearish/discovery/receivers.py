from typing import Any

from django.db.models.signals import post_save
from django.dispatch import receiver

from nearish.accounts.events import emit_account_update
from nearish.accounts.models import User
from nearish.accounts.signals import (
    account_deactivated,
    account_deleted,
    export_requested,
    signed_out,
)
from nearish.discovery.models import Presence, get_presence_cutoff
from nearish.discovery.serializers import BlockedUserSerializer
from nearish.discovery.services import sync_discoverability
from nearish.discovery.visibility import DISCOVERABLE_FIELDS


@receiver(post_save, sender=User)
def sync_presence(
    instance: User, created: bool, update_fields: frozenset[str] | None, **kwargs: Any
) -> None:
    if not created and (update_fields is None or update_fields & DISCOVERABLE_FIELDS):
        sync_discoverability(user_id=instance.id)


@receiver(post_save, sender=User)
def emit_privacy_change(
    instance: User, update_fields: frozenset[str] | None, **kwargs: Any
) -> None:
    """Keep the member's other phones from showing an outdated Hidden Mode or geofence state."""
    if update_fields and update_fields & {"hidden", "uses_geofences"}:
        emit_account_update(instance.id)


@receiver([signed_out, account_deactivated, account_deleted])
def delete_presence(user: User, **kwargs: Any) -> None:
    Presence.objects.filter(user=user).delete()


@receiver(export_requested)
def export_discovery_data(user: User, **kwargs: Any) -> dict[str, object]:
    presence = Presence.objects.filter(user=user, updated_at__gt=get_presence_cutoff()).first()
    return {
        "presence": presence
        and {"lat": presence.lat, "lon": presence.lon, "updatedAt": presence.updated_at},
        "blocks": BlockedUserSerializer(user.blocks_made.order_by("created_at"), many=True).data,
    }

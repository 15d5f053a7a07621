from collections.abc import Callable
from functools import partial
from typing import Any
from uuid import UUID

from django.db import transaction
from django.dispatch import receiver

from nearish.accounts.models import User
from nearish.accounts.signals import (
    account_deactivated,
    account_purging,
    account_reactivated,
    export_requested,
)
from nearish.chat.events import build_removal_event, build_update_event, build_visibility_event
from nearish.chat.models import Conversation, Participant
from nearish.chat.selectors import export_chat, select_conversations
from nearish.core.realtime import Event, publish_events
from nearish.discovery.signals import block_changed
from nearish.discovery.visibility import build_reachable_filter


@receiver(block_changed)
def publish_block_change(user_ids: tuple[UUID, UUID], **kwargs: Any) -> None:
    """Send both members the same events, so that neither learns who blocked."""
    events = [build_visibility_event(user_id) for user_id in user_ids]
    for row in Participant.objects.filter(user_id__in=user_ids, peer_id__in=user_ids):
        visible = select_conversations(row.user_id).filter(id=row.id).first()
        events.append(build_update_event(visible) if visible else build_removal_event(row))
    publish_events(events)


@receiver(account_deactivated)
def publish_removals(user: User, **kwargs: Any) -> None:
    transaction.on_commit(partial(_publish_to_peers, user.id, build_removal_event))


@receiver(account_reactivated)
def publish_restorations(user: User, **kwargs: Any) -> None:
    transaction.on_commit(partial(_publish_to_peers, user.id, build_update_event))


@receiver(account_purging)
def delete_conversations(user: User, **kwargs: Any) -> None:
    Conversation.objects.filter(participants__user=user).delete()


@receiver(export_requested)
def export_conversations(user: User, **kwargs: Any) -> dict[str, Any]:
    return export_chat(user)


def _publish_to_peers(user_id: UUID, build_event: Callable[[Participant], Event]) -> None:
    """Send the events that a block or unblock sends, so that a peer cannot tell the causes apart.

    Nothing is sent across a block, where any event would reveal the account's status.
    """
    rows = Participant.objects.filter(build_reachable_filter(user_id, "user"), peer_id=user_id)
    publish_events(
        event
        for row in rows.select_related("peer", "last_message")
        for event in (build_visibility_event(row.user_id), build_event(row))
    )

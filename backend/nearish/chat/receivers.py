from functools import partial
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.dispatch import receiver

from nearish.accounts.models import User
from nearish.accounts.signals import (
    account_deactivated,
    account_purging,
    account_reactivated,
    export_requested,
)
from nearish.chat.events import build_removal_event, build_update_event, publish_on_commit
from nearish.chat.models import Conversation, Participant
from nearish.chat.selectors import export_chat, select_conversations
from nearish.core.realtime import Event, publish_events
from nearish.discovery.signals import block_changed
from nearish.discovery.visibility import build_reachable_filter


@receiver(block_changed)
def publish_block_change(user_ids: tuple[UUID, UUID], **kwargs: Any) -> None:
    """Send both members the same events, so that neither learns who blocked."""
    events = [Event(user_id, "visibility:update", {}) for user_id in user_ids]
    for row in Participant.objects.filter(user_id__in=user_ids, peer_id__in=user_ids):
        visible = select_conversations(row.user_id).filter(id=row.id).first()
        events.append(build_update_event(visible) if visible else build_removal_event(row))
    publish_events(events)


@receiver(account_deactivated)
def publish_removals(user: User, **kwargs: Any) -> None:
    publish_on_commit(*map(build_removal_event, _select_peer_rows(user)))


@receiver(account_reactivated)
def publish_restorations(user: User, **kwargs: Any) -> None:
    rows = _select_peer_rows(user).select_related("peer", "last_message")
    # The query runs after the commit, when it reads the restored profile.
    transaction.on_commit(partial(_publish_updates, rows))


@receiver(account_purging)
def delete_conversations(user: User, **kwargs: Any) -> None:
    Conversation.objects.filter(participants__user=user).delete()


@receiver(export_requested)
def export_conversations(user: User, **kwargs: Any) -> dict[str, Any]:
    return export_chat(user)


def _select_peer_rows(user: User) -> QuerySet[Participant]:
    """The rows that show `user` to others. Across a block, an event would reveal a ban."""
    return Participant.objects.filter(build_reachable_filter(user.id, "user"), peer=user)


def _publish_updates(rows: QuerySet[Participant]) -> None:
    publish_events(map(build_update_event, rows))

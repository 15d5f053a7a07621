"""Who may see whom. Every route and event that shows one member to another uses these rules.

- Reachable: an active account with a profile, and no Block in either direction.
- Visible (profile, first message): reachable, and not hidden or in a conversation with the viewer.
- Listed (map, city): reachable, not hidden, and with a current Presence outside any geofence.
"""

from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from nearish.accounts.models import User, UserStatus
from nearish.discovery.models import Block, Presence

_ACTIVE_MEMBER = {"status": UserStatus.ACTIVE, "has_profile": True}

# The part of "listed" that depends on the User row alone.
_DISCOVERABLE_MEMBER = {**_ACTIVE_MEMBER, "hidden": False}
DISCOVERABLE = Q(**_DISCOVERABLE_MEMBER)
DISCOVERABLE_FIELDS = frozenset(_DISCOVERABLE_MEMBER)


def select_discoverable_presences() -> QuerySet[Presence]:
    # The User row decides; the copied flag only selects the partial indexes.
    user_lookups = {f"user__{field}": value for field, value in _DISCOVERABLE_MEMBER.items()}
    return Presence.objects.filter(is_discoverable=True, **user_lookups)


def select_blocked_ids(viewer_id: UUID | OuterRef) -> list[QuerySet[Block, UUID]]:
    """Return two subqueries: the ids that `viewer_id` blocked, and the ids that blocked it."""
    return [
        Block.objects.filter(Q(blocker=viewer_id)).values_list("blocked", flat=True),
        Block.objects.filter(Q(blocked=viewer_id)).values_list("blocker", flat=True),
    ]


def build_reachable_filter(viewer_id: UUID, user_path: str = "") -> Q:
    """Return the "reachable" rule for User, or for the User relation at `user_path`."""
    prefix = f"{user_path}__" if user_path else ""
    condition = Q(**{prefix + field: value for field, value in _ACTIVE_MEMBER.items()})
    for blocked_ids in select_blocked_ids(viewer_id):
        condition &= ~Q(**{f"{prefix}id__in": blocked_ids})
    return condition


def select_reachable_users(viewer_id: UUID) -> QuerySet[User]:
    return User.objects.filter(build_reachable_filter(viewer_id))


def select_visible_users(viewer_id: UUID) -> QuerySet[User]:
    # `participations` is the reverse relation of the chat app's Participant.
    has_conversation = Exists(
        User.objects.filter(id=viewer_id, participations__peer=OuterRef("id"))
    )
    return select_reachable_users(viewer_id).filter(
        Q(hidden=False) | Q(id=viewer_id) | has_conversation
    )

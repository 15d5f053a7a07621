from dataclasses import dataclass
from datetime import timedelta

from django.db import models
from django.db.models import QuerySet
from django.utils import timezone

from nearish.accounts.models import User
from nearish.safety.models import (
    TOKEN_LENGTH,
    LocationShare,
    ShareFix,
    TrustedContact,
    build_expired_fix_filter,
    hash_token,
)

STALE_AFTER = timedelta(minutes=2)


class LiveState(models.TextChoices):
    WAITING = "waiting"
    LIVE = "live"
    STALE = "stale"
    ENDED = "ended"


@dataclass(frozen=True)
class LiveShare:
    """All that the holder of a link may see. An unknown token has neither `share` nor `fix`."""

    state: LiveState
    share: LocationShare | None = None
    fix: ShareFix | None = None


def select_trusted_contacts(user: User) -> QuerySet[TrustedContact]:
    return user.trusted_contacts.order_by("created_at")


def select_shares(user: User) -> QuerySet[LocationShare]:
    return (
        user.location_shares.filter(token_hash__isnull=False)
        .select_related("fix")
        .prefetch_related("contacts")
        .order_by("expires_at")
    )


def select_active_shares(user: User) -> QuerySet[LocationShare]:
    return select_shares(user).filter(stopped_at=None, expires_at__gt=timezone.now())


def get_live_share(token: str) -> LiveShare:
    """Expiry is decided here, on read, so a late cleanup job exposes nothing."""
    now = timezone.now()
    # A messaging app may include the punctuation that follows a link.
    token_hash = hash_token(token[:TOKEN_LENGTH])
    share = LocationShare.objects.select_related("user").filter(token_hash=token_hash).first()
    if share is None:
        return LiveShare(LiveState.WAITING)

    fix = ShareFix.objects.filter(~build_expired_fix_filter(now), share=share).first()
    if not share.is_active:
        state = LiveState.ENDED
    elif fix is None:
        state = LiveState.WAITING
    elif now - fix.recorded_at > STALE_AFTER:
        state = LiveState.STALE
    else:
        state = LiveState.LIVE
    return LiveShare(state, share, fix)

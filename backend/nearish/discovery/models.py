from datetime import datetime, timedelta

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from nearish.accounts.models import User

PRESENCE_LIFETIME = timedelta(minutes=10)


def get_presence_cutoff() -> datetime:
    """Return the time at or before which a Presence has expired."""
    return timezone.now() - PRESENCE_LIFETIME


class Presence(models.Model):
    """A member's last position. No response to another member holds any of these values."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    # Read only as the origin of the member's own search. Inside a geofence, the cell's center.
    lat = models.FloatField()
    lon = models.FloatField()
    geohash7 = models.CharField(max_length=7)
    # Other members' lists match on these two, which follow from the cell's center alone. Both are
    # null inside a geofence, so that no list can match.
    cell_id = models.BigIntegerField(null=True)
    city_id = models.IntegerField(null=True)
    # A copy of `visibility.DISCOVERABLE` for `user`, so that counting a crowd needs no join.
    is_discoverable = models.BooleanField()
    updated_at = models.DateTimeField()

    class Meta:
        indexes = [
            models.Index(
                fields=["cell_id"],
                include=["user", "updated_at"],
                condition=Q(is_discoverable=True),
                name="presence_cell",
            ),
            models.Index(
                fields=["city_id", "user"], condition=Q(is_discoverable=True), name="presence_city"
            ),
        ]

    def __str__(self) -> str:
        return str(self.user_id)


class Block(models.Model):
    """Hides two members from each other. The row shows `blocker` nothing that happened later."""

    blocker = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="blocks_made", db_index=False
    )
    # Unconstrained: a row that vanished with the account would reveal that the member has left.
    blocked = models.ForeignKey(
        User, on_delete=models.DO_NOTHING, db_constraint=False, related_name="blocks_received"
    )
    # The name at the time of blocking; empty if `blocker` could not open the profile then.
    display_name = models.CharField(max_length=30, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="block_pair"),
            models.CheckConstraint(condition=~Q(blocker=F("blocked")), name="block_not_self"),
        ]

    def __str__(self) -> str:
        return f"{self.blocker_id} blocks {self.blocked_id}"

from typing import Any, cast

from django.utils import timezone

from nearish.accounts import signals
from nearish.accounts.models import User
from nearish.accounts.serializers import MeSerializer


def build_export(*, user: User) -> dict[str, Any]:
    """Return the account, and the sections that the other apps hold about `user`."""
    export: dict[str, Any] = {
        "exportedAt": timezone.now(),
        "account": MeSerializer(user).data,
        "sessions": [{"lastUsedAt": session.refreshed_at} for session in user.sessions.all()],
    }
    for _, sections in signals.export_requested.send(User, user=user):
        export.update(cast("dict[str, Any]", sections))
    return export

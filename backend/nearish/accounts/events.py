from functools import partial
from uuid import UUID

from django.db import transaction

from nearish.core.realtime import publish_event


def emit_account_update(user_id: UUID) -> None:
    """After the commit, tell the member's app to refetch the account, warnings and reports."""
    transaction.on_commit(partial(publish_event, user_id, "account:update", {}))

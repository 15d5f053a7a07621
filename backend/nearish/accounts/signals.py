"""Account lifecycle events for the apps above this one.

Each is sent with `sender=User` and the keyword argument `user`, inside the transaction that makes
the change. Receivers must be idempotent.
"""

from django.dispatch import Signal

# The member signed out of the session `session_id`, or a password reset ended all of them (None).
signed_out = Signal()

# `user.status` changed from active to ineligible, banned or deleted.
account_deactivated = Signal()

# A ban or suspension was reversed, and `user.status` is active again.
account_reactivated = Signal()

# The member deleted the account. Follows `account_deactivated` if the account was active.
account_deleted = Signal()

# The retention period after deletion ended; `user` is about to be deleted from the database.
account_purging = Signal()

# The member requested a data export. Each receiver returns a dict of JSON-serializable sections.
export_requested = Signal()

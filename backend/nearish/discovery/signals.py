from django.dispatch import Signal

# A Block was created or deleted. Sent after the commit, with `sender=Block` and the keyword
# argument `user_ids`: both members' ids, sorted, so that a receiver cannot tell who blocked.
block_changed = Signal()

from datetime import datetime
from uuid import UUID

from django.db.models import Q

from nearish.accounts.models import User
from nearish.core.errors import ApiError, ErrorCode
from nearish.core.pagination import split_page
from nearish.discovery.models import Block
from nearish.discovery.visibility import select_visible_users

BLOCK_PAGE_SIZE = 50


def get_profile(*, viewer_id: UUID, user_id: UUID) -> User:
    """Return a visible member. Every reason for refusal raises the same `not_found`."""
    user = select_visible_users(viewer_id).filter(id=user_id).first()
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return user


def list_blocks(
    *, blocker_id: UUID, after: tuple[datetime, UUID] | None
) -> tuple[list[Block], str | None]:
    """Return a page of Blocks, newest first; `after` is the previous page's last sort key."""
    blocks = Block.objects.filter(blocker=blocker_id).order_by("-created_at", "blocked_id")
    if after is not None:
        created_at, blocked_id = after
        blocks = blocks.filter(
            Q(created_at__lt=created_at) | Q(created_at=created_at, blocked__gt=blocked_id)
        )
    return split_page(
        blocks[: BLOCK_PAGE_SIZE + 1],
        BLOCK_PAGE_SIZE,
        lambda block: (block.created_at, block.blocked_id),
    )

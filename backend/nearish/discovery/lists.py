"""The nearby and city lists.

Both are ordered by user id, starting after the viewer's own and wrapping around. That order is
independent of distance and update time, stable between refreshes, and different for each viewer.

Most of a request's time goes into building and compiling queries, so the constant part of each
queryset is built once, at import.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from functools import reduce
from operator import or_
from typing import Any, NamedTuple
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, Q, QuerySet
from django.db.models.lookups import LessThan

from nearish.accounts.models import User
from nearish.cities.geometry import Position
from nearish.cities.table import load_cities
from nearish.core.errors import ApiError, ErrorCode
from nearish.core.pagination import split_page
from nearish.discovery.filters import MemberFilters
from nearish.discovery.grid import list_cells_within
from nearish.discovery.models import Presence, get_presence_cutoff
from nearish.discovery.visibility import DISCOVERABLE, select_blocked_ids

NEARBY_RADIUS_METERS = 300
PAGE_SIZE = 50

# id, display_name, birth_date, thumbnail_key, verification_status
MemberRow = tuple[UUID, str, date, str, str]

_VIEWERS: QuerySet[User, Any] = User.objects.values_list(
    "presence__lat",
    "presence__lon",
    "presence__updated_at",
    *map(ArraySubquery, select_blocked_ids(OuterRef("id"))),
)
_DISCOVERABLE_IDS = Presence.objects.filter(is_discoverable=True).values("pk")
# Checked again on the User row, so that no member is shown on the copied flag alone.
_MEMBER_ROWS: QuerySet[User, Any] = User.objects.filter(DISCOVERABLE).values_list(
    "id", "display_name", "birth_date", "thumbnail_key", "verification_status"
)


@dataclass(frozen=True, kw_only=True)
class ListQuery:
    viewer_id: UUID
    today: date
    filters: MemberFilters
    # The last id of the previous page.
    after_id: UUID | None


class Page(NamedTuple):
    rows: list[MemberRow]
    next_cursor: str | None


class _Viewer(NamedTuple):
    # None without a current Presence.
    position: Position | None
    blocked_ids: list[UUID]


def list_nearby_members(query: ListQuery) -> tuple[Page, int]:
    """Return a page of the members whose cell centre is in range, and their total count."""
    viewer = _get_viewer(query.viewer_id)
    if viewer.position is None:
        raise ApiError(ErrorCode.PRESENCE_REQUIRED)
    cell_ids = list_cells_within(viewer.position, NEARBY_RADIUS_METERS)
    listed_ids = _select_listed_ids(query, viewer, Q(cell_id__any=cell_ids))

    remaining_ids = listed_ids
    if query.after_id is not None:
        remaining_ids = listed_ids.filter(reduce(or_, _list_remaining_ranges(query)))
    page_ids = remaining_ids.order_by(LessThan(F("pk"), query.viewer_id), "pk")[: PAGE_SIZE + 1]
    page = _build_page(query, _MEMBER_ROWS.filter(id__in=page_ids))

    is_only_page = query.after_id is None and page.next_cursor is None
    return page, len(page.rows) if is_only_page else listed_ids.count()


def list_city_members(query: ListQuery, city_id: int) -> Page:
    if city_id not in load_cities():
        raise ApiError(ErrorCode.NOT_FOUND)
    listed_ids = _select_listed_ids(query, _get_viewer(query.viewer_id), Q(city_id=city_id))
    # A city is too large to sort. Each range is read from the index in order, up to the limit.
    first_ids, *other_ids = (
        listed_ids.filter(id_range).order_by("pk")[: PAGE_SIZE + 1]
        for id_range in _list_remaining_ranges(query)
    )
    page_ids = first_ids.union(*other_ids, all=True) if other_ids else first_ids
    return _build_page(query, _MEMBER_ROWS.filter(id__in=page_ids))


def _get_viewer(viewer_id: UUID) -> _Viewer:
    [(lat, lon, updated_at, blocked_ids, blocker_ids)] = _VIEWERS.filter(id=viewer_id)
    is_current = updated_at is not None and updated_at > get_presence_cutoff()
    return _Viewer(Position(lat, lon) if is_current else None, blocked_ids + blocker_ids)


def _select_listed_ids(query: ListQuery, viewer: _Viewer, area: Q) -> QuerySet[Presence, Any]:
    return _DISCOVERABLE_IDS.filter(
        area,
        ~Q(pk__in=[query.viewer_id, *viewer.blocked_ids]),
        query.filters.build_condition(query.today),
        updated_at__gt=get_presence_cutoff(),
    )


def _list_remaining_ranges(query: ListQuery) -> list[Q]:
    """Return the id ranges from the cursor round to the viewer's id, in list order."""
    start_id = query.after_id or query.viewer_id
    if start_id < query.viewer_id:
        return [Q(pk__gt=start_id, pk__lt=query.viewer_id)]
    return [Q(pk__gt=start_id), Q(pk__lt=query.viewer_id)]


def _build_page(query: ListQuery, rows: Iterable[MemberRow]) -> Page:
    origin = query.viewer_id.int
    ordered_rows = sorted(rows, key=lambda row: (row[0].int < origin, row[0].int))
    return Page(*split_page(ordered_rows, PAGE_SIZE, lambda row: (row[0],)))

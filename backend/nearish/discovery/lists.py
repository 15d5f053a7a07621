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

from django.db.models import F, Q, QuerySet
from django.db.models.lookups import LessThan

from nearish.accounts.models import User
from nearish.cities.table import load_cities
from nearish.core.errors import ApiError, ErrorCode
from nearish.core.pagination import split_page
from nearish.discovery.filters import MemberFilters
from nearish.discovery.grid import list_cells_within
from nearish.discovery.models import Presence, get_presence_cutoff
from nearish.discovery.viewers import Viewer
from nearish.discovery.visibility import DISCOVERABLE, select_discoverable_presences

NEARBY_RADIUS_METERS = 300
PAGE_SIZE = 50
# With fewer in range, reading them all is cheaper than a paged query and a count.
CROWD_SIZE = 100

MemberRow = tuple[UUID, str, date, str, str]
_MEMBER_FIELDS = ("id", "display_name", "birth_date", "thumbnail_key", "verification_status")

_PRESENCE_ROWS = select_discoverable_presences().values_list(
    *(f"user__{name}" for name in _MEMBER_FIELDS)
)
# These ids rest on the copied flag, so their rows are read with DISCOVERABLE checked again.
_PRESENCE_IDS = Presence.objects.filter(is_discoverable=True).values("pk")
_USER_ROWS: QuerySet[User, Any] = User.objects.filter(DISCOVERABLE).values_list(*_MEMBER_FIELDS)


@dataclass(frozen=True, kw_only=True)
class ListQuery:
    viewer: Viewer
    today: date
    filters: MemberFilters
    # The last id of the previous page.
    after_id: UUID | None


class Page(NamedTuple):
    rows: list[MemberRow]
    next_cursor: str | None


def list_nearby_members(query: ListQuery) -> tuple[Page, int]:
    """Return a page of the members whose cell centre is in range, and their total count."""
    viewer = query.viewer
    if viewer.position is None:
        raise ApiError(ErrorCode.PRESENCE_REQUIRED)
    cell_ids = list_cells_within(viewer.position, NEARBY_RADIUS_METERS)
    condition = _build_condition(query, cell_id__any=cell_ids)
    if query.after_id is None:
        rows = list(_PRESENCE_ROWS.filter(condition)[:CROWD_SIZE])
        if len(rows) < CROWD_SIZE:
            listed_rows = [row for row in rows if row[0] not in viewer.excluded_ids]
            return _build_page(viewer, listed_rows), len(listed_rows)

    # A crowd is sorted and counted in the Presence index; only one page is joined to User.
    listed_ids = _select_listed_ids(viewer, condition)
    remaining_ids = listed_ids.filter(reduce(or_, _list_remaining_ranges(query)))
    page_ids = remaining_ids.order_by(LessThan(F("pk"), viewer.id), "pk")[: PAGE_SIZE + 1]
    return _build_page(viewer, _USER_ROWS.filter(id__in=page_ids)), listed_ids.count()


def list_city_members(query: ListQuery, city_id: int) -> Page:
    if city_id not in load_cities():
        raise ApiError(ErrorCode.NOT_FOUND)
    listed_ids = _select_listed_ids(query.viewer, _build_condition(query, city_id=city_id))
    # A city is too large to sort. Each range is read from the index in order, up to the limit.
    first_ids, *other_ids = (
        listed_ids.filter(id_range).order_by("pk")[: PAGE_SIZE + 1]
        for id_range in _list_remaining_ranges(query)
    )
    page_ids = first_ids.union(*other_ids, all=True) if other_ids else first_ids
    return _build_page(query.viewer, _USER_ROWS.filter(id__in=page_ids))


def _build_condition(query: ListQuery, **area: object) -> Q:
    filter_lookups = query.filters.build_lookups(query.today)
    return Q(**area, **filter_lookups, updated_at__gt=get_presence_cutoff())


def _select_listed_ids(viewer: Viewer, condition: Q) -> QuerySet[Presence, Any]:
    return _PRESENCE_IDS.filter(condition, ~Q(pk__any=list(viewer.excluded_ids)))


def _list_remaining_ranges(query: ListQuery) -> list[Q]:
    """Return the id ranges from the cursor round to the viewer's id, in list order."""
    viewer_id = query.viewer.id
    start_id = query.after_id or viewer_id
    if start_id < viewer_id:
        return [Q(pk__gt=start_id, pk__lt=viewer_id)]
    return [Q(pk__gt=start_id), Q(pk__lt=viewer_id)]


def _build_page(viewer: Viewer, rows: Iterable[MemberRow]) -> Page:
    ordered_rows = sorted(rows, key=lambda row: (row[0].int - viewer.id.int) % 2**128)
    return Page(*split_page(ordered_rows, PAGE_SIZE, lambda row: (row[0],)))

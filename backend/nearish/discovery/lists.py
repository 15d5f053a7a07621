"""The nearby and city lists.

Both are ordered by user id, starting after the viewer's own and wrapping around. That order is
independent of distance and update time, stable between refreshes, and different for each viewer.

Most of a request's time goes into building and compiling queries, so the constant part of each
queryset is built once, at import.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from django.db.models import Count, F, Q, QuerySet, Window
from django.db.models.lookups import LessThanOrEqual

from nearish.accounts.models import User
from nearish.cities.table import load_cities
from nearish.core.errors import ApiError, ErrorCode
from nearish.core.pagination import split_page
from nearish.discovery.authentication import Viewer
from nearish.discovery.filters import MemberFilters
from nearish.discovery.grid import find_cells_within
from nearish.discovery.models import Presence, get_presence_cutoff
from nearish.discovery.visibility import DISCOVERABLE, select_discoverable_presences

NEARBY_RADIUS_METERS = 300
PAGE_SIZE = 50
# With fewer in range, reading them all is cheaper than the two queries of `_list_crowd`.
CROWD_SIZE = 100
_ID_COUNT = 2**128

Row = TypeVar("Row", bound=tuple[Any, ...])
MemberRow = tuple[UUID, str, date, str, str]
_MEMBER_FIELDS = ("id", "display_name", "birth_date", "thumbnail_key", "verification_status")

_PRESENCE_ROWS = select_discoverable_presences().values_list(
    *(f"user__{name}" for name in _MEMBER_FIELDS)
)
# These ids rest on the copied flag, so their rows are read with DISCOVERABLE checked again.
_FLAGGED_PRESENCES = Presence.objects.filter(is_discoverable=True)
_PRESENCE_IDS = _FLAGGED_PRESENCES.order_by("pk").values("pk")
_PRESENCE_IDS_WITH_COUNT = _FLAGGED_PRESENCES.values_list("pk", Window(Count("*")))
_USER_ROWS: QuerySet[User, Any] = User.objects.filter(DISCOVERABLE).values_list(*_MEMBER_FIELDS)


@dataclass(frozen=True, kw_only=True)
class ListQuery:
    viewer: Viewer
    today: date
    filters: MemberFilters
    # The last id of the previous page.
    after_id: UUID | None

    @property
    def start_id(self) -> UUID:
        return self.after_id or self.viewer.id


class Page(NamedTuple):
    rows: list[MemberRow]
    next_cursor: str | None


def list_nearby_members(query: ListQuery) -> tuple[Page, int]:
    """Return a page of the members whose cell center is in range, and their total count."""
    viewer = query.viewer
    if viewer.position is None:
        raise ApiError(ErrorCode.PRESENCE_REQUIRED)
    cell_ids = find_cells_within(viewer.position, NEARBY_RADIUS_METERS)
    condition = _build_condition(query, cell_id__any=cell_ids)
    if query.after_id is None:
        rows = list(_PRESENCE_ROWS.filter(condition)[:CROWD_SIZE])
        if len(rows) < CROWD_SIZE:
            listed_rows = [row for row in rows if row[0] not in viewer.excluded_ids]
            return Page(*_split_rows(query, listed_rows)), len(listed_rows)
    return _list_crowd(query, condition)


def list_city_members(query: ListQuery, city_id: int) -> Page:
    if city_id not in load_cities():
        raise ApiError(ErrorCode.NOT_FOUND)
    viewer_id, start_id = query.viewer.id, query.start_id
    listed_ids = _PRESENCE_IDS.filter(
        _build_condition(query, city_id=city_id), _exclude_ids(query.viewer)
    )
    # A city is too large to sort. Each id range is read from the index in order, up to the limit.
    if start_id < viewer_id:
        page_ids = listed_ids.filter(pk__gt=start_id, pk__lt=viewer_id)[: PAGE_SIZE + 1]
    else:
        before_wrap = listed_ids.filter(pk__gt=start_id)[: PAGE_SIZE + 1]
        after_wrap = listed_ids.filter(pk__lt=viewer_id)[: PAGE_SIZE + 1]
        page_ids = before_wrap.union(after_wrap, all=True)
    return Page(*_split_rows(query, _USER_ROWS.filter(id__in=page_ids)))


def _list_crowd(query: ListQuery, condition: Q) -> tuple[Page, int]:
    """Count and sort in one pass over Presence, and read only the page's rows from User."""
    # The cursor rotates the order. As a filter, it would take earlier pages out of the count.
    ids_with_count = _PRESENCE_IDS_WITH_COUNT.filter(condition, _exclude_ids(query.viewer))
    rotated = ids_with_count.order_by(LessThanOrEqual(F("pk"), query.start_id), "pk")
    head = list(rotated[: PAGE_SIZE + 1])
    total_count = head[0][1] if head else 0
    # The cursor follows from the ids, so a member who hides meanwhile cannot end the list.
    id_rows, next_cursor = _split_rows(query, head)
    rows, _ = _split_rows(query, _USER_ROWS.filter(id__any={row[0] for row in id_rows}))
    return Page(rows, next_cursor), total_count


def _build_condition(query: ListQuery, **area: object) -> Q:
    filter_lookups = query.filters.build_lookups(query.today)
    return Q(**area, **filter_lookups, updated_at__gt=get_presence_cutoff())


def _exclude_ids(viewer: Viewer) -> Q:
    return ~Q(pk__any=viewer.excluded_ids)


def _split_rows(query: ListQuery, rows: Iterable[Row]) -> tuple[list[Row], str | None]:
    """Return the page of `rows` after the cursor, and the next cursor; a row starts with its id."""
    origin = query.viewer.id.int
    start_offset = (query.start_id.int - origin) % _ID_COUNT
    rows_by_offset = {(row[0].int - origin) % _ID_COUNT: row for row in rows}
    remaining = [rows_by_offset[key] for key in sorted(rows_by_offset) if key > start_offset]
    return split_page(remaining, PAGE_SIZE, lambda row: (row[0],))

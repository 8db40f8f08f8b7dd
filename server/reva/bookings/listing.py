"""A player's bookings. PostgreSQL renders each item, because Home requests three such lists."""

import json
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.models import ACTIVE_STATES, Booking, Share
from reva.bookings.queries import (
    BOOKING_JSON,
    IS_CURRENT_SEAT,
    IS_VIEWER_SEAT,
    SELECT_BOOKINGS,
    build_viewer_parameters,
)
from reva.bookings.schemas import BookingScope
from reva.core.pagination import SortKey, build_page, decode_cursor
from reva.core.settings import Settings
from reva.core.sql_json import encode_json

ASCENDING_SCOPES = (BookingScope.UPCOMING, BookingScope.UNPAID)
CONDITIONS_BY_SCOPE: dict[BookingScope, ColumnElement[bool]] = {
    BookingScope.ALL: true(),
    BookingScope.UPCOMING: Booking.state.in_(ACTIVE_STATES),
    BookingScope.PAST: Booking.state.not_in(ACTIVE_STATES),
    BookingScope.UNPAID: Share.due_agorot > 0,
}
ROW_KEY = tuple_(Booking.start, Booking.id)
CURSOR_KEY = tuple_(
    bindparam("cursor_start", type_=Booking.start.type), bindparam("cursor_id", type_=Uuid())
)


@cache
def build_page_statement(scope: BookingScope, *, has_cursor: bool) -> Select[bytes, datetime, UUID]:
    """Select the ids first, so that JSON is built for the rows of one page only."""
    is_ascending = scope in ASCENDING_SCOPES
    ordering = [column.asc() if is_ascending else column.desc() for column in ROW_KEY.clauses]
    page_ids = (
        select(Booking.id)
        .join(Share)
        .where(IS_VIEWER_SEAT, IS_CURRENT_SEAT, CONDITIONS_BY_SCOPE[scope])
        .order_by(*ordering)
        .limit(bindparam("row_count"))
        .correlate(None)
    )
    if has_cursor:
        page_ids = page_ids.where(ROW_KEY > CURSOR_KEY if is_ascending else ROW_KEY < CURSOR_KEY)
    return (
        SELECT_BOOKINGS.with_only_columns(
            encode_json(BOOKING_JSON).label("document"), Booking.start, Booking.id
        )
        .where(Booking.id.in_(page_ids))
        .order_by(*ordering)
    )


async def render_booking_page(
    session: AsyncSession,
    settings: Settings,
    viewer_id: UUID,
    scope: BookingScope,
    cursor: str | None,
    limit: int,
) -> bytes:
    parameters = build_viewer_parameters(settings, viewer_id) | {"row_count": limit + 1}
    if cursor:
        parameters["cursor_start"], parameters["cursor_id"] = decode_cursor(cursor)
    statement = build_page_statement(scope, has_cursor=bool(cursor))
    connection = await session.connection()
    rows = (await connection.execute(statement, parameters)).all()
    page = build_page(rows, limit, lambda row: SortKey(row.start, row.id))
    items = b",".join(row.document for row in page.items)
    return b'{"items":[%b],"nextCursor":%b}' % (items, json.dumps(page.next_cursor).encode())

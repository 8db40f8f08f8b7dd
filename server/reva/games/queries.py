from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, exists, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings import schemas
from reva.bookings.models import Booking, BookingState, SeatState, Share
from reva.bookings.queries import (
    IS_CURRENT_SEAT,
    IS_PENDING,
    IS_VIEWER_SEAT,
    SELECT_BOOKINGS,
    read_bookings,
)
from reva.core.clock import get_day_bounds
from reva.core.errors import NotFoundError
from reva.core.pagination import Page, SortKey, build_page, decode_cursor
from reva.core.settings import Settings
from reva.games.models import IS_OPEN_GAME
from reva.games.schemas import GameQuery
from reva.users.levels import convert_to_tenths
from reva.users.models import User, UserState
from reva.users.players import VIEWER_ID, select_blocked_ids

NOW = bindparam("now", type_=Booking.start.type)
SEAT_EXISTS = exists().where(Share.booking_id == Booking.id, IS_CURRENT_SEAT)
IS_VISIBLE = (
    IS_OPEN_GAME
    & exists().where(User.id == Booking.organiser_id, User.state == UserState.ACTIVE)
    & ~SEAT_EXISTS.where(Share.user_id.in_(select_blocked_ids(VIEWER_ID)))
)
# Selecting the active states instead makes PostgreSQL expect so few rows that it reads and sorts
# every upcoming game, when it could stop after one page of the index.
IS_UPCOMING = (
    (Booking.start > NOW)
    & (Booking.state != BookingState.CANCELLED)
    & (Booking.state != BookingState.EXPIRED)
    & ~(IS_PENDING & (Booking.hold_until <= NOW))
)
IS_AFTER_CURSOR = tuple_(Booking.start, Booking.id) > tuple_(
    bindparam("after_start", type_=Booking.start.type), bindparam("after_id", type_=Uuid())
)
VIEWER_LEVEL = select(User.level_tenths).where(User.id == VIEWER_ID).scalar_subquery()
IS_JOINABLE = (
    VIEWER_LEVEL.between(Booking.level_min_tenths, Booking.level_max_tenths)
    & SEAT_EXISTS.where(Share.seat_state == SeatState.OPEN)
    & ~SEAT_EXISTS.where(IS_VIEWER_SEAT)
)

SELECT_VISIBLE_ID = select(Booking.id).where(Booking.id == bindparam("booking_id"), IS_VISIBLE)
SELECT_GAME = SELECT_BOOKINGS.where(Booking.id == bindparam("booking_id"), IS_VISIBLE, IS_UPCOMING)
SELECT_UPCOMING_GAMES = (
    select(Booking.id, Booking.start)
    .where(
        IS_OPEN_GAME,
        IS_UPCOMING,
        Booking.level_max_tenths >= bindparam("level_min_tenths"),
        Booking.level_min_tenths <= bindparam("level_max_tenths"),
    )
    .order_by(Booking.start, Booking.id)
    .correlate(None)
)


def build_presorted_statement(games: Select[UUID, datetime]) -> Select[UUID, datetime]:
    """Sort `games` before any further condition, which is then checked for one page only."""
    sorted_games = games.offset(0).subquery()
    return (
        select(Booking.id, Booking.start)
        .join(sorted_games, sorted_games.c.id == Booking.id)
        .order_by(sorted_games.c.start, sorted_games.c.id)
        .correlate(None)
    )


@cache
def build_page_statement(
    *, has_cursor: bool, has_date: bool, has_clubs: bool, is_joinable: bool
) -> Select[Any]:
    """Select the ids first, so that JSON is built for the rows of one page only."""
    games = SELECT_UPCOMING_GAMES
    if has_cursor:
        games = games.where(IS_AFTER_CURSOR)
    if has_date:
        games = games.where(
            Booking.start >= bindparam("day_start"), Booking.start < bindparam("day_end")
        )
    if has_clubs:
        games = games.where(Booking.club_id == any_(bindparam("club_ids", type_=ARRAY(Uuid))))
        # No index has the games of several clubs in order.
        games = build_presorted_statement(games)
    if is_joinable:
        games = games.where(IS_JOINABLE)
    page_ids = games.with_only_columns(Booking.id).where(IS_VISIBLE).limit(bindparam("row_count"))
    return SELECT_BOOKINGS.where(Booking.id.in_(page_ids)).order_by(Booking.start, Booking.id)


def redact_invitees(game: schemas.Booking, viewer_id: UUID) -> schemas.Booking:
    """Only a game's own players see who has been invited and has not accepted."""
    if all(share.user_id != viewer_id for share in game.shares):
        for share in game.shares:
            if share.seat_state == SeatState.INVITED:
                share.user_id = share.player = None
    return game


async def list_games(
    session: AsyncSession, settings: Settings, viewer_id: UUID, query: GameQuery, now: datetime
) -> Page[schemas.Booking]:
    after_start, after_id = decode_cursor(query.cursor) if query.cursor else (None, None)
    day_start, day_end = get_day_bounds(query.date) if query.date else (None, None)
    statement = build_page_statement(
        has_cursor=bool(query.cursor),
        has_date=bool(query.date),
        has_clubs=bool(query.club_ids),
        is_joinable=query.is_joinable,
    )
    games = await read_bookings(
        session,
        settings,
        viewer_id,
        statement,
        now=now,
        level_min_tenths=convert_to_tenths(query.level_min),
        level_max_tenths=convert_to_tenths(query.level_max),
        day_start=day_start,
        day_end=day_end,
        club_ids=query.club_ids,
        after_start=after_start,
        after_id=after_id,
        row_count=query.limit + 1,
    )
    return build_page(
        [redact_invitees(game, viewer_id) for game in games],
        query.limit,
        lambda game: SortKey(game.slot.start, game.id),
    )


async def get_game(
    session: AsyncSession, settings: Settings, viewer_id: UUID, booking_id: UUID, now: datetime
) -> schemas.Booking:
    games = await read_bookings(
        session, settings, viewer_id, SELECT_GAME, booking_id=booking_id, now=now
    )
    if not games:
        raise NotFoundError(f"Booking {booking_id} does not exist")
    return redact_invitees(games[0], viewer_id)


async def require_visible_game(session: AsyncSession, viewer_id: UUID, booking_id: UUID) -> None:
    parameters = {"viewer_id": viewer_id, "booking_id": booking_id}
    if await session.scalar(SELECT_VISIBLE_ID, parameters) is None:
        raise NotFoundError(f"Booking {booking_id} does not exist")

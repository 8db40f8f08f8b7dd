from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.models import Booking, SeatState, Share
from reva.bookings.queries import IS_CURRENT_SEAT, IS_PLAYER_DISCLOSED, IS_VIEWER_SEAT
from reva.users.models import User, UserState
from reva.users.players import PLAYER_SUMMARY_JSON, VIEWER_ID, build_block_condition
from reva.users.schemas import PlayerSummary

MAX_PAST_PARTNERS = 30
RECENT_BOOKING_COUNT = 50

IS_ACCEPTED_SEAT = IS_CURRENT_SEAT & (Share.seat_state == SeatState.ACCEPTED)
IS_INVITABLE = (
    (User.id != VIEWER_ID)
    & (User.state == UserState.ACTIVE)
    & ~build_block_condition(VIEWER_ID, User.id)
)
RECENT_BOOKINGS = (
    select(Booking.id, Booking.start)
    .join(Share)
    .where(IS_VIEWER_SEAT, IS_ACCEPTED_SEAT)
    .order_by(Booking.start.desc())
    .limit(RECENT_BOOKING_COUNT)
    .subquery("recent_bookings")
)
SHARED_GAMES = (
    select(
        Share.user_id,
        func.count().label("game_count"),
        func.max(RECENT_BOOKINGS.c.start).label("latest_start"),
    )
    .join_from(RECENT_BOOKINGS, Share, Share.booking_id == RECENT_BOOKINGS.c.id)
    .where(IS_ACCEPTED_SEAT)
    .group_by(Share.user_id)
    .subquery("shared_games")
)
SELECT_PAST_PARTNERS = (
    select(PLAYER_SUMMARY_JSON)
    .join_from(SHARED_GAMES, User, User.id == SHARED_GAMES.c.user_id)
    .where(IS_INVITABLE)
    .order_by(
        SHARED_GAMES.c.game_count.desc(), SHARED_GAMES.c.latest_start.desc(), User.display_name
    )
    .limit(MAX_PAST_PARTNERS)
)
SELECT_BOOKING_PARTNERS = (
    select(PLAYER_SUMMARY_JSON)
    .join_from(Share, User, User.id == Share.user_id)
    .where(Share.booking_id == bindparam("booking_id"), IS_CURRENT_SEAT)
    .where(IS_PLAYER_DISCLOSED, IS_INVITABLE)
    .order_by(Share.seat_index)
)


async def list_past_partners(session: AsyncSession, viewer_id: UUID) -> list[PlayerSummary]:
    documents = await session.scalars(SELECT_PAST_PARTNERS, {"viewer_id": viewer_id})
    return [PlayerSummary.model_validate(document) for document in documents]


async def list_booking_partners(
    session: AsyncSession, viewer_id: UUID, booking_id: UUID
) -> list[PlayerSummary]:
    """Return the booking's other players whom the viewer can invite, in seat order."""
    documents = await session.scalars(
        SELECT_BOOKING_PARTNERS, {"viewer_id": viewer_id, "booking_id": booking_id}
    )
    return [PlayerSummary.model_validate(document) for document in documents]

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from reva.bookings.queries import read_booking
from reva.bookings.schemas import Booking
from reva.core.pagination import Page
from reva.games import joining, queries
from reva.games.schemas import GameQuery
from reva.runtime import AppRuntime, Now, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["games"])

BookingId = Annotated[UUID, Path(alias="bookingId")]


@router.get("/games")
async def list_games(
    query: Annotated[GameQuery, Query()], caller: Caller, session: Session, runtime: AppRuntime
) -> Page[Booking]:
    """Return the upcoming open games whose levels overlap levelMin to levelMax, soonest first.

    To filter by distance, repeat clubId for each club in range.
    """
    now = runtime.get_time()
    return await queries.list_games(session, runtime.settings, caller.user_id, query, now)


@router.get("/games/{bookingId}")
async def get_game(
    booking_id: BookingId, caller: Caller, session: Session, runtime: AppRuntime, now: Now
) -> Booking:
    return await queries.get_game(session, runtime.settings, caller.user_id, booking_id, now)


@router.post("/games/{bookingId}/join")
async def join_game(
    booking_id: BookingId, caller: Caller, session: Session, runtime: AppRuntime, now: Now
) -> Booking:
    """Claim an open seat. It opens again at the share's claimExpiresAt unless it is paid."""
    await joining.join_game(session, booking_id, caller.user_id, now)
    return await read_booking(session, runtime.settings, caller.user_id, booking_id)

from uuid import UUID

from fastapi import APIRouter

from reva.bookings.changes import service
from reva.bookings.changes.breakdown import read_breakdown
from reva.bookings.changes.schemas import (
    BookingBreakdown,
    ChangeQuote,
    ChangeQuoteRequest,
    ChangeRequest,
)
from reva.bookings.lifecycle import lock_booking
from reva.bookings.queries import read_booking, require_booking_access
from reva.bookings.rate_limits import CHANGES_PER_USER
from reva.bookings.schemas import Booking
from reva.core.rate_limits import enforce_rate_limit
from reva.runtime import AppRuntime, Now, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["bookings"])


@router.post("/bookings/{id}/change-quotes")
async def quote_booking_change(
    id: UUID, body: ChangeQuoteRequest, caller: Caller, session: Session, now: Now
) -> ChangeQuote:
    """Say who would pay or receive what. Nothing changes."""
    booking = await lock_booking(session, id, now)
    quote = await service.quote_change(session, booking, caller.user_id, body.change, now)
    # Discards the deadlines that lock_booking applied.
    await session.rollback()
    return quote


@router.post("/bookings/{id}/changes")
async def apply_booking_change(
    id: UUID, body: ChangeRequest, caller: Caller, session: Session, runtime: AppRuntime, now: Now
) -> Booking:
    await enforce_rate_limit(session, CHANGES_PER_USER, str(caller.user_id), now)
    booking = await lock_booking(session, id, now)
    await service.apply_change(session, booking, caller.user_id, body.change, body.quote_id, now)
    return await read_booking(session, runtime.settings, caller.user_id, id)


@router.get("/bookings/{id}/breakdown")
async def get_booking_breakdown(
    id: UUID, caller: Caller, session: Session, runtime: AppRuntime
) -> BookingBreakdown:
    await require_booking_access(session, caller.user_id, id)
    return await read_breakdown(session, runtime.settings, caller.user_id, id)

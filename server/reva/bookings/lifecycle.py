from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from reva.bookings.errors import BookingClosedError, GameStartedError
from reva.bookings.events import publish_booking_update
from reva.bookings.models import Booking, BookingState
from reva.bookings.notifications import CLAIM_EXPIRED, EXPIRED, notify_players
from reva.bookings.rules import COVER_REPAYMENT_PERIOD, is_in_final_period
from reva.bookings.seats import reopen_seat
from reva.bookings.settlement import close_booking, settle_booking
from reva.core.errors import NotFoundError
from reva.payments.models import RefundReason


async def lock_booking(session: AsyncSession, booking_id: UUID, now: datetime) -> Booking:
    """Lock the booking, load its shares and apply every deadline that has passed.

    So the outcome of a request never depends on whether a job has run yet.
    """
    await session.flush()
    booking = await session.get(
        Booking,
        booking_id,
        options=[selectinload(Booking.shares)],
        with_for_update={"key_share": True},
        populate_existing=True,
    )
    if booking is None:
        raise NotFoundError(f"Booking {booking_id} does not exist")
    await apply_deadlines(session, booking, now)
    return booking


async def apply_deadlines(session: AsyncSession, booking: Booking, now: datetime) -> None:
    if booking.state == BookingState.PENDING and booking.hold_until <= now:
        await notify_players(session, booking, booking.player_ids, EXPIRED, now)
        await close_booking(session, booking, RefundReason.HOLD_EXPIRED, now)
    if booking.state == BookingState.CONFIRMED and is_in_final_period(now, booking.start):
        booking.is_guaranteed = True
    await release_expired_claims(session, booking, now)
    if booking.state == BookingState.CONFIRMED and booking.end <= now:
        booking.state = BookingState.PLAYED
        await publish_booking_update(session, booking)
    if booking.end + COVER_REPAYMENT_PERIOD <= now:
        for share in booking.seats:
            share.due_agorot = 0


async def release_expired_claims(session: AsyncSession, booking: Booking, now: datetime) -> None:
    expired_claims = [
        share for share in booking.seats if share.claim_expires_at and share.claim_expires_at <= now
    ]
    if not expired_claims:
        return
    for share in expired_claims:
        reopen_seat(booking, share)
    await settle_booking(session, booking, RefundReason.NOT_OWED, now)
    user_ids = [share.user_id for share in expired_claims if share.user_id]
    await notify_players(session, booking, user_ids, CLAIM_EXPIRED, now, route="/play")


def require_not_closed(booking: Booking) -> None:
    if booking.state in (BookingState.CANCELLED, BookingState.EXPIRED):
        raise BookingClosedError


def require_changeable(booking: Booking, now: datetime) -> None:
    require_not_closed(booking)
    if booking.start <= now:
        raise GameStartedError

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.lifecycle import lock_booking
from reva.bookings.models import Booking, BookingState, Share
from reva.bookings.rules import COVER_REPAYMENT_PERIOD
from reva.runtime import Job, Runtime


async def apply_booking_deadlines(runtime: Runtime) -> None:
    now = runtime.get_time()

    async def apply_deadlines(session: AsyncSession, booking: Booking) -> None:
        await lock_booking(session, booking.id, now)

    has_expired_hold = (Booking.state == BookingState.PENDING) & (Booking.hold_until <= now)
    has_expired_claim = Booking.id.in_(
        select(Share.booking_id).where(Share.claim_expires_at <= now)
    )
    has_ended = (Booking.state == BookingState.CONFIRMED) & (Booking.end <= now)
    has_expired_debt = Booking.id.in_(select(Share.booking_id).where(Share.due_agorot > 0)) & (
        Booking.end <= now - COVER_REPAYMENT_PERIOD
    )
    for is_due in (has_expired_hold, has_expired_claim, has_ended, has_expired_debt):
        await runtime.database.process_due_rows(Booking, is_due, apply_deadlines)


JOBS = [Job(apply_booking_deadlines, timedelta(seconds=5))]

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.lifecycle import lock_booking
from reva.bookings.models import Booking, BookingState, Share
from reva.bookings.rules import COVER_REPAYMENT_PERIOD
from reva.runtime import Job, Runtime


async def apply_deadlines(runtime: Runtime, is_due: ColumnElement[bool], now: datetime) -> None:
    async def process_booking(session: AsyncSession, booking: Booking) -> None:
        await lock_booking(session, booking.id, now)

    await runtime.database.process_due_rows(Booking, is_due, process_booking)


async def apply_booking_deadlines(runtime: Runtime) -> None:
    now = runtime.get_time()
    has_expired_hold = (Booking.state == BookingState.PENDING) & (Booking.hold_until <= now)
    has_expired_claim = Booking.id.in_(
        select(Share.booking_id).where(Share.claim_expires_at <= now)
    )
    # The bound on the start keeps the scan short if PostgreSQL chooses the index on that column.
    has_started = (Booking.state == BookingState.CONFIRMED) & (Booking.start <= now)
    has_ended = has_started & (Booking.end <= now)
    for is_due in (has_expired_hold, has_expired_claim, has_ended):
        await apply_deadlines(runtime, is_due, now)


async def waive_expired_debts(runtime: Runtime) -> None:
    """This reads every unpaid share, so it runs less often than the other deadlines."""
    now = runtime.get_time()
    has_debt = Booking.id.in_(select(Share.booking_id).where(Share.due_agorot > 0))
    await apply_deadlines(runtime, has_debt & (Booking.end <= now - COVER_REPAYMENT_PERIOD), now)


JOBS = [
    Job(apply_booking_deadlines, timedelta(seconds=5)),
    Job(waive_expired_debts, timedelta(minutes=10)),
]

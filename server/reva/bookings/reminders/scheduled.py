"""Send the reminders whose time has come since the previous run.

Reminder times are derived from the current deadlines and settings, so nothing is rescheduled when
those change. A run reads only the index ranges of the deadlines that its period can concern.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.models import ACTIVE_STATES, Booking, BookingState, SeatState, Share
from reva.bookings.notifications import notify_players
from reva.bookings.reminders.notifications import (
    GAME_STARTING,
    PAYMENT_DUE,
    UNCONFIRMED_GAME_STARTING,
    notify_debtor,
)
from reva.notifications.models import ReminderCursor
from reva.runtime import Runtime
from reva.users.models import User

CURSOR_NAME = "bookings"
PAYMENT_REMINDER_OFFSETS = (timedelta(hours=12), timedelta(hours=2))
# Covers transactions that committed during the previous run. Deduplication keys prevent repeats.
PERIOD_OVERLAP = timedelta(seconds=10)


@dataclass(frozen=True)
class ReminderPeriod:
    # None on the first run.
    previous_run_at: datetime | None
    now: datetime

    def get_deadline_range(self, offset: timedelta) -> tuple[datetime, datetime]:
        """Return the range (start, end] of future deadlines whose reminder at `offset` is due."""
        if self.previous_run_at is None:
            return self.now, self.now + offset
        return max(self.previous_run_at - PERIOD_OVERLAP + offset, self.now), self.now + offset


async def send_due_reminders(runtime: Runtime) -> None:
    async with runtime.database.begin_transaction() as session:
        cursor = await claim_cursor(session)
        if cursor is None:
            return
        period = ReminderPeriod(cursor.previous_run_at, runtime.get_time())
        for offset, next_offset in pairwise([*PAYMENT_REMINDER_OFFSETS, timedelta()]):
            await send_payment_reminders(session, period, offset, next_offset)
        for offset_min in await session.scalars(select(User.game_reminder_min).distinct()):
            if offset_min is not None:
                await send_game_reminders(session, period, offset_min)
        cursor.previous_run_at = period.now


async def claim_cursor(session: AsyncSession) -> ReminderCursor | None:
    """Return None while another process holds the cursor."""
    await session.execute(insert(ReminderCursor).values(name=CURSOR_NAME).on_conflict_do_nothing())
    return await session.get(ReminderCursor, CURSOR_NAME, with_for_update={"skip_locked": True})


async def send_payment_reminders(
    session: AsyncSession, period: ReminderPeriod, offset: timedelta, next_offset: timedelta
) -> None:
    range_start, range_end = period.get_deadline_range(offset)
    rows = await session.execute(
        select(Booking, Share)
        .join(Booking.shares)
        .join(User, User.id == Share.user_id)
        .where(
            Booking.state == BookingState.PENDING,
            # If an outage delayed this reminder until the next is due, only the next is sent.
            Booking.hold_until > max(range_start, period.now + next_offset),
            Booking.hold_until <= range_end,
            Booking.hold_started_at <= Booking.hold_until - offset,
            Share.due_agorot > 0,
            # A claimed seat has its own, much earlier deadline.
            Share.claim_expires_at.is_(None),
            User.payment_reminders,
        )
    )
    for booking, share in rows:
        key = f"payment-reminder:{booking.id}:{booking.hold_until.isoformat()}:{offset}"
        await notify_debtor(session, booking, share, PAYMENT_DUE, period.now, deduplication_key=key)


async def send_game_reminders(
    session: AsyncSession, period: ReminderPeriod, offset_min: int
) -> None:
    offset = timedelta(minutes=offset_min)
    range_start, range_end = period.get_deadline_range(offset)
    rows = await session.execute(
        select(Booking, func.array_agg(User.id))
        .join(Booking.shares)
        .join(User, User.id == Share.user_id)
        .where(
            Booking.state.in_(ACTIVE_STATES),
            # The expiry job may not have run yet.
            (Booking.state == BookingState.CONFIRMED) | (Booking.hold_until > period.now),
            Booking.start > range_start,
            Booking.start <= range_end,
            Booking.created_at <= Booking.start - offset,
            Share.seat_index.is_not(None),
            Share.seat_state == SeatState.ACCEPTED,
            User.game_reminder_min == offset_min,
        )
        .group_by(Booking.id)
    )
    for booking, user_ids in rows:
        is_confirmed = booking.state == BookingState.CONFIRMED
        await notify_players(
            session,
            booking,
            user_ids,
            GAME_STARTING if is_confirmed else UNCONFIRMED_GAME_STARTING,
            period.now,
            deduplication_key=f"game-reminder:{booking.id}",
        )

"""The Remind button: one player asks another to pay."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.lifecycle import lock_booking, require_not_closed
from reva.bookings.models import Booking, BookingState, Share
from reva.bookings.reminders.errors import RemindersDisabledError
from reva.bookings.reminders.notifications import (
    PAYMENT_REQUESTED,
    REPAYMENT_REQUESTED,
    notify_debtor,
)
from reva.core.errors import InvalidFieldsError, NotFoundError
from reva.core.rate_limits import RateLimit, enforce_rate_limit
from reva.payments.errors import NothingDueError
from reva.users.models import User
from reva.users.players import is_blocked

REMINDERS_PER_SHARE = RateLimit("reminders_per_share", 1, timedelta(hours=1))
REMINDERS_PER_SENDER = RateLimit("reminders_per_sender", 20, timedelta(days=1))


async def send_payment_reminder(
    session: AsyncSession, booking_id: UUID, sender_id: UUID, recipient_id: UUID, now: datetime
) -> None:
    if recipient_id == sender_id:
        raise InvalidFieldsError({"userId": "must not be the caller's id"})
    booking = await lock_booking(session, booking_id, now)
    if booking.find_seat(sender_id) is None:
        raise NotFoundError(f"Booking {booking_id} does not exist")
    require_not_closed(booking)
    share = get_due_share(booking, recipient_id)
    recipient = await session.get_one(User, recipient_id)
    # One error for both conditions, so that a sender cannot detect a block.
    if not recipient.payment_reminders or await is_blocked(session, sender_id, recipient_id):
        raise RemindersDisabledError
    await enforce_rate_limit(session, REMINDERS_PER_SHARE, str(share.id), now)
    await enforce_rate_limit(session, REMINDERS_PER_SENDER, str(sender_id), now)
    sender = await session.get_one(User, sender_id)
    template = PAYMENT_REQUESTED if booking.state == BookingState.PENDING else REPAYMENT_REQUESTED
    await notify_debtor(session, booking, share, template, now, actor_name=sender.display_name)


def get_due_share(booking: Booking, user_id: UUID) -> Share:
    share = booking.find_seat(user_id)
    # Until an invitation by phone is accepted, nobody may learn whose number it is.
    if share is None or share.invited_phone:
        raise NotFoundError(f"User {user_id} has no seat in booking {booking.id}")
    if share.due_agorot == 0:
        raise NothingDueError
    return share

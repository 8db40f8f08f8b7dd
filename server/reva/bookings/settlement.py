"""Bring a locked booking's shares, refunds and state in line with its seats and the ledger."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from reva.availability.reservations import release_court, set_reservation_confirmed
from reva.bookings.events import publish_booking_update
from reva.bookings.models import Booking, BookingState, Share, ShareState
from reva.bookings.notifications import CONFIRMED, notify_players
from reva.bookings.rules import (
    Settlement,
    compute_renewed_hold_deadline,
    compute_settlement,
    is_in_final_period,
)
from reva.clubs.rules import compute_refund
from reva.payments.ledger import Ledger, load_ledger
from reva.payments.models import RefundReason


async def load_booking_ledger(session: AsyncSession, booking: Booking) -> Ledger:
    return await load_ledger(session, [share.id for share in booking.shares])


def compute_seat_settlement(booking: Booking, seats: Sequence[Share], ledger: Ledger) -> Settlement:
    """`seats` are the booking's own, or those that a change would give it."""
    return compute_settlement(
        booking.price_agorot,
        [ledger.get_net_payment(share.id) for share in seats],
        is_guaranteed=booking.is_guaranteed,
    )


def get_pending_deadline(booking: Booking, now: datetime) -> datetime:
    """Return the deadline that applies if the booking is not fully paid at `now`."""
    if booking.state == BookingState.PENDING:
        return booking.hold_until
    return compute_renewed_hold_deadline(now, booking.start)


async def settle_booking(
    session: AsyncSession, booking: Booking, refund_reason: RefundReason, now: datetime
) -> None:
    """Call this after every change to the booking's seats or payments."""
    ledger = await load_booking_ledger(session, booking)
    for share in booking.shares:
        if share.seat_index is None and share.state in (ShareState.UNPAID, ShareState.PAID):
            close_share(share, ledger, 100, refund_reason, now)
    settlement = compute_seat_settlement(booking, booking.seats, ledger)
    for share, refund_agorot in zip(booking.seats, settlement.refunds, strict=True):
        ledger.refund_amount(share.id, refund_agorot, refund_reason, now)
        share.paid_agorot = ledger.get_net_payment(share.id)
    assign_share_amounts(booking, settlement)
    if settlement.is_fully_paid and booking.state == BookingState.PENDING:
        await confirm_booking(session, booking, now)
    elif not settlement.is_fully_paid and booking.state == BookingState.CONFIRMED:
        await renew_hold(session, booking, now)
    await publish_booking_update(session, booking)


def assign_share_amounts(booking: Booking, settlement: Settlement) -> None:
    for seat_index, share in enumerate(booking.seats):
        share.seat_index = seat_index
        share.amount_agorot = settlement.share_amounts[seat_index]
        share.due_agorot = settlement.due_amounts[seat_index]
        is_paid = settlement.is_fully_paid or share.due_agorot == 0
        share.state = ShareState.PAID if is_paid else ShareState.UNPAID


async def confirm_booking(session: AsyncSession, booking: Booking, now: datetime) -> None:
    booking.state = BookingState.CONFIRMED
    booking.was_confirmed = True
    booking.is_guaranteed |= is_in_final_period(now, booking.start)
    await notify_players(session, booking, booking.player_ids, CONFIRMED, now)
    await set_reservation_confirmed(session, booking, is_confirmed=True)


async def renew_hold(session: AsyncSession, booking: Booking, now: datetime) -> None:
    booking.hold_until = get_pending_deadline(booking, now)
    booking.state = BookingState.PENDING
    booking.hold_started_at = now
    await set_reservation_confirmed(session, booking, is_confirmed=False)


async def close_booking(
    session: AsyncSession,
    booking: Booking,
    reason: RefundReason,
    now: datetime,
    refund_percent: int = 100,
) -> None:
    """Expire or cancel the booking, refund its players and free the court."""
    has_expired = reason == RefundReason.HOLD_EXPIRED
    booking.state = BookingState.EXPIRED if has_expired else BookingState.CANCELLED
    booking.is_cancelled_by_club = reason == RefundReason.CANCELLED_BY_CLUB
    ledger = await load_booking_ledger(session, booking)
    for share in booking.seats:
        close_share(share, ledger, refund_percent, reason, now)
    await release_court(session, booking)
    await publish_booking_update(session, booking)


def close_share(
    share: Share, ledger: Ledger, refund_percent: int, reason: RefundReason, now: datetime
) -> None:
    net_agorot = ledger.get_net_payment(share.id)
    refund_agorot = compute_refund(net_agorot, refund_percent)
    ledger.refund_amount(share.id, refund_agorot, reason, now)
    share.paid_agorot = net_agorot - refund_agorot
    share.due_agorot = 0
    share.claim_expires_at = None
    if refund_agorot > 0:
        share.state = ShareState.REFUNDED
    else:
        share.state = ShareState.PAID if net_agorot > 0 else ShareState.WAIVED

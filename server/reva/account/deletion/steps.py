"""Decide how a user exits each upcoming booking and registration. Nothing here writes."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from reva.account.deletion.schemas import DeletionAction, DeletionItem
from reva.activities.cancellation import cancel_registration_by_player, quote_cancellation
from reva.activities.models import Activity, Registration, RegistrationState
from reva.activities.rules import is_registration_open
from reva.bookings.changes.errors import TooLateToLeaveError
from reva.bookings.changes.schemas import CancelChange, Change, LeaveChange
from reva.bookings.changes.service import apply_change, quote_change
from reva.bookings.invitations import decline_invitation
from reva.bookings.models import ACTIVE_STATES, Booking, BookingState, SeatState, Share
from reva.bookings.queries import IS_CURRENT_SEAT
from reva.clubs.models import Club


@dataclass(frozen=True)
class DeletionStep:
    item: DeletionItem
    club_id: UUID
    # None if the seat is kept. The caller locks the booking or the activity first.
    apply_exit: Callable[[], Awaitable[None]] | None = None


async def list_upcoming_bookings(
    session: AsyncSession, user_id: UUID, now: datetime
) -> Sequence[Booking]:
    bookings = await session.scalars(
        select(Booking)
        .join(Share)
        .where(Share.user_id == user_id, IS_CURRENT_SEAT)
        .where(Booking.state.in_(ACTIVE_STATES), Booking.start > now)
        .order_by(Booking.id)
        .options(selectinload(Booking.shares))
    )
    return bookings.all()


async def list_upcoming_registrations(
    session: AsyncSession, user_id: UUID, now: datetime
) -> Sequence[Registration]:
    registrations = await session.scalars(
        select(Registration)
        .join(Activity)
        .where(Registration.user_id == user_id, Activity.start > now)
        .where((Registration.state == RegistrationState.PAID) | (Registration.hold_until > now))
    )
    return registrations.all()


def find_valid_seat(booking: Booking, user_id: UUID, now: datetime) -> Share | None:
    """Return the user's seat, unless a deadline has ended it, even one that no job has applied."""
    share = booking.find_seat(user_id)
    if share is None or (share.claim_expires_at and share.claim_expires_at <= now):
        return None
    is_held = booking.state == BookingState.PENDING and booking.hold_until > now
    return share if is_held or booking.state == BookingState.CONFIRMED else None


async def plan_booking_exit(
    session: AsyncSession, booking: Booking, user_id: UUID, now: datetime
) -> DeletionStep | None:
    share = find_valid_seat(booking, user_id, now)
    if share is None:
        return None
    club = await session.get_one(Club, booking.club_id)
    item = DeletionItem(
        id=booking.id,
        action=DeletionAction.KEEP_SEAT,
        title=club.name,
        title_he=club.name_he,
        start=booking.start,
        paid_agorot=share.paid_agorot,
    )
    if share.seat_state == SeatState.INVITED and share.invitation_token:
        item.action = DeletionAction.DECLINE_INVITATION
        item.refund_agorot = share.paid_agorot
        apply_exit = partial(decline_invitation, session, share.invitation_token, user_id, now)
        return DeletionStep(item, club.id, apply_exit)

    is_organiser = booking.organiser_id == user_id
    change: Change = CancelChange(type="cancel") if is_organiser else LeaveChange(type="leave")
    try:
        quote = await quote_change(session, booking, user_id, change, now)
    except TooLateToLeaveError:
        return DeletionStep(item, club.id)
    [own_line] = (line for line in quote.lines if line.share_id == share.id)
    item.action = DeletionAction.CANCEL_BOOKING if is_organiser else DeletionAction.LEAVE_BOOKING
    item.refund_agorot = own_line.refund_agorot
    if is_organiser:
        other_lines = [line for line in quote.lines if line is not own_line]
        item.others_paid_agorot = sum(line.paid_agorot for line in other_lines)
        item.others_refund_agorot = sum(line.refund_agorot for line in other_lines)
        item.full_refund_at = booking.hold_until if quote.expiry_refund_agorot else None
    apply_exit = partial(apply_change, session, booking, user_id, change, quote.quote_id, now)
    return DeletionStep(item, club.id, apply_exit)


async def plan_registration_exit(
    session: AsyncSession, registration: Registration, now: datetime
) -> DeletionStep:
    activity = await session.get_one(Activity, registration.activity_id)
    item = DeletionItem(
        id=registration.id,
        action=DeletionAction.KEEP_SEAT,
        title=activity.title,
        title_he=activity.title_he,
        start=activity.start,
        paid_agorot=registration.fee_agorot if registration.state == RegistrationState.PAID else 0,
    )
    if not is_registration_open(activity, now):
        return DeletionStep(item, registration.club_id)
    quote = await quote_cancellation(session, registration, now)
    item.action = DeletionAction.CANCEL_REGISTRATION
    item.paid_agorot = quote.paid_agorot
    item.refund_agorot = quote.refund_agorot
    apply_exit = partial(
        cancel_registration_by_player, session, registration.id, quote.refund_agorot, now
    )
    return DeletionStep(item, registration.club_id, apply_exit)


async def plan_steps(
    session: AsyncSession, user_id: UUID, bookings: Sequence[Booking], now: datetime
) -> list[DeletionStep]:
    steps = [await plan_booking_exit(session, booking, user_id, now) for booking in bookings]
    for registration in await list_upcoming_registrations(session, user_id, now):
        steps.append(await plan_registration_exit(session, registration, now))
    return [step for step in steps if step]

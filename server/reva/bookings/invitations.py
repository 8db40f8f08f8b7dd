"""An invitation token names one reserved seat, or a booking and so any of its open seats."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from reva.bookings.errors import GameFullError, InvitationAcceptedError
from reva.bookings.lifecycle import lock_booking, require_changeable
from reva.bookings.models import ACTIVE_STATES, Booking, SeatState, Share, ShareState
from reva.bookings.notifications import DECLINED, notify_invitees, notify_players
from reva.bookings.queries import IS_CURRENT_SEAT, read_booking
from reva.bookings.schemas import Invitation, InvitationStatus
from reva.bookings.seats import occupy_seat, reopen_seat
from reva.bookings.settlement import settle_booking
from reva.core.errors import NotFoundError
from reva.core.settings import Settings
from reva.payments.models import RefundReason
from reva.users.models import User, UserState
from reva.users.players import build_block_condition, is_blocked
from reva.users.service import lock_user, require_complete_profile

INVITATION_TOKEN_PATTERN = r"^[A-Za-z0-9_-]{1,64}$"
INVITATION_NOT_FOUND = "The invitation does not exist or was withdrawn"


def is_awaiting_repayment(seat: Share | None) -> bool:
    """Such a seat's invitation outlives the start, since its player must accept it to pay."""
    if seat is None or seat.seat_state != SeatState.INVITED:
        return False
    return seat.state == ShareState.PAID and seat.due_agorot > 0


def is_upcoming(booking: Booking, now: datetime) -> bool:
    return booking.state in ACTIVE_STATES and now < booking.start


async def find_invited_booking_id(session: AsyncSession, token: str) -> UUID | None:
    booking_id: UUID | None = await session.scalar(
        union_all(
            select(Booking.id).where(Booking.invitation_token == token),
            select(Share.booking_id).where(Share.invitation_token == token, IS_CURRENT_SEAT),
        )
    )
    return booking_id


async def get_invited_booking_id(session: AsyncSession, token: str) -> UUID:
    booking_id = await find_invited_booking_id(session, token)
    if booking_id is None:
        raise NotFoundError(INVITATION_NOT_FOUND)
    return booking_id


async def find_offered_seat(
    session: AsyncSession, booking: Booking, token: str, user_id: UUID
) -> Share | None:
    """Return the user's own seat, or the seat that the token offers. None means none is open."""
    if own_seat := booking.find_seat(user_id):
        return own_seat
    organiser = await session.get_one(User, booking.organiser_id)
    if organiser.state == UserState.SUSPENDED or await is_blocked(session, user_id, organiser.id):
        raise NotFoundError(INVITATION_NOT_FOUND)
    if token == booking.invitation_token:
        return booking.find_open_seat()
    for share in booking.seats:
        # The link of an invitation by phone works for any account, which may have no phone.
        if share.invitation_token == token and share.invited_phone:
            return share
    raise NotFoundError(INVITATION_NOT_FOUND)


async def get_invitation(
    session: AsyncSession, settings: Settings, token: str, user_id: UUID, now: datetime
) -> Invitation:
    booking_id = await get_invited_booking_id(session, token)
    booking = await session.get_one(Booking, booking_id, options=[selectinload(Booking.shares)])
    seat = await find_offered_seat(session, booking, token, user_id)
    if seat and seat.seat_state == SeatState.ACCEPTED:
        status = InvitationStatus.ACCEPTED
    elif not (is_upcoming(booking, now) or is_awaiting_repayment(seat)):
        status = InvitationStatus.CLOSED
    else:
        status = InvitationStatus.AVAILABLE if seat else InvitationStatus.FULL
    return Invitation(
        status=status,
        booking=await read_booking(session, settings, user_id, booking_id),
        share_id=seat.id if seat else None,
    )


async def accept_invitation(
    session: AsyncSession, token: str, user_id: UUID, now: datetime
) -> UUID:
    require_complete_profile(await lock_user(session, user_id))
    booking = await lock_booking(session, await get_invited_booking_id(session, token), now)
    seat = await find_offered_seat(session, booking, token, user_id)
    if not is_awaiting_repayment(seat):
        require_changeable(booking, now)
    if seat is None:
        raise GameFullError
    if seat.user_id not in (None, user_id):
        # The invited number belongs to another account, whose payments refer to that share.
        seat = reopen_seat(booking, seat)
    occupy_seat(seat, user_id)
    await settle_booking(session, booking, RefundReason.NOT_OWED, now)
    return booking.id


async def decline_invitation(
    session: AsyncSession, token: str, user_id: UUID, now: datetime
) -> None:
    booking = await lock_booking(session, await get_invited_booking_id(session, token), now)
    seat = await find_offered_seat(session, booking, token, user_id)
    require_changeable(booking, now)
    if seat is None or seat.seat_state == SeatState.OPEN:
        return
    if seat.seat_state == SeatState.ACCEPTED:
        raise InvitationAcceptedError
    user = await session.get_one(User, user_id)
    invitee_name = seat.label or user.display_name
    await notify_players(
        session, booking, [booking.organiser_id], DECLINED, now, actor_name=invitee_name
    )
    reopen_seat(booking, seat)
    await settle_booking(session, booking, RefundReason.PLAYER_LEFT, now)


async def claim_phone_invitations(session: AsyncSession, user: User, now: datetime) -> None:
    """Attach the invitations that wait for the phone number which `user` has just verified."""
    waiting_shares = await session.scalars(
        select(Share)
        .join(Booking)
        .where(
            Share.invited_phone == user.phone,
            Share.seat_state == SeatState.INVITED,
            Share.user_id.is_(None),
            Booking.state.in_(ACTIVE_STATES),
            ~build_block_condition(user.id, Booking.organiser_id),
        )
        .order_by(Booking.id)
    )
    for share in waiting_shares.all():
        booking = await lock_booking(session, share.booking_id, now)
        is_waiting = share in booking.seats and share.user_id is None
        if is_waiting and booking.state in ACTIVE_STATES and user.id not in booking.player_ids:
            share.user_id = user.id
            await notify_invitees(session, booking, [share], now)

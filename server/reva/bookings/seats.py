"""Changes to who sits where. The caller holds the booking's lock, and settles it afterwards."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.errors import AlreadyInBookingError, PlayerUnavailableError
from reva.bookings.models import Booking, SeatState, Share, ShareState
from reva.bookings.schemas import Invitee, UserInvitee
from reva.users.models import User, UserState
from reva.users.phones import normalize_phone
from reva.users.players import build_block_condition


@dataclass(frozen=True)
class ResolvedInvitee:
    user_id: UUID | None
    phone: str | None = None
    label: str | None = None


def generate_invitation_token() -> str:
    return secrets.token_hex(16)


def add_open_seat(booking: Booking, seat_index: int | None) -> Share:
    share = Share(
        id=uuid4(),
        seat_index=seat_index,
        seat_state=SeatState.OPEN,
        state=ShareState.UNPAID,
        amount_agorot=0,
        paid_agorot=0,
        due_agorot=0,
    )
    booking.shares.append(share)
    return share


def reopen_seat(booking: Booking, share: Share) -> Share:
    """End the occupancy `share`, and return the open share that succeeds it."""
    open_share = add_open_seat(booking, share.seat_index)
    share.seat_index = None
    return open_share


def reserve_seat(share: Share, invitee: ResolvedInvitee) -> None:
    share.seat_state = SeatState.INVITED
    share.user_id = invitee.user_id
    share.invited_phone = invitee.phone
    share.label = invitee.label
    share.invitation_token = generate_invitation_token()


def occupy_seat(share: Share, user_id: UUID) -> None:
    share.seat_state = SeatState.ACCEPTED
    share.user_id = user_id
    share.invited_phone = None
    share.label = None


async def resolve_invitees(
    session: AsyncSession, booking: Booking, invitees: Sequence[Invitee]
) -> list[ResolvedInvitee]:
    """Find each invitee's account, and refuse anyone who would then hold two seats."""
    user_ids = booking.player_ids
    phones = {share.invited_phone for share in booking.seats if share.invited_phone}
    resolved_invitees = []
    for index, invitee in enumerate(invitees):
        resolved = await resolve_invitee(session, booking, invitee, f"invitees.{index}.phone")
        if resolved.user_id in user_ids or resolved.phone in phones:
            raise AlreadyInBookingError
        if resolved.user_id:
            user_ids.add(resolved.user_id)
        if resolved.phone:
            phones.add(resolved.phone)
        resolved_invitees.append(resolved)
    return resolved_invitees


async def resolve_invitee(
    session: AsyncSession, booking: Booking, invitee: Invitee, phone_field_name: str
) -> ResolvedInvitee:
    select_invitable_id = select(User.id).where(
        User.state == UserState.ACTIVE, ~build_block_condition(booking.organiser_id, User.id)
    )
    if isinstance(invitee, UserInvitee):
        if await session.scalar(select_invitable_id.where(User.id == invitee.user_id)) is None:
            raise PlayerUnavailableError
        return ResolvedInvitee(invitee.user_id)
    # A blocked number is treated as one without an account, which discloses nothing.
    phone = normalize_phone(invitee.phone, phone_field_name)
    user_id = await session.scalar(select_invitable_id.where(User.phone == phone))
    return ResolvedInvitee(user_id, phone, invitee.label)

"""Changes to who sits where. The caller holds the booking's lock, and settles it afterwards."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.errors import AlreadyInBookingError, PlayerUnavailableError
from reva.bookings.models import Booking, SeatState, Share, ShareState
from reva.bookings.schemas import Invitee, UserInvitee
from reva.users.models import User, UserState
from reva.users.phones import normalize_phone
from reva.users.players import build_block_condition

SELECT_INVITABLE_IDS = select(User.id).where(
    User.state == UserState.ACTIVE, ~build_block_condition(bindparam("organiser_id"), User.id)
)
SELECT_INVITEE_BY_ID = SELECT_INVITABLE_IDS.where(User.id == bindparam("id"))
SELECT_INVITEE_BY_PHONE = SELECT_INVITABLE_IDS.where(User.phone == bindparam("phone"))


@dataclass(frozen=True)
class ResolvedInvitee:
    user_id: UUID | None
    phone: str | None = None
    label: str | None = None


def generate_invitation_token() -> str:
    return secrets.token_hex(16)


def build_open_share() -> Share:
    return Share(
        id=uuid4(),
        seat_state=SeatState.OPEN,
        state=ShareState.UNPAID,
        amount_agorot=0,
        paid_agorot=0,
        due_agorot=0,
    )


def add_open_seat(booking: Booking, seat_index: int | None) -> Share:
    share = build_open_share()
    share.seat_index = seat_index
    booking.shares.append(share)
    return share


def assign_seats(booking: Booking, seats: Sequence[Share]) -> None:
    """Make `seats` the booking's seats, in that order. Every other occupancy ends."""
    for share in booking.seats:
        share.seat_index = None
    for seat_index, share in enumerate(seats):
        share.seat_index = seat_index
        if share not in booking.shares:
            booking.shares.append(share)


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


async def reserve_invited_seats(
    session: AsyncSession, booking: Booking, invitees: Sequence[Invitee]
) -> list[Share]:
    """Reserve the seats that follow the organiser's in a new booking, and return them."""
    shares = booking.seats[1 : 1 + len(invitees)]
    for index, invitee in enumerate(invitees):
        field_name = f"invitees.{index}.phone"
        reserve_seat(shares[index], await resolve_invitee(session, booking, invitee, field_name))
    return shares


def require_distinct_accounts(seats: Sequence[Share]) -> None:
    """Call this after the rate limits: its refusal confirms a guess of a player's phone number."""
    require_distinct_occupants([share.user_id or share.invited_phone for share in seats])


def require_distinct_occupants(identifiers: Sequence[UUID | str | None]) -> None:
    """Each identifier is a user id or a phone number. None stands for no known occupant."""
    known_identifiers = [identifier for identifier in identifiers if identifier]
    if len(set(known_identifiers)) < len(known_identifiers):
        raise AlreadyInBookingError


async def resolve_invitee(
    session: AsyncSession, booking: Booking, invitee: Invitee, phone_field_name: str
) -> ResolvedInvitee:
    parameters = {"organiser_id": booking.organiser_id}
    if isinstance(invitee, UserInvitee):
        if not await session.scalar(SELECT_INVITEE_BY_ID, {**parameters, "id": invitee.user_id}):
            raise PlayerUnavailableError
        return ResolvedInvitee(invitee.user_id)
    # A blocked number is treated as one without an account, which discloses nothing.
    phone = normalize_phone(invitee.phone, phone_field_name)
    user_id = await session.scalar(SELECT_INVITEE_BY_PHONE, {**parameters, "phone": phone})
    return ResolvedInvitee(user_id, phone, invitee.label)

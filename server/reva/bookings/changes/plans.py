"""Decide whether a change is allowed, and which seats it leaves. Nothing here writes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.changes.errors import (
    OrganiserNotRemovableError,
    SeatChangedError,
    TooLateToLeaveError,
    TooLateToRemoveError,
    TooManyPlayersError,
)
from reva.bookings.changes.schemas import (
    AddPlayersChange,
    CancelChange,
    Change,
    LeaveChange,
    RemovePlayerChange,
    ReplacePlayerChange,
    SetVisibilityChange,
)
from reva.bookings.errors import NotOrganiserError
from reva.bookings.lifecycle import require_changeable
from reva.bookings.models import Booking, SeatState, Share
from reva.bookings.rules import MAX_SEATS, is_in_final_period, is_leaving_allowed
from reva.bookings.schemas import Invitee
from reva.bookings.seats import (
    build_open_share,
    require_distinct_occupants,
    reserve_seat,
    resolve_invitee,
)
from reva.clubs.rules import get_refund_percent, parse_tiers
from reva.core.errors import NotFoundError
from reva.payments.models import RefundReason


@dataclass(frozen=True)
class ChangePlan:
    # In seat order, and empty for a cancellation. New shares are not yet in the session.
    seats: list[Share]
    refund_reason: RefundReason
    # Applies to the shares that lose their seat.
    refund_percent: int = 100

    @property
    def is_cancellation(self) -> bool:
        return not self.seats

    def list_new_shares(self, booking: Booking) -> list[Share]:
        return [share for share in self.seats if share not in booking.shares]


async def plan_change(
    session: AsyncSession, booking: Booking, actor_id: UUID, change: Change, now: datetime
) -> ChangePlan:
    own_share = booking.find_seat(actor_id)
    if own_share is None:
        raise NotFoundError(f"Booking {booking.id} does not exist")
    if actor_id != booking.organiser_id and not isinstance(change, LeaveChange):
        raise NotOrganiserError
    require_changeable(booking, now)
    match change:
        case AddPlayersChange():
            plan = await plan_addition(session, booking, change.invitees)
        case RemovePlayerChange():
            plan = plan_removal(booking, change.share_id, now)
        case ReplacePlayerChange():
            plan = await plan_replacement(session, booking, change, now)
        case SetVisibilityChange():
            plan = ChangePlan(booking.seats, RefundReason.NOT_OWED)
        case LeaveChange():
            plan = plan_departure(booking, own_share, now)
        case CancelChange():
            plan = plan_cancellation(booking, now)
    # A phone invitee counts by number. Comparing accounts would let a quote tell whose it is.
    require_distinct_occupants([share.invited_phone or share.user_id for share in plan.seats])
    return plan


async def plan_addition(
    session: AsyncSession, booking: Booking, invitees: Sequence[Invitee]
) -> ChangePlan:
    seats = booking.seats
    for index, invitee in enumerate(invitees):
        share = await build_invited_share(session, booking, invitee, f"change.invitees.{index}")
        open_share = next((seat for seat in seats if seat.seat_state == SeatState.OPEN), None)
        seats = replace_share(seats, open_share, share) if open_share else [*seats, share]
    if len(seats) > MAX_SEATS:
        raise TooManyPlayersError
    return ChangePlan(seats, RefundReason.PLAYERS_ADDED)


def plan_removal(booking: Booking, share_id: UUID, now: datetime) -> ChangePlan:
    removed_share = get_removable_share(booking, share_id, now)
    seats = [share for share in booking.seats if share is not removed_share]
    return ChangePlan(seats, RefundReason.PLAYER_REMOVED)


async def plan_replacement(
    session: AsyncSession, booking: Booking, change: ReplacePlayerChange, now: datetime
) -> ChangePlan:
    old_share = get_removable_share(booking, change.share_id, now)
    if change.invitee:
        new_share = await build_invited_share(session, booking, change.invitee, "change.invitee")
    else:
        new_share = build_open_share()
    seats = replace_share(booking.seats, old_share, new_share)
    return ChangePlan(seats, RefundReason.PLAYER_REMOVED)


def plan_departure(booking: Booking, own_share: Share, now: datetime) -> ChangePlan:
    if own_share.user_id == booking.organiser_id:
        raise OrganiserNotRemovableError
    if not is_leaving_allowed(now, booking.start, was_confirmed=booking.was_confirmed):
        raise TooLateToLeaveError
    seats = replace_share(booking.seats, own_share, build_open_share())
    return ChangePlan(seats, RefundReason.PLAYER_LEFT)


def plan_cancellation(booking: Booking, now: datetime) -> ChangePlan:
    tiers = parse_tiers(booking.cancellation_tiers)
    return ChangePlan([], RefundReason.CANCELLED, get_refund_percent(tiers, booking.start - now))


def get_removable_share(booking: Booking, share_id: UUID, now: datetime) -> Share:
    share = next((share for share in booking.shares if share.id == share_id), None)
    if share is None:
        raise NotFoundError(f"Share {share_id} does not exist")
    if share.seat_index is None:
        raise SeatChangedError
    if share.user_id == booking.organiser_id:
        raise OrganiserNotRemovableError
    if is_in_final_period(now, booking.start):
        raise TooLateToRemoveError
    return share


async def build_invited_share(
    session: AsyncSession, booking: Booking, invitee: Invitee, field_name: str
) -> Share:
    share = build_open_share()
    reserve_seat(share, await resolve_invitee(session, booking, invitee, f"{field_name}.phone"))
    return share


def replace_share(seats: Sequence[Share], old_share: Share, new_share: Share) -> list[Share]:
    return [new_share if share is old_share else share for share in seats]

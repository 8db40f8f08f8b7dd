from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.availability.errors import SlotStartedError, SlotTakenError
from reva.availability.reservations import reserve_court
from reva.availability.schemas import Slot as SlotSchema
from reva.availability.schemas import SlotState
from reva.availability.slots import IS_ACTIVE_SLOT_COURT, SLOT_JSON
from reva.bookings.errors import PriceChangedError, TooManyUnpaidHoldsError
from reva.bookings.events import publish_game_update
from reva.bookings.models import Booking, BookingState, Share, Visibility
from reva.bookings.notifications import notify_invitees
from reva.bookings.rate_limits import BOOKINGS_PER_ORGANISER, list_invitation_limits
from reva.bookings.rules import (
    MAX_UNPAID_HOLDS,
    compute_hold_deadline,
    compute_settlement,
    split_price,
)
from reva.bookings.schemas import BookingRequest, SlotQuote
from reva.bookings.seats import (
    add_open_seat,
    generate_invitation_token,
    occupy_seat,
    require_distinct_accounts,
    reserve_invited_seats,
)
from reva.bookings.settlement import assign_share_amounts, confirm_booking
from reva.clubs.models import Club, Court, Slot
from reva.clubs.rules import FREE_CANCELLATION_NOTICE, TIERS_ADAPTER
from reva.clubs.service import CLUB_SUMMARY_JSON, COURT_JSON
from reva.core.errors import NotFoundError
from reva.core.rate_limits import enforce_rate_limits
from reva.users.levels import convert_to_tenths
from reva.users.service import lock_user, require_complete_profile

SELECT_SLOT_TERMS = (
    select(SLOT_JSON, CLUB_SUMMARY_JSON, COURT_JSON, Club.cancellation_tiers)
    .join_from(Slot, Court, IS_ACTIVE_SLOT_COURT)
    .join(Club)
    .where(Slot.id == bindparam("slot_id"))
)
SELECT_REPEATED_BOOKING_ID = select(Booking.id).where(
    Booking.organiser_id == bindparam("organiser_id"), Booking.idempotency_key == bindparam("key")
)
COUNT_UNPAID_HOLDS = (
    select(func.count())
    .join_from(Booking, Share)
    .where(
        Booking.organiser_id == bindparam("organiser_id"),
        Booking.state == BookingState.PENDING,
        Share.seat_index == 0,
        Share.paid_agorot == 0,
    )
)
SELECT_ORGANISER_CHECKS: Select[UUID | None, int] = select(
    SELECT_REPEATED_BOOKING_ID.label("repeated_id"), COUNT_UNPAID_HOLDS.label("unpaid_hold_count")
)


async def quote_slot(
    session: AsyncSession, slot_id: UUID, player_count: int, now: datetime
) -> SlotQuote:
    row = (await session.execute(SELECT_SLOT_TERMS, {"slot_id": slot_id})).one_or_none()
    if row is None:
        raise NotFoundError(f"Slot {slot_id} does not exist")
    slot_document, club, court, cancellation_tiers = row
    slot = SlotSchema.model_validate(slot_document)
    if slot.start <= now:
        raise SlotStartedError
    if slot.state != SlotState.FREE:
        raise SlotTakenError
    return SlotQuote(
        slot=slot,
        club=club,
        court=court,
        hold_until=compute_hold_deadline(now, slot.start),
        free_cancellation_until=slot.start - FREE_CANCELLATION_NOTICE,
        cancellation_tiers=cancellation_tiers,
        share_amounts_agorot=split_price(slot.price_agorot, player_count),
    )


async def create_booking(
    session: AsyncSession,
    organiser_id: UUID,
    request: BookingRequest,
    idempotency_key: str | None,
    now: datetime,
) -> UUID:
    # This lock serialises the organiser's repeated requests and their count of unpaid holds.
    organiser = await lock_user(session, organiser_id)
    require_complete_profile(organiser)
    parameters = {"organiser_id": organiser_id, "key": idempotency_key}
    checks = await session.execute(SELECT_ORGANISER_CHECKS, parameters)
    repeated_id, unpaid_hold_count = checks.one()
    if repeated_id:
        return repeated_id
    quote = await quote_slot(session, request.slot_id, request.player_count, now)
    if quote.slot.price_agorot != request.expected_price_agorot:
        raise PriceChangedError
    if unpaid_hold_count >= MAX_UNPAID_HOLDS:
        raise TooManyUnpaidHoldsError

    booking = build_booking(organiser_id, request, quote, idempotency_key, now)
    invited_shares = await reserve_invited_seats(session, booking, request.invitees)
    invitation_limits = list_invitation_limits(organiser_id, invited_shares)
    await enforce_rate_limits(
        session, [(BOOKINGS_PER_ORGANISER, str(organiser_id)), *invitation_limits], now
    )
    require_distinct_accounts(booking.seats)
    settlement = compute_settlement(
        booking.price_agorot, [0] * request.player_count, is_guaranteed=False
    )
    assign_share_amounts(booking, settlement)
    await reserve_court(session, booking)
    session.add(booking)
    await notify_invitees(session, booking, invited_shares, now)
    if settlement.is_fully_paid:
        await confirm_booking(session, booking, now)
    if booking.visibility == Visibility.OPEN:
        await publish_game_update(session, booking)
    return booking.id


def build_booking(
    organiser_id: UUID,
    request: BookingRequest,
    quote: SlotQuote,
    idempotency_key: str | None,
    now: datetime,
) -> Booking:
    slot = quote.slot
    booking = Booking(
        id=uuid4(),
        organiser_id=organiser_id,
        idempotency_key=idempotency_key,
        invitation_token=generate_invitation_token(),
        created_at=now,
        slot_id=slot.id,
        club_id=slot.club_id,
        court_id=slot.court_id,
        start=slot.start,
        end=slot.start + timedelta(minutes=slot.duration_min),
        duration_min=slot.duration_min,
        price_agorot=slot.price_agorot,
        cancellation_tiers=TIERS_ADAPTER.dump_python(quote.cancellation_tiers),
        visibility=request.visibility,
        level_min_tenths=convert_to_tenths(request.level_min),
        level_max_tenths=convert_to_tenths(request.level_max),
        state=BookingState.PENDING,
        hold_until=quote.hold_until,
        hold_started_at=now,
        was_confirmed=False,
        is_guaranteed=False,
        shares=[],
    )
    seats = [add_open_seat(booking, seat_index) for seat_index in range(request.player_count)]
    occupy_seat(seats[0], organiser_id)
    return booking

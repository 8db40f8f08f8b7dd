"""Bookings as one viewer sees them. The bind parameter `viewer_id` decides what is disclosed."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Text, bindparam, case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from reva.availability.schemas import SlotState
from reva.bookings import schemas
from reva.bookings.models import Booking, BookingState, SeatState, Share, ShareState
from reva.clubs.models import Club, Court
from reva.clubs.rules import FREE_CANCELLATION_NOTICE
from reva.clubs.service import CLUB_SUMMARY_JSON, COURT_JSON
from reva.core.errors import NotFoundError
from reva.core.settings import Settings
from reva.core.sql_json import aggregate_json_array, build_json_object, format_json_instant
from reva.users.models import User
from reva.users.players import PLAYER_SUMMARY_JSON, VIEWER_ID

INVITATION_URL_PREFIX = bindparam("invitation_url_prefix", type_=Text())

IS_CURRENT_SEAT = Share.seat_index.is_not(None)
IS_VIEWER_SEAT = Share.user_id == VIEWER_ID
IS_VIEWER_ORGANISER = Booking.organiser_id == VIEWER_ID
IS_INVITED_SEAT = Share.seat_state == SeatState.INVITED
# Otherwise an invitation would look up a name by its phone number.
IS_PLAYER_DISCLOSED = Share.user_id.is_not(None) & (Share.invited_phone.is_(None) | IS_VIEWER_SEAT)

SHARE_JSON = build_json_object(
    id=Share.id,
    booking_id=Share.booking_id,
    user_id=case((IS_PLAYER_DISCLOSED, Share.user_id)),
    player=case(
        (
            IS_PLAYER_DISCLOSED,
            select(PLAYER_SUMMARY_JSON).where(User.id == Share.user_id).scalar_subquery(),
        )
    ),
    seat_state=Share.seat_state,
    state=Share.state,
    amount_agorot=Share.amount_agorot,
    paid_agorot=Share.paid_agorot,
    due_agorot=Share.due_agorot,
    is_covered=(Share.state == ShareState.PAID) & (Share.due_agorot > 0),
    claim_expires_at=format_json_instant(Share.claim_expires_at),
    label=case((IS_VIEWER_ORGANISER, Share.label)),
    invitation_url=case(
        (IS_VIEWER_ORGANISER & IS_INVITED_SEAT, INVITATION_URL_PREFIX + Share.invitation_token)
    ),
    invitation_token=case((IS_VIEWER_SEAT & IS_INVITED_SEAT, Share.invitation_token)),
    payment_id=case((IS_VIEWER_SEAT, Share.last_payment_id)),
)
SEATS = (
    select(
        aggregate_json_array(SHARE_JSON, Share.seat_index).label("shares"),
        func.count().label("seat_count"),
        func.sum(Share.paid_agorot).label("paid_agorot"),
    )
    .where(Share.booking_id == Booking.id, IS_CURRENT_SEAT)
    .correlate(Booking)
    .lateral("seats")
)
IS_PENDING = Booking.state == BookingState.PENDING
BOOKED_SLOT_JSON = build_json_object(
    id=Booking.slot_id,
    club_id=Booking.club_id,
    court_id=Booking.court_id,
    start=format_json_instant(Booking.start),
    duration_min=Booking.duration_min,
    price_agorot=Booking.price_agorot,
    state=case(
        (IS_PENDING, SlotState.HELD.value),
        (Booking.state == BookingState.CONFIRMED, SlotState.BOOKED.value),
        (Booking.state == BookingState.PLAYED, SlotState.BOOKED.value),
        else_=SlotState.FREE.value,
    ),
)
BOOKING_JSON = build_json_object(
    id=Booking.id,
    slot_id=Booking.slot_id,
    organiser_id=Booking.organiser_id,
    player_count=SEATS.c.seat_count,
    visibility=Booking.visibility,
    level_min=Booking.level_min_tenths / 10.0,
    level_max=Booking.level_max_tenths / 10.0,
    state=Booking.state,
    was_confirmed=Booking.was_confirmed,
    is_guaranteed=Booking.is_guaranteed,
    is_cancelled_by_club=Booking.is_cancelled_by_club,
    created_at=format_json_instant(Booking.created_at),
    hold_until=format_json_instant(Booking.hold_until),
    free_cancellation_until=format_json_instant(Booking.start - FREE_CANCELLATION_NOTICE),
    cancellation_tiers=Booking.cancellation_tiers,
    paid_agorot=SEATS.c.paid_agorot,
    remaining_agorot=case((IS_PENDING, Booking.price_agorot - SEATS.c.paid_agorot), else_=0),
    slot=BOOKED_SLOT_JSON,
    club=CLUB_SUMMARY_JSON,
    court=COURT_JSON,
    shares=SEATS.c.shares,
    invitation_url=case((IS_VIEWER_ORGANISER, INVITATION_URL_PREFIX + Booking.invitation_token)),
)
SELECT_BOOKINGS = (
    select(BOOKING_JSON)
    .join_from(Booking, Club, Club.id == Booking.club_id)
    .join(Court, Court.id == Booking.court_id)
    .join(SEATS, true())
)
SELECT_BOOKING = SELECT_BOOKINGS.where(Booking.id == bindparam("booking_id"))

SELECT_VIEWER_BOOKING_IDS = select(Share.booking_id).where(IS_VIEWER_SEAT, IS_CURRENT_SEAT)
SELECT_VIEWER_BOOKING_ID = SELECT_VIEWER_BOOKING_IDS.where(
    Share.booking_id == bindparam("booking_id")
)


def build_viewer_parameters(settings: Settings, viewer_id: UUID) -> dict[str, object]:
    """Return the values of the bind parameters in BOOKING_JSON."""
    return {"viewer_id": viewer_id, "invitation_url_prefix": f"{settings.public_url}/invite/"}


async def read_bookings(
    session: AsyncSession,
    settings: Settings,
    viewer_id: UUID,
    statement: Select[Any],
    **parameters: object,
) -> Sequence[schemas.Booking]:
    """Run a statement derived from SELECT_BOOKINGS."""
    documents = await session.scalars(
        statement, build_viewer_parameters(settings, viewer_id) | parameters
    )
    return [schemas.Booking.model_validate(document) for document in documents]


async def read_booking(
    session: AsyncSession, settings: Settings, viewer_id: UUID, booking_id: UUID
) -> schemas.Booking:
    """Return a booking that the caller has already authorised the viewer to see."""
    [booking] = await read_bookings(
        session, settings, viewer_id, SELECT_BOOKING, booking_id=booking_id
    )
    return booking


async def require_booking_access(session: AsyncSession, user_id: UUID, booking_id: UUID) -> None:
    parameters = {"viewer_id": user_id, "booking_id": booking_id}
    if await session.scalar(SELECT_VIEWER_BOOKING_ID, parameters) is None:
        raise NotFoundError(f"Booking {booking_id} does not exist")

from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import Range, insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.availability.errors import SlotTakenError
from reva.availability.models import CourtReservation
from reva.availability.schemas import SlotStateChange, SlotUpdatedEvent
from reva.availability.slots import MAX_SLOT_DURATION, SLOT_STATE
from reva.availability.versions import increment_availability_version
from reva.clubs.models import Slot
from reva.clubs.service import get_club_topic
from reva.live.events import publish_event

MAX_SLOTS_PER_EVENT = 100

INSERT_RESERVATION = (
    insert(CourtReservation)
    .on_conflict_do_nothing()
    .returning(CourtReservation.booking_id)
    .execution_options(dml_strategy="raw")
)
SELECT_OVERLAPPING_SLOTS = select(Slot.id, SLOT_STATE.label("state")).where(
    Slot.court_id == bindparam("court_id"),
    Slot.start > bindparam("earliest_start"),
    Slot.start < bindparam("range_end"),
    Slot.end > bindparam("range_start"),
)


class CourtBooking(Protocol):
    """The fields of a booking that its reservation needs."""

    id: UUID
    club_id: UUID
    court_id: UUID
    start: datetime
    end: datetime
    change_number: int


async def reserve_court(session: AsyncSession, booking: CourtBooking) -> None:
    booking.change_number = await increment_availability_version(session, booking.club_id)
    reservation = {
        "booking_id": booking.id,
        "court_id": booking.court_id,
        "time_range": Range(booking.start, booking.end),
        "is_confirmed": False,
    }
    if await session.scalar(INSERT_RESERVATION, reservation) is None:
        raise SlotTakenError
    await publish_slot_states(session, booking)


async def set_reservation_confirmed(
    session: AsyncSession, booking: CourtBooking, *, is_confirmed: bool
) -> None:
    booking.change_number = await increment_availability_version(session, booking.club_id)
    await session.execute(
        update(CourtReservation)
        .where(CourtReservation.booking_id == booking.id)
        .values(is_confirmed=is_confirmed)
    )
    await publish_slot_states(session, booking)


async def release_court(session: AsyncSession, booking: CourtBooking) -> None:
    booking.change_number = await increment_availability_version(session, booking.club_id)
    await session.execute(delete(CourtReservation).where(CourtReservation.booking_id == booking.id))
    await publish_slot_states(session, booking)


async def publish_slot_states(session: AsyncSession, booking: CourtBooking) -> None:
    rows = await session.execute(
        SELECT_OVERLAPPING_SLOTS,
        {
            "court_id": booking.court_id,
            "earliest_start": booking.start - MAX_SLOT_DURATION,
            "range_start": booking.start,
            "range_end": booking.end,
        },
    )
    changes = [SlotStateChange(id=slot_id, state=state) for slot_id, state in rows]
    event = SlotUpdatedEvent(
        club_id=booking.club_id, slots=changes if len(changes) <= MAX_SLOTS_PER_EVENT else None
    )
    await publish_event(session, get_club_topic(booking.club_id), event)

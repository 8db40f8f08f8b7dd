"""Queries for slots, whose state is derived from the reservations and the feed."""

from datetime import date
from uuid import UUID

from sqlalchemy import Text, and_, bindparam, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.availability.models import CourtReservation
from reva.availability.schemas import SlotState
from reva.clubs.models import Court, Slot
from reva.core.clock import get_day_bounds
from reva.core.sql_json import aggregate_json_array, build_json_object, format_json_instant

IS_SLOT_RESERVATION = and_(
    CourtReservation.court_id == Slot.court_id,
    CourtReservation.time_range.overlaps(func.tstzrange(Slot.start, Slot.end)),
)
# NULL if no reservation overlaps the slot.
IS_OVERLAP_CONFIRMED = (
    select(func.bool_or(CourtReservation.is_confirmed)).where(IS_SLOT_RESERVATION).scalar_subquery()
)
SLOT_STATE = case(
    (Slot.is_taken_at_club, SlotState.BOOKED.value),
    else_=case(
        {True: SlotState.BOOKED.value, False: SlotState.HELD.value},
        value=IS_OVERLAP_CONFIRMED,
        else_=SlotState.FREE.value,
    ),
)
IS_FREE_SLOT = ~Slot.is_taken_at_club & IS_OVERLAP_CONFIRMED.is_(None)
IS_ACTIVE_SLOT_COURT = (Court.id == Slot.court_id) & Court.is_active
SLOT_JSON = build_json_object(
    id=Slot.id,
    club_id=Court.club_id,
    court_id=Slot.court_id,
    start=format_json_instant(Slot.start),
    duration_min=Slot.duration_min,
    price_agorot=Slot.price_agorot,
    state=SLOT_STATE,
)
SELECT_DAY_SLOTS = (
    select(cast(aggregate_json_array(SLOT_JSON, Slot.start, Court.sort_index, Slot.end), Text))
    .join_from(Slot, Court, IS_ACTIVE_SLOT_COURT)
    .where(
        Court.club_id == bindparam("club_id"),
        Slot.start >= bindparam("day_start"),
        Slot.start < bindparam("day_end"),
    )
)


async def render_day_grid(session: AsyncSession, club_id: UUID, local_date: date) -> bytes:
    """Return the JSON of a page that holds all of the club's slots on `local_date`."""
    day_start, day_end = get_day_bounds(local_date)
    items = await session.scalar(
        SELECT_DAY_SLOTS, {"club_id": club_id, "day_start": day_start, "day_end": day_end}
    )
    return f'{{"items":{items},"nextCursor":null}}'.encode()

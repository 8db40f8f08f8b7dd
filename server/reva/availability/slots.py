"""Queries for slots, whose state is derived from the reservations and the feed."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.availability.models import CourtReservation
from reva.availability.schemas import SlotState
from reva.clubs.models import Court, Slot
from reva.core.clock import get_day_bounds
from reva.core.sql_json import (
    aggregate_json_array,
    build_json_object,
    encode_json,
    format_json_instant,
)

MAX_SLOT_DURATION = timedelta(minutes=120)


def select_overlap_confirmation(reservations: FromClause) -> ColumnElement[bool]:
    """Select whether a reservation that overlaps the slot is confirmed, or NULL if none does."""
    return (
        select(func.bool_or(reservations.c.is_confirmed))
        .where(
            reservations.c.court_id == Slot.court_id,
            reservations.c.time_range.overlaps(func.tstzrange(Slot.start, Slot.end)),
        )
        .scalar_subquery()
    )


def build_slot_state(reservations: FromClause) -> ColumnElement[str]:
    return case(
        (Slot.is_taken_at_club, SlotState.BOOKED.value),
        else_=case(
            {True: SlotState.BOOKED.value, False: SlotState.HELD.value},
            value=select_overlap_confirmation(reservations),
            else_=SlotState.FREE.value,
        ),
    )


def build_slot_json(reservations: FromClause) -> ColumnElement[Any]:
    return build_json_object(
        id=Slot.id,
        club_id=Court.club_id,
        court_id=Slot.court_id,
        start=format_json_instant(Slot.start),
        duration_min=Slot.duration_min,
        price_agorot=Slot.price_agorot,
        state=build_slot_state(reservations),
    )


ALL_RESERVATIONS = CourtReservation.__table__
SLOT_STATE = build_slot_state(ALL_RESERVATIONS)
SLOT_JSON = build_slot_json(ALL_RESERVATIONS)
IS_FREE_SLOT = ~Slot.is_taken_at_club & select_overlap_confirmation(ALL_RESERVATIONS).is_(None)
IS_ACTIVE_SLOT_COURT = (Court.id == Slot.court_id) & Court.is_active

IS_DAY_SLOT = (Slot.start >= bindparam("day_start")) & (Slot.start < bindparam("day_end"))
IS_DAY_RESERVATION = CourtReservation.time_range.overlaps(
    func.tstzrange(bindparam("day_start"), bindparam("latest_end"))
)
IS_CLUB_COURT = Court.club_id == bindparam("club_id")
# Materialised, so that the index is searched once per court instead of once per slot.
DAY_RESERVATIONS = (
    select(ALL_RESERVATIONS)
    .join(Court)
    .where(IS_CLUB_COURT, IS_DAY_RESERVATION)
    .cte("day_reservations")
    .prefix_with("MATERIALIZED")
)
DAY_SLOTS_JSON = aggregate_json_array(
    build_slot_json(DAY_RESERVATIONS), Slot.start, Court.sort_index, Slot.end
)
SELECT_DAY_SLOTS = (
    select(encode_json(DAY_SLOTS_JSON))
    .join_from(Slot, Court, IS_ACTIVE_SLOT_COURT)
    .where(IS_CLUB_COURT, IS_DAY_SLOT)
)


def build_day_parameters(local_date: date) -> dict[str, object]:
    """Return the values of the bind parameters in IS_DAY_SLOT and IS_DAY_RESERVATION."""
    day_start, day_end = get_day_bounds(local_date)
    return {"day_start": day_start, "day_end": day_end, "latest_end": day_end + MAX_SLOT_DURATION}


async def render_day_grid(session: AsyncSession, club_id: UUID, local_date: date) -> bytes:
    """Return the JSON of a page that holds all of the club's slots on `local_date`."""
    parameters = build_day_parameters(local_date) | {"club_id": club_id}
    items = (await session.scalars(SELECT_DAY_SLOTS, parameters)).one()
    return b'{"items":%b,"nextCursor":null}' % items

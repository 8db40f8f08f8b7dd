from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.availability.schemas import Slot as SlotSchema
from reva.availability.slots import IS_ACTIVE_SLOT_COURT, IS_FREE_SLOT, SLOT_JSON
from reva.bookings.models import Booking, Share
from reva.bookings.queries import IS_CURRENT_SEAT, SELECT_VIEWER_BOOKING_IDS
from reva.clubs.models import Court, Slot
from reva.core.errors import NotFoundError
from reva.rebooking.partners import list_booking_partners
from reva.rebooking.rules import compute_repeat_start
from reva.rebooking.schemas import RebookingOffer

MAX_ALTERNATIVES = 6
# The same day comes first. Players who meet in the evening prefer another evening to a morning.
SEARCH_DAY_OFFSETS = (0, 1, -1)
SEARCH_RADIUS = timedelta(hours=3)

SELECT_SOURCE_BOOKING = select(
    Booking,
    select(func.count()).where(Share.booking_id == Booking.id, IS_CURRENT_SEAT).scalar_subquery(),
).where(Booking.id == bindparam("booking_id"), Booking.id.in_(SELECT_VIEWER_BOOKING_IDS))
SELECT_FREE_SLOTS = (
    select(SLOT_JSON)
    .join_from(Slot, Court, IS_ACTIVE_SLOT_COURT)
    .where(
        Court.club_id == bindparam("club_id"),
        Slot.duration_min == bindparam("duration_min"),
        Slot.start.between(bindparam("earliest_start"), bindparam("latest_start")),
        Slot.start > bindparam("now"),
        IS_FREE_SLOT,
    )
    .order_by(Slot.start, Slot.court_id != bindparam("preferred_court_id"), Court.sort_index)
)


async def list_free_slots(
    session: AsyncSession, booking: Booking, target_start: datetime, now: datetime
) -> list[SlotSchema]:
    """Return one slot like the booking's per start time, the nearest to `target_start` first."""
    documents = await session.scalars(
        SELECT_FREE_SLOTS,
        {
            "club_id": booking.club_id,
            "preferred_court_id": booking.court_id,
            "duration_min": booking.duration_min,
            "earliest_start": target_start - SEARCH_RADIUS,
            "latest_start": target_start + SEARCH_RADIUS,
            "now": now,
        },
    )
    slots_by_start: dict[datetime, SlotSchema] = {}
    for slot in map(SlotSchema.model_validate, documents):
        slots_by_start.setdefault(slot.start, slot)
    return sorted(slots_by_start.values(), key=lambda slot: abs(slot.start - target_start))


async def find_nearest_slots(
    session: AsyncSession, booking: Booking, start: datetime, now: datetime
) -> list[SlotSchema]:
    slots: list[SlotSchema] = []
    for day_offset in SEARCH_DAY_OFFSETS:
        slots += await list_free_slots(session, booking, start + timedelta(days=day_offset), now)
        if len(slots) >= MAX_ALTERNATIVES:
            break
    return sorted(slots[:MAX_ALTERNATIVES], key=lambda slot: slot.start)


async def build_rebooking_offer(
    session: AsyncSession, viewer_id: UUID, booking_id: UUID, now: datetime
) -> RebookingOffer:
    parameters = {"viewer_id": viewer_id, "booking_id": booking_id}
    row = (await session.execute(SELECT_SOURCE_BOOKING, parameters)).one_or_none()
    if row is None:
        raise NotFoundError(f"Booking {booking_id} does not exist")
    booking, seat_count = row
    start = compute_repeat_start(booking.start, now)
    slots = await find_nearest_slots(session, booking, start, now)
    exact_slot = next((slot for slot in slots if slot.start == start), None)
    return RebookingOffer(
        start=start,
        slot=exact_slot,
        alternatives=[] if exact_slot else slots,
        player_count=2 if seat_count <= 2 else 4,
        invitees=await list_booking_partners(session, viewer_id, booking_id),
    )

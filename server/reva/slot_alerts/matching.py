"""SQL expressions about the enclosing query's SlotAlert row."""

from sqlalchemy import BigInteger, any_, bindparam, cast, func, select

from reva.availability.models import AvailabilityVersion
from reva.availability.slots import IS_ACTIVE_SLOT_COURT, IS_FREE_SLOT
from reva.clubs.models import Court, Slot
from reva.slot_alerts.models import SlotAlert

IS_ACTIVE_ALERT = SlotAlert.window_end > bindparam("now")
# Versions only increase, so the sum changes whenever one of them does.
CURRENT_VERSION = (
    select(cast(func.coalesce(func.sum(AvailabilityVersion.version), 0), BigInteger))
    .where(AvailabilityVersion.club_id == any_(SlotAlert.club_ids))
    .scalar_subquery()
)
# The earliest matching free slot, or NULL.
MATCHING_SLOT_ID = (
    select(Slot.id)
    .join(Court, IS_ACTIVE_SLOT_COURT)
    .where(
        Court.club_id == any_(SlotAlert.club_ids),
        SlotAlert.court_id.is_(None) | (Court.id == SlotAlert.court_id),
        Slot.start >= SlotAlert.window_start,
        Slot.start < SlotAlert.window_end,
        Slot.start > bindparam("now"),
        Slot.duration_min == SlotAlert.duration_min,
        IS_FREE_SLOT,
    )
    .order_by(Slot.start, Slot.price_agorot, Court.sort_index)
    .limit(1)
    .scalar_subquery()
)

from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from reva.core.schemas import Schema
from reva.live.events import LiveEvent


class SlotState(StrEnum):
    FREE = "free"
    HELD = "held"
    BOOKED = "booked"


class Slot(Schema):
    id: UUID
    club_id: UUID
    court_id: UUID
    start: datetime
    duration_min: int
    price_agorot: int
    state: SlotState


class SlotStateChange(Schema):
    id: UUID
    state: SlotState


class SlotUpdatedEvent(LiveEvent):
    """If slots is null, more than a few states changed and the client refetches the grid."""

    type: Literal["slot.updated"] = "slot.updated"
    club_id: UUID
    slots: list[SlotStateChange] | None

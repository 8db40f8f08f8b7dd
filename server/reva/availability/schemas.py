from datetime import datetime
from enum import IntEnum, StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from reva.core.clock import MINUTES_PER_DAY, convert_local_time
from reva.core.schemas import LocalDate, Schema
from reva.live.events import LiveEvent

MAX_TIMES_PER_CLUB = 8


class SlotDuration(IntEnum):
    """In minutes."""

    SHORT = 60
    STANDARD = 90
    LONG = 120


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


class SlotSearch(Schema):
    date: LocalDate
    from_min: int = Field(
        0, ge=0, lt=MINUTES_PER_DAY, description="The earliest start, as a minute of the day."
    )
    to_min: int = Field(
        MINUTES_PER_DAY, gt=0, le=MINUTES_PER_DAY, description="Slots start before this minute."
    )
    duration_min: SlotDuration = SlotDuration.STANDARD

    @field_validator("to_min")
    @classmethod
    def validate_window_order(cls, to_min: int, info: ValidationInfo) -> int:
        if to_min <= info.data.get("from_min", 0):
            raise ValueError("must be greater than fromMin")
        return to_min

    def get_window(self) -> tuple[datetime, datetime]:
        """Return the inclusive earliest and the exclusive latest start."""
        return (
            convert_local_time(self.date, self.from_min),
            convert_local_time(self.date, self.to_min),
        )


class FreeTime(Schema):
    slot_id: UUID = Field(description="The cheapest free slot that starts at this time.")
    start: datetime


class ClubAvailability(Schema):
    club_id: UUID
    min_share_agorot: int = Field(description="The lowest price in the window, split among four.")
    time_count: int = Field(description="The number of free start times in the window.")
    times: list[FreeTime] = Field(description=f"The first {MAX_TIMES_PER_CLUB} of them.")

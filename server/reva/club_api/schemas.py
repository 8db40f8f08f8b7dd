from datetime import UTC, datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import AwareDatetime, Field

from reva.core.schemas import RequestSchema, Schema, StorableText

MAX_CLIP_DURATION_SEC = 600


class ReservationKind(StrEnum):
    BOOKING = "CourtBooking"
    REGISTRATION = "Registration"


class ReservationStatus(StrEnum):
    HELD = "held"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class Reservation(Schema):
    status: ReservationStatus
    resource_id: str = Field(description="The feed's @id of the court, session or event.")
    start_date: datetime
    end_date: datetime
    price_agorot: int
    customer_name: str


class ReservationItem(Schema):
    state: Literal["updated"] = "updated"
    kind: ReservationKind
    id: UUID
    modified: int
    data: Reservation


class ReservationPage(Schema):
    """An RPDE page. The last one has no items, and its own URL as next."""

    next: str
    items: list[ReservationItem]


class ClipUpload(RequestSchema):
    court_id: StorableText = Field(max_length=2000, description="The feed's @id of the court.")
    start: AwareDatetime = Field(
        ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC)
    )
    duration_sec: int = Field(ge=1, le=MAX_CLIP_DURATION_SEC)
    video: UploadFile
    thumbnail: UploadFile


class StoredClip(Schema):
    id: UUID

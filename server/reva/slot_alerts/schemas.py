from datetime import date
from uuid import UUID

from pydantic import Field

from reva.availability.schemas import SlotSearch
from reva.clubs.schemas import ClubSummary, Court
from reva.core.pagination import Page
from reva.core.schemas import RequestSchema, Schema

MAX_ALERTS_PER_USER = 10
MAX_CLUBS_PER_ALERT = 10


class SlotAlertRequest(SlotSearch, RequestSchema):
    club_ids: list[UUID] = Field(min_length=1, max_length=MAX_CLUBS_PER_ALERT)
    court_id: UUID | None = Field(None, description="Null for any court of the clubs.")


class SlotAlert(Schema):
    id: UUID
    clubs: list[ClubSummary]
    court: Court | None
    date: date
    from_min: int
    to_min: int
    duration_min: int


class SlotAlertPage(Page[SlotAlert]):
    max_count: int = MAX_ALERTS_PER_USER

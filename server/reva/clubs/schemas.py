from uuid import UUID

from pydantic import Field

from reva.core.schemas import Schema


class CancellationTier(Schema):
    min_hours_before: int = Field(ge=0, le=24 * 365)
    refund_percent: int = Field(ge=0, le=100)


class Court(Schema):
    court_id: UUID
    name: str
    name_he: str


class ClubSummary(Schema):
    id: UUID
    name: str
    name_he: str
    city: str
    city_he: str
    address: str
    address_he: str
    lat: float
    lng: float
    has_replay: bool
    photo_url: str | None


class Club(ClubSummary):
    external_id: str
    indoor: bool
    phone: str | None
    photo_urls: list[str]
    cancellation_tiers: list[CancellationTier] | None
    courts: list[Court]

from datetime import datetime
from uuid import UUID

from pydantic import Field

from reva.core.schemas import Schema
from reva.users.models import Side, Style
from reva.users.schemas import AvailabilityBlock, PlayerSummary


class MatchFactors(Schema):
    """The terms of the matching score before weighting, each from 0 to 1."""

    level: float
    availability: float
    style: float
    distance: float


class Partner(Schema):
    """Another player, compared with the caller."""

    user_id: UUID
    display_name: str
    level: float
    side: Side
    style: Style
    score: float
    factors: MatchFactors
    distance_km: int
    shared_minutes: int
    shared_availability: list[AvailabilityBlock] = Field(description="Split at midnight.")
    is_saved: bool


class PlayerProfile(PlayerSummary):
    side: Side
    style: Style
    created_at: datetime
    game_count: int = Field(description="The played bookings in which the player had a seat.")
    shared_game_count: int = Field(description="Those in which the caller had a seat too.")
    match: Partner | None = Field(description="Null for the caller, or if left out of Matches.")

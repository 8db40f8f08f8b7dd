from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator, model_validator

from reva.core.clock import MINUTES_PER_DAY
from reva.core.localization import Language
from reva.core.schemas import Name, RequestSchema, Schema
from reva.users.cities import CITIES_BY_ID
from reva.users.levels import Level
from reva.users.models import PushPlatform, Side, Style

MAX_AVAILABILITY_BLOCKS = 42


def validate_city_id(city_id: str) -> str:
    if city_id not in CITIES_BY_ID:
        raise ValueError("must be an id from GET /cities")
    return city_id


CityId = Annotated[str, Field(max_length=40), AfterValidator(validate_city_id)]


class AvailabilityBlock(RequestSchema):
    """Weekday 0 is Sunday. A block runs past midnight if endMin is below startMin or above 1440."""

    weekday: int = Field(ge=0, le=6)
    start_min: int = Field(ge=0, lt=MINUTES_PER_DAY)
    end_min: int = Field(ge=0, lt=2 * MINUTES_PER_DAY)

    @property
    def duration_min(self) -> int:
        difference = self.end_min - self.start_min
        return difference + MINUTES_PER_DAY if difference < 0 else difference

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if not 0 < self.duration_min <= MINUTES_PER_DAY:
            raise ValueError(f"must last 1 to {MINUTES_PER_DAY} minutes, got {self.duration_min}")
        return self


class Coordinates(RequestSchema):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)


class NotifyPrefs(RequestSchema):
    game_reminder_min: int | None = Field(ge=5, le=2 * MINUTES_PER_DAY)
    payment_reminders: bool


class Profile(Schema):
    """The caller's own account."""

    id: UUID
    display_name: str
    phone: str | None
    email: str | None
    level: float
    side: Side
    style: Style
    availability: list[AvailabilityBlock]
    home_city: str | None
    location: Coordinates | None
    language: Language
    notify_prefs: NotifyPrefs
    is_discoverable: bool
    is_profile_complete: bool
    created_at: datetime


class ProfileUpdate(RequestSchema):
    """An omitted field keeps its value. Only location can be set to null."""

    display_name: Name | None = None
    level: Level | None = None
    side: Side | None = None
    style: Style | None = None
    availability: list[AvailabilityBlock] | None = Field(None, max_length=MAX_AVAILABILITY_BLOCKS)
    home_city: CityId | None = None
    location: Coordinates | None = None
    language: Language | None = None
    notify_prefs: NotifyPrefs | None = None
    is_discoverable: bool | None = None

    @field_validator("*")
    @classmethod
    def reject_null(cls, value: object, info: ValidationInfo) -> object:
        if value is None and info.field_name != "location":
            raise ValueError("must not be null")
        return value


class PlayerSummary(Schema):
    """What any player may see of another. displayName is empty for a deleted account."""

    id: UUID
    display_name: str
    level: float


class PushTokenUpdate(RequestSchema):
    token: str = Field(max_length=1000, pattern=r"^[!-~]+$")
    platform: PushPlatform

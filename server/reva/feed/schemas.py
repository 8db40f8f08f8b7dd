"""The subset of RPDE 1.0 and the OpenActive 2.x data model that Reva reads."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel

from reva.availability.schemas import SlotDuration
from reva.clubs.schemas import CancellationTier
from reva.core.schemas import MAX_AMOUNT_AGOROT, StorableText, normalize_name

AGOROT_PER_SHEKEL = 100
SLOT_DURATIONS = {timedelta(minutes=minutes) for minutes in SlotDuration}
MAX_MODIFIED_DIGITS = 32

Identifier = Annotated[StorableText, StringConstraints(min_length=1, max_length=500)]
Label = Annotated[str, StringConstraints(max_length=200), AfterValidator(normalize_name)]
Instant = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))
]
WebUrl = Annotated[str, StringConstraints(max_length=2000, pattern=r"^https?://[^\s\x00]+$")]


class FeedSchema(BaseModel):
    """Unknown fields are ignored."""

    model_config = ConfigDict(
        alias_generator=to_camel, coerce_numbers_to_str=True, allow_inf_nan=False
    )


class PageEnvelope(FeedSchema):
    next: WebUrl
    items: list[Any]


class ItemEnvelope(FeedSchema):
    state: Literal["updated", "deleted"]
    kind: Identifier
    id: Identifier
    modified: Identifier
    data: Any = None

    @field_validator("modified")
    @classmethod
    def pad_number(cls, modified: str) -> str:
        """Pad a number with zeros, so that text order equals numeric order."""
        integer_part, _, fraction = modified.partition(".")
        if not (integer_part + fraction).isdecimal():
            return modified
        return integer_part.zfill(MAX_MODIFIED_DIGITS) + fraction.rstrip("0")


class ItemData(FeedSchema):
    """The `data` of an updated item."""

    def get_end_time(self) -> datetime | None:
        """Return the time after which the item's version can be deleted, if there is one."""
        return None


class Offer(FeedSchema):
    price: Decimal = Field(ge=0, le=MAX_AMOUNT_AGOROT // AGOROT_PER_SHEKEL, decimal_places=2)
    price_currency: Literal["ILS"]

    @property
    def price_agorot(self) -> int:
        return int(self.price * AGOROT_PER_SHEKEL)


class Image(FeedSchema):
    url: WebUrl


class PostalAddress(FeedSchema):
    street_address: Label
    address_locality: Label
    street_address_he: Label | None = Field(None, alias="reva:streetAddressHe")
    address_locality_he: Label | None = Field(None, alias="reva:addressLocalityHe")


class GeoCoordinates(FeedSchema):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)


class NamedResource(FeedSchema):
    id: Identifier = Field(alias="@id")
    name: Label
    name_he: Label | None = Field(None, alias="reva:nameHe")


class Place(NamedResource):
    address: PostalAddress
    geo: GeoCoordinates
    telephone: Label | None = None
    image: list[Image] = Field([], max_length=20)
    has_replay: bool = Field(False, alias="reva:hasReplay")
    cancellation_tiers: list[CancellationTier] | None = Field(
        None, alias="reva:cancellationTiers", max_length=10
    )


class FacilityUseData(ItemData):
    location: Place
    individual_facility_use: list[NamedResource] = Field(max_length=100)
    facility_setting: str = Field("", alias="beta:facilitySetting")


class SlotData(ItemData):
    facility_use: Identifier
    start_date: Instant
    duration: timedelta
    remaining_uses: int = Field(ge=0)
    offers: list[Offer] = Field(min_length=1)

    @field_validator("duration")
    @classmethod
    def validate_duration(cls, duration: timedelta) -> timedelta:
        if duration not in SLOT_DURATIONS:
            raise ValueError("must be 60, 90 or 120 minutes")
        return duration

    def get_end_time(self) -> datetime:
        return self.start_date + self.duration

"""The OpenActive types of classes and tournaments."""

from datetime import datetime, timedelta
from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from reva.activities.rules import MAX_ACTIVITY_DURATION
from reva.core.schemas import StorableText
from reva.feed.schemas import FeedSchema, Identifier, Instant, ItemData, NamedResource, Offer
from reva.users.levels import Level

MAX_CAPACITY = 128

Capacity = Annotated[int, Field(ge=1, le=MAX_CAPACITY)]
Description = Annotated[StorableText, StringConstraints(max_length=5000)]


class ActivityOffer(Offer):
    @model_validator(mode="before")
    @classmethod
    def add_currency_to_free_offer(cls, document: object) -> object:
        """OpenActive lets an offer with a price of 0 omit priceCurrency."""
        if isinstance(document, dict) and document.get("price") == 0:
            return {"priceCurrency": "ILS", **document}
        return document


class PlaceReference(FeedSchema):
    id: Identifier = Field(alias="@id")


class Programme(NamedResource):
    """What is offered, where and for whom."""

    description: Description = ""
    description_he: Description = Field("", alias="reva:descriptionHe")
    location: PlaceReference
    offers: list[ActivityOffer] = Field(min_length=1)
    level_min: Level = Field(1, alias="reva:levelMin")
    level_max: Level = Field(7, alias="reva:levelMax")
    maximum_attendee_capacity: Capacity | None = None

    @model_validator(mode="after")
    def validate_level_range(self) -> Self:
        if self.level_max < self.level_min:
            raise ValueError(f"reva:levelMax must be at least reva:levelMin, got {self.level_max}")
        return self


class Occurrence(ItemData):
    """When it takes place, and how many seats it has."""

    id: Identifier = Field(alias="@id")
    start_date: Instant
    end_date: Instant | None = None
    duration: timedelta = Field(timedelta(), ge=timedelta(), le=MAX_ACTIVITY_DURATION)
    event_status: Identifier = "https://schema.org/EventScheduled"
    maximum_attendee_capacity: Capacity | None = None
    remaining_attendee_capacity: int | None = Field(None, ge=0, le=MAX_CAPACITY)

    @model_validator(mode="after")
    def validate_end_time(self) -> Self:
        if not timedelta() < self.get_end_time() - self.start_date <= MAX_ACTIVITY_DURATION:
            raise ValueError(
                f"endDate or duration must give an end within {MAX_ACTIVITY_DURATION.days} days "
                "after startDate"
            )
        return self

    @property
    def is_cancelled(self) -> bool:
        """A postponed event has no new date, so it counts as cancelled."""
        return self.event_status.endswith(("EventCancelled", "EventPostponed"))

    def get_end_time(self) -> datetime:
        return self.end_date or self.start_date + self.duration


class SessionSeriesData(Programme, ItemData):
    """A recurring class. Its capacity applies to each session that states none."""


class ScheduledSessionData(Occurrence):
    super_event: Identifier


class EventData(Programme, Occurrence):
    """A tournament."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Entity


class Club(Entity):
    __tablename__ = "clubs"

    external_id: Mapped[str]
    name: Mapped[str]
    name_he: Mapped[str]
    city: Mapped[str]
    city_he: Mapped[str]
    address: Mapped[str]
    address_he: Mapped[str]
    phone: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    indoor: Mapped[bool]
    has_replay: Mapped[bool]
    photo_urls: Mapped[list[str]] = mapped_column(JSONB)
    # None if the club publishes no policy.
    cancellation_tiers: Mapped[list[dict[str, int]] | None] = mapped_column(
        JSONB(none_as_null=True)
    )
    # Takes a new, higher value whenever the club or its courts change.
    revision: Mapped[int] = mapped_column(BigInteger, Identity())


class Court(Entity):
    __tablename__ = "courts"

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    external_id: Mapped[str]
    # The row id of the FacilityUse item that lists the court.
    facility_use_id: Mapped[UUID | None] = mapped_column(index=True)
    name: Mapped[str]
    name_he: Mapped[str]
    sort_index: Mapped[int]
    # False once the feed withdraws the court. The row stays, because bookings refer to it.
    is_active: Mapped[bool] = mapped_column(default=True)


class Slot(Entity):
    """A time that a club offers. Bookings copy what they need, so a slot can be deleted."""

    __tablename__ = "slots"
    __table_args__ = (
        Index(None, "court_id", "start"),
        CheckConstraint('"end" > start', name="positive_duration"),
    )

    # The row id of the Slot item that offers this time.
    feed_item_id: Mapped[UUID | None] = mapped_column(index=True)
    # No foreign key: the feed can deliver a slot before its court.
    court_id: Mapped[UUID]
    start: Mapped[datetime]
    end: Mapped[datetime] = mapped_column(index=True)
    duration_min: Mapped[int]
    price_agorot: Mapped[int]
    is_taken_at_club: Mapped[bool] = mapped_column(default=False)

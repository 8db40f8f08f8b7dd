from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from reva.core.database import Entity
from reva.payments.models import RefundReason


class ActivityType(StrEnum):
    CLASS = "class"
    TOURNAMENT = "tournament"


class ActivityState(StrEnum):
    SCHEDULED = "scheduled"
    # A tournament whose bracket exists.
    DRAWN = "drawn"
    CANCELLED = "cancelled"


class RegistrationState(StrEnum):
    PENDING = "pending"
    # Also the state of a registration without a fee.
    PAID = "paid"
    CANCELLED = "cancelled"


class Registration(Entity):
    """One player's seat. A player who registers again after a cancellation gets a new row."""

    __tablename__ = "registrations"
    __table_args__ = (
        Index(
            None,
            "activity_id",
            "user_id",
            unique=True,
            postgresql_where=text("state <> 'cancelled'"),
        ),
        Index(None, "activity_id", "state"),
        Index(None, "user_id", "activity_id"),
        Index(None, "club_id", "change_number"),
        Index(None, "hold_until", postgresql_where=text("hold_until IS NOT NULL")),
    )

    activity_id: Mapped[UUID] = mapped_column(ForeignKey("activities.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    # Counts the activity's registrations from 0, because two can have the same created_at.
    sequence_number: Mapped[int]

    # Copied from the activity and the club when the player registers.
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    fee_agorot: Mapped[int]
    cancellation_tiers: Mapped[list[dict[str, int]] | None] = mapped_column(
        JSONB(none_as_null=True)
    )

    state: Mapped[RegistrationState]
    # None unless the registration is pending.
    hold_until: Mapped[datetime | None]
    # None unless the registration is cancelled.
    cancellation_reason: Mapped[RefundReason | None]
    # What the cancellation gave back, stored for reads.
    refund_agorot: Mapped[int] = mapped_column(default=0)
    # The club's availability version at the latest change of state.
    change_number: Mapped[int] = mapped_column(BigInteger)
    # The user whom the player named for a tournament. A pair needs both to name each other.
    partner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # When the player registered or the start last moved. None once that start's reminder is sent.
    reminder_scheduled_at: Mapped[datetime | None]


class Activity(Entity):
    __tablename__ = "activities"
    __table_args__ = (
        CheckConstraint('"end" > start', name="positive_duration"),
        Index(None, "start", "id"),
        Index(None, "club_id", "start"),
        Index(None, "type", "state", "start"),
    )

    # No foreign key: the feed can deliver an activity before its club.
    club_id: Mapped[UUID]
    external_id: Mapped[str]
    type: Mapped[ActivityType]
    title: Mapped[str]
    title_he: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    description_he: Mapped[str] = mapped_column(default="")
    start: Mapped[datetime]
    end: Mapped[datetime]
    capacity: Mapped[int]
    # The taken seats according to the feed, which include those of ours that the club knows.
    reported_registration_count: Mapped[int] = mapped_column(default=0)
    # Seats that the club sold through its own system.
    external_registration_count: Mapped[int] = mapped_column(default=0)
    fee_agorot: Mapped[int]
    level_min_tenths: Mapped[int]
    level_max_tenths: Mapped[int]
    state: Mapped[ActivityState] = mapped_column(default=ActivityState.SCHEDULED)
    drawn_at: Mapped[datetime | None]
    # None unless the activity is cancelled.
    cancellation_reason: Mapped[RefundReason | None]

    registrations: Mapped[list[Registration]] = relationship(
        lazy="raise", order_by=Registration.sequence_number
    )

    @property
    def active_registrations(self) -> list[Registration]:
        """The registrations that take a seat, oldest first."""
        return [item for item in self.registrations if item.state != RegistrationState.CANCELLED]

    def find_registration(self, user_id: UUID) -> Registration | None:
        return next((item for item in self.active_registrations if item.user_id == user_id), None)


class ClassSeries(Entity):
    """A SessionSeries of the feed. It is kept because its sessions can arrive at any time."""

    __tablename__ = "class_series"

    # Derived from the series' `@id`, by which its sessions refer to it.
    key: Mapped[UUID] = mapped_column(index=True)
    document: Mapped[dict[str, object]] = mapped_column(JSONB)


class ClassSession(Entity):
    """A ScheduledSession of the feed. With its series it gives the activity of the same id."""

    __tablename__ = "class_sessions"
    __table_args__ = (Index(None, "series_key", "start"),)

    series_key: Mapped[UUID]
    start: Mapped[datetime]
    document: Mapped[dict[str, object]] = mapped_column(JSONB)

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Base, Entity


class NotificationKind(StrEnum):
    INVITATION = "invitation"
    INVITATION_DECLINED = "invitation_declined"
    SHARE_PAID = "share_paid"
    BOOKING_CONFIRMED = "booking_confirmed"
    BOOKING_CHANGED = "booking_changed"
    BOOKING_EXPIRED = "booking_expired"
    BOOKING_CANCELLED = "booking_cancelled"
    GAME_REMINDER = "game_reminder"
    PAYMENT_REMINDER = "payment_reminder"
    REFUND_SUCCEEDED = "refund_succeeded"
    REFUND_FAILED = "refund_failed"
    RESULT_SUBMITTED = "result_submitted"
    RESULT_CONFIRMED = "result_confirmed"
    RESULT_DISPUTED = "result_disputed"
    ACTIVITY_UPDATED = "activity_updated"
    ACTIVITY_CANCELLED = "activity_cancelled"
    TOURNAMENT_UPDATED = "tournament_updated"
    CLIPS_READY = "clips_ready"
    SLOT_AVAILABLE = "slot_available"
    CHAT_MESSAGE = "chat_message"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        Index(None, "user_id", "created_at"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "next_push_at", postgresql_where=text("next_push_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    # The app route that a tap opens.
    route: Mapped[str]
    deduplication_key: Mapped[str | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    # None once the push is delivered or abandoned.
    next_push_at: Mapped[datetime | None]


class ReminderCursor(Base):
    """The time up to which a reminder job has sent its reminders."""

    __tablename__ = "reminder_cursors"

    name: Mapped[str] = mapped_column(primary_key=True)
    previous_run_at: Mapped[datetime | None]

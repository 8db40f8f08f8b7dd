from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import BIT, INT4MULTIRANGE, JSONB, BitString, Range
from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Base, Entity
from reva.core.localization import Language


class Side(StrEnum):
    LEFT = "left"
    RIGHT = "right"
    EITHER = "either"


class Style(StrEnum):
    DEFENSIVE = "defensive"
    BALANCED = "balanced"
    ATTACKING = "attacking"


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class UserState(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("level_tenths BETWEEN 10 AND 70", name="level_range"),)

    state: Mapped[UserState] = mapped_column(default=UserState.ACTIVE)
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None]
    # Empty until profile setup, and again after account deletion.
    display_name: Mapped[str] = mapped_column(default="")
    level_tenths: Mapped[int] = mapped_column(default=25)
    side: Mapped[Side] = mapped_column(default=Side.EITHER)
    style: Mapped[Style] = mapped_column(default=Style.BALANCED)
    availability: Mapped[list[dict[str, int]]] = mapped_column(JSONB, default=list)
    # `availability` as minutes since Sunday 00:00, for matching. PostgreSQL merges overlaps.
    availability_ranges: Mapped[list[Range[int]]] = mapped_column(
        INT4MULTIRANGE, server_default="{}", deferred=True, deferred_raiseload=True
    )
    # The same with one bit per quarter hour, or None if a block starts or ends within one.
    availability_mask: Mapped[BitString | None] = mapped_column(
        BIT(varying=True), deferred=True, deferred_raiseload=True
    )
    home_city: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    language: Mapped[Language]
    # None turns game reminders off.
    game_reminder_min: Mapped[int | None] = mapped_column(default=120, index=True)
    payment_reminders: Mapped[bool] = mapped_column(default=True)
    is_discoverable: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]

    @property
    def is_profile_complete(self) -> bool:
        return bool(self.display_name and self.home_city)


class UserSession(Entity):
    """One signed-in device. Deleting the row revokes its session token and its push token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[PushPlatform | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime]

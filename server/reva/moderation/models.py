from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Entity


class ReportReason(StrEnum):
    HARASSMENT = "harassment"
    OFFENSIVE_CONTENT = "offensive_content"
    SPAM = "spam"
    UNFAIR_PLAY = "unfair_play"
    OTHER = "other"


class Report(Entity):
    __tablename__ = "reports"

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reported_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    details: Mapped[str]
    # A copy of the reported chat message. None if the report is about the player.
    message_text: Mapped[str | None]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
    resolution_note: Mapped[str | None]

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Entity


class SlotAlert(Entity):
    """A search that had no result. The row is deleted when it notifies or its window ends."""

    __tablename__ = "slot_alerts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    club_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # None for any court of the clubs.
    court_id: Mapped[UUID | None] = mapped_column(ForeignKey("courts.id"))
    local_date: Mapped[date]
    from_min: Mapped[int]
    to_min: Mapped[int]
    duration_min: Mapped[int]
    # The instants of from_min and to_min.
    window_start: Mapped[datetime]
    window_end: Mapped[datetime] = mapped_column(index=True)
    # The sum of the clubs' availability versions when no slot last matched.
    checked_version: Mapped[int | None] = mapped_column(BigInteger)

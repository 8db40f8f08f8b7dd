from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Entity


class Clip(Entity):
    __tablename__ = "clips"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    start: Mapped[datetime]
    duration_sec: Mapped[int]

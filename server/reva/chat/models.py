from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Base, Entity


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("author_id", "booking_id", "idempotency_key"),
        Index(None, "booking_id", "sequence_number"),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"))
    # Assigned under the booking's lock, so within one chat it follows the commit order.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None]
    text: Mapped[str]
    created_at: Mapped[datetime]


class ReadMarker(Base):
    """The sequence number of the last message that a user has read in a booking's chat."""

    __tablename__ = "read_markers"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger)

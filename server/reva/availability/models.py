from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import TSTZRANGE, ExcludeConstraint, Range
from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Base


class CourtReservation(Base):
    """The court time that a booking occupies. Expiry and cancellation delete the row."""

    __tablename__ = "court_reservations"
    __table_args__ = (
        ExcludeConstraint(
            ("court_id", "="), ("time_range", "&&"), name="ex_court_reservations_overlap"
        ),
    )

    booking_id: Mapped[UUID] = mapped_column(primary_key=True)
    court_id: Mapped[UUID] = mapped_column(ForeignKey("courts.id"))
    time_range: Mapped[Range[datetime]] = mapped_column(TSTZRANGE)
    is_confirmed: Mapped[bool]


class AvailabilityVersion(Base):
    """Increases with every change to a club's grid. A club without a row has version 0."""

    __tablename__ = "availability_versions"

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)

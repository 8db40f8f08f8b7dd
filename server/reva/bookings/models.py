from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from reva.core.database import Entity


class BookingState(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    PLAYED = "played"


ACTIVE_STATES = (BookingState.PENDING, BookingState.CONFIRMED)


class Visibility(StrEnum):
    PRIVATE = "private"
    OPEN = "open"


class SeatState(StrEnum):
    OPEN = "open"
    INVITED = "invited"
    ACCEPTED = "accepted"


class ShareState(StrEnum):
    UNPAID = "unpaid"
    PAID = "paid"
    REFUNDED = "refunded"
    WAIVED = "waived"


class Share(Entity):
    """One occupancy of a seat. The row outlives the occupancy, because payments refer to it."""

    __tablename__ = "shares"
    __table_args__ = (
        Index(None, "invited_phone", postgresql_where=text("invited_phone IS NOT NULL")),
        Index(None, "claim_expires_at", postgresql_where=text("claim_expires_at IS NOT NULL")),
        Index("ix_shares_due", "booking_id", postgresql_where=text("due_agorot > 0")),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    # None once the player has departed or the seat is removed.
    seat_index: Mapped[int | None]
    seat_state: Mapped[SeatState]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # Set while an invitation by phone is not yet accepted. Only the invitee then sees user_id.
    invited_phone: Mapped[str | None]
    label: Mapped[str | None]
    invitation_token: Mapped[str | None] = mapped_column(unique=True)
    # Set while a player who joined an open game has not paid.
    claim_expires_at: Mapped[datetime | None]
    last_payment_id: Mapped[UUID | None]

    # Results of the latest settlement, stored for reads. A settlement starts from the ledger.
    state: Mapped[ShareState]
    amount_agorot: Mapped[int]
    paid_agorot: Mapped[int]
    due_agorot: Mapped[int]

    @property
    def disclosed_user_id(self) -> UUID | None:
        """The user id that other players may see."""
        return None if self.invited_phone else self.user_id


class Booking(Entity):
    __tablename__ = "bookings"
    __table_args__ = (
        UniqueConstraint("organiser_id", "idempotency_key"),
        Index(None, "state", "hold_until"),
        Index(None, "state", "start"),
        Index(None, "state", "end"),
        Index(None, "court_id", "start"),
        Index(None, "club_id", "change_number"),
    )

    organiser_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None]
    invitation_token: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]

    # Copied from the slot and the club when the booking is made.
    slot_id: Mapped[UUID]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    court_id: Mapped[UUID] = mapped_column(ForeignKey("courts.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    duration_min: Mapped[int]
    price_agorot: Mapped[int]
    cancellation_tiers: Mapped[list[dict[str, int]] | None] = mapped_column(
        JSONB(none_as_null=True)
    )

    visibility: Mapped[Visibility]
    level_min_tenths: Mapped[int]
    level_max_tenths: Mapped[int]

    state: Mapped[BookingState]
    hold_until: Mapped[datetime]
    hold_started_at: Mapped[datetime]
    was_confirmed: Mapped[bool]
    is_guaranteed: Mapped[bool]
    is_cancelled_by_club: Mapped[bool] = mapped_column(default=False)
    # The club's availability version when the court was last held, confirmed or released.
    change_number: Mapped[int] = mapped_column(BigInteger)

    shares: Mapped[list[Share]] = relationship(lazy="raise")

    @property
    def seats(self) -> list[Share]:
        """The shares of the current seats, in seat order. The organiser's is the first."""
        shares_by_index = {
            share.seat_index: share for share in self.shares if share.seat_index is not None
        }
        return [shares_by_index[index] for index in sorted(shares_by_index)]

    @property
    def player_ids(self) -> set[UUID]:
        """The users who hold a seat, invitees included."""
        return {share.user_id for share in self.seats if share.user_id}

    def find_seat(self, user_id: UUID) -> Share | None:
        return next((share for share in self.seats if share.user_id == user_id), None)

    def find_open_seat(self) -> Share | None:
        return next((share for share in self.seats if share.seat_state == SeatState.OPEN), None)

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from reva.core.database import Entity


class PaymentState(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    # Succeeded, and then refunded in full.
    REFUNDED = "refunded"


CHARGED_STATES = (PaymentState.SUCCEEDED, PaymentState.REFUNDED)


class PaymentMethod(StrEnum):
    CARD_FORM = "card_form"
    SAVED_CARD = "saved_card"


class PaymentFailureReason(StrEnum):
    DECLINED = "declined"
    NOT_COMPLETED = "not_completed"


class RefundState(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class RefundReason(StrEnum):
    HOLD_EXPIRED = "hold_expired"
    CANCELLED = "cancelled"
    CANCELLED_BY_CLUB = "cancelled_by_club"
    PLAYER_REMOVED = "player_removed"
    PLAYER_LEFT = "player_left"
    PLAYERS_ADDED = "players_added"
    COVER_REPAID = "cover_repaid"
    NOT_OWED = "not_owed"
    NO_PARTNER = "no_partner"
    TOO_FEW_PAIRS = "too_few_pairs"


class Payment(Entity):
    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        CheckConstraint("amount_agorot > 0", name="positive_amount"),
        CheckConstraint("num_nonnulls(share_id, registration_id) = 1", name="one_payable"),
        Index(None, "user_id", "created_at"),
        Index(None, "next_lookup_at", postgresql_where=text("next_lookup_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    share_id: Mapped[UUID | None] = mapped_column(index=True)
    registration_id: Mapped[UUID | None] = mapped_column(index=True)
    amount_agorot: Mapped[int]
    # The organiser chose to pay everything that the booking still lacked.
    is_cover: Mapped[bool]
    description: Mapped[str]
    method: Mapped[PaymentMethod]
    save_card: Mapped[bool]
    idempotency_key: Mapped[str | None]
    state: Mapped[PaymentState] = mapped_column(default=PaymentState.PENDING)
    failure_reason: Mapped[PaymentFailureReason | None]
    card_form_url: Mapped[str | None]
    processor_ref: Mapped[str | None]
    card_brand: Mapped[str | None]
    card_last_digits: Mapped[str | None]
    created_at: Mapped[datetime]
    succeeded_at: Mapped[datetime | None]
    # None once the outcome cannot change.
    next_lookup_at: Mapped[datetime | None]

    refunds: Mapped[list["Refund"]] = relationship(lazy="raise", order_by="Refund.created_at")


class Refund(Entity):
    __tablename__ = "refunds"
    __table_args__ = (
        CheckConstraint("amount_agorot > 0", name="positive_amount"),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    amount_agorot: Mapped[int]
    reason: Mapped[RefundReason]
    state: Mapped[RefundState] = mapped_column(default=RefundState.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    created_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    # None unless the refund is pending.
    next_attempt_at: Mapped[datetime | None]


class Receipt(Entity):
    """A receipt that is waiting to be mailed. The row is deleted once it is sent or abandoned."""

    __tablename__ = "receipts"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"))
    # None for the receipt of the charge itself.
    refund_id: Mapped[UUID | None] = mapped_column(ForeignKey("refunds.id"))
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)


class SavedCard(Entity):
    __tablename__ = "saved_cards"
    __table_args__ = (
        UniqueConstraint(
            "user_id", "last_digits", "expiry_month", "expiry_year", name="uq_saved_cards_card"
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    token: Mapped[str]
    brand: Mapped[str]
    last_digits: Mapped[str]
    expiry_month: Mapped[int]
    expiry_year: Mapped[int]
    created_at: Mapped[datetime]

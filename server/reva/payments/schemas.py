from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from reva.core.schemas import Schema
from reva.payments.models import (
    PaymentFailureReason,
    PaymentMethod,
    PaymentState,
    RefundReason,
    RefundState,
)


class Refund(Schema):
    id: UUID
    amount_agorot: int
    state: RefundState
    reason: RefundReason
    created_at: datetime


class Payment(Schema):
    id: UUID
    user_id: UUID
    share_id: UUID | None
    registration_id: UUID | None
    amount_agorot: int
    currency: Literal["ILS"] = "ILS"
    is_cover: bool
    method: PaymentMethod
    state: PaymentState
    failure_reason: PaymentFailureReason | None
    card_form_url: str | None
    processor_ref: str | None
    card_brand: str | None
    card_last_digits: str | None
    created_at: datetime
    refunds: list[Refund]


class SavedCard(Schema):
    id: UUID
    brand: str
    last_digits: str
    expiry_month: int
    expiry_year: int


class PaymentSummary(Schema):
    month: date = Field(description="The first day of the current month in Israel.")
    charged_agorot: int
    refunded_agorot: int = Field(description="Refunds that succeeded in the month.")
    spent_agorot: int = Field(description="Negative if the month's refunds exceed its charges.")
    pending_refund_agorot: int = Field(description="From any month.")
    failed_refund_agorot: int = Field(description="From any month. The player is still owed it.")

from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from reva.core.schemas import Agorot, RequestSchema, Schema
from reva.payments.schemas import Payment


class PaymentRequest(RequestSchema):
    share_id: UUID | None = None
    registration_id: UUID | None = None
    expected_amount_agorot: Agorot
    saved_card_id: UUID | None = None
    save_card: bool = False
    pay_remaining_balance: bool = False

    @model_validator(mode="after")
    def validate_payable(self) -> Self:
        if (self.share_id is None) == (self.registration_id is None):
            raise ValueError("exactly one of shareId and registrationId is required")
        return self


class PaymentFilter(StrEnum):
    ALL = "all"
    CHARGES = "charges"
    REFUNDS = "refunds"


class PaymentSubjectType(StrEnum):
    BOOKING = "booking"
    CLASS = "class"
    TOURNAMENT = "tournament"


class PaymentSubject(Schema):
    type: PaymentSubjectType
    id: UUID | None = Field(description="Null for a booking in which the payer has no seat left.")
    name: str = Field(description="A booking's club, or an activity's title.")
    name_he: str
    start: datetime


class PaymentRecord(Payment):
    subject: PaymentSubject

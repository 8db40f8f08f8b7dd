from typing import Self
from uuid import UUID

from pydantic import model_validator

from reva.core.schemas import Agorot, RequestSchema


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

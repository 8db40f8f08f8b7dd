from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from reva.core.localization import LocalizedText
from reva.payments.models import Payment


@dataclass(frozen=True)
class PaymentTerms:
    due_agorot: int
    description: LocalizedText


class Payable(Protocol):
    """A share or a registration, whose booking or activity the current transaction has locked."""

    async def get_terms(self, payer_id: UUID, *, is_cover: bool) -> PaymentTerms:
        """Return what the payer owes, or raise the reason why they cannot pay."""

    async def apply_payment(self, payment: Payment) -> None:
        """Apply a payment that has just succeeded, and refund what is not owed. Never refuses."""

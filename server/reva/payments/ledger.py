"""Balances, derived from payment and refund rows. Callers hold the booking or activity lock."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.payments.models import CHARGED_STATES, Payment, Refund, RefundReason

# Refunds count in every state: a pending or failed one is still owed to the payer.
REFUNDED_AGOROT = (
    select(func.coalesce(func.sum(Refund.amount_agorot), 0))
    .where(Refund.payment_id == Payment.id)
    .scalar_subquery()
)


@dataclass
class PaymentBalance:
    payment_id: UUID
    payable_id: UUID
    net_agorot: int


def create_refund(
    session: AsyncSession, payment_id: UUID, amount_agorot: int, reason: RefundReason, now: datetime
) -> None:
    """Add the refund's row. A job sends it after the commit."""
    session.add(
        Refund(
            payment_id=payment_id,
            amount_agorot=amount_agorot,
            reason=reason,
            created_at=now,
            next_attempt_at=now,
        )
    )


class Ledger:
    """The net payments of some payables. A payable is a share or a registration."""

    def __init__(self, session: AsyncSession, balances: list[PaymentBalance]) -> None:
        self._session = session
        self._balances = balances

    def get_net_payment(self, payable_id: UUID) -> int:
        return sum(item.net_agorot for item in self._balances if item.payable_id == payable_id)

    def refund_amount(
        self, payable_id: UUID, amount_agorot: int, reason: RefundReason, now: datetime
    ) -> None:
        """Spread a refund over the payable's payments, newest first."""
        net_agorot = self.get_net_payment(payable_id)
        if not 0 <= amount_agorot <= net_agorot:
            raise ValueError(f"amount_agorot must be 0 to {net_agorot}, got {amount_agorot}")
        remaining_agorot = amount_agorot
        for balance in self._balances:
            portion_agorot = min(remaining_agorot, balance.net_agorot)
            if balance.payable_id == payable_id and portion_agorot > 0:
                create_refund(self._session, balance.payment_id, portion_agorot, reason, now)
                balance.net_agorot -= portion_agorot
                remaining_agorot -= portion_agorot


async def load_ledger(session: AsyncSession, payable_ids: Sequence[UUID]) -> Ledger:
    rows = await session.execute(
        select(
            Payment.id,
            func.coalesce(Payment.share_id, Payment.registration_id).label("payable_id"),
            (Payment.amount_agorot - REFUNDED_AGOROT).label("net_agorot"),
        )
        .where(
            Payment.share_id.in_(payable_ids) | Payment.registration_id.in_(payable_ids),
            Payment.state.in_(CHARGED_STATES),
        )
        .order_by(Payment.succeeded_at.desc(), Payment.is_cover.desc(), Payment.id)
    )
    return Ledger(session, [PaymentBalance(row.id, row.payable_id, row.net_agorot) for row in rows])

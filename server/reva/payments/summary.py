from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.clock import convert_local_time, get_local_date
from reva.payments.models import Payment, Refund, RefundState
from reva.payments.schemas import PaymentSummary


def sum_refunds(state: RefundState, *conditions: ColumnElement[bool]) -> ColumnElement[int]:
    total = func.sum(Refund.amount_agorot).filter(Refund.state == state, *conditions)
    return func.coalesce(total, 0)


IS_OWN_PAYMENT = Payment.user_id == bindparam("user_id")
CHARGED_AGOROT = (
    select(func.coalesce(func.sum(Payment.amount_agorot), 0))
    .where(IS_OWN_PAYMENT, Payment.succeeded_at >= bindparam("month_start"))
    .correlate(None)
    .scalar_subquery()
)
SELECT_TOTALS = (
    select(
        CHARGED_AGOROT,
        sum_refunds(RefundState.SUCCEEDED, Refund.completed_at >= bindparam("month_start")),
        sum_refunds(RefundState.PENDING),
        sum_refunds(RefundState.FAILED),
    )
    .join_from(Payment, Refund)
    .where(IS_OWN_PAYMENT)
)


async def get_payment_summary(
    session: AsyncSession, user_id: UUID, now: datetime
) -> PaymentSummary:
    month = get_local_date(now).replace(day=1)
    totals = await session.execute(
        SELECT_TOTALS, {"user_id": user_id, "month_start": convert_local_time(month, 0)}
    )
    charged_agorot, refunded_agorot, pending_refund_agorot, failed_refund_agorot = totals.one()
    return PaymentSummary(
        month=month,
        charged_agorot=charged_agorot,
        refunded_agorot=refunded_agorot,
        spent_agorot=charged_agorot - refunded_agorot,
        pending_refund_agorot=pending_refund_agorot,
        failed_refund_agorot=failed_refund_agorot,
    )

"""Send refunds at most once each, through a processor that does not deduplicate them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.errors import NotFoundError
from reva.integrations.payment_processor import RefundOutcome, RefundRequest, RefundStatus
from reva.notifications.service import notify_users
from reva.payments.attempts import MAX_ATTEMPTS, claim_next_attempt
from reva.payments.models import Payment, PaymentState, Refund, RefundState
from reva.payments.notifications import build_refund_notification
from reva.payments.receipts import queue_receipt
from reva.payments.service import lock_payment
from reva.runtime import Runtime

logger = structlog.get_logger()

# Reached about an hour after the first attempt.
STALLED_ATTEMPT_COUNT = 7


async def send_due_refunds(runtime: Runtime) -> None:
    while refund := await claim_next_attempt(runtime, Refund):
        await record_outcome(runtime, refund, await request_refund(runtime, refund))


async def request_refund(runtime: Runtime, refund: Refund) -> RefundOutcome:
    processor = runtime.services.payment_processor
    if refund.attempt_count > 1:
        previous_outcome = await processor.get_refund(refund.id)
        if previous_outcome and previous_outcome.status == RefundStatus.SUCCEEDED:
            return previous_outcome
    return await processor.refund_charge(
        RefundRequest(
            reference=refund.id,
            charge_reference=refund.payment_id,
            amount_agorot=refund.amount_agorot,
        )
    )


async def record_outcome(runtime: Runtime, claimed_refund: Refund, outcome: RefundOutcome) -> None:
    now = runtime.get_time()
    async with runtime.database.begin_transaction() as session:
        payment = await lock_payment(session, claimed_refund.payment_id)
        refund = await session.get_one(Refund, claimed_refund.id)
        # A process that stalled can report its outcome after a later attempt has succeeded.
        if refund.state == RefundState.SUCCEEDED:
            return
        refund.last_error = outcome.detail
        if outcome.status == RefundStatus.DEFERRED and refund.attempt_count < MAX_ATTEMPTS:
            return
        refund.completed_at = now
        refund.next_attempt_at = None
        if outcome.status == RefundStatus.SUCCEEDED:
            mark_refunded(payment, refund)
            await queue_receipt(session, payment, refund, now)
        else:
            refund.state = RefundState.FAILED
            logger.error("refund_failed", refund_id=str(refund.id), status=outcome.status)
        await notify_users(
            session, [payment.user_id], build_refund_notification(payment, refund), now
        )


def mark_refunded(payment: Payment, refund: Refund) -> None:
    refund.state = RefundState.SUCCEEDED
    refunded_agorot = sum(
        item.amount_agorot for item in payment.refunds if item.state == RefundState.SUCCEEDED
    )
    if refunded_agorot == payment.amount_agorot:
        payment.state = PaymentState.REFUNDED


async def list_unresolved_refunds(session: AsyncSession) -> Sequence[tuple[Refund, Payment]]:
    """Return failed refunds and stalled ones: a refund with an unknown outcome never fails."""
    is_stalled = (Refund.state == RefundState.PENDING) & (
        Refund.attempt_count >= STALLED_ATTEMPT_COUNT
    )
    rows = await session.execute(
        select(Refund, Payment)
        .join(Payment)
        .where((Refund.state == RefundState.FAILED) | is_stalled)
        .order_by(Refund.created_at)
    )
    return [(refund, payment) for refund, payment in rows]


async def retry_failed_refund(session: AsyncSession, refund_id: UUID, now: datetime) -> None:
    """Queue the refund again. It keeps its attempt_count, so the job looks it up first."""
    refund = await session.get(Refund, refund_id, with_for_update={"key_share": True})
    if refund is None or refund.state != RefundState.FAILED:
        raise NotFoundError(f"No failed refund has the id {refund_id}")
    refund.state = RefundState.PENDING
    refund.completed_at = None
    refund.next_attempt_at = now

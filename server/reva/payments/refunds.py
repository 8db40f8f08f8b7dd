"""Send refunds at most once each, through a processor that does not deduplicate them."""

from datetime import timedelta

from reva.core.database import claim_next_due_row
from reva.integrations.payment_processor import RefundOutcome, RefundRequest, RefundStatus
from reva.notifications.service import notify_users
from reva.payments.models import PaymentState, Refund, RefundState
from reva.payments.notifications import build_refund_notification
from reva.payments.service import lock_payment
from reva.runtime import Runtime

# Exceeds the timeouts of a look-up plus a send, so that attempts never overlap.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_DELAY_DOUBLINGS = 8
MAX_DEFERRED_ATTEMPTS = 25


def get_retry_delay(attempt_count: int) -> timedelta:
    return FIRST_RETRY_DELAY * (1 << min(attempt_count - 1, MAX_DELAY_DOUBLINGS))


async def send_due_refunds(runtime: Runtime) -> None:
    while refund := await claim_due_refund(runtime):
        await record_outcome(runtime, refund, await request_refund(runtime, refund))


async def claim_due_refund(runtime: Runtime) -> Refund | None:
    """Commit the attempt and its retry time before the call, so that a crash leaves a trace."""
    now = runtime.get_time()
    async with runtime.database.begin_transaction() as session:
        refund = await claim_next_due_row(session, Refund, Refund.next_attempt_at, now)
        if refund:
            refund.attempt_count += 1
            refund.next_attempt_at = now + get_retry_delay(refund.attempt_count)
        return refund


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
        refund.last_error = outcome.detail
        if outcome.status == RefundStatus.DEFERRED and refund.attempt_count < MAX_DEFERRED_ATTEMPTS:
            return
        has_succeeded = outcome.status == RefundStatus.SUCCEEDED
        refund.state = RefundState.SUCCEEDED if has_succeeded else RefundState.FAILED
        refund.completed_at = now
        refund.next_attempt_at = None
        refunded_agorot = sum(
            item.amount_agorot for item in payment.refunds if item.state == RefundState.SUCCEEDED
        )
        if refunded_agorot == payment.amount_agorot:
            payment.state = PaymentState.REFUNDED
        await notify_users(
            session, [payment.user_id], build_refund_notification(payment, refund), now
        )

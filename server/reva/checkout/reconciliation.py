"""Record what the processor says about a charge. Nothing else changes a payment's outcome."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.checkout.payables import lock_payable
from reva.core.database import claim_next_due_row
from reva.core.rate_limits import RateLimit, enforce_rate_limits
from reva.integrations.payment_processor import Charge, ChargeStatus
from reva.payments.cards import save_card
from reva.payments.models import (
    CHARGED_STATES,
    Payment,
    PaymentFailureReason,
    PaymentMethod,
    PaymentState,
)
from reva.payments.receipts import queue_receipt
from reva.payments.service import lock_payment
from reva.runtime import Runtime
from reva.users.models import User, UserState

MIN_LOOKUP_INTERVAL = timedelta(seconds=10)
MAX_LOOKUP_INTERVAL = timedelta(hours=6)
# A card form cannot be cancelled, so look-ups continue long after the payment counts as failed.
LOOKUP_PERIOD = timedelta(days=30)
PENDING_TIMEOUTS = {
    PaymentMethod.CARD_FORM: timedelta(minutes=30),
    PaymentMethod.SAVED_CARD: timedelta(minutes=2),
}
# A process that dies while it requests a card form leaves a payment that nobody can complete.
CARD_FORM_CREATION_TIMEOUT = timedelta(seconds=15)
# Anyone who knows a payment's id can send its callback, and each one calls the processor.
CALLBACKS_PER_PAYMENT = RateLimit("callbacks_per_payment", 20, timedelta(minutes=1))
CALLBACKS_PER_PAYER = RateLimit("callbacks_per_payer", 120, timedelta(minutes=1))


def mark_failed(payment: Payment, reason: PaymentFailureReason) -> None:
    payment.state = PaymentState.FAILED
    payment.failure_reason = reason


def has_timed_out(payment: Payment, now: datetime) -> bool:
    lacks_card_form = payment.method == PaymentMethod.CARD_FORM and payment.card_form_url is None
    timeout = CARD_FORM_CREATION_TIMEOUT if lacks_card_form else PENDING_TIMEOUTS[payment.method]
    return payment.state == PaymentState.PENDING and now - payment.created_at >= timeout


async def record_charge(
    session: AsyncSession, unlocked_payment: Payment, charge: Charge, now: datetime
) -> None:
    payable = await lock_payable(session, unlocked_payment, now)
    payment = await lock_payment(session, unlocked_payment.id)
    if payment.state in CHARGED_STATES:
        return
    await record_card(session, payment, charge, now)
    if charge.status == ChargeStatus.APPROVED:
        await mark_succeeded(session, payment, charge, now)
        await payable.apply_payment(payment)
    elif charge.status == ChargeStatus.DECLINED:
        mark_failed(payment, PaymentFailureReason.DECLINED)
        if payment.method == PaymentMethod.SAVED_CARD:
            payment.next_lookup_at = None
    elif has_timed_out(payment, now):
        mark_failed(payment, PaymentFailureReason.NOT_COMPLETED)
    await session.flush()


async def record_card(
    session: AsyncSession, payment: Payment, charge: Charge, now: datetime
) -> None:
    if charge.card is None:
        return
    # A card form can be submitted after its account was deleted.
    if await session.scalar(select(User.state).filter_by(id=payment.user_id)) == UserState.DELETED:
        return
    payment.card_brand = charge.card.brand
    payment.card_last_digits = charge.card.last_digits
    if charge.status == ChargeStatus.APPROVED and payment.save_card and charge.card.token:
        await save_card(session, payment.user_id, charge.card, now)


async def mark_succeeded(
    session: AsyncSession, payment: Payment, charge: Charge, now: datetime
) -> None:
    payment.state = PaymentState.SUCCEEDED
    payment.failure_reason = None
    payment.processor_ref = charge.transaction_id
    payment.succeeded_at = now
    payment.next_lookup_at = None
    await queue_receipt(session, payment, None, now)


async def reconcile_payment(runtime: Runtime, payment: Payment) -> None:
    charge = await runtime.services.payment_processor.get_charge(payment.id)
    async with runtime.database.begin_transaction() as session:
        # An unknown reference can be a request that is still on its way to the processor.
        await record_charge(
            session, payment, charge or Charge(status=ChargeStatus.PENDING), runtime.get_time()
        )


async def handle_callback(runtime: Runtime, payment_id: UUID) -> None:
    now = runtime.get_time()
    async with runtime.database.begin_transaction() as session:
        payment = await session.get(Payment, payment_id)
        if payment is None or payment.state in CHARGED_STATES:
            return
        limits = [
            (CALLBACKS_PER_PAYMENT, str(payment_id)),
            (CALLBACKS_PER_PAYER, str(payment.user_id)),
        ]
        await enforce_rate_limits(session, limits, now)
    await reconcile_payment(runtime, payment)


async def reconcile_due_payments(runtime: Runtime) -> None:
    while payment := await claim_due_payment(runtime):
        await reconcile_payment(runtime, payment)


async def claim_due_payment(runtime: Runtime) -> Payment | None:
    now = runtime.get_time()
    async with runtime.database.begin_transaction() as session:
        payment = await claim_next_due_row(session, Payment, Payment.next_lookup_at, now)
        if payment:
            age = now - payment.created_at
            interval = min(max(age / 4, MIN_LOOKUP_INTERVAL), MAX_LOOKUP_INTERVAL)
            payment.next_lookup_at = now + interval if age < LOOKUP_PERIOD else None
        return payment

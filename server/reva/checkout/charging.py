"""Start a payment: commit its row, call the processor without a lock, then commit the answer."""

from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.checkout.payables import lock_payable
from reva.checkout.reconciliation import MIN_LOOKUP_INTERVAL, mark_failed, record_charge
from reva.checkout.schemas import PaymentRequest
from reva.core.errors import ServiceUnavailableError
from reva.core.settings import APP_SCHEME
from reva.integrations.payment_processor import (
    ChargeRequest,
    PaymentPageRequest,
    SavedCardChargeRequest,
)
from reva.payments.cards import get_saved_card
from reva.payments.errors import NothingDueError, PaymentInProgressError, QuoteChangedError
from reva.payments.models import (
    Payment,
    PaymentFailureReason,
    PaymentMethod,
    PaymentState,
    SavedCard,
)
from reva.runtime import Runtime
from reva.users.models import User
from reva.users.service import lock_user, require_complete_profile


async def start_payment(
    session: AsyncSession,
    runtime: Runtime,
    payer_id: UUID,
    request: PaymentRequest,
    idempotency_key: str | None,
) -> UUID:
    payer = await lock_user(session, payer_id)
    require_complete_profile(payer)
    if idempotency_key and (
        repeated_id := await session.scalar(
            select(Payment.id).filter_by(user_id=payer_id, idempotency_key=idempotency_key)
        )
    ):
        return repeated_id
    card = None
    if request.saved_card_id:
        card = await get_saved_card(session, payer_id, request.saved_card_id)
    payment = await build_payment(session, payer, request, runtime.get_time())
    payment.idempotency_key = idempotency_key
    session.add(payment)
    await session.commit()
    if card:
        await charge_saved_card(session, runtime, payment, card)
    else:
        await open_card_form(session, runtime, payment, payer)
    return payment.id


async def build_payment(
    session: AsyncSession, payer: User, request: PaymentRequest, now: datetime
) -> Payment:
    payable = await lock_payable(session, request, now)
    terms = await payable.get_terms(payer.id, is_cover=request.pay_remaining_balance)
    if terms.due_agorot == 0:
        raise NothingDueError
    if terms.due_agorot != request.expected_amount_agorot:
        raise QuoteChangedError(
            f"expectedAmountAgorot must be {terms.due_agorot}, got {request.expected_amount_agorot}"
        )
    if await session.scalar(
        select(Payment.id).filter_by(
            share_id=request.share_id,
            registration_id=request.registration_id,
            method=PaymentMethod.SAVED_CARD,
            state=PaymentState.PENDING,
        )
    ):
        raise PaymentInProgressError
    return Payment(
        user_id=payer.id,
        share_id=request.share_id,
        registration_id=request.registration_id,
        amount_agorot=terms.due_agorot,
        is_cover=request.pay_remaining_balance,
        description=terms.description.get_text(payer.language),
        method=PaymentMethod.SAVED_CARD if request.saved_card_id else PaymentMethod.CARD_FORM,
        save_card=request.save_card,
        created_at=now,
        next_lookup_at=now + MIN_LOOKUP_INTERVAL,
    )


def build_charge_request(runtime: Runtime, payment: Payment) -> ChargeRequest:
    return ChargeRequest(
        reference=payment.id,
        amount_agorot=payment.amount_agorot,
        description=payment.description,
        callback_url=f"{runtime.settings.public_url}/payments/{payment.id}/callback",
    )


async def charge_saved_card(
    session: AsyncSession, runtime: Runtime, payment: Payment, card: SavedCard
) -> None:
    request = SavedCardChargeRequest(
        **dict(build_charge_request(runtime, payment)), card_token=card.token
    )
    # After a timeout the card may have been charged, so the payment stays pending for the job.
    with suppress(ServiceUnavailableError):
        charge = await runtime.services.payment_processor.charge_saved_card(request)
        await record_charge(session, payment, charge, runtime.get_time())


async def open_card_form(
    session: AsyncSession, runtime: Runtime, payment: Payment, payer: User
) -> None:
    request = PaymentPageRequest(
        **dict(build_charge_request(runtime, payment)),
        language=payer.language,
        save_card=payment.save_card,
        return_url=f"{APP_SCHEME}://payment-return",
    )
    try:
        page = await runtime.services.payment_processor.create_payment_page(request)
    except ServiceUnavailableError:
        # Nobody has the page's address, so no charge can follow and the key is free for a retry.
        mark_failed(payment, PaymentFailureReason.NOT_COMPLETED)
        payment.idempotency_key = None
        payment.next_lookup_at = None
        await session.commit()
        raise
    payment.card_form_url = page.url
    await session.flush()

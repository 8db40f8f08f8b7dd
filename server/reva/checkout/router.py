from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from reva.checkout import history
from reva.checkout.charging import start_payment
from reva.checkout.reconciliation import handle_callback
from reva.checkout.schemas import PaymentFilter, PaymentRecord, PaymentRequest
from reva.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from reva.core.rate_limits import RateLimit, enforce_rate_limits
from reva.payments import service
from reva.payments.schemas import Payment
from reva.runtime import AppRuntime, IdempotencyKey, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["payments"])

# Limits the use of one account for testing stolen cards.
PAYMENTS_PER_USER = RateLimit("payments_per_user", 60, timedelta(minutes=10))
# The processor is asked about each abandoned card form for 30 days.
DAILY_PAYMENTS_PER_USER = RateLimit("daily_payments_per_user", 200, timedelta(days=1))


@router.post("/payments", status_code=201)
async def create_payment(
    body: PaymentRequest,
    caller: Caller,
    session: Session,
    runtime: AppRuntime,
    idempotency_key: IdempotencyKey = None,
) -> Payment:
    subject = str(caller.user_id)
    limits = [(PAYMENTS_PER_USER, subject), (DAILY_PAYMENTS_PER_USER, subject)]
    await enforce_rate_limits(session, limits, runtime.get_time())
    payment_id = await start_payment(session, runtime, caller.user_id, body, idempotency_key)
    return await service.get_payment(session, caller.user_id, payment_id)


@router.get("/payments")
async def list_payments(
    caller: Caller,
    session: Session,
    kind: PaymentFilter = PaymentFilter.ALL,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[PaymentRecord]:
    """List payments by the time of their latest charge or refund of that `kind`, newest first."""
    return await history.list_payments(session, caller.user_id, kind, cursor, limit)


@router.get("/payments/{id}")
async def get_payment(id: UUID, caller: Caller, session: Session) -> Payment:
    return await service.get_payment(session, caller.user_id, id)


@router.post("/payments/{id}/callback", status_code=204)
async def receive_payment_callback(id: UUID, runtime: AppRuntime) -> None:
    """Look the charge up at the processor. The caller is not trusted, so the body is ignored."""
    await handle_callback(runtime, id)

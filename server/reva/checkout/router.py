from uuid import UUID

from fastapi import APIRouter

from reva.checkout.charging import start_payment
from reva.checkout.reconciliation import handle_callback
from reva.checkout.schemas import PaymentRequest
from reva.payments import service
from reva.payments.schemas import Payment
from reva.runtime import AppRuntime, IdempotencyKey, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["payments"])


@router.post("/payments", status_code=201)
async def create_payment(
    body: PaymentRequest,
    caller: Caller,
    session: Session,
    runtime: AppRuntime,
    idempotency_key: IdempotencyKey = None,
) -> Payment:
    payment_id = await start_payment(session, runtime, caller.user_id, body, idempotency_key)
    return await service.get_payment(session, caller.user_id, payment_id)


@router.get("/payments/{id}")
async def get_payment(id: UUID, caller: Caller, session: Session) -> Payment:
    return await service.get_payment(session, caller.user_id, id)


@router.post("/payments/{id}/callback", status_code=204)
async def receive_payment_callback(id: UUID, runtime: AppRuntime) -> None:
    """Look the charge up at the processor. The caller is not trusted, so the body is ignored."""
    await handle_callback(runtime, id)

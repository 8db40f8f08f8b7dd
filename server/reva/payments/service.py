from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from reva.core.errors import NotFoundError
from reva.payments import schemas
from reva.payments.models import Payment


async def lock_payment(session: AsyncSession, payment_id: UUID) -> Payment:
    return await session.get_one(
        Payment,
        payment_id,
        options=[selectinload(Payment.refunds)],
        with_for_update={"key_share": True},
        populate_existing=True,
    )


async def get_payment(session: AsyncSession, user_id: UUID, payment_id: UUID) -> schemas.Payment:
    payment = await session.get(
        Payment, payment_id, options=[selectinload(Payment.refunds)], populate_existing=True
    )
    if payment is None or payment.user_id != user_id:
        raise NotFoundError(f"Payment {payment_id} does not exist")
    return schemas.Payment.model_validate(payment)

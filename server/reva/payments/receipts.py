"""Mail a receipt for each charge and refund to users who have verified an email address."""

from datetime import datetime

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.payments.attempts import MAX_ATTEMPTS, claim_next_attempt
from reva.payments.models import Payment, Receipt, Refund
from reva.payments.receipt_mail import render_receipt
from reva.runtime import Runtime
from reva.users.models import User

logger = structlog.get_logger()


async def queue_receipt(
    session: AsyncSession, payment: Payment, refund: Refund | None, now: datetime
) -> None:
    """Add the receipt's row. A job sends it after the commit."""
    if await session.scalar(select(User.email).filter_by(id=payment.user_id)):
        refund_id = refund.id if refund else None
        session.add(Receipt(payment_id=payment.id, refund_id=refund_id, next_attempt_at=now))


async def send_due_receipts(runtime: Runtime) -> None:
    while receipt := await claim_next_attempt(runtime, Receipt):
        if receipt.attempt_count <= MAX_ATTEMPTS:
            await send_receipt(runtime, receipt)
        else:
            logger.error("receipt_abandoned", payment_id=str(receipt.payment_id))
        async with runtime.database.begin_transaction() as session:
            await session.execute(delete(Receipt).filter_by(id=receipt.id))


async def send_receipt(runtime: Runtime, receipt: Receipt) -> None:
    async with runtime.database.open_read_session() as session:
        payment = await session.get_one(Payment, receipt.payment_id)
        refund = await session.get_one(Refund, receipt.refund_id) if receipt.refund_id else None
        user = await session.get_one(User, payment.user_id)
    # The user may have removed the address, or deleted the account, since the row was written.
    if user.email:
        mail = render_receipt(user, payment, refund)
        await runtime.services.mailer.send_mail(user.email, mail.subject, mail.html)

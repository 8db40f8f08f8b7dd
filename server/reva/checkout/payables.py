from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.share_payments import lock_payable_share
from reva.checkout.schemas import PaymentRequest
from reva.core.errors import NotFoundError
from reva.payments.models import Payment
from reva.payments.payable import Payable


async def lock_payable(
    session: AsyncSession, payment: Payment | PaymentRequest, now: datetime
) -> Payable:
    if payment.share_id:
        return await lock_payable_share(session, payment.share_id, now)
    raise NotFoundError(f"Registration {payment.registration_id} does not exist")

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.registration_payments import lock_payable_registration
from reva.bookings.share_payments import lock_payable_share
from reva.checkout.schemas import PaymentRequest
from reva.payments.models import Payment
from reva.payments.payable import Payable


async def lock_payable(
    session: AsyncSession, payment: Payment | PaymentRequest, now: datetime
) -> Payable:
    if payment.share_id:
        return await lock_payable_share(session, payment.share_id, now)
    if payment.registration_id:
        return await lock_payable_registration(session, payment.registration_id, now)
    raise ValueError("payment must have a share_id or a registration_id")

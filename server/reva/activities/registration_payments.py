from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.errors import RegistrationCancelledError
from reva.activities.lifecycle import confirm_registration, lock_registration
from reva.activities.models import Activity, Registration, RegistrationState
from reva.clubs.service import describe_club_time
from reva.core.errors import InvalidFieldsError, NotFoundError
from reva.core.localization import LocalizedText
from reva.payments.ledger import create_refund
from reva.payments.models import Payment, RefundReason
from reva.payments.payable import PaymentTerms


@dataclass(frozen=True)
class PayableRegistration:
    session: AsyncSession
    activity: Activity
    registration: Registration
    now: datetime

    async def get_terms(self, payer_id: UUID, *, is_cover: bool) -> PaymentTerms:
        if self.registration.user_id != payer_id:
            raise NotFoundError(f"Registration {self.registration.id} does not exist")
        if is_cover:
            raise InvalidFieldsError({"payRemainingBalance": "requires shareId"})
        if self.registration.state == RegistrationState.CANCELLED:
            raise RegistrationCancelledError
        activity = self.activity
        club_time = await describe_club_time(self.session, activity.club_id, activity.start)
        return PaymentTerms(
            due_agorot=self._get_due_amount(),
            description=LocalizedText(
                en=f"{activity.title}, {club_time.en}", he=f"{activity.title_he}, {club_time.he}"
            ),
        )

    async def apply_payment(self, payment: Payment) -> None:
        due_agorot = self._get_due_amount()
        excess_agorot = payment.amount_agorot - due_agorot
        if excess_agorot > 0:
            create_refund(self.session, payment.id, excess_agorot, RefundReason.NOT_OWED, self.now)
        if due_agorot > 0:
            await confirm_registration(self.session, self.activity, self.registration, self.now)

    def _get_due_amount(self) -> int:
        is_pending = self.registration.state == RegistrationState.PENDING
        return self.registration.fee_agorot if is_pending else 0


async def lock_payable_registration(
    session: AsyncSession, registration_id: UUID, now: datetime
) -> PayableRegistration:
    activity, registration = await lock_registration(session, registration_id, now)
    return PayableRegistration(session, activity, registration, now)

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.errors import NotOrganiserError
from reva.bookings.lifecycle import lock_booking, require_not_closed
from reva.bookings.models import Booking, BookingState, Share, ShareState
from reva.bookings.notifications import SHARE_PAID, notify_players
from reva.bookings.seats import occupy_seat
from reva.bookings.settlement import settle_booking
from reva.clubs.service import describe_club_time
from reva.core.errors import NotFoundError
from reva.payments.ledger import create_refund
from reva.payments.models import Payment, RefundReason
from reva.payments.payable import PaymentTerms
from reva.users.models import User


@dataclass(frozen=True)
class PayableShare:
    session: AsyncSession
    booking: Booking
    share: Share
    now: datetime

    async def get_terms(self, payer_id: UUID, *, is_cover: bool) -> PaymentTerms:
        if self.booking.find_seat(payer_id) is not self.share:
            raise NotFoundError(f"Share {self.share.id} does not exist")
        require_not_closed(self.booking)
        if is_cover and payer_id != self.booking.organiser_id:
            raise NotOrganiserError
        return PaymentTerms(
            due_agorot=self._get_due_amount(is_cover=is_cover),
            description=await describe_club_time(
                self.session, self.booking.club_id, self.booking.start
            ),
        )

    async def apply_payment(self, payment: Payment) -> None:
        due_agorot = self._get_due_amount(is_cover=payment.is_cover)
        excess_agorot = payment.amount_agorot - due_agorot
        if excess_agorot > 0:
            create_refund(self.session, payment.id, excess_agorot, RefundReason.NOT_OWED, self.now)
        if due_agorot == 0:
            if self.share.state == ShareState.WAIVED:
                self.share.state = ShareState.REFUNDED
            return
        occupy_seat(self.share, payment.user_id)
        self.share.claim_expires_at = None
        self.share.last_payment_id = payment.id
        self.booking.is_guaranteed |= payment.is_cover
        await self._notify_organiser(payment.user_id, min(payment.amount_agorot, due_agorot))
        await settle_booking(self.session, self.booking, RefundReason.COVER_REPAID, self.now)

    def _get_due_amount(self, *, is_cover: bool) -> int:
        if not is_cover:
            return self.share.due_agorot
        if self.booking.state != BookingState.PENDING:
            return 0
        return self.booking.price_agorot - sum(seat.paid_agorot for seat in self.booking.seats)

    async def _notify_organiser(self, payer_id: UUID, amount_agorot: int) -> None:
        payer = await self.session.get_one(User, payer_id)
        await notify_players(
            self.session,
            self.booking,
            {self.booking.organiser_id} - {payer_id},
            SHARE_PAID,
            self.now,
            actor_name=payer.display_name,
            amount_agorot=amount_agorot,
        )


async def lock_payable_share(session: AsyncSession, share_id: UUID, now: datetime) -> PayableShare:
    share = await session.get(Share, share_id)
    if share is None:
        raise NotFoundError(f"Share {share_id} does not exist")
    return PayableShare(session, await lock_booking(session, share.booking_id, now), share, now)

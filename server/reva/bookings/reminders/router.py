from uuid import UUID

from fastapi import APIRouter

from reva.bookings.reminders import manual
from reva.bookings.reminders.schemas import PaymentReminderRequest
from reva.runtime import Now, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["bookings"])


@router.post("/bookings/{id}/reminders", status_code=204)
async def send_payment_reminder(
    id: UUID, body: PaymentReminderRequest, caller: Caller, session: Session, now: Now
) -> None:
    await manual.send_payment_reminder(session, id, caller.user_id, body.user_id, now)

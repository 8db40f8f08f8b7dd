from uuid import UUID

from fastapi import APIRouter

from reva.core.pagination import Page
from reva.payments import cards, schemas, summary
from reva.runtime import Now, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["payments"])


@router.get("/me/payment-summary")
async def get_payment_summary(caller: Caller, session: Session, now: Now) -> schemas.PaymentSummary:
    return await summary.get_payment_summary(session, caller.user_id, now)


@router.get("/me/cards")
async def list_saved_cards(caller: Caller, session: Session) -> Page[schemas.SavedCard]:
    return Page(items=await cards.list_saved_cards(session, caller.user_id))


@router.delete("/me/cards/{id}", status_code=204)
async def delete_saved_card(id: UUID, caller: Caller, session: Session) -> None:
    await session.delete(await cards.get_saved_card(session, caller.user_id, id))

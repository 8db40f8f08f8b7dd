from uuid import UUID

from fastapi import APIRouter

from reva.core.pagination import Page
from reva.rebooking import partners, service
from reva.rebooking.schemas import RebookingOffer
from reva.runtime import Now, Session
from reva.users.schemas import PlayerSummary
from reva.users.sessions import Caller

router = APIRouter(tags=["rebooking"])


@router.get("/me/past-partners")
async def list_past_partners(caller: Caller, session: Session) -> Page[PlayerSummary]:
    """Players who accepted a seat in the caller's recent bookings, the most frequent first."""
    return Page(items=await partners.list_past_partners(session, caller.user_id))


@router.get("/bookings/{id}/rebooking-offer")
async def get_rebooking_offer(
    id: UUID, caller: Caller, session: Session, now: Now
) -> RebookingOffer:
    """The same club, weekday, time and players in the coming week. Nothing is held."""
    return await service.build_rebooking_offer(session, caller.user_id, id, now)

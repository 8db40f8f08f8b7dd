from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from reva.club_api import reservations
from reva.club_api.keys import CallerClubId
from reva.club_api.schemas import ReservationPage
from reva.runtime import AppRuntime, Now, Session

router = APIRouter(tags=["club_api"])

MAX_CHANGE_NUMBER = 2**53


@router.get("/club-api/reservations")
async def list_club_reservations(
    request: Request,
    club_id: CallerClubId,
    session: Session,
    runtime: AppRuntime,
    after: Annotated[int, Query(alias="afterChangeNumber", ge=0, le=MAX_CHANGE_NUMBER)] = 0,
) -> ReservationPage:
    items = await reservations.list_changed_reservations(session, club_id, after)
    query = f"afterChangeNumber={items[-1].modified}" if items else request.url.query
    next_url = f"{runtime.settings.public_url}/club-api/reservations?{query}".removesuffix("?")
    return ReservationPage(next=next_url, items=items)


@router.post("/club-api/reservations/{id}/cancel", status_code=204)
async def cancel_club_reservation(
    id: UUID, club_id: CallerClubId, session: Session, now: Now
) -> None:
    """Cancel with a full refund. A repeat changes nothing."""
    await reservations.cancel_reservation(session, club_id, id, now)

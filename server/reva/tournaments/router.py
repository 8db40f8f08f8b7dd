from uuid import UUID

from fastapi import APIRouter

from reva.runtime import Now, Session
from reva.tournaments import queries, schemas
from reva.tournaments.partners import choose_partner
from reva.users.sessions import Caller

router = APIRouter(tags=["tournaments"])


@router.put("/activities/{id}/partner", status_code=204)
async def set_tournament_partner(
    id: UUID, body: schemas.TournamentPartnerChoice, caller: Caller, session: Session, now: Now
) -> None:
    """Name another registered player. Two players who name each other form a pair."""
    await choose_partner(session, id, caller.user_id, body.partner_id, now)


@router.get("/activities/{id}/bracket")
async def get_bracket(id: UUID, _: Caller, session: Session) -> schemas.Bracket:
    return await queries.get_bracket(session, id)


@router.get("/tournament-matches/{id}")
async def get_tournament_match(id: UUID, _: Caller, session: Session) -> schemas.TournamentMatch:
    return await queries.get_match(session, id)

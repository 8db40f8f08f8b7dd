from uuid import UUID

from fastapi import APIRouter

from reva.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from reva.partners import profiles, ranking, saved
from reva.partners.schemas import Partner, PlayerProfile
from reva.runtime import Now, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["partners"])


@router.get("/partners")
async def list_partners(
    caller: Caller, session: Session, cursor: Cursor = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> Page[Partner]:
    """Return the players whose matching score is at least 0.3, highest first."""
    return await ranking.list_partners(session, caller.user_id, cursor, limit)


@router.get("/partners/saved")
async def list_saved_partners(
    caller: Caller, session: Session, cursor: Cursor = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> Page[Partner]:
    """Return the caller's saved players, whatever their score, most recently saved first."""
    return await saved.list_saved_partners(session, caller.user_id, cursor, limit)


@router.put("/partners/saved/{id}", status_code=204)
async def save_partner(id: UUID, caller: Caller, session: Session, now: Now) -> None:
    await saved.save_partner(session, caller.user_id, id, now)


@router.delete("/partners/saved/{id}", status_code=204)
async def delete_saved_partner(id: UUID, caller: Caller, session: Session) -> None:
    await saved.delete_saved_partner(session, caller.user_id, id)


@router.get("/players/{id}")
async def get_player_profile(id: UUID, caller: Caller, session: Session) -> PlayerProfile:
    return await profiles.get_player_profile(session, caller.user_id, id)

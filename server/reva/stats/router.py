from fastapi import APIRouter

from reva.runtime import Now, Session
from reva.stats.queries import read_stats
from reva.stats.schemas import Stats
from reva.users.sessions import Caller

router = APIRouter(tags=["stats"])


@router.get("/stats")
async def get_stats(caller: Caller, session: Session, now: Now) -> Stats:
    return await read_stats(session, caller.user_id, now)

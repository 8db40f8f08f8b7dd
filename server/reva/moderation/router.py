from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from reva.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from reva.moderation import blocks, reports
from reva.moderation.schemas import BlockedPlayer, ReportRequest
from reva.runtime import Now, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["moderation"])

UserId = Annotated[UUID, Path(alias="userId")]


@router.get("/blocks")
async def list_blocked_players(
    caller: Caller, session: Session, cursor: Cursor = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> Page[BlockedPlayer]:
    return await blocks.list_blocked_players(session, caller.user_id, cursor, limit)


@router.put("/blocks/{userId}", status_code=204)
async def block_player(user_id: UserId, caller: Caller, session: Session, now: Now) -> None:
    await blocks.add_block(session, caller.user_id, user_id, now)


@router.delete("/blocks/{userId}", status_code=204)
async def unblock_player(user_id: UserId, caller: Caller, session: Session) -> None:
    await blocks.remove_block(session, caller.user_id, user_id)


@router.post("/reports", status_code=204)
async def create_report(body: ReportRequest, caller: Caller, session: Session, now: Now) -> None:
    await reports.create_report(session, caller.user_id, body, now)

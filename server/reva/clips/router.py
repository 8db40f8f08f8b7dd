from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from reva.clips import queries, schemas
from reva.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from reva.runtime import AppRuntime, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["clips"])


@router.get("/clips")
async def list_clips(
    caller: Caller,
    session: Session,
    runtime: AppRuntime,
    booking_id: Annotated[UUID | None, Query(alias="bookingId")] = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[schemas.Clip]:
    storage = runtime.services.clip_storage
    return await queries.list_clips(session, storage, caller.user_id, booking_id, cursor, limit)


@router.get("/clips/{id}")
async def get_clip(id: UUID, caller: Caller, session: Session, runtime: AppRuntime) -> schemas.Clip:
    return await queries.get_clip(session, runtime.services.clip_storage, caller.user_id, id)

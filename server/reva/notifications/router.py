from uuid import UUID

from fastapi import APIRouter

from reva.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from reva.notifications import inbox
from reva.notifications.schemas import NotificationPage
from reva.runtime import Now, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    caller: Caller, session: Session, cursor: Cursor = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> NotificationPage:
    return await inbox.list_notifications(session, caller.user_id, cursor, limit)


@router.post("/notifications/read", status_code=204)
async def mark_inbox_read(caller: Caller, session: Session, now: Now) -> None:
    await inbox.mark_inbox_read(session, caller.user_id, now)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(id: UUID, caller: Caller, session: Session, now: Now) -> None:
    await inbox.mark_notification_read(session, caller.user_id, id, now)

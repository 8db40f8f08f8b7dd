from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from reva.chat import queries, schemas, service
from reva.core.pagination import DEFAULT_PAGE_SIZE, Page, PageSize
from reva.runtime import IdempotencyKey, Now, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["chat"])

MessageCursor = Annotated[str | None, Query(pattern=r"^[0-9]{1,18}$")]


@router.get("/bookings/{id}/messages")
async def list_messages(
    id: UUID,
    caller: Caller,
    session: Session,
    cursor: MessageCursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[schemas.Message]:
    """Latest first, without the messages of players who block or are blocked by the caller."""
    await queries.require_chat_access(session, caller.user_id, id)
    return await queries.list_messages(session, caller.user_id, id, cursor, limit)


@router.post("/bookings/{id}/messages", status_code=201)
async def send_message(
    id: UUID,
    body: schemas.MessageRequest,
    caller: Caller,
    session: Session,
    now: Now,
    idempotency_key: IdempotencyKey = None,
) -> schemas.Message:
    """A user may send 20 messages a minute. A repeated Idempotency-Key returns the first one."""
    message_id = await service.send_message(
        session, caller.user_id, id, body.text, idempotency_key, now
    )
    return await queries.read_message(session, caller.user_id, message_id)


@router.get("/bookings/{id}/chat")
async def get_chat_summary(id: UUID, caller: Caller, session: Session) -> schemas.ChatSummary:
    await queries.require_chat_access(session, caller.user_id, id)
    unread_count = await queries.count_unread_messages(session, caller.user_id, id)
    return schemas.ChatSummary(unread_count=unread_count)


@router.put("/bookings/{id}/chat/read-marker", status_code=204)
async def advance_read_marker(
    id: UUID, body: schemas.ReadMarkerUpdate, caller: Caller, session: Session, now: Now
) -> None:
    """The marker never moves back."""
    await service.advance_read_marker(session, caller.user_id, id, body.message_id, now)

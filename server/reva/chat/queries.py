"""A booking's chat as the user in the bind parameter `viewer_id` sees it."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.models import Share
from reva.bookings.queries import IS_CURRENT_SEAT, IS_VIEWER_SEAT
from reva.chat import schemas
from reva.chat.errors import ChatRequiresAcceptanceError
from reva.chat.models import Message, ReadMarker
from reva.core.errors import NotFoundError
from reva.core.pagination import Page
from reva.core.sql_json import build_json_object, format_json_instant
from reva.users.models import User
from reva.users.players import PLAYER_SUMMARY_JSON, VIEWER_ID, build_block_condition

BOOKING_ID = bindparam("booking_id", type_=Uuid())
IS_VIEWER_AUTHOR = Message.author_id == VIEWER_ID
IS_VISIBLE = (Message.booking_id == BOOKING_ID) & ~build_block_condition(
    VIEWER_ID, Message.author_id
)

SELECT_IS_PHONE_INVITEE = select(Share.invited_phone.is_not(None)).where(
    Share.booking_id == BOOKING_ID, IS_VIEWER_SEAT, IS_CURRENT_SEAT
)
MESSAGE_JSON = build_json_object(
    id=Message.id,
    booking_id=Message.booking_id,
    author=select(PLAYER_SUMMARY_JSON).where(User.id == Message.author_id).scalar_subquery(),
    text=Message.text,
    created_at=format_json_instant(Message.created_at),
    idempotency_key=case((IS_VIEWER_AUTHOR, Message.idempotency_key)),
)
SELECT_MESSAGE = select(MESSAGE_JSON).where(Message.id == bindparam("message_id"))
SELECT_MESSAGES = (
    select(MESSAGE_JSON, Message.sequence_number)
    .where(IS_VISIBLE)
    .order_by(Message.sequence_number.desc())
    .limit(bindparam("row_count"))
)
SELECT_EARLIER_MESSAGES = SELECT_MESSAGES.where(Message.sequence_number < bindparam("before"))
LAST_READ_NUMBER = (
    select(ReadMarker.sequence_number)
    .where(ReadMarker.booking_id == BOOKING_ID, ReadMarker.user_id == VIEWER_ID)
    .scalar_subquery()
)
COUNT_UNREAD_MESSAGES = select(func.count()).where(
    IS_VISIBLE, ~IS_VIEWER_AUTHOR, Message.sequence_number > func.coalesce(LAST_READ_NUMBER, 0)
)


async def require_chat_access(session: AsyncSession, user_id: UUID, booking_id: UUID) -> None:
    is_phone_invitee = await session.scalar(
        SELECT_IS_PHONE_INVITEE, {"viewer_id": user_id, "booking_id": booking_id}
    )
    if is_phone_invitee is None:
        raise NotFoundError(f"Booking {booking_id} does not exist")
    # A message of theirs would give the organiser the name behind the phone number.
    if is_phone_invitee:
        raise ChatRequiresAcceptanceError


async def read_message(session: AsyncSession, viewer_id: UUID, message_id: UUID) -> schemas.Message:
    parameters = {"viewer_id": viewer_id, "message_id": message_id}
    return schemas.Message.model_validate(await session.scalar(SELECT_MESSAGE, parameters))


async def list_messages(
    session: AsyncSession, viewer_id: UUID, booking_id: UUID, cursor: str | None, limit: int
) -> Page[schemas.Message]:
    """Return a page, latest first. A cursor is the sequence number of a page's last message."""
    result = await session.execute(
        SELECT_EARLIER_MESSAGES if cursor else SELECT_MESSAGES,
        {
            "viewer_id": viewer_id,
            "booking_id": booking_id,
            "before": cursor and int(cursor),
            "row_count": limit + 1,
        },
    )
    rows = result.all()
    return Page(
        items=[schemas.Message.model_validate(document) for document, _ in rows[:limit]],
        next_cursor=str(rows[limit - 1].sequence_number) if len(rows) > limit else None,
    )


async def count_unread_messages(session: AsyncSession, viewer_id: UUID, booking_id: UUID) -> int:
    parameters = {"viewer_id": viewer_id, "booking_id": booking_id}
    return (await session.execute(COUNT_UNREAD_MESSAGES, parameters)).scalar_one()

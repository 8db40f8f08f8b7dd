from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from reva.core.schemas import RequestSchema, Schema, StorableText
from reva.live.events import LiveEvent
from reva.users.schemas import PlayerSummary

MAX_MESSAGE_LENGTH = 1000


class MessageRequest(RequestSchema):
    text: StorableText = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)


class Message(Schema):
    id: UUID
    booking_id: UUID
    author: PlayerSummary
    text: str
    created_at: datetime
    idempotency_key: str | None = Field(description="For the author: the key that they sent.")


class ReadMarkerUpdate(RequestSchema):
    message_id: UUID = Field(description="The latest message that the caller has seen.")


class ChatSummary(Schema):
    unread_count: int


class MessageCreatedEvent(LiveEvent):
    """It has ids only. Each player fetches the messages, which applies their blocks."""

    type: Literal["message.created"] = "message.created"
    booking_id: UUID
    message_id: UUID

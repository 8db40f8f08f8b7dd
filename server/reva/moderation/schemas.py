from datetime import datetime
from uuid import UUID

from pydantic import Field

from reva.core.schemas import RequestSchema, Schema, StorableText
from reva.moderation.models import ReportReason
from reva.users.schemas import PlayerSummary

MAX_DETAILS_LENGTH = 500


class BlockedPlayer(Schema):
    player: PlayerSummary
    blocked_at: datetime


class ReportRequest(RequestSchema):
    """With messageId, the report is about that chat message, whose author must be userId."""

    user_id: UUID
    message_id: UUID | None = None
    reason: ReportReason
    details: StorableText = Field("", max_length=MAX_DETAILS_LENGTH)

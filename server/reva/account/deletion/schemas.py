from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from reva.core.schemas import Schema


class DeletionAction(StrEnum):
    CANCEL_BOOKING = "cancel_booking"
    LEAVE_BOOKING = "leave_booking"
    DECLINE_INVITATION = "decline_invitation"
    CANCEL_REGISTRATION = "cancel_registration"
    # The rules allow no exit this close to the start.
    KEEP_SEAT = "keep_seat"


class DeletionItem(Schema):
    """What deleting the account does to one upcoming booking or registration."""

    id: UUID
    action: DeletionAction
    title: str
    title_he: str
    start: datetime
    paid_agorot: int
    refund_agorot: int = 0
    others_paid_agorot: int = Field(default=0, description="Set for a cancelled booking.")
    others_refund_agorot: int = Field(default=0, description="Set for a cancelled booking.")
    full_refund_at: datetime | None = Field(
        default=None, description="The end of the hold, if waiting for it would refund more."
    )


class DeletionQuote(Schema):
    quote_id: str
    items: list[DeletionItem]
    refund_agorot: int
    unrefunded_agorot: int

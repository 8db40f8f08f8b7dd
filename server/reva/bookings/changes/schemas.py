from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from reva.bookings.models import BookingState, SeatState
from reva.bookings.rules import MAX_SEATS
from reva.bookings.schemas import Invitee, Share, VisibilitySettings
from reva.core.schemas import RequestSchema, Schema
from reva.payments.schemas import Refund
from reva.users.schemas import PlayerSummary


class AddPlayersChange(RequestSchema):
    type: Literal["add_players"]
    invitees: list[Invitee] = Field(min_length=1, max_length=MAX_SEATS)


class RemovePlayerChange(RequestSchema):
    type: Literal["remove_player"]
    share_id: UUID


class ReplacePlayerChange(RequestSchema):
    type: Literal["replace_player"]
    share_id: UUID
    invitee: Invitee | None = Field(default=None, description="Without one, the seat opens.")


class SetVisibilityChange(VisibilitySettings):
    type: Literal["set_visibility"]


class LeaveChange(RequestSchema):
    type: Literal["leave"]


class CancelChange(RequestSchema):
    type: Literal["cancel"]


Change = (
    AddPlayersChange
    | RemovePlayerChange
    | ReplacePlayerChange
    | SetVisibilityChange
    | LeaveChange
    | CancelChange
)


class ChangeQuoteRequest(RequestSchema):
    change: Annotated[Change, Field(discriminator="type")]


class ChangeRequest(ChangeQuoteRequest):
    quote_id: str = Field(max_length=100)


class ChangeQuoteLine(Schema):
    """What a change means for one seat, or for one player who loses theirs."""

    share_id: UUID | None = Field(description="Null for a share that the change creates.")
    seat_state: SeatState
    player: PlayerSummary | None
    label: str | None = Field(description="For the organiser: what they called a phone invitee.")
    previous_amount_agorot: int | None = Field(description="Null for a new share.")
    amount_agorot: int | None = Field(description="Null for a share that the change ends.")
    paid_agorot: int = Field(description="The net payment before the change.")
    due_agorot: int
    refund_agorot: int
    deferred_refund_agorot: int = Field(description="Refunded only as covered players pay.")


class ChangeFigures(Schema):
    state: BookingState
    hold_until: datetime | None = Field(description="Null unless the resulting state is pending.")
    player_count: int
    lines: list[ChangeQuoteLine]
    refund_percent: int
    refund_agorot: int = Field(description="The sum of the lines' refunds.")
    expiry_refund_agorot: int | None = Field(
        description="What letting the hold end would refund, if cancelling refunds less."
    )


class ChangeQuote(ChangeFigures):
    quote_id: str


class ShareCharge(Schema):
    amount_agorot: int
    is_cover: bool
    charged_at: datetime
    refunds: list[Refund]


class ShareBreakdown(Schema):
    share: Share
    has_departed: bool
    charges: list[ShareCharge]


class BookingBreakdown(Schema):
    shares: list[ShareBreakdown] = Field(
        description="The current seats in order, then the departed players who were charged."
    )

from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from reva.availability.schemas import Slot
from reva.bookings.models import BookingState, SeatState, ShareState, Visibility
from reva.bookings.rules import MAX_SEATS
from reva.clubs.schemas import CancellationTier, ClubSummary, Court
from reva.core.schemas import Agorot, Name, RequestSchema, Schema
from reva.live.events import LiveEvent
from reva.users.levels import Level
from reva.users.phones import PhoneInput
from reva.users.schemas import PlayerSummary


class UserInvitee(RequestSchema):
    user_id: UUID


class PhoneInvitee(RequestSchema):
    phone: PhoneInput
    label: Name


Invitee = UserInvitee | PhoneInvitee


class VisibilitySettings(RequestSchema):
    visibility: Visibility
    level_min: Level = 1
    level_max: Level = 7

    @field_validator("level_max")
    @classmethod
    def validate_level_range(cls, level_max: float, info: ValidationInfo) -> float:
        if level_max < info.data.get("level_min", level_max):
            raise ValueError(f"must be at least levelMin, got {level_max}")
        return level_max


class BookingRequest(VisibilitySettings):
    slot_id: UUID
    player_count: Literal[2, 4]
    invitees: list[Invitee] = Field(default=[], max_length=MAX_SEATS - 1)
    expected_price_agorot: Agorot

    @field_validator("invitees")
    @classmethod
    def validate_invitee_count(cls, invitees: list[Invitee], info: ValidationInfo) -> list[Invitee]:
        if len(invitees) >= info.data.get("player_count", MAX_SEATS):
            raise ValueError(f"must have fewer items than playerCount, got {len(invitees)}")
        return invitees


class BookingTerms(Schema):
    slot: Slot
    club: ClubSummary
    court: Court
    hold_until: datetime
    free_cancellation_until: datetime
    cancellation_tiers: list[CancellationTier] | None


class SlotQuote(BookingTerms):
    share_amounts_agorot: list[int]


class Share(Schema):
    id: UUID
    booking_id: UUID
    user_id: UUID | None
    player: PlayerSummary | None
    seat_state: SeatState
    state: ShareState
    amount_agorot: int
    paid_agorot: int
    due_agorot: int
    is_covered: bool = Field(description="Paid by other players; dueAgorot repays them.")
    claim_expires_at: datetime | None
    label: str | None = Field(description="For the organiser: what they called a phone invitee.")
    invitation_url: str | None = Field(description="For the organiser, on an invited seat.")
    invitation_token: str | None = Field(description="For the invitee, on their own seat.")
    payment_id: UUID | None = Field(description="For the seat's player: their latest payment.")


class Booking(BookingTerms):
    id: UUID
    slot_id: UUID
    organiser_id: UUID
    player_count: int
    visibility: Visibility
    level_min: float
    level_max: float
    state: BookingState
    was_confirmed: bool
    is_guaranteed: bool
    is_cancelled_by_club: bool
    created_at: datetime
    paid_agorot: int
    remaining_agorot: int = Field(description="What covering the rest costs; 0 unless pending.")
    shares: list[Share]
    invitation_url: str | None = Field(description="For the organiser; takes any open seat.")


class BookingScope(StrEnum):
    ALL = "all"
    UPCOMING = "upcoming"
    PAST = "past"
    UNPAID = "unpaid"


class InvitationStatus(StrEnum):
    AVAILABLE = "available"
    ACCEPTED = "accepted"
    FULL = "full"
    CLOSED = "closed"


class Invitation(Schema):
    status: InvitationStatus
    booking: Booking
    share_id: UUID | None = Field(description="The caller's seat, or the one they would take.")


class BookingUpdatedEvent(LiveEvent):
    type: Literal["booking.updated"] = "booking.updated"
    booking_id: UUID


class GameUpdatedEvent(LiveEvent):
    type: Literal["game.updated"] = "game.updated"
    booking_id: UUID
    club_id: UUID

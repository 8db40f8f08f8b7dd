from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from reva.activities.models import ActivityState, ActivityType, RegistrationState
from reva.clubs.schemas import CancellationTier, ClubSummary
from reva.core.schemas import Agorot, RequestSchema, Schema
from reva.payments.models import RefundReason
from reva.users.schemas import PlayerSummary


class Registration(Schema):
    id: UUID
    activity_id: UUID
    user_id: UUID
    state: RegistrationState
    fee_agorot: int = Field(description="The fee that applied when the player registered.")
    hold_until: datetime | None
    cancellation_reason: RefundReason | None
    refund_agorot: int
    partner_id: UUID | None


class Activity(Schema):
    id: UUID
    club_id: UUID
    club: ClubSummary
    type: ActivityType
    state: ActivityState
    title: str
    title_he: str
    start: datetime
    end: datetime
    registration_deadline: datetime
    capacity: int
    registered_count: int = Field(description="Includes held seats and those that the club sold.")
    fee_agorot: int
    level_min: float
    level_max: float
    registration: Registration | None = Field(description="The caller's latest registration.")


class RosterPlayer(PlayerSummary):
    partner_id: UUID | None = Field(
        description="Whom the player named, if that is mutual or involves the caller."
    )


class ActivityDetail(Activity):
    description: str
    description_he: str
    cancellation_reason: RefundReason | None
    free_cancellation_until: datetime
    cancellation_tiers: list[CancellationTier] | None = Field(
        description="The policy of the caller's active registration, or else the club's."
    )
    external_registration_count: int = Field(description="Seats that the club sold itself.")
    held_seat_count: int
    players: list[RosterPlayer] = Field(description="Those who have paid, oldest first.")


class RegistrationScope(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class RegistrationRefundQuote(Schema):
    registration_id: UUID
    activity_id: UUID
    title: str
    title_he: str
    start: datetime
    paid_agorot: int
    refund_percent: int
    refund_agorot: int
    cancellation_fee_agorot: int


class RegistrationCancellation(RequestSchema):
    expected_refund_agorot: Agorot

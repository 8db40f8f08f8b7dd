from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from reva.core.database import Base, Entity


class Team(StrEnum):
    A = "A"
    B = "B"


class ResultState(StrEnum):
    SUBMITTED = "submitted"
    CONFIRMED = "confirmed"
    DISPUTED = "disputed"


class ResultPlayer(Base):
    """One player's part in a result. It repeats what statistics need, so they read one table."""

    __tablename__ = "result_players"
    __table_args__ = (
        UniqueConstraint("user_id", "game_number"),
        Index(None, "user_id", "played_at", "result_id"),
    )

    result_id: Mapped[UUID] = mapped_column(ForeignKey("results.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    team: Mapped[Team]
    sort_index: Mapped[int]
    partner_id: Mapped[UUID | None]
    is_winner: Mapped[bool]
    # A reviewer may confirm or dispute the result: any player outside the submitter's team.
    is_reviewer: Mapped[bool]
    played_at: Mapped[datetime]

    # None until the result is confirmed. game_number counts the user's confirmed results from 1.
    game_number: Mapped[int | None]
    level_before_tenths: Mapped[int | None]
    level_after_tenths: Mapped[int | None]


class Result(Entity):
    """A score never changes. Entering it again after a dispute adds a row that replaces this."""

    __tablename__ = "results"
    __table_args__ = (
        CheckConstraint("num_nonnulls(booking_id, match_id) = 1", name="one_source"),
        Index(None, "booking_id", unique=True, postgresql_where=text("replacement_id IS NULL")),
        Index(None, "match_id", unique=True, postgresql_where=text("replacement_id IS NULL")),
        Index(None, "auto_confirm_at", postgresql_where=text("auto_confirm_at IS NOT NULL")),
    )

    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"))
    match_id: Mapped[UUID | None] = mapped_column(ForeignKey("tournament_matches.id"))
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    played_at: Mapped[datetime]
    sets: Mapped[list[dict[str, int | None]]] = mapped_column(JSONB)
    winner: Mapped[Team]

    state: Mapped[ResultState]
    submitted_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # None once the result is confirmed or disputed.
    auto_confirm_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    # None for an automatic confirmation.
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    replacement_id: Mapped[UUID | None]

    players: Mapped[list[ResultPlayer]] = relationship(lazy="raise")

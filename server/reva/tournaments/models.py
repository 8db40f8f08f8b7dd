from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Entity


class TournamentPair(Entity):
    __tablename__ = "tournament_pairs"
    __table_args__ = (UniqueConstraint("activity_id", "seed"),)

    activity_id: Mapped[UUID] = mapped_column(ForeignKey("activities.id"))
    # Seed 1 has the highest average level.
    seed: Mapped[int]
    first_player_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    second_player_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    @property
    def player_ids(self) -> list[UUID]:
        return [self.first_player_id, self.second_player_id]


class TournamentMatch(Entity):
    """A node of the bracket. A bye is a first-round row without pair B, which pair A has won."""

    __tablename__ = "tournament_matches"
    __table_args__ = (UniqueConstraint("activity_id", "round_index", "match_index"),)

    activity_id: Mapped[UUID] = mapped_column(ForeignKey("activities.id"))
    round_index: Mapped[int]
    match_index: Mapped[int]
    # In a later round, None until the previous match has a winner.
    pair_a_id: Mapped[UUID | None] = mapped_column(ForeignKey("tournament_pairs.id"))
    pair_b_id: Mapped[UUID | None] = mapped_column(ForeignKey("tournament_pairs.id"))
    winner_pair_id: Mapped[UUID | None] = mapped_column(ForeignKey("tournament_pairs.id"))
    # No foreign key: results refer to matches.
    result_id: Mapped[UUID | None]
    # The games of each set of that result, as {"a": 6, "b": 4}.
    sets: Mapped[list[dict[str, int]]] = mapped_column(JSONB, default=list)

    @property
    def is_bye(self) -> bool:
        return self.round_index == 0 and self.pair_b_id is None

"""The knockout bracket. These functions change match objects and never use the database."""

from collections.abc import Sequence
from uuid import UUID

from reva.tournaments.models import TournamentMatch

MIN_PAIR_COUNT = 2


def count_rounds(pair_count: int) -> int:
    return (pair_count - 1).bit_length()


def order_seeds(round_count: int) -> list[int]:
    """Return the seeds from the top of the bracket to the bottom: 1, 4, 2, 3 for 2 rounds.

    Each seed meets the weakest remaining one, so seeds 1 and 2 can only meet in the final.
    """
    seeds = [1]
    for _ in range(round_count):
        seed_sum = 2 * len(seeds) + 1
        seeds = [entry for seed in seeds for entry in (seed, seed_sum - seed)]
    return seeds


def build_bracket(activity_id: UUID, seeded_pair_ids: Sequence[UUID]) -> list[TournamentMatch]:
    """Return the matches of all rounds in order, with each pair that has a bye advanced."""
    pair_count = len(seeded_pair_ids)
    if pair_count < MIN_PAIR_COUNT:
        raise ValueError(f"seeded_pair_ids needs at least {MIN_PAIR_COUNT} items, got {pair_count}")
    round_count = count_rounds(pair_count)
    matches = [
        TournamentMatch(activity_id=activity_id, round_index=round_index, match_index=match_index)
        for round_index in range(round_count)
        for match_index in range(2 ** (round_count - round_index - 1))
    ]
    pair_ids_by_seed = dict(enumerate(seeded_pair_ids, start=1))
    seeds = order_seeds(round_count)
    for match, seed_a, seed_b in zip(matches, seeds[::2], seeds[1::2], strict=False):
        match.pair_a_id = pair_ids_by_seed[seed_a]
        match.pair_b_id = pair_ids_by_seed.get(seed_b)
        if match.is_bye:
            set_winner(matches, match, match.pair_a_id)
    return matches


def find_next_match(
    matches: Sequence[TournamentMatch], match: TournamentMatch
) -> TournamentMatch | None:
    """Return the match that the winner of `match` plays next, or None after the final."""
    position = (match.round_index + 1, match.match_index // 2)
    return next(
        (item for item in matches if (item.round_index, item.match_index) == position), None
    )


def set_winner(
    matches: Sequence[TournamentMatch], match: TournamentMatch, pair_id: UUID | None
) -> None:
    """Advance `pair_id` from `match` to the next one. None withdraws the current winner."""
    match.winner_pair_id = pair_id
    next_match = find_next_match(matches, match)
    if next_match is None:
        return
    if match.match_index % 2 == 0:
        next_match.pair_a_id = pair_id
    else:
        next_match.pair_b_id = pair_id

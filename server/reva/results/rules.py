from collections.abc import Sequence
from datetime import timedelta

MAX_SET_COUNT = 3
MAX_TEAM_SIZE = 2
MAX_GAMES = 7
MAX_TIEBREAK_POINTS = 99
TIEBREAK_TARGET = 7
TIEBREAK_MARGIN = 2
REVIEW_PERIOD = timedelta(hours=72)
MIN_LEVEL_TENTHS = 10
MAX_LEVEL_TENTHS = 70

# The winner's games, then the loser's.
TIEBREAK_SET = (7, 6)
COMPLETE_SETS = {(6, 0), (6, 1), (6, 2), (6, 3), (6, 4), (7, 5), TIEBREAK_SET}


def validate_set(games_a: int, games_b: int, points_a: int | None, points_b: int | None) -> None:
    """Raise ValueError unless the games and the tiebreak points make a complete set."""
    games = (max(games_a, games_b), min(games_a, games_b))
    if games not in COMPLETE_SETS:
        raise ValueError(f"must be 6-0 to 6-4, 7-5 or 7-6, got {games_a}-{games_b}")
    if games != TIEBREAK_SET:
        if points_a is not None or points_b is not None:
            raise ValueError("tbA and tbB are allowed in a 7-6 set only")
        return
    if points_a is None or points_b is None:
        raise ValueError("a 7-6 set requires tbA and tbB")
    if max(points_a, points_b) != max(TIEBREAK_TARGET, min(points_a, points_b) + TIEBREAK_MARGIN):
        raise ValueError(f"a tiebreak goes to 7 with a margin of 2, got {points_a}-{points_b}")
    if (points_a > points_b) != (games_a > games_b):
        raise ValueError("the winner of the tiebreak must be the winner of the set")


def compute_level(level_tenths: int, opponent_tenths: Sequence[int], *, is_winner: bool) -> int:
    """Return a player's level after a confirmed result, from the levels before it."""
    if sum(opponent_tenths) < level_tenths * len(opponent_tenths):
        return level_tenths
    changed_tenths = level_tenths + (1 if is_winner else -1)
    return min(max(changed_tenths, MIN_LEVEL_TENTHS), MAX_LEVEL_TENTHS)

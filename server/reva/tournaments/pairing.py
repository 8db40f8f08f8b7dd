from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class Entrant:
    user_id: UUID
    level_tenths: int
    partner_id: UUID | None


Pair = tuple[Entrant, Entrant]


@dataclass(frozen=True)
class Pairing:
    # The top seed is first.
    seeded_pairs: list[Pair]
    unpaired_user_id: UUID | None


def find_mutual_pairs(entrants: Sequence[Entrant]) -> list[Pair]:
    return [
        (first, second)
        for index, first in enumerate(entrants)
        for second in entrants[index + 1 :]
        if first.partner_id == second.user_id and second.partner_id == first.user_id
    ]


def pair_entrants(entrants: Sequence[Entrant]) -> Pairing:
    """Keep the mutual choices and pair the rest by level. `entrants` is in registration order.

    Of two pairs with the same average level, the one with the earlier registration is seeded first.
    """
    pairs = find_mutual_pairs(entrants)
    paired_entrants = {entrant for pair in pairs for entrant in pair}
    remaining = [entrant for entrant in entrants if entrant not in paired_entrants]
    unpaired_user_id = remaining.pop().user_id if len(remaining) % 2 else None
    remaining.sort(key=lambda entrant: -entrant.level_tenths)
    pairs += zip(remaining[::2], remaining[1::2], strict=True)

    def get_seeding_key(pair: Pair) -> tuple[int, int]:
        return -sum(entrant.level_tenths for entrant in pair), min(map(entrants.index, pair))

    return Pairing(sorted(pairs, key=get_seeding_key), unpaired_user_id)

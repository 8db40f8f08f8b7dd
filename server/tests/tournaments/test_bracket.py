from uuid import UUID, uuid4

from hypothesis import given
from hypothesis import strategies as st

from reva.tournaments.bracket import build_bracket, order_seeds, set_winner

pair_counts = st.integers(min_value=2, max_value=64)


def build_pair_ids(pair_count):
    """Return ids whose integer value is the pair's seed."""
    return [UUID(int=seed) for seed in range(1, pair_count + 1)]


def build_matches(pair_count):
    return build_bracket(uuid4(), build_pair_ids(pair_count))


def list_first_round_sides(pair_count):
    return [
        [pair_id for pair_id in (match.pair_a_id, match.pair_b_id) if pair_id]
        for match in build_matches(pair_count)
        if match.round_index == 0
    ]


def play_matches(matches, choose_winner):
    """Decide every match that is not a bye, and return the losers."""
    loser_ids = []
    for match in matches:
        if not match.is_bye:
            sides = [match.pair_a_id, match.pair_b_id]
            set_winner(matches, match, choose_winner(sides))
            loser_ids += [pair_id for pair_id in sides if pair_id != match.winner_pair_id]
    return loser_ids


@given(pair_counts)
def test_each_pair_appears_once_in_first_round(pair_count):
    pair_ids = [pair_id for sides in list_first_round_sides(pair_count) for pair_id in sides]

    assert sorted(pair_ids) == build_pair_ids(pair_count)


@given(pair_counts)
def test_no_bye_meets_a_bye(pair_count):
    assert [] not in list_first_round_sides(pair_count)


@given(pair_counts)
def test_byes_go_to_top_seeds(pair_count):
    bye_pair_ids = [match.winner_pair_id for match in build_matches(pair_count) if match.is_bye]

    assert sorted(bye_pair_ids) == build_pair_ids(len(bye_pair_ids))


@given(pair_counts, st.randoms())
def test_one_match_fewer_than_pairs_gives_one_champion(pair_count, random):
    matches = build_matches(pair_count)

    loser_ids = play_matches(matches, random.choice)

    assert sum(not match.is_bye for match in matches) == pair_count - 1
    assert set(build_pair_ids(pair_count)) - set(loser_ids) == {matches[-1].winner_pair_id}


@given(pair_counts)
def test_top_two_seeds_meet_only_in_final(pair_count):
    matches = build_matches(pair_count)

    play_matches(matches, min)

    assert [matches[-1].pair_a_id, matches[-1].pair_b_id] == build_pair_ids(2)


def test_each_seed_meets_weakest_remaining_seed():
    assert order_seeds(round_count=3) == [1, 8, 4, 5, 2, 7, 3, 6]

from datetime import timedelta
from uuid import UUID

import pytest

from reva.results.models import Result, ResultPlayer
from reva.stats.queries import MAX_SAMPLED_RESULTS
from reva.tournaments.models import TournamentMatch
from tests.support.activities import create_tournament
from tests.support.factory import START_TIME
from tests.support.games import insert_block
from tests.support.results import (
    create_confirmed_result,
    create_started_game,
    request_dispute,
    submit_result,
)


@pytest.fixture
async def opponent(factory):
    return await factory.create_player(level=5.0)


@pytest.fixture
def get_stats_after(factory, player, opponent):
    """Confirm one result per letter of `winners`, in which `player` is team A."""

    async def get_stats(winners):
        for winner in winners:
            await create_confirmed_result(factory, [player, opponent], winner)
        return await player.get_json("/stats")

    return get_stats


def list_trend_levels(stats):
    return [point["level"] for point in stats["levelTrend"]]


def build_confirmed_win(club, player, opponent, game_number):
    played_at = START_TIME + timedelta(days=game_number - 1000)
    return Result(
        match_id=UUID(int=game_number),
        club_id=club.id,
        played_at=played_at,
        sets=[{"a": 6, "b": 0, "tbA": None, "tbB": None}],
        winner="A",
        state="confirmed",
        submitted_by=player.id,
        resolved_at=played_at,
        players=[
            ResultPlayer(
                user_id=UUID(user.id),
                team=team,
                sort_index=0,
                is_winner=team == "A",
                is_reviewer=team == "B",
                played_at=played_at,
                game_number=game_number,
                level_before_tenths=35,
                level_after_tenths=35,
            )
            for user, team in ((player, "A"), (opponent, "B"))
        ],
    )


async def test_new_player_has_empty_stats(player):
    assert await player.get_json("/stats") == {
        "level": 3.5,
        "gamesPlayed": 0,
        "winRate": 0,
        "winStreak": 0,
        "levelTrend": [],
        "frequentPartners": [],
        "recentResults": [],
    }


async def test_win_rate_is_fraction_of_games_played(get_stats_after):
    stats = await get_stats_after("ABAA")

    assert (stats["gamesPlayed"], stats["winRate"]) == (4, 0.75)


@pytest.mark.parametrize(("winners", "expected"), [("AA", 2), ("ABAA", 2), ("AB", 0)])
async def test_streak_counts_wins_since_last_loss(get_stats_after, winners, expected):
    assert (await get_stats_after(winners))["winStreak"] == expected


async def test_trend_starts_from_level_before_first_result(get_stats_after):
    assert list_trend_levels(await get_stats_after("AAB")) == [3.5, 3.6, 3.7, 3.6]


async def test_trend_ends_at_edited_level(player, get_stats_after):
    await get_stats_after("A")

    await player.patch("/me", {"level": 4.5})

    assert list_trend_levels(await player.get_json("/stats")) == [3.5, 3.6, 4.5]


async def test_recent_results_are_latest_five(get_stats_after):
    stats = await get_stats_after("BAAAAB")

    assert [result["winner"] for result in stats["recentResults"]] == list("BAAAA")


async def test_trend_of_500_results_is_sampled(runtime, factory, player, opponent):
    club = await factory.create_club()
    activity = await create_tournament(factory, club=club)
    numbers = range(1, 501)
    async with runtime.database.begin_transaction() as session:
        session.add_all(
            TournamentMatch(
                id=UUID(int=number), activity_id=activity.id, round_index=0, match_index=number
            )
            for number in numbers
        )
        await session.flush()
        session.add_all(build_confirmed_win(club, player, opponent, number) for number in numbers)

    stats = await player.get_json("/stats")

    assert MAX_SAMPLED_RESULTS / 2 < len(stats["levelTrend"]) <= MAX_SAMPLED_RESULTS + 1


async def test_submitted_result_is_excluded(factory, player, opponent):
    expected = await player.get_json("/stats")

    await submit_result(await create_started_game(factory, [player, opponent]))

    assert await player.get_json("/stats") == expected


async def test_disputed_result_is_excluded(factory, player, opponent, get_stats_after):
    expected = await get_stats_after("A")
    result = await submit_result(await create_started_game(factory, [player, opponent]), winner="B")

    await request_dispute(opponent, result)

    assert await player.get_json("/stats") == expected


async def test_partners_are_ranked_by_games_in_same_team(factory, player):
    first, second, third = await factory.create_players(3)
    for others in ([first, second, third], [second, first, third], [second, third, first]):
        await create_confirmed_result(factory, [player, *others])

    partners = (await player.get_json("/stats"))["frequentPartners"]

    ranking = [(partner["player"]["id"], partner["gameCount"]) for partner in partners]
    assert ranking == [(second.id, 2), (first.id, 1)]


async def test_blocked_partner_is_hidden(factory):
    player, partner, *_ = players = await factory.create_players(4)
    await create_confirmed_result(factory, players)

    await insert_block(factory, partner, player)

    assert (await player.get_json("/stats"))["frequentPartners"] == []

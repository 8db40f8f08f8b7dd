from uuid import UUID, uuid4

import pytest

from reva.tournaments.errors import MatchDecidedError, MatchNotReadyError, NextMatchDecidedError
from reva.tournaments.matches import lock_match, record_match_score, withdraw_match_score
from tests.support.activities import (
    ACTIVITY_START,
    DRAW_TIME,
    create_entrants,
    create_tournament,
    get_bracket,
)
from tests.support.queries import list_notifications

FIRST_SEMI_FINAL, SECOND_SEMI_FINAL, FINAL = ALL_MATCHES = range(3)


class DrawnTournament:
    """Four pairs. A match is named by its index in the bracket, and team A wins each one."""

    def __init__(self, database, activity, players):
        self.database = database
        self.activity = activity
        self.top_seed_player = players[0]

    async def get_bracket(self):
        return await get_bracket(self.top_seed_player, self.activity)

    async def get_match(self, index):
        return (await self.get_bracket())["matches"][index]

    async def record_scores(self, *indexes, now=ACTIVITY_START):
        for index in indexes:
            async with self.database.begin_transaction() as session:
                context = await lock_match(session, UUID((await self.get_match(index))["id"]))
                await record_match_score(
                    session, context, uuid4(), [(6, 4)], now, has_team_a_won=True
                )

    async def withdraw_score(self, index):
        async with self.database.begin_transaction() as session:
            context = await lock_match(session, UUID((await self.get_match(index))["id"]))
            withdraw_match_score(context)


@pytest.fixture
async def tournament(factory, runtime, run_jobs):
    activity = await create_tournament(factory)
    players = await create_entrants(factory, activity, [5, 5, 4, 4, 3, 3, 2, 2])
    await run_jobs(at=DRAW_TIME)
    return DrawnTournament(runtime.database, activity, players)


async def test_match_lists_players_of_both_pairs(tournament, player):
    match_id = (await tournament.get_match(FIRST_SEMI_FINAL))["id"]

    match = await player.get_json(f"/tournament-matches/{match_id}")

    assert [item["level"] for item in match["teamA"] + match["teamB"]] == [5, 5, 2, 2]


async def test_winner_advances_at_once(tournament):
    await tournament.record_scores(SECOND_SEMI_FINAL)

    winner_id = (await tournament.get_match(SECOND_SEMI_FINAL))["pairAId"]
    final = await tournament.get_match(FINAL)
    assert (final["pairAId"], final["pairBId"]) == (None, winner_id)


async def test_winner_of_final_is_champion(tournament):
    await tournament.record_scores(*ALL_MATCHES)

    bracket = await tournament.get_bracket()
    assert bracket["championPairId"] == bracket["pairs"][0]["id"]


async def test_players_are_notified_once_opponents_are_known(tournament, runtime):
    await tournament.record_scores(FIRST_SEMI_FINAL, SECOND_SEMI_FINAL)

    titles = [item.title for item in await list_notifications(runtime, tournament.top_seed_player)]
    assert titles.count("Your next match is set") == 1


async def test_score_is_refused_before_start(tournament):
    with pytest.raises(MatchNotReadyError):
        await tournament.record_scores(FIRST_SEMI_FINAL, now=DRAW_TIME)


async def test_score_is_refused_without_opponents(tournament):
    await tournament.record_scores(FIRST_SEMI_FINAL)

    with pytest.raises(MatchNotReadyError):
        await tournament.record_scores(FINAL)


async def test_second_score_is_refused(tournament):
    await tournament.record_scores(FIRST_SEMI_FINAL)

    with pytest.raises(MatchDecidedError):
        await tournament.record_scores(FIRST_SEMI_FINAL)


async def test_withdrawal_restores_bracket(tournament):
    expected_bracket = await tournament.get_bracket()
    await tournament.record_scores(FIRST_SEMI_FINAL)

    await tournament.withdraw_score(FIRST_SEMI_FINAL)

    assert await tournament.get_bracket() == expected_bracket


async def test_withdrawal_is_refused_once_next_match_has_result(tournament):
    await tournament.record_scores(*ALL_MATCHES)

    with pytest.raises(NextMatchDecidedError):
        await tournament.withdraw_score(FIRST_SEMI_FINAL)

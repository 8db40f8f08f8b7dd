import asyncio
from dataclasses import dataclass

import pytest

from reva.activities.models import Activity
from tests.support.activities import ACTIVITY_START, create_entrants, create_tournament, get_bracket
from tests.support.player import Player, read_error, read_json
from tests.support.results import STRAIGHT_SETS, request_confirmation, request_dispute

SEMIFINAL, OTHER_SEMIFINAL, FINAL = range(3)


@dataclass
class Match:
    id: str
    team_a: list[Player]
    team_b: list[Player]

    async def request_result(self, submitter=None, **fields):
        """By default, the first player of team A submits a win."""
        body = {
            "matchId": self.id,
            "teamA": list_ids(self.team_a),
            "teamB": list_ids(self.team_b),
            "sets": STRAIGHT_SETS["A"],
            "winner": "A",
        }
        return await (submitter or self.team_a[0]).post("/results", body | fields)

    async def submit_result(self, submitter=None, **fields):
        return read_json(await self.request_result(submitter, **fields))


@dataclass
class Tournament:
    activity: Activity
    players: list[Player]

    async def get_bracket_match(self, match_index):
        return (await get_bracket(self.players[0], self.activity))["matches"][match_index]

    async def get_match(self, match_index):
        match_id = (await self.get_bracket_match(match_index))["id"]
        match = await self.players[0].get_json(f"/tournament-matches/{match_id}")
        players_by_id = {player.id: player for player in self.players}
        teams = [[players_by_id[item["id"]] for item in match[key]] for key in ("teamA", "teamB")]
        return Match(match_id, *teams)


def list_ids(players):
    return [player.id for player in players]


@pytest.fixture
async def tournament(factory, run_jobs):
    """A started tournament of four pairs."""
    activity = await create_tournament(factory)
    players = await create_entrants(factory, activity, [3.5] * 8)
    await run_jobs(ACTIVITY_START)
    return Tournament(activity, players)


@pytest.fixture
async def semifinal(tournament):
    return await tournament.get_match(SEMIFINAL)


async def test_winner_advances_when_any_player_submits(tournament, semifinal):
    await semifinal.submit_result(semifinal.team_b[1])

    assert (await tournament.get_match(FINAL)).team_a == semifinal.team_a


async def test_teams_may_be_listed_in_either_order(tournament, semifinal):
    await semifinal.submit_result(
        teamA=list_ids(semifinal.team_b), teamB=list_ids(semifinal.team_a)
    )

    match = await tournament.get_bracket_match(SEMIFINAL)
    assert (match["winnerPairId"], match["sets"]) == (match["pairBId"], STRAIGHT_SETS["B"])


async def test_user_outside_the_match_cannot_submit(semifinal, player):
    assert read_error(await semifinal.request_result(player)) == (409, "not_match_player")


async def test_teams_must_be_the_pairs_of_the_match(semifinal):
    response = await semifinal.request_result(teamB=list_ids(semifinal.team_b[:1]))

    assert read_error(response) == (422, "invalid_fields")


async def test_concurrent_submissions_by_both_teams_accept_one(semifinal):
    submitters = [semifinal.team_a[0], semifinal.team_b[0]]

    responses = await asyncio.gather(*map(semifinal.request_result, submitters))

    assert sorted(map(read_error, responses)) == [(201, None), (409, "result_exists")]


async def test_dispute_withdraws_advancement(tournament, semifinal):
    await request_dispute(semifinal.team_b[0], await semifinal.submit_result())

    assert (await tournament.get_match(FINAL)).team_a == []


async def test_score_entered_after_dispute_advances_its_winner(tournament, semifinal):
    await request_dispute(semifinal.team_b[0], await semifinal.submit_result())

    await semifinal.submit_result(semifinal.team_b[0], sets=STRAIGHT_SETS["B"], winner="B")

    assert (await tournament.get_match(FINAL)).team_a == semifinal.team_b


async def test_dispute_is_refused_once_next_match_has_result(tournament, semifinal):
    result = await semifinal.submit_result()
    for match_index in (OTHER_SEMIFINAL, FINAL):
        await (await tournament.get_match(match_index)).submit_result()

    response = await request_dispute(semifinal.team_b[0], result)

    assert read_error(response) == (409, "next_match_decided")


async def test_confirmed_tournament_result_counts_in_stats(semifinal):
    await request_confirmation(semifinal.team_b[0], await semifinal.submit_result())

    stats = await semifinal.team_a[0].get_json("/stats")
    assert (stats["gamesPlayed"], stats["level"]) == (1, 3.6)

import asyncio
from datetime import timedelta

import pytest

from tests.support.player import read_error
from tests.support.queries import list_notifications
from tests.support.results import (
    create_confirmed_result,
    create_started_game,
    list_levels,
    request_confirmation,
    request_dispute,
    submit_result,
)


async def get_state(game, result):
    return (await game.organiser.get_json(f"/results/{result['id']}"))["state"]


async def test_confirmation_compares_levels_from_before_the_result(game, result):
    await request_confirmation(game.players[2], result)

    assert await list_levels(game.players) == [3.6, 3.6, 3.4, 3.4]


async def test_level_stays_against_lower_average(factory):
    players = [await factory.create_player(level) for level in (3.0, 4.0, 3.0, 4.5)]

    await create_confirmed_result(factory, players)

    assert await list_levels(players) == [3.1, 4.0, 2.9, 4.5]


async def test_concurrent_confirmations_change_levels_once(game, result):
    await asyncio.gather(*(request_confirmation(player, result) for player in game.players[2:] * 4))

    assert await list_levels(game.players) == [3.6, 3.6, 3.4, 3.4]


async def test_concurrent_confirmations_of_several_results_all_count(factory):
    players = [await factory.create_player(3.0), await factory.create_player(5.0)]
    results = [await submit_result(await create_started_game(factory, players)) for _ in range(4)]

    await asyncio.gather(*(request_confirmation(players[1], result) for result in results))

    assert await list_levels(players) == [3.4, 5.0]


async def test_concurrent_confirmation_and_dispute_accept_one(game, result):
    responses = await asyncio.gather(
        request_confirmation(game.players[2], result), request_dispute(game.players[3], result)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("request_review", [request_confirmation, request_dispute])
@pytest.mark.parametrize("player_index", [0, 1])
async def test_submitting_team_cannot_review(game, result, request_review, player_index):
    response = await request_review(game.players[player_index], result)

    assert read_error(response) == (409, "not_reviewer")


async def test_unrelated_user_cannot_confirm(result, player):
    assert read_error(await request_confirmation(player, result)) == (404, "not_found")


async def test_confirmation_notifies_other_players(runtime, game, result):
    await request_confirmation(game.players[2], result)

    inboxes = [await list_notifications(runtime, item, "result_confirmed") for item in game.players]
    assert [len(inbox) for inbox in inboxes] == [1, 1, 0, 1]


@pytest.mark.parametrize(
    ("player_index", "expected_score"), [(1, "Won \u20666–4, 6–3"), (3, "Lost \u20664–6, 3–6")]
)
async def test_notification_puts_recipients_games_first(
    runtime, game, result, player_index, expected_score
):
    await request_confirmation(game.players[2], result)

    recipient = game.players[player_index]
    [notification] = await list_notifications(runtime, recipient, "result_confirmed")
    assert notification.body.startswith(expected_score)


async def test_dispute_notifies_submitter(runtime, game, result):
    await request_dispute(game.players[2], result)

    [notification] = await list_notifications(runtime, game.organiser, "result_disputed")
    assert notification.route == f"/results/{result['id']}"


async def test_disputed_result_cannot_be_confirmed(game, result):
    await request_dispute(game.players[2], result)

    response = await request_confirmation(game.players[3], result)

    assert read_error(response) == (409, "result_disputed")


async def test_confirmed_result_cannot_be_disputed(game, result):
    await request_confirmation(game.players[2], result)

    assert read_error(await request_dispute(game.players[3], result)) == (409, "result_confirmed")


async def test_result_stays_submitted_before_72_hours(game, result, run_jobs):
    await run_jobs(game.slot.start + timedelta(hours=72, seconds=-1))

    assert await get_state(game, result) == "submitted"


async def test_result_is_confirmed_after_72_hours(game, result, run_jobs):
    await run_jobs(game.slot.start + timedelta(hours=72))

    assert await get_state(game, result) == "confirmed"


async def test_job_and_confirmation_together_change_levels_once(game, result, run_jobs):
    await asyncio.gather(
        run_jobs(result["autoConfirmAt"]), request_confirmation(game.players[2], result)
    )

    assert await list_levels(game.players) == [3.6, 3.6, 3.4, 3.4]


async def test_dispute_is_refused_after_72_hours_even_before_the_job_runs(game, result, clock):
    clock.advance_time(timedelta(hours=72))

    assert read_error(await request_dispute(game.players[2], result)) == (409, "result_confirmed")


async def test_disputed_result_never_changes_levels(game, result, run_jobs):
    await request_dispute(game.players[2], result)

    await run_jobs(result["autoConfirmAt"])

    assert await list_levels(game.players) == [3.5] * 4

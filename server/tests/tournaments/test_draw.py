import asyncio
from datetime import timedelta

import pytest

from reva.tournaments.jobs import draw_due_tournaments
from tests.support.activities import (
    DRAW_TIME,
    create_entrants,
    create_registration,
    create_tournament,
    form_pair,
    get_activity,
    get_bracket,
    get_registration,
    request_cancellation,
    request_partner,
    request_registration,
)
from tests.support.player import read_error
from tests.support.queries import get_gateway_totals, list_notifications


@pytest.fixture
async def tournament(factory):
    return await create_tournament(factory)


@pytest.fixture
async def paid_tournament(factory):
    return await create_tournament(factory, fee_agorot=12_000)


async def list_pair_levels(viewer, tournament):
    """Return the levels of each pair's players, the top seed first."""
    pairs = (await get_bracket(viewer, tournament))["pairs"]
    return [sorted(item["level"] for item in pair["players"]) for pair in pairs]


async def test_bracket_is_empty_until_one_hour_before_start(factory, player, tournament, run_jobs):
    await create_entrants(factory, tournament, [3] * 4)

    await run_jobs(at=DRAW_TIME - timedelta(seconds=1))

    assert (await get_bracket(player, tournament))["matches"] == []


async def test_registration_closes_at_draw_time(player, tournament, clock):
    clock.set_time(DRAW_TIME)

    response = await request_registration(player, tournament)

    assert read_error(response) == (409, "registration_closed")


async def test_cancellation_closes_at_draw_time(player, tournament, clock):
    await create_registration(player, tournament)
    clock.set_time(DRAW_TIME)

    response = await request_cancellation(player, tournament, 0)

    assert read_error(response) == (409, "registration_closed")


async def test_unpaid_hold_ends_at_draw(factory, player, paid_tournament, clock, run_jobs):
    await create_entrants(factory, paid_tournament, [3] * 5)
    clock.set_time(DRAW_TIME - timedelta(minutes=1))
    await create_registration(player, paid_tournament)

    await run_jobs(at=DRAW_TIME)

    assert (await get_registration(player, paid_tournament))["cancellationReason"] == "hold_expired"


async def test_players_without_partner_are_paired_by_level(factory, player, tournament, run_jobs):
    await create_entrants(factory, tournament, [2, 5, 3, 4])

    await run_jobs(at=DRAW_TIME)

    assert await list_pair_levels(player, tournament) == [[4, 5], [2, 3]]


async def test_mutual_pair_is_seeded_by_average_level(factory, tournament, run_jobs):
    first, second, *_ = await create_entrants(factory, tournament, [1, 6, 4, 4.5])
    await form_pair(tournament, first, second)

    await run_jobs(at=DRAW_TIME)

    assert await list_pair_levels(first, tournament) == [[4, 4.5], [1, 6]]


async def test_one_sided_choice_forms_no_pair(factory, tournament, run_jobs):
    first, second, *_ = await create_entrants(factory, tournament, [2, 5, 3, 4])
    await request_partner(first, tournament, second)

    await run_jobs(at=DRAW_TIME)

    assert await list_pair_levels(first, tournament) == [[4, 5], [2, 3]]


async def test_last_unpaired_player_to_register_is_refunded(factory, paid_tournament, run_jobs):
    *_, unpaired, fourth, fifth = await create_entrants(factory, paid_tournament, [3, 3, 5, 3, 3])
    await form_pair(paid_tournament, fourth, fifth)

    await run_jobs(at=DRAW_TIME)

    registration = await get_registration(unpaired, paid_tournament)
    assert registration["cancellationReason"] == "no_partner"
    assert await get_gateway_totals(unpaired.client) == (60_000, 12_000)


async def test_unpaired_player_is_notified(factory, paid_tournament, run_jobs, runtime):
    *_, unpaired = await create_entrants(factory, paid_tournament, [3] * 5)

    await run_jobs(at=DRAW_TIME)

    [notification] = await list_notifications(runtime, unpaired, "activity_cancelled")
    assert "₪120.00" in notification.body


async def test_fewer_than_two_pairs_refunds_everyone(factory, player, paid_tournament, run_jobs):
    await create_entrants(factory, paid_tournament, [3] * 3)

    await run_jobs(at=DRAW_TIME)

    assert (await get_activity(player, paid_tournament))["cancellationReason"] == "too_few_pairs"
    assert await get_gateway_totals(player.client) == (36_000, 36_000)


async def test_five_pairs_give_three_byes_and_four_matches(factory, player, tournament, run_jobs):
    await create_entrants(factory, tournament, [3] * 10)

    await run_jobs(at=DRAW_TIME)

    bracket = await get_bracket(player, tournament)
    bye_pair_ids = {match["pairAId"] for match in bracket["matches"] if match["isBye"]}
    assert [pair["seed"] for pair in bracket["pairs"] if pair["id"] in bye_pair_ids] == [1, 2, 3]
    assert sum(not match["isBye"] for match in bracket["matches"]) == 4


async def test_concurrent_jobs_announce_partner_once(factory, tournament, clock, runtime):
    first, *_ = await create_entrants(factory, tournament, [3] * 4)
    clock.set_time(DRAW_TIME)

    await asyncio.gather(draw_due_tournaments(runtime), draw_due_tournaments(runtime))

    [notification] = await list_notifications(runtime, first, "tournament_updated")
    assert "Player 2" in notification.body

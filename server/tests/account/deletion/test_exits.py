from datetime import timedelta

import pytest

from tests.support.activities import (
    DRAW_TIME,
    create_activity,
    create_tournament,
    get_activity,
    register_and_pay,
)
from tests.support.deletion import delete_account, get_deletion_quote
from tests.support.factory import SLOT_START
from tests.support.games import create_open_game, request_join
from tests.support.player import read_error
from tests.support.queries import get_gateway_totals, get_slot_state

HALF_REFUND_TIERS = [{"minHoursBefore": 12, "refundPercent": 50}]


@pytest.fixture
async def slot(factory):
    club = await factory.create_club(cancellation_tiers=HALF_REFUND_TIERS)
    return await factory.create_slot(await factory.create_court(club))


@pytest.fixture
async def paid_game(factory, slot):
    return await factory.create_game(paid_count=4, slot=slot)


async def list_outcomes(player):
    items = (await get_deletion_quote(player))["items"]
    return [(item["action"], item["refundAgorot"]) for item in items]


async def test_quote_changes_nothing(paid_game):
    await get_deletion_quote(paid_game.organiser)

    assert await paid_game.organiser.get_booking(paid_game.booking) == paid_game.booking


async def test_organiser_deletion_frees_court(paid_game, player):
    await delete_account(paid_game.organiser)

    assert await get_slot_state(player, paid_game.slot) == "free"


@pytest.mark.parametrize(("hours_before", "expected_refund"), [(25, 6250), (24, 3125), (11, 0)])
async def test_organiser_quote_follows_policy(paid_game, clock, hours_before, expected_refund):
    clock.set_time(SLOT_START - timedelta(hours=hours_before))

    assert await list_outcomes(paid_game.organiser) == [("cancel_booking", expected_refund)]


@pytest.mark.parametrize("hours_before", [25, 24, 11])
async def test_gateway_refunds_quoted_amounts(paid_game, client, clock, run_jobs, hours_before):
    clock.set_time(SLOT_START - timedelta(hours=hours_before))
    [item] = (await get_deletion_quote(paid_game.organiser))["items"]

    await delete_account(paid_game.organiser)
    await run_jobs()

    quoted_agorot = item["refundAgorot"] + item["othersRefundAgorot"]
    assert await get_gateway_totals(client) == (25_000, quoted_agorot)


async def test_player_deletion_opens_seat(paid_game):
    await delete_account(paid_game.players[1])

    booking = await paid_game.organiser.get_booking(paid_game.booking)
    assert booking["shares"][1]["seatState"] == "open"


async def test_player_deletion_refunds_own_share_only(paid_game, client, run_jobs):
    await delete_account(paid_game.players[1])
    await run_jobs()

    assert await get_gateway_totals(client) == (25_000, 6250)


async def test_quote_shows_loss_when_it_is_too_late_to_leave(paid_game, clock):
    clock.set_time(SLOT_START - timedelta(hours=24))

    quote = await get_deletion_quote(paid_game.players[1])

    assert (quote["items"][0]["action"], quote["unrefundedAgorot"]) == ("keep_seat", 6250)


async def test_late_deletion_leaves_game_confirmed(paid_game, clock):
    clock.set_time(SLOT_START - timedelta(hours=24))

    await delete_account(paid_game.players[1])

    assert (await paid_game.organiser.get_booking(paid_game.booking))["state"] == "confirmed"


async def test_deletion_declines_invitation(factory):
    game = await factory.create_game(paid_count=1)

    await delete_account(game.players[1])

    assert (await game.organiser.get_booking(game.booking))["shares"][1]["seatState"] == "open"


async def test_quote_says_when_hold_expiry_refunds_more(factory, slot, clock):
    clock.set_time(SLOT_START - timedelta(hours=20))
    game = await factory.create_game(paid_count=1, slot=slot)

    [item] = (await get_deletion_quote(game.organiser))["items"]

    assert item["fullRefundAt"] == "2027-01-12T15:00:00Z"


async def test_quote_omits_hold_that_ended_before_job_ran(factory, clock):
    game = await factory.create_game(paid_count=1)
    clock.advance_time(timedelta(hours=24))

    assert await list_outcomes(game.organiser) == []


async def test_quote_omits_claim_that_ended_before_job_ran(factory, player, clock):
    await request_join(player, await create_open_game(factory))
    clock.advance_time(timedelta(minutes=10))

    assert await list_outcomes(player) == []


async def test_quote_omits_started_game(paid_game, clock):
    clock.set_time(SLOT_START)

    assert await list_outcomes(paid_game.organiser) == []


async def test_quote_totals_bookings_and_registrations(factory, paid_game):
    await register_and_pay(paid_game.organiser, await create_activity(factory, fee_agorot=9000))

    assert (await get_deletion_quote(paid_game.organiser))["refundAgorot"] == 6250 + 9000


async def test_deletion_refunds_registration(factory, player, client, run_jobs):
    await register_and_pay(player, await create_activity(factory, fee_agorot=9000))

    await delete_account(player)
    await run_jobs()

    assert await get_gateway_totals(client) == (9000, 9000)


async def test_deletion_frees_seat_in_class(factory, player):
    activity = await create_activity(factory)
    await register_and_pay(player, activity)

    await delete_account(player)

    assert (await get_activity(await factory.create_player(), activity))["registeredCount"] == 0


async def test_tournament_seat_is_kept_after_registration_closes(factory, player, clock):
    await register_and_pay(player, await create_tournament(factory, fee_agorot=9000))
    clock.set_time(DRAW_TIME)

    assert await list_outcomes(player) == [("keep_seat", 0)]


async def test_outdated_quote_is_refused(paid_game, clock):
    quote = await get_deletion_quote(paid_game.organiser)
    clock.set_time(SLOT_START - timedelta(hours=24))

    response = await paid_game.organiser.delete("/me", quoteId=quote["quoteId"])

    assert read_error(response) == (409, "quote_changed")


async def test_quote_is_required_with_upcoming_game(paid_game):
    assert read_error(await paid_game.organiser.delete("/me")) == (409, "quote_changed")


async def test_quote_is_optional_without_upcoming_game(player):
    assert (await player.delete("/me")).status_code == 204


async def test_charge_that_arrives_after_deletion_is_refunded(factory, client, run_jobs):
    game = await factory.create_game()
    payment = await game.organiser.open_card_form(game.booking)
    await delete_account(game.organiser)

    await client.post(f"/dev/payments/{payment['id']}/complete", json={"outcome": "approved"})
    await run_jobs()

    assert await get_gateway_totals(client) == (6250, 6250)

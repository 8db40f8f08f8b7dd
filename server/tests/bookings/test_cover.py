from datetime import timedelta

import pytest

from tests.support.player import read_error
from tests.support.queries import list_refund_amounts


@pytest.fixture
async def game(factory):
    return await factory.create_game()


async def test_cover_confirms_booking(game):
    payment = await game.organiser.cover_rest(game.booking)

    assert payment["amountAgorot"] == 25_000
    assert (await game.organiser.get_booking(game.booking))["state"] == "confirmed"


async def test_covered_share_is_paid_and_keeps_due_amount(game):
    await game.organiser.cover_rest(game.booking)

    share = await game.players[1].get_share(game.booking)

    assert (share["state"], share["isCovered"], share["dueAgorot"]) == ("paid", True, 6250)


async def test_each_late_payment_refunds_organiser(game):
    cover = await game.organiser.cover_rest(game.booking)

    for friend in game.players[1:]:
        await friend.pay_share(game.booking)

    assert await list_refund_amounts(game.organiser, cover) == [6250] * 3


async def test_cover_refunds_share_that_was_paid_while_form_was_open(game):
    cover = await game.organiser.open_card_form(
        game.booking, payRemainingBalance=True, expectedAmountAgorot=25_000
    )
    await game.players[1].pay_share(game.booking)

    await game.organiser.submit_card_form(cover)

    assert await list_refund_amounts(game.organiser, cover) == [6250]


async def test_only_organiser_can_cover(game):
    response = await game.players[1].request_payment(
        game.booking, payRemainingBalance=True, expectedAmountAgorot=25_000
    )

    assert read_error(response) == (409, "not_organiser")


@pytest.mark.parametrize(("day_count", "expected_due"), [(29, 6250), (30, 0)])
async def test_covered_share_is_payable_for_30_days(game, run_jobs, day_count, expected_due):
    await game.organiser.cover_rest(game.booking)

    await run_jobs(at=game.slot.end + timedelta(days=day_count))

    assert (await game.players[1].get_share(game.booking))["dueAgorot"] == expected_due

from datetime import datetime, timedelta

from tests.support.queries import get_gateway_totals, get_slot_state, list_refund_amounts


async def test_last_payment_confirms_booking(factory):
    game = await factory.create_game(paid_count=4)

    assert game.booking["state"] == "confirmed"
    assert await get_slot_state(game.organiser, game.slot) == "booked"


async def test_booking_stays_pending_until_deadline(factory, run_jobs):
    game = await factory.create_game(paid_count=3)

    await run_jobs(at=datetime.fromisoformat(game.booking["holdUntil"]) - timedelta(seconds=1))

    assert (await game.organiser.get_booking(game.booking))["state"] == "pending"


async def test_expiry_frees_slot(factory, run_jobs):
    game = await factory.create_game(paid_count=3)

    await run_jobs(at=game.booking["holdUntil"])

    assert (await game.organiser.get_booking(game.booking))["state"] == "expired"
    assert await get_slot_state(game.organiser, game.slot) == "free"


async def test_expiry_refunds_paid_shares_and_waives_the_rest(factory, client, run_jobs):
    game = await factory.create_game(paid_count=3)

    await run_jobs(at=game.booking["holdUntil"])

    shares = (await game.organiser.get_booking(game.booking))["shares"]
    assert [share["state"] for share in shares] == ["refunded"] * 3 + ["waived"]
    assert await get_gateway_totals(client) == (18_750, 18_750)


async def test_charge_after_deadline_is_refunded_before_expiry_job_runs(factory, clock):
    game = await factory.create_game(paid_count=3)
    late_player = game.players[3]
    payment = await late_player.open_card_form(game.booking)
    clock.set_time(datetime.fromisoformat(game.booking["holdUntil"]))

    await late_player.submit_card_form(payment)

    assert (await late_player.get_booking(game.booking))["state"] == "expired"
    assert await list_refund_amounts(late_player, payment) == [6250]


async def test_confirmed_booking_is_played_when_slot_ends(factory, run_jobs):
    game = await factory.create_game(paid_count=4)

    await run_jobs(at=game.slot.end)

    assert (await game.organiser.get_booking(game.booking))["state"] == "played"

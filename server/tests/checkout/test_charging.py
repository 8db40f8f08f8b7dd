import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from reva.checkout.reconciliation import record_charge
from reva.integrations.payment_processor import Charge
from reva.payments.models import Payment
from tests.support.factory import START_TIME
from tests.support.player import read_error, read_json
from tests.support.queries import get_gateway_totals, list_refund_amounts


async def test_organiser_is_charged_own_share_only(player, booking, client):
    await player.pay_share(booking)

    assert await get_gateway_totals(client) == (6250, 0)


async def test_decline_leaves_booking_unchanged(player, booking):
    payment = await player.submit_card_form(await player.open_card_form(booking), "declined")

    assert payment["state"] == "failed"
    assert await player.get_booking(booking) == booking


async def test_declined_payment_can_succeed_later(player, booking):
    payment = await player.submit_card_form(await player.open_card_form(booking), "declined")

    assert (await player.submit_card_form(payment))["state"] == "succeeded"


async def test_stale_amount_is_refused(player, booking):
    response = await player.request_payment(booking, expectedAmountAgorot=12_500)

    assert read_error(response) == (409, "quote_changed")


async def test_paid_share_cannot_be_paid_again(player, booking):
    await player.pay_share(booking)

    assert read_error(await player.request_payment(booking)) == (409, "nothing_due")


async def test_share_of_another_player_cannot_be_paid(factory):
    game = await factory.create_game()

    response = await game.players[1].request_payment(
        game.booking, shareId=game.booking["shares"][0]["id"]
    )

    assert response.status_code == 404


async def test_second_card_form_is_refunded(player, booking):
    second_payment = await player.open_card_form(booking)
    await player.pay_share(booking)

    await player.submit_card_form(second_payment)

    assert await list_refund_amounts(player, second_payment) == [6250]


async def test_repeated_callback_is_applied_once(player, booking, gateway):
    gateway.faults.callback_count = 3

    payment = await player.pay_share(booking)

    assert (payment["state"], payment["refunds"]) == ("succeeded", [])


async def test_callback_without_charge_changes_nothing(player, booking, client):
    payment = await player.open_card_form(booking)

    await client.post(f"/payments/{payment['id']}/callback", json={"status": "approved"})

    assert (await player.get_payment(payment))["state"] == "pending"


async def test_job_resolves_payment_whose_callback_was_lost(player, booking, gateway, run_jobs):
    gateway.faults.callback_count = 0
    await player.pay_share(booking)

    await run_jobs(at=START_TIME + timedelta(minutes=1))

    assert (await player.get_share(booking))["state"] == "paid"


async def test_abandoned_card_form_fails_after_30_minutes(player, booking, run_jobs):
    payment = await player.open_card_form(booking)

    await run_jobs(at=START_TIME + timedelta(minutes=30))

    assert (await player.get_payment(payment))["failureReason"] == "not_completed"


async def test_payment_left_without_card_form_by_crash_fails_within_seconds(
    player, booking, runtime, run_jobs
):
    payment = await player.open_card_form(booking)
    async with runtime.database.begin_transaction() as session:
        (await session.get(Payment, UUID(payment["id"]))).card_form_url = None

    await run_jobs(START_TIME + timedelta(seconds=15))

    assert (await player.get_payment(payment))["failureReason"] == "not_completed"


async def test_request_can_be_retried_after_gateway_outage(player, booking, gateway):
    headers = {"Idempotency-Key": "tap"}
    gateway.faults.is_down = True
    refused = await player.request_payment(booking, headers)
    gateway.faults.is_down = False

    payment = await player.pay_share(booking, headers=headers)

    assert (refused.status_code, payment["state"]) == (503, "succeeded")


async def test_card_is_not_saved_by_default(player, booking):
    await player.pay_share(booking)

    assert (await player.get_json("/me/cards"))["items"] == []


async def test_saved_card_is_charged_in_request(player, booking, card_id):
    payment = read_json(await player.request_payment(booking, savedCardId=card_id))

    assert payment["state"] == "succeeded"


@pytest.mark.parametrize("keys", [["tap", "tap"], ["first", "second"]])
async def test_double_tap_charges_saved_card_once(player, booking, card_id, client, keys):
    charged_before, _ = await get_gateway_totals(client)

    await asyncio.gather(
        *(
            player.request_payment(booking, {"Idempotency-Key": key}, savedCardId=card_id)
            for key in keys
        )
    )

    assert await get_gateway_totals(client) == (charged_before + 6250, 0)


async def test_job_resolves_saved_card_charge_after_timeout(
    player, booking, card_id, gateway, run_jobs
):
    gateway.faults.loses_responses = True
    gateway.faults.callback_count = 0
    payment = read_json(await player.request_payment(booking, savedCardId=card_id))

    await run_jobs(at=START_TIME + timedelta(minutes=1))

    assert (payment["state"], (await player.get_payment(payment))["state"]) == (
        "pending",
        "succeeded",
    )


async def test_declined_payment_keeps_its_reason_after_timeout(player, booking, runtime):
    payment = await player.submit_card_form(await player.open_card_form(booking), "declined")

    async with runtime.database.begin_transaction() as session:
        row = await session.get_one(Payment, UUID(payment["id"]))
        await record_charge(session, row, Charge(status="pending"), START_TIME + timedelta(hours=1))

    assert (await player.get_payment(payment))["failureReason"] == "declined"


async def test_callbacks_of_one_payment_are_rate_limited(player, booking, client):
    path = f"/payments/{(await player.open_card_form(booking))['id']}/callback"

    statuses = [(await client.post(path)).status_code for _ in range(21)]

    assert statuses == [204] * 20 + [429]


async def test_payment_requests_of_one_user_are_rate_limited(player, booking):
    body = {"shareId": booking["shares"][0]["id"], "expectedAmountAgorot": 6250}
    headers = {"Idempotency-Key": "tap"}

    statuses = [(await player.post("/payments", body, headers)).status_code for _ in range(61)]

    assert statuses == [201] * 60 + [429]

import asyncio
from datetime import datetime, timedelta

import pytest

from reva.bookings.jobs import apply_booking_deadlines
from reva.core.errors import ServiceUnavailableError
from reva.payments.refunds import send_due_refunds
from tests.support.queries import get_gateway_totals


@pytest.fixture
async def payment(factory, player, clock, runtime):
    """A payment whose refund is due and not yet sent."""
    booking = await player.create_booking(await factory.create_slot())
    payment = await player.pay_share(booking)
    clock.set_time(datetime.fromisoformat(booking["holdUntil"]))
    await apply_booking_deadlines(runtime)
    return payment


async def get_states(player, payment):
    current = await player.get_payment(payment)
    return current["state"], current["refunds"][0]["state"]


async def test_full_refund_marks_payment_refunded(player, payment, runtime):
    await send_due_refunds(runtime)

    assert await get_states(player, payment) == ("refunded", "succeeded")


@pytest.mark.usefixtures("payment")
async def test_concurrent_jobs_send_refund_once(runtime, client):
    await asyncio.gather(*(send_due_refunds(runtime) for _ in range(4)))

    assert await get_gateway_totals(client) == (6250, 6250)


async def test_refund_is_not_resent_after_lost_response(
    player, payment, runtime, gateway, clock, client
):
    gateway.faults.loses_responses = True
    with pytest.raises(ServiceUnavailableError):
        await send_due_refunds(runtime)
    clock.advance_time(timedelta(minutes=1))

    await send_due_refunds(runtime)

    assert await get_gateway_totals(client) == (6250, 6250)
    assert await get_states(player, payment) == ("refunded", "succeeded")


@pytest.mark.parametrize(("delay_seconds", "expected_state"), [(59, "pending"), (60, "succeeded")])
async def test_deferred_refund_is_retried_after_backoff(
    player, payment, runtime, gateway, clock, delay_seconds, expected_state
):
    gateway.faults.refund_status = "deferred"
    await send_due_refunds(runtime)
    gateway.faults.refund_status = "succeeded"
    clock.advance_time(timedelta(seconds=delay_seconds))

    await send_due_refunds(runtime)

    assert (await get_states(player, payment))[1] == expected_state


async def test_rejected_refund_is_never_shown_as_refunded(player, payment, runtime, gateway):
    gateway.faults.refund_status = "rejected"

    await send_due_refunds(runtime)

    assert await get_states(player, payment) == ("succeeded", "failed")

import asyncio
from datetime import timedelta

import pytest

from reva.core.errors import ServiceUnavailableError
from reva.integrations.payment_processor import RefundOutcome
from reva.payments.attempts import MAX_ATTEMPTS, claim_next_attempt
from reva.payments.models import Refund
from reva.payments.refunds import record_outcome, send_due_refunds
from tests.support.queries import get_gateway_totals, list_notifications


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


async def test_refund_fails_after_last_deferred_attempt(player, payment, runtime, gateway, clock):
    gateway.faults.refund_status = "deferred"

    for _ in range(MAX_ATTEMPTS):
        await send_due_refunds(runtime)
        clock.advance_time(timedelta(hours=5))

    assert await get_states(player, payment) == ("succeeded", "failed")


async def test_late_rejection_does_not_undo_succeeded_refund(player, payment, runtime, clock):
    stalled_attempt = await claim_next_attempt(runtime, Refund)
    clock.advance_time(timedelta(minutes=1))
    await send_due_refunds(runtime)

    await record_outcome(runtime, stalled_attempt, RefundOutcome(status="rejected"))

    assert await get_states(player, payment) == ("refunded", "succeeded")


@pytest.mark.usefixtures("payment")
@pytest.mark.parametrize(
    ("status", "kind"), [("succeeded", "refund_succeeded"), ("rejected", "refund_failed")]
)
async def test_player_is_notified_of_refund_outcome(player, runtime, gateway, status, kind):
    gateway.faults.refund_status = status

    await send_due_refunds(runtime)

    assert len(await list_notifications(runtime, player, kind)) == 1

import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from typer.testing import CliRunner

from reva.cli import cli
from reva.core.errors import ServiceUnavailableError
from reva.integrations.payment_processor import RefundRequest
from reva.payments.refunds import STALLED_ATTEMPT_COUNT, send_due_refunds
from tests.support.queries import get_gateway_totals


@pytest.fixture
def run_command(database_url):
    async def run_refunds_command(*arguments):
        runner = CliRunner(env={"DATABASE_URL": database_url})
        return await asyncio.to_thread(runner.invoke, cli, ["refunds", *arguments])

    return run_refunds_command


@pytest.fixture
def refund_id(payment):
    return payment["refunds"][0]["id"]


@pytest.fixture
async def failed_refund_id(refund_id, runtime, gateway):
    gateway.faults.refund_status = "rejected"
    await send_due_refunds(runtime)
    gateway.faults.refund_status = "succeeded"
    return refund_id


async def test_list_shows_failed_refund_with_its_error(failed_refund_id, run_command):
    result = await run_command("list")

    assert failed_refund_id in result.output
    assert "The card issuer rejected the refund" in result.output


@pytest.mark.usefixtures("payment")
async def test_list_omits_recent_pending_refund(run_command):
    assert (await run_command("list")).output == "No failed refunds.\n"


async def test_list_shows_refund_that_processor_never_answers(
    refund_id, run_command, runtime, gateway, clock
):
    gateway.faults.is_down = True
    for _ in range(STALLED_ATTEMPT_COUNT):
        clock.advance_time(timedelta(hours=1))
        with pytest.raises(ServiceUnavailableError):
            await send_due_refunds(runtime)

    assert refund_id in (await run_command("list")).output


async def test_retry_sends_failed_refund(failed_refund_id, run_command, run_jobs, client):
    await run_command("retry", failed_refund_id)

    await run_jobs(at=datetime.now(UTC))

    assert await get_gateway_totals(client) == (6250, 6250)


async def test_retry_does_not_resend_refund_that_processor_has_paid(
    failed_refund_id, run_command, run_jobs, runtime, payment, client
):
    await runtime.services.payment_processor.refund_charge(
        RefundRequest(
            reference=UUID(failed_refund_id),
            charge_reference=UUID(payment["id"]),
            amount_agorot=6250,
        )
    )
    await run_command("retry", failed_refund_id)

    await run_jobs(at=datetime.now(UTC))

    assert await get_gateway_totals(client) == (6250, 6250)


async def test_retry_refuses_refund_that_has_not_failed(refund_id, run_command):
    result = await run_command("retry", refund_id)

    assert (result.exit_code, result.output) == (1, f"No failed refund has the id {refund_id}\n")

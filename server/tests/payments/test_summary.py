import pytest

from reva.payments.refunds import send_due_refunds
from tests.support.factory import parse_local_time

pytestmark = pytest.mark.usefixtures("payment")


async def test_pending_refund_is_not_counted_as_refunded(player):
    assert await player.get_json("/me/payment-summary") == {
        "month": "2027-01-01",
        "chargedAgorot": 6250,
        "refundedAgorot": 0,
        "spentAgorot": 6250,
        "pendingRefundAgorot": 6250,
        "failedRefundAgorot": 0,
    }


async def test_succeeded_refund_reduces_spending(player, runtime):
    await send_due_refunds(runtime)

    summary = await player.get_json("/me/payment-summary")

    assert (summary["refundedAgorot"], summary["spentAgorot"]) == (6250, 0)


async def test_failed_refund_stays_visible_in_later_months(player, runtime, gateway, clock):
    gateway.faults.refund_status = "rejected"
    await send_due_refunds(runtime)
    clock.set_time(parse_local_time("2027-03-05 10:00"))

    assert (await player.get_json("/me/payment-summary"))["failedRefundAgorot"] == 6250


@pytest.mark.parametrize(
    ("local_time", "expected_agorot"), [("2027-01-31 23:59", 6250), ("2027-02-01 00:00", 0)]
)
async def test_month_ends_at_midnight_in_israel(player, clock, local_time, expected_agorot):
    clock.set_time(parse_local_time(local_time))

    assert (await player.get_json("/me/payment-summary"))["chargedAgorot"] == expected_agorot


async def test_summary_omits_other_players(factory):
    other_player = await factory.create_player()

    summary = await other_player.get_json("/me/payment-summary")

    assert (summary["chargedAgorot"], summary["pendingRefundAgorot"]) == (0, 0)

from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from reva.activities.cancellation import cancel_registration_by_club
from reva.clubs.models import Club
from tests.support.activities import (
    ACTIVITY_START,
    create_activity,
    create_registration,
    get_registration,
    register_and_pay,
    request_cancellation,
)
from tests.support.player import read_error, read_json
from tests.support.queries import list_refund_amounts

TIERS = [{"min_hours_before": 12, "refund_percent": 50}]


@pytest.fixture
async def activity(factory):
    club = await factory.create_club(cancellation_tiers=TIERS)
    return await create_activity(factory, club, fee_agorot=9001, capacity=1)


@pytest.fixture(autouse=True)
async def payment(player, activity):
    return await register_and_pay(player, activity)


@pytest.fixture
def registration_path(payment):
    return f"/registrations/{payment['registrationId']}"


@pytest.mark.parametrize(
    ("hours_before", "expected_agorot"), [(24.01, 9001), (24, 4501), (12, 4501), (11.99, 0)]
)
async def test_quote_follows_policy(
    player, registration_path, clock, hours_before, expected_agorot
):
    clock.set_time(ACTIVITY_START - timedelta(hours=hours_before))

    quote = await player.get_json(f"{registration_path}/cancellation-quote")

    assert quote["refundAgorot"] == expected_agorot


async def test_cancellation_refunds_quoted_amount(player, activity, payment, clock):
    clock.set_time(ACTIVITY_START - timedelta(hours=13))

    read_json(await request_cancellation(player, activity, 4501))

    assert await list_refund_amounts(player, payment) == [4501]


async def test_outdated_quote_changes_nothing(player, activity, clock):
    clock.set_time(ACTIVITY_START - timedelta(hours=13))

    response = await request_cancellation(player, activity, 9001)

    assert read_error(response) == (409, "quote_changed")
    assert (await get_registration(player, activity))["state"] == "paid"


async def test_repeated_cancellation_refunds_once(player, activity, payment):
    read_json(await request_cancellation(player, activity, 9001))
    read_json(await request_cancellation(player, activity, 9001))

    assert await list_refund_amounts(player, payment) == [9001]


async def test_registration_keeps_policy_of_its_time(player, registration_path, runtime, clock):
    async with runtime.database.begin_transaction() as session:
        await session.execute(update(Club).values(cancellation_tiers=[]))
    clock.set_time(ACTIVITY_START - timedelta(hours=13))

    quote = await player.get_json(f"{registration_path}/cancellation-quote")

    assert quote["refundPercent"] == 50


async def test_player_can_register_again_after_cancelling(player, activity):
    read_json(await request_cancellation(player, activity, 9001))

    await create_registration(player, activity)

    assert (await get_registration(player, activity))["state"] == "pending"


async def test_started_class_cannot_be_cancelled(player, activity, clock):
    clock.set_time(ACTIVITY_START)

    response = await request_cancellation(player, activity, 0)

    assert read_error(response) == (409, "registration_closed")


async def test_another_player_cannot_cancel(factory, registration_path):
    other_player = await factory.create_player()

    response = await other_player.post(
        f"{registration_path}/cancel", {"expectedRefundAgorot": 9001}
    )

    assert read_error(response) == (404, "not_found")


async def test_cancellation_by_club_ignores_policy(player, payment, runtime):
    async with runtime.database.begin_transaction() as session:
        await cancel_registration_by_club(session, UUID(payment["registrationId"]), ACTIVITY_START)

    assert await list_refund_amounts(player, payment) == [9001]

import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.activities import (
    ACTIVITY_START,
    create_activity,
    create_registration,
    get_activity,
    get_registration,
    open_fee_form,
    register_and_pay,
    request_fee_payment,
    request_registration,
)
from tests.support.factory import START_TIME
from tests.support.player import read_error
from tests.support.queries import list_notifications, list_refund_amounts

HOLD_END = START_TIME + timedelta(minutes=10)


@pytest.fixture
async def activity(factory):
    return await create_activity(factory, capacity=1)


async def test_pending_registration_holds_seat_for_ten_minutes(factory, player, activity, clock):
    await create_registration(player, activity)
    clock.set_time(HOLD_END - timedelta(seconds=1))

    response = await request_registration(await factory.create_player(), activity)

    assert read_error(response) == (409, "activity_full")


async def test_expired_hold_frees_seat_before_any_job_runs(factory, player, activity, clock):
    await create_registration(player, activity)
    clock.set_time(HOLD_END)

    response = await request_registration(await factory.create_player(), activity)

    assert response.status_code == 201


async def test_job_releases_expired_hold(player, activity, run_jobs):
    await create_registration(player, activity)

    await run_jobs(at=HOLD_END)

    detail = await get_activity(player, activity)
    assert detail["registeredCount"] == 0
    assert detail["registration"]["cancellationReason"] == "hold_expired"


async def test_concurrent_requests_sell_last_seat_once(factory, activity):
    players = await factory.create_players(8)

    responses = await asyncio.gather(*(request_registration(item, activity) for item in players))

    assert sorted(map(read_error, responses)) == [(201, None), *[(409, "activity_full")] * 7]


async def test_seats_sold_by_club_count_against_capacity(factory, player):
    activity = await create_activity(factory, capacity=4, external_registration_count=4)

    assert read_error(await request_registration(player, activity)) == (409, "activity_full")


async def test_repeated_request_returns_first_registration(player, activity):
    first, second = await asyncio.gather(
        create_registration(player, activity), create_registration(player, activity)
    )

    assert first == second


@pytest.mark.parametrize(
    ("level", "expected_code"),
    [(2.9, "level_out_of_range"), (3.0, None), (4.5, None), (4.6, "level_out_of_range")],
)
async def test_level_limits_are_inclusive(factory, level, expected_code):
    activity = await create_activity(factory, level_min_tenths=30, level_max_tenths=45)

    response = await request_registration(await factory.create_player(level=level), activity)

    assert response.json().get("code") == expected_code


async def test_registration_for_class_closes_at_start(player, activity, clock):
    clock.set_time(ACTIVITY_START)

    assert read_error(await request_registration(player, activity)) == (409, "registration_closed")


async def test_unknown_activity_is_not_found(player):
    response = await player.post(f"/activities/{uuid4()}/registrations")

    assert read_error(response) == (404, "not_found")


async def test_free_activity_needs_no_payment(factory, player):
    registration = await create_registration(player, await create_activity(factory, fee_agorot=0))

    assert (registration["state"], registration["holdUntil"]) == ("paid", None)


async def test_paid_registration_outlasts_hold(player, activity, run_jobs):
    await register_and_pay(player, activity)

    await run_jobs(at=HOLD_END)

    assert (await get_registration(player, activity))["state"] == "paid"


async def test_confirmation_is_in_language_of_player(factory, activity, runtime):
    player = await factory.create_player(language="he")

    await register_and_pay(player, activity)

    [notification] = await list_notifications(runtime, player, "activity_updated")
    assert notification.title == "נרשמת: סדנת סמאש"


async def test_declined_payment_leaves_hold_unchanged(player, activity):
    registration = await create_registration(player, activity)

    await player.submit_card_form(await open_fee_form(player, registration), "declined")

    assert await get_registration(player, activity) == registration


async def test_charge_after_hold_is_refunded(player, activity, clock):
    payment = await open_fee_form(player, await create_registration(player, activity))
    clock.set_time(HOLD_END)

    await player.submit_card_form(payment)

    assert await list_refund_amounts(player, payment) == [9000]
    assert (await get_registration(player, activity))["state"] == "cancelled"


async def test_charge_from_second_card_form_is_refunded(player, activity):
    registration = await create_registration(player, activity)
    first_payment = await open_fee_form(player, registration)
    second_payment = await open_fee_form(player, registration)

    await player.submit_card_form(first_payment)
    await player.submit_card_form(second_payment)

    assert await list_refund_amounts(player, first_payment) == []
    assert await list_refund_amounts(player, second_payment) == [9000]


async def test_payment_cannot_start_after_hold(player, activity, clock):
    registration = await create_registration(player, activity)
    clock.set_time(HOLD_END)

    response = await request_fee_payment(player, registration)

    assert read_error(response) == (409, "registration_cancelled")


async def test_registration_of_another_player_cannot_be_paid(factory, player, activity):
    registration = await create_registration(player, activity)

    response = await request_fee_payment(await factory.create_player(), registration)

    assert read_error(response) == (404, "not_found")

from datetime import timedelta

import pytest

from tests.support.activities import (
    ACTIVITY_START,
    create_activity,
    create_registration,
    create_tournament,
    get_activity,
    register_and_pay,
    request_cancellation,
)
from tests.support.factory import parse_local_time
from tests.support.player import read_error


async def list_titles(player, path="/activities", **params):
    return [item["title"] for item in (await player.get_json(path, **params))["items"]]


async def test_pages_come_soonest_first(factory, player):
    for day_count in (2, 0, 1):
        start = ACTIVITY_START + timedelta(days=day_count)
        await create_activity(factory, start=start, title=f"Day {day_count}")

    first_page = await player.get_json("/activities", limit=2)

    assert [item["title"] for item in first_page["items"]] == ["Day 0", "Day 1"]
    assert await list_titles(player, cursor=first_page["nextCursor"]) == ["Day 2"]


async def test_list_omits_ended_activity(factory, player, clock):
    clock.set_time((await create_activity(factory)).end)

    assert await list_titles(player) == []


async def test_list_filters_by_type(factory, player):
    await create_activity(factory)
    await create_tournament(factory)

    assert await list_titles(player, type="tournament") == ["Winter Cup"]


async def test_list_filters_by_date_in_israel(factory, player):
    await create_activity(factory, start=parse_local_time("2027-01-12 00:30"), title="Tuesday")
    await create_activity(factory, start=parse_local_time("2027-01-13 00:30"), title="Wednesday")

    assert await list_titles(player, date="2027-01-12") == ["Tuesday"]


async def test_list_filters_by_club(factory, player):
    activity = await create_activity(factory, title="First club")
    await create_activity(factory, title="Second club")

    assert await list_titles(player, clubId=str(activity.club_id)) == ["First club"]


async def test_list_filters_by_level(factory, player):
    await create_activity(factory, title="Beginners", level_max_tenths=35)
    await create_activity(factory, title="Advanced", level_min_tenths=36)

    assert await list_titles(player, level=3.6) == ["Advanced"]


@pytest.mark.parametrize("params", [{"level": 8}, {"level": "nan"}, {"date": "9999-12-31"}])
async def test_invalid_filter_is_refused(player, params):
    assert read_error(await player.get("/activities", **params)) == (422, "invalid_fields")


async def test_roster_names_only_players_who_paid(factory):
    activity = await create_activity(factory, external_registration_count=2)
    payer, seat_holder = await factory.create_players(2)
    await register_and_pay(payer, activity)
    await create_registration(seat_holder, activity)

    detail = await get_activity(seat_holder, activity)

    assert [item["id"] for item in detail["players"]] == [payer.id]
    assert (detail["heldSeatCount"], detail["registeredCount"]) == (1, 4)


async def test_upcoming_scope_has_only_own_registrations(factory, player):
    await create_registration(player, await create_activity(factory, title="Own"))
    await create_registration(await factory.create_player(), await create_activity(factory))

    assert await list_titles(player, "/me/activities", scope="upcoming") == ["Own"]


async def test_ended_activity_moves_to_past_scope(factory, player, clock):
    activity = await create_activity(factory)
    await register_and_pay(player, activity)

    clock.set_time(activity.end)

    assert await list_titles(player, "/me/activities", scope="upcoming") == []
    assert await list_titles(player, "/me/activities", scope="past") == [activity.title]


async def test_cancelled_registration_moves_to_past_scope(factory, player):
    activity = await create_activity(factory)
    await register_and_pay(player, activity)

    await request_cancellation(player, activity, 9000)

    assert await list_titles(player, "/me/activities", scope="past") == [activity.title]


async def test_past_scope_omits_expired_hold(factory, player, run_jobs):
    activity = await create_activity(factory)
    await create_registration(player, activity)

    await run_jobs(at=activity.end)

    assert await list_titles(player, "/me/activities", scope="past") == []

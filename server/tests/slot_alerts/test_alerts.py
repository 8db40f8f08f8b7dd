import asyncio
from uuid import uuid4

import pytest

from reva.slot_alerts.jobs import check_slot_alerts
from tests.support.changes import CANCEL, apply_change
from tests.support.factory import SLOT_START, parse_local_time
from tests.support.feed import MockFeed, build_facility_item, build_slot_item
from tests.support.player import read_error, read_json
from tests.support.queries import list_notifications


async def request_alert(player, club_id, **fields):
    body = {"clubIds": [str(club_id)], "date": "2027-01-12", "fromMin": 1080, "toMin": 1200}
    return await player.post("/slot-alerts", {**body, "durationMin": 90, **fields})


async def create_alert(player, club_id, **fields):
    return read_json(await request_alert(player, club_id, **fields))


async def list_alerts(player):
    return (await player.get_json("/slot-alerts"))["items"]


async def list_alert_routes(runtime, player):
    return [item.route for item in await list_notifications(runtime, player, "slot_available")]


@pytest.fixture
async def game(factory):
    """Another player's unpaid hold on Tuesday at 19:00."""
    return await factory.create_game(player_count=1)


@pytest.fixture
async def feed(runtime):
    """A club with two courts and no slots."""
    mock_feed = await MockFeed.register(runtime)
    await mock_feed.publish_page(build_facility_item([1, 2]))
    return mock_feed


async def test_expired_hold_sends_notification_that_opens_slot(player, game, runtime, run_jobs):
    await create_alert(player, game.slot.club_id)
    await run_jobs()

    await run_jobs(game.booking["holdUntil"])

    assert await list_alert_routes(runtime, player) == [f"/book/{game.slot.id}"]


async def test_cancellation_sends_notification(player, game, runtime, run_jobs):
    await create_alert(player, game.slot.club_id)

    await apply_change(game.organiser, game.booking, CANCEL)
    await run_jobs()

    assert await list_alert_routes(runtime, player) == [f"/book/{game.slot.id}"]


async def test_slot_freed_by_feed_sends_notification(player, feed, runtime):
    await feed.publish_page(build_slot_item(remainingUses=0))
    await create_alert(player, feed.club_id)

    await feed.publish_page(build_slot_item(modified=2))
    await check_slot_alerts(runtime)

    assert len(await list_alert_routes(runtime, player)) == 1


async def test_several_freed_slots_send_one_notification(player, feed, runtime):
    await create_alert(player, feed.club_id)

    await feed.publish_page(
        build_slot_item(), build_slot_item("later", startDate="2027-01-12T19:30:00+02:00")
    )
    await asyncio.gather(check_slot_alerts(runtime), check_slot_alerts(runtime))

    assert len(await list_alert_routes(runtime, player)) == 1


async def test_overlapping_alerts_send_one_notification(player, game, runtime, run_jobs):
    await create_alert(player, game.slot.club_id)
    await create_alert(player, game.slot.club_id, toMin=1440)

    await run_jobs(game.booking["holdUntil"])

    assert len(await list_alert_routes(runtime, player)) == 1


@pytest.mark.parametrize(
    "slot_fields",
    [
        {"startDate": "2027-01-12T17:30:00+02:00"},
        {"startDate": "2027-01-12T20:00:00+02:00"},
        {"duration": "PT1H"},
        {"remainingUses": 0},
    ],
)
async def test_slot_that_does_not_match_sends_nothing(player, feed, runtime, slot_fields):
    await create_alert(player, feed.club_id)

    await feed.publish_page(build_slot_item(**slot_fields))
    await check_slot_alerts(runtime)

    assert await list_alert_routes(runtime, player) == []


async def test_alert_for_one_court_ignores_other_courts(player, feed, runtime):
    second_court = (await player.get_json(f"/clubs/{feed.club_id}"))["courts"][1]
    await create_alert(player, feed.club_id, courtId=second_court["courtId"])

    await feed.publish_page(build_slot_item())
    await check_slot_alerts(runtime)

    assert await list_alert_routes(runtime, player) == []


async def test_slot_that_has_started_sends_nothing(player, game, runtime, run_jobs):
    await create_alert(player, game.slot.club_id)

    await run_jobs(SLOT_START)

    assert await list_alert_routes(runtime, player) == []


async def test_alert_is_deleted_once_it_notifies(player, game, run_jobs):
    await create_alert(player, game.slot.club_id)

    await run_jobs(game.booking["holdUntil"])

    assert await list_alerts(player) == []


async def test_alert_lapses_when_its_window_ends(player, feed, clock):
    await create_alert(player, feed.club_id)

    clock.set_time(parse_local_time("2027-01-12 20:00"))

    assert await list_alerts(player) == []


async def test_list_holds_own_alerts_earliest_first(factory, player, feed):
    later_alert = await create_alert(player, feed.club_id, date="2027-01-13")
    earlier_alert = await create_alert(player, feed.club_id)
    await create_alert(await factory.create_player(), feed.club_id)

    assert await list_alerts(player) == [earlier_alert, later_alert]


async def test_repeated_request_returns_same_alert(player, feed):
    alerts = await asyncio.gather(*(create_alert(player, feed.club_id) for _ in range(2)))

    assert alerts[0]["id"] == alerts[1]["id"]


async def test_deleted_alert_sends_nothing(player, game, runtime, run_jobs):
    alert = await create_alert(player, game.slot.club_id)

    read_json(await player.delete(f"/slot-alerts/{alert['id']}"))
    await run_jobs(game.booking["holdUntil"])

    assert await list_alert_routes(runtime, player) == []


async def test_another_player_cannot_delete_alert(player, game):
    alert = await create_alert(player, game.slot.club_id)

    response = await game.organiser.delete(f"/slot-alerts/{alert['id']}")

    assert read_error(response) == (404, "not_found")


async def test_eleventh_alert_is_refused(player, feed):
    responses = await asyncio.gather(
        *(request_alert(player, feed.club_id, fromMin=minute) for minute in range(11))
    )

    refusals = [read_error(response) for response in responses if response.is_error]
    assert refusals == [(409, "too_many_slot_alerts")]


async def test_alert_for_free_slot_is_refused(factory, player):
    slot = await factory.create_slot()

    assert read_error(await request_alert(player, slot.club_id)) == (409, "slot_already_free")


async def test_alert_for_past_window_is_refused(player, feed):
    response = await request_alert(player, feed.club_id, date="2027-01-08")

    assert read_error(response) == (409, "alert_window_ended")


async def test_unknown_club_is_refused(player):
    assert read_error(await request_alert(player, uuid4())) == (404, "not_found")


async def test_court_of_another_club_is_refused(factory, player, feed):
    court = await factory.create_court()

    response = await request_alert(player, feed.club_id, courtId=str(court.id))

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("clubIds", []),
        ("clubIds", [str(uuid4()) for _ in range(11)]),
        ("date", "2027-06-01"),
        ("toMin", 1080),
        ("durationMin", 45),
        ("unknownField", 1),
    ],
)
async def test_invalid_field_is_named(player, feed, field, value):
    response = await request_alert(player, feed.club_id, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])

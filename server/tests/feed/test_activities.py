import asyncio
from datetime import timedelta

import pytest

from reva.activities.models import Activity, ClassSession
from reva.club_api.reservations import list_changed_reservations
from reva.feed.items import derive_club_id
from reva.feed.parsing import FeedFormatError, parse_item
from reva.feed.storage import store_items
from tests.support.activities import (
    ACTIVITY_START,
    create_registration,
    get_activity,
    get_registration,
    register_and_pay,
    request_cancellation,
    request_registration,
)
from tests.support.player import read_error
from tests.support.queries import list_notifications, list_refund_amounts

SOURCE_NAME = "test"
CANCELLED = "https://schema.org/EventCancelled"
PROGRAMME = {
    "name": "Smash Clinic",
    "reva:nameHe": "סדנת סמאש",
    "location": {"@id": "club"},
    "offers": [{"price": "90.10", "priceCurrency": "ILS"}],
    "reva:levelMin": 3,
    "maximumAttendeeCapacity": 8,
}
OCCURRENCE = {"startDate": ACTIVITY_START.isoformat(), "duration": "PT90M"}
DATA_BY_KIND = {
    "SessionSeries": {"@id": "series", **PROGRAMME},
    "ScheduledSession": {"@id": "session", "superEvent": "series", **OCCURRENCE},
    "Event": {"@id": "event", **PROGRAMME, **OCCURRENCE},
}


def build_item(kind, state="updated", **fields):
    data = DATA_BY_KIND[kind] | fields
    document = {"state": state, "kind": kind, "id": 1, "modified": 1, "data": data}
    return parse_item(SOURCE_NAME, document)


@pytest.fixture
async def store_page(factory, runtime):
    await factory.create_club(id=derive_club_id(SOURCE_NAME, "club"), cancellation_tiers=[])

    async def store_page_items(*items):
        async with runtime.database.begin_transaction() as session:
            await store_items(session, SOURCE_NAME, items, runtime.get_time())

    return store_page_items


@pytest.fixture
async def activity(store_page):
    session_item = build_item("ScheduledSession")
    await store_page(build_item("SessionSeries"), session_item)
    return Activity(id=session_item.row_id)


async def list_activities(player):
    return (await player.get_json("/activities"))["items"]


@pytest.mark.parametrize(
    "kinds", [("SessionSeries", "ScheduledSession"), ("ScheduledSession", "SessionSeries")]
)
async def test_series_and_session_give_class_in_either_order(store_page, player, kinds):
    for kind in kinds:
        await store_page(build_item(kind))

    [activity] = await list_activities(player)
    expected_fields = {
        "type": "class",
        "titleHe": "סדנת סמאש",
        "end": "2027-01-12T18:30:00Z",
        "capacity": 8,
        "feeAgorot": 9010,
        "levelMin": 3,
        "levelMax": 7,
    }
    assert {name: activity[name] for name in expected_fields} == expected_fields


async def test_series_and_session_can_arrive_concurrently(store_page, player):
    await asyncio.gather(
        store_page(build_item("SessionSeries")), store_page(build_item("ScheduledSession"))
    )

    assert len(await list_activities(player)) == 1


async def test_event_gives_tournament(store_page, player):
    await store_page(build_item("Event"))

    assert [item["type"] for item in await list_activities(player)] == ["tournament"]


async def test_activity_waits_for_its_club(store_page, factory, player):
    await store_page(build_item("Event", location={"@id": "new-club"}))
    assert await list_activities(player) == []

    await factory.create_club(id=derive_club_id(SOURCE_NAME, "new-club"))

    assert len(await list_activities(player)) == 1


def test_free_offer_needs_no_currency():
    assert build_item("Event", offers=[{"price": 0}]).data.offers[0].price_agorot == 0


@pytest.mark.parametrize(
    "fields",
    [
        {"offers": [{"price": 5, "priceCurrency": "GBP"}]},
        {"endDate": "2027-01-01T00:00:00Z"},
        {"duration": "P4D"},
        {"maximumAttendeeCapacity": 129},
        {"reva:levelMax": 2},
        {"description": "\x00"},
    ],
)
def test_invalid_event_is_refused(fields):
    with pytest.raises(FeedFormatError):
        build_item("Event", **fields)


@pytest.mark.parametrize(
    "item",
    [
        build_item("ScheduledSession", eventStatus=CANCELLED),
        build_item("ScheduledSession", "deleted"),
        build_item("SessionSeries", "deleted"),
    ],
    ids=["cancelled_session", "deleted_session", "deleted_series"],
)
async def test_withdrawal_refunds_everyone_in_full(store_page, factory, activity, clock, item):
    clock.set_time(ACTIVITY_START - timedelta(hours=1))
    payments = {
        player: await register_and_pay(player, activity)
        for player in await factory.create_players(2)
    }

    await store_page(item)

    for player, payment in payments.items():
        assert await list_refund_amounts(player, payment) == [9010]


async def test_deleted_event_leaves_list(store_page, player):
    await store_page(build_item("Event"))

    await store_page(build_item("Event", "deleted"))

    assert await list_activities(player) == []


async def test_repeated_cancellation_notifies_once(store_page, player, activity, runtime):
    await register_and_pay(player, activity)

    await store_page(build_item("ScheduledSession", eventStatus=CANCELLED))
    await store_page(build_item("ScheduledSession", eventStatus=CANCELLED))

    assert len(await list_notifications(runtime, player, "activity_cancelled")) == 1


async def test_cancelled_activity_refuses_registration(store_page, player, activity):
    await store_page(build_item("ScheduledSession", eventStatus=CANCELLED))

    assert read_error(await request_registration(player, activity)) == (409, "activity_cancelled")


async def test_reinstated_activity_reopens(store_page, player, activity):
    await store_page(build_item("ScheduledSession", eventStatus=CANCELLED))

    await store_page(build_item("ScheduledSession"))

    assert (await get_activity(player, activity))["state"] == "scheduled"


async def test_deletion_after_start_refunds_nobody(store_page, player, activity, clock):
    payment = await register_and_pay(player, activity)
    clock.set_time(ACTIVITY_START)

    await store_page(build_item("ScheduledSession", "deleted"))

    assert await list_refund_amounts(player, payment) == []


async def test_new_price_leaves_existing_registration_unchanged(store_page, player, activity):
    await create_registration(player, activity)

    await store_page(build_item("SessionSeries", offers=[{"price": 120, "priceCurrency": "ILS"}]))

    assert (await get_activity(player, activity))["feeAgorot"] == 12_000
    assert (await get_registration(player, activity))["feeAgorot"] == 9010


async def test_new_start_notifies_players(store_page, player, activity, runtime):
    await register_and_pay(player, activity)

    await store_page(build_item("ScheduledSession", startDate="2027-01-13T17:00:00Z"))

    titles = [item.title for item in await list_notifications(runtime, player)]
    assert "Smash Clinic has moved" in titles


async def test_new_start_makes_cancellation_free(store_page, player, activity):
    payment = await register_and_pay(player, activity)
    await store_page(build_item("ScheduledSession", startDate="2027-01-09T10:00:00Z"))

    await request_cancellation(player, activity, 9010)

    assert await list_refund_amounts(player, payment) == [9010]


async def test_remaining_capacity_counts_own_registrations_once(store_page, player, activity):
    await register_and_pay(player, activity)

    await store_page(build_item("ScheduledSession", remainingAttendeeCapacity=5))

    assert (await get_activity(player, activity))["registeredCount"] == 3


async def test_redelivered_capacity_frees_no_seat(store_page, player, activity):
    item = build_item("ScheduledSession", remainingAttendeeCapacity=1)
    await store_page(item)
    await register_and_pay(player, activity)

    await store_page(item)

    assert (await get_activity(player, activity))["registeredCount"] == 8


async def test_new_club_receives_registrations(factory, runtime, store_page, activity, player):
    registration = await create_registration(player, activity)
    new_club = await factory.create_club(id=derive_club_id(SOURCE_NAME, "annex"))

    await store_page(build_item("SessionSeries", location={"@id": "annex"}))

    async with runtime.database.open_read_session() as session:
        [item] = await list_changed_reservations(session, new_club.id, after_change_number=0)
    assert str(item.id) == registration["id"]


async def test_move_to_unknown_club_refunds_players(store_page, activity, player):
    payment = await register_and_pay(player, activity)

    await store_page(build_item("SessionSeries", location={"@id": "unknown"}))

    assert await list_refund_amounts(player, payment) == [9010]


async def test_pruning_deletes_past_class_sessions(runtime, activity, run_jobs):
    await run_jobs(at=ACTIVITY_START + timedelta(days=1))

    async with runtime.database.open_read_session() as session:
        assert await session.get(ClassSession, activity.id) is None

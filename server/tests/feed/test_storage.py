import pytest
from sqlalchemy import event, func, select

from reva.feed.jobs import prune_past_items
from reva.feed.models import FeedItemVersion
from tests.support.factory import parse_local_time
from tests.support.feed import build_deletion, build_facility_item, build_slot_item
from tests.support.player import read_error


async def list_grid_states(player, feed):
    grid = await player.get_json(f"/clubs/{feed.club_id}/slots", date="2027-01-12")
    return [slot["state"] for slot in grid["items"]]


async def list_clubs(player):
    return (await player.get_json("/clubs"))["items"]


async def test_extension_fields_reach_club(feed, player):
    tiers = [{"minHoursBefore": 6, "refundPercent": 50}]
    fields = {"reva:nameHe": "הירקון", "reva:hasReplay": True, "reva:cancellationTiers": tiers}

    await feed.publish_page(build_facility_item(**fields))

    [club] = await list_clubs(player)
    assert (club["nameHe"], club["hasReplay"], club["cancellationTiers"]) == ("הירקון", True, tiers)


async def test_hebrew_name_defaults_to_name(feed, player):
    await feed.publish_page(build_facility_item())

    assert [club["nameHe"] for club in await list_clubs(player)] == ["Yarkon Padel"]


async def test_indoor_setting_marks_club_as_indoor(feed, player):
    item = build_facility_item()
    item["data"]["beta:facilitySetting"] = "https://openactive.io/ns-beta#IndoorFacility"

    await feed.publish_page(item)

    assert [club["indoor"] for club in await list_clubs(player)] == [True]


async def test_renamed_club_replaces_cached_list(feed, player):
    await feed.publish_page(build_facility_item())
    await list_clubs(player)

    await feed.publish_page(build_facility_item(modified=2, name="Park Padel"))

    assert [club["name"] for club in await list_clubs(player)] == ["Park Padel"]


async def test_omitted_court_leaves_grid(feed, player):
    await feed.publish_page(build_facility_item([1, 2]), build_slot_item())

    await feed.publish_page(build_facility_item([2], modified=2))

    assert await list_grid_states(player, feed) == []


async def test_deleted_facility_leaves_club_list(feed, player):
    await feed.publish_page(build_facility_item())

    await feed.publish_page(build_deletion(build_facility_item()))

    assert await list_clubs(player) == []


async def test_slot_that_precedes_its_court_is_kept(feed, player):
    await feed.publish_page(build_slot_item())

    await feed.publish_page(build_facility_item())

    assert await list_grid_states(player, feed) == ["free"]


async def test_slot_taken_at_club_replaces_cached_grid(feed, player):
    await feed.publish_page(build_facility_item(), build_slot_item())
    await list_grid_states(player, feed)

    await feed.publish_page(build_slot_item(modified=2, remainingUses=0))

    assert await list_grid_states(player, feed) == ["booked"]


async def test_deleted_slot_leaves_cached_grid(feed, player):
    await feed.publish_page(build_facility_item(), build_slot_item())
    await list_grid_states(player, feed)

    await feed.publish_page(build_deletion(build_slot_item()))

    assert await list_grid_states(player, feed) == []


@pytest.mark.parametrize(
    "item",
    [build_slot_item(modified=2, remainingUses=0), build_deletion(build_slot_item())],
    ids=["taken", "deleted"],
)
async def test_slot_change_does_not_cancel_booking(feed, player, item):
    await feed.publish_page(build_facility_item(), build_slot_item())
    [slot] = await feed.list_slots()
    booking = await player.create_booking(slot)

    await feed.publish_page(item)

    assert (await player.get_booking(booking))["state"] == "pending"


@pytest.mark.parametrize(
    ("newer", "older"),
    [(10, 9), ("10", 9), (10.0, 9.5), ("2027-01-09T08:00:00Z", "2027-01-08T09:00:00Z")],
)
async def test_older_item_is_ignored(feed, newer, older):
    await feed.publish_page(build_slot_item(modified=newer, price=300))

    await feed.publish_page(build_slot_item(modified=older, price=200))

    assert await feed.list_prices() == [30_000]


async def test_older_item_does_not_restore_deleted_slot(feed):
    await feed.publish_page(build_deletion(build_slot_item(), modified=5))

    await feed.publish_page(build_slot_item(modified=4))

    assert await feed.list_slots() == []


async def test_change_tells_sockets_to_refetch(feed, player, open_socket):
    await feed.publish_page(build_facility_item())
    socket = await open_socket(f"/live/clubs/{feed.club_id}", player.token)

    await feed.publish_page(build_slot_item())

    expected_event = {"type": "slot.updated", "clubId": str(feed.club_id), "slots": None}
    assert await socket.receive_event() == expected_event


async def count_page_statements(feed, slot_count):
    statements = []

    def record_statement(*arguments):
        statements.append(arguments)

    engine = feed.runtime.database.write_engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    await feed.publish_page(*(build_slot_item(index) for index in range(slot_count)))
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


async def test_statement_count_does_not_grow_with_page_size(feed):
    assert await count_page_statements(feed, 6000) == await count_page_statements(feed, 1)


async def test_pruning_deletes_slots_of_past_days_only(feed, runtime, clock):
    await feed.publish_page(
        build_slot_item("yesterday", price=100, startDate="2027-01-11T20:00:00+02:00"),
        build_slot_item("today", price=200, startDate="2027-01-12T06:00:00+02:00"),
    )
    clock.set_time(parse_local_time("2027-01-12 12:00"))

    await prune_past_items(runtime)

    assert await feed.list_prices() == [20_000]


async def test_pruning_deletes_versions_of_past_slots(feed, runtime, clock):
    await feed.publish_page(build_slot_item())
    clock.set_time(parse_local_time("2027-01-13 00:00"))

    await prune_past_items(runtime)

    async with runtime.database.open_read_session() as session:
        assert await session.scalar(select(func.count(FeedItemVersion.id))) == 0


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"price": 260}, (409, "price_changed")),
        ({"startDate": "2027-01-12T18:00:00Z"}, (404, "not_found")),
        ({"duration": "PT1H"}, (404, "not_found")),
        ({"facilityUse": "https://club.test/courts/2"}, (404, "not_found")),
    ],
    ids=["price", "start", "duration", "court"],
)
async def test_changed_slot_cannot_be_booked_as_it_was_seen(feed, player, fields, expected_error):
    await feed.publish_page(build_facility_item(court_numbers=(1, 2)), build_slot_item())
    [original_slot] = await feed.list_slots()

    await feed.publish_page(build_slot_item(modified=2, **fields))

    assert read_error(await player.request_booking(original_slot)) == expected_error


async def test_moved_slot_replaces_its_previous_time(feed):
    await feed.publish_page(build_slot_item())

    await feed.publish_page(build_slot_item(modified=2, startDate="2027-01-12T18:00:00Z"))

    [slot] = await feed.list_slots()
    assert slot.start == parse_local_time("2027-01-12 20:00")


async def test_booking_keeps_time_and_price_of_changed_slot(feed, player):
    await feed.publish_page(build_facility_item(), build_slot_item())
    booking = await player.create_booking(*await feed.list_slots())

    await feed.publish_page(build_slot_item(modified=2, price=300, duration="PT2H"))

    assert (await player.get_booking(booking))["slot"] == booking["slot"]

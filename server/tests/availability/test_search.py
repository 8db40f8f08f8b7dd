import pytest

from tests.support.factory import SLOT_START, parse_local_time


async def search_clubs(player, date="2027-01-12", **parameters):
    return (await player.get_json("/availability", date=date, **parameters))["items"]


async def search_slot_ids(player, **parameters):
    clubs = await search_clubs(player, **parameters)
    return [time["slotId"] for club in clubs for time in club["times"]]


async def create_slot_ids(factory, clock_times, date="2027-01-12"):
    court = await factory.create_court()
    starts = [parse_local_time(f"{date} {clock_time}") for clock_time in clock_times]
    return [str((await factory.create_slot(court, start)).id) for start in starts]


async def test_result_has_free_times_and_price_per_player(factory, player):
    slot = await factory.create_slot(price_agorot=25_000)

    assert await search_clubs(player) == [
        {
            "clubId": str(slot.club_id),
            "minShareAgorot": 6250,
            "timeCount": 1,
            "times": [{"slotId": str(slot.id), "start": "2027-01-12T17:00:00Z"}],
        }
    ]


async def test_one_request_covers_every_club(factory, player):
    slots = [await factory.create_slot() for _ in range(3)]

    assert set(await search_slot_ids(player)) == {str(slot.id) for slot in slots}


async def test_window_includes_its_start_and_excludes_its_end(factory, player):
    slot_ids = await create_slot_ids(factory, ["17:30", "18:00", "19:30", "20:00"])

    assert await search_slot_ids(player, fromMin=18 * 60, toMin=20 * 60) == slot_ids[1:3]


async def test_window_follows_daylight_saving_time(factory, player):
    slot_ids = await create_slot_ids(factory, ["07:00", "08:00", "09:00"], date="2027-03-26")

    found_ids = await search_slot_ids(player, date="2027-03-26", fromMin=8 * 60, toMin=9 * 60)

    assert found_ids == [slot_ids[1]]


async def test_other_durations_are_left_out(factory, player):
    court = await factory.create_court()
    await factory.create_slot(court, duration_min=90)
    short_slot = await factory.create_slot(court, duration_min=60)

    assert await search_slot_ids(player, durationMin=60) == [str(short_slot.id)]


async def test_each_time_offers_its_cheapest_court(factory, player):
    club = await factory.create_club()
    await factory.create_slot(await factory.create_court(club, 1), price_agorot=30_000)
    cheap_slot = await factory.create_slot(await factory.create_court(club, 2), price_agorot=20_000)

    assert await search_slot_ids(player) == [str(cheap_slot.id)]


async def test_club_lists_first_eight_times_and_counts_all(factory, player):
    await create_slot_ids(factory, [f"{hour}:00" for hour in range(10, 20)])

    [club] = await search_clubs(player)

    assert (len(club["times"]), club["timeCount"]) == (8, 10)


async def test_slot_taken_at_club_is_left_out(factory, player):
    await factory.create_slot(is_taken_at_club=True)

    assert await search_clubs(player) == []


async def test_hold_removes_slot_from_cached_result(factory, player):
    slot = await factory.create_slot()
    await search_clubs(player)

    await player.create_booking(slot)

    assert await search_clubs(player) == []


async def test_hold_after_midnight_removes_overlapping_slot(factory, player):
    court = await factory.create_court()
    await factory.create_slot(court, parse_local_time("2027-01-12 23:30"))
    midnight_slot = await factory.create_slot(court, parse_local_time("2027-01-13 00:30"))

    await player.create_booking(midnight_slot)

    assert await search_clubs(player) == []


async def test_started_slot_leaves_cached_result(factory, player, clock):
    await factory.create_slot()
    await search_clubs(player)

    clock.set_time(SLOT_START)

    assert await search_clubs(player) == []


@pytest.mark.parametrize(
    ("parameters", "expected_field"),
    [
        ({"date": "12/01/2027"}, "date"),
        ({"fromMin": -1}, "fromMin"),
        ({"toMin": 1441}, "toMin"),
        ({"fromMin": 600, "toMin": 600}, "toMin"),
        ({"durationMin": 45}, "durationMin"),
    ],
)
async def test_invalid_parameter_is_named(player, parameters, expected_field):
    response = await player.get("/availability", **{"date": "2027-01-12", **parameters})

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])

import pytest

from tests.support.factory import parse_local_time
from tests.support.queries import get_slot_state


@pytest.mark.parametrize(
    ("held", "other", "expected_state"),
    [
        (("12 18:00", 120), ("12 18:30", 60), "held"),
        (("12 18:00", 120), ("12 17:00", 90), "held"),
        (("12 18:00", 120), ("12 17:00", 60), "free"),
        (("12 18:00", 120), ("12 20:00", 60), "free"),
        (("12 23:30", 90), ("13 00:00", 60), "held"),
    ],
)
async def test_slot_state_follows_overlapping_hold(factory, player, held, other, expected_state):
    court = await factory.create_court()
    held_slot, other_slot = [
        await factory.create_slot(court, parse_local_time(f"2027-01-{start}"), duration_min)
        for start, duration_min in (held, other)
    ]

    await player.create_booking(held_slot)

    assert await get_slot_state(player, other_slot) == expected_state


async def test_grid_date_is_calendar_date_in_israel(factory, player):
    court = await factory.create_court()
    for start in ("25 23:30", "26 00:30", "26 08:00", "27 00:00"):
        await factory.create_slot(court, parse_local_time(f"2027-03-{start}"))

    grid = await player.get_json(f"/clubs/{court.club_id}/slots", date="2027-03-26")

    assert [slot["start"] for slot in grid["items"]] == [
        "2027-03-25T22:30:00Z",
        "2027-03-26T05:00:00Z",
    ]


async def test_unchanged_grid_is_not_sent_again(factory, player):
    slot = await factory.create_slot()
    path = f"/clubs/{slot.club_id}/slots?date=2027-01-12"
    etag = (await player.get(path)).headers["ETag"]

    response = await player.request("GET", path, headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_booking_invalidates_cached_grid(factory, player):
    slot = await factory.create_slot()
    await get_slot_state(player, slot)

    await player.create_booking(slot)

    assert await get_slot_state(player, slot) == "held"

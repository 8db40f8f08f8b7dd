import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from tests.support.factory import SLOT_START, START_TIME
from tests.support.player import read_error
from tests.support.queries import get_slot_state


async def test_quote_splits_price_among_three_players(factory, player):
    slot = await factory.create_slot(price_agorot=10_001)

    quote = await player.get_json(f"/slots/{slot.id}/quote", playerCount=3)

    assert quote["shareAmountsAgorot"] == [3334, 3334, 3333]


async def test_booking_has_one_share_per_seat(factory):
    game = await factory.create_game(player_count=2)

    assert [(share["seatState"], share["dueAgorot"]) for share in game.booking["shares"]] == [
        ("accepted", 6250),
        ("invited", 6250),
        ("open", 6250),
        ("open", 6250),
    ]


async def test_booking_holds_slot(factory):
    game = await factory.create_game()

    assert await get_slot_state(game.organiser, game.slot) == "held"


async def test_free_slot_is_confirmed_without_payment(factory, player):
    booking = await player.create_booking(await factory.create_slot(price_agorot=0))

    assert booking["state"] == "confirmed"


@pytest.mark.parametrize("offsets_min", [[0], [0, 30, 60]], ids=["one slot", "overlapping slots"])
async def test_50_concurrent_requests_give_one_booking(factory, offsets_min):
    court = await factory.create_court()
    slots = [
        await factory.create_slot(court, SLOT_START + timedelta(minutes=offset))
        for offset in offsets_min
    ]
    players = await factory.create_players(50)

    responses = await asyncio.gather(
        *(player.request_booking(slots[index % len(slots)]) for index, player in enumerate(players))
    )

    assert Counter(map(read_error, responses)) == {(201, None): 1, (409, "slot_taken"): 49}


async def test_repeated_idempotency_key_returns_first_booking(factory, player):
    slot = await factory.create_slot()

    first, second = await asyncio.gather(
        *(player.create_booking(slot, headers={"Idempotency-Key": "tap"}) for _ in range(2))
    )

    assert first["id"] == second["id"]


async def test_changed_price_holds_nothing(factory, player):
    slot = await factory.create_slot(price_agorot=25_000)

    response = await player.request_booking(slot, expectedPriceAgorot=22_000)

    assert read_error(response) == (409, "price_changed")
    assert await get_slot_state(player, slot) == "free"


async def test_started_slot_is_refused(factory, player):
    response = await player.request_booking(await factory.create_slot(start=START_TIME))

    assert read_error(response) == (409, "slot_started")


async def test_slot_taken_at_club_is_refused(factory, player):
    response = await player.request_booking(await factory.create_slot(is_taken_at_club=True))

    assert read_error(response) == (409, "slot_taken")


async def test_fourth_unpaid_hold_is_refused(factory, player):
    for _ in range(3):
        await player.create_booking(await factory.create_slot())

    response = await player.request_booking(await factory.create_slot())

    assert read_error(response) == (409, "too_many_unpaid_holds")


async def test_paid_hold_does_not_count_towards_limit(factory, player):
    bookings = [await player.create_booking(await factory.create_slot()) for _ in range(3)]
    await player.pay_share(bookings[0])

    response = await player.request_booking(await factory.create_slot())

    assert response.status_code == 201


async def test_same_player_by_id_and_by_phone_is_refused(factory, player):
    friend = await factory.create_player()
    invitees = [friend, {"phone": friend.phone, "label": "Friend"}]

    response = await player.request_booking(await factory.create_slot(), invitees)

    assert read_error(response) == (409, "already_in_booking")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"playerCount": 3}, "playerCount"),
        ({"levelMin": 5, "levelMax": 4}, "levelMax"),
        ({"invitees": [{"phone": "123", "label": "Dana"}]}, "invitees.0.phone"),
        ({"playerCount": 2, "invitees": [{"phone": "0522345678", "label": "A"}] * 2}, "invitees"),
    ],
)
async def test_invalid_request_names_field(factory, player, fields, expected_field):
    response = await player.request_booking(await factory.create_slot(), **fields)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_field]

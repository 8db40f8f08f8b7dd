from datetime import timedelta

import pytest

from tests.support.activities import create_activity, register_and_pay
from tests.support.changes import apply_change, build_removal
from tests.support.player import read_error


@pytest.fixture
async def payment_ids(factory, player, booking, clock, run_jobs):
    """The ids of an older payment that was refunded last, and of a newer payment."""
    refunded_payment = await player.pay_share(booking)
    clock.advance_time(timedelta(hours=1))
    newer_payment = await player.pay_share(await player.create_booking(await factory.create_slot()))
    await run_jobs(at=booking["holdUntil"])
    return refunded_payment["id"], newer_payment["id"]


async def list_payments(player, **params):
    return (await player.get_json("/payments", **params))["items"]


async def test_item_has_fields_of_payment_and_its_booking(player, booking, run_jobs):
    payment = await player.pay_share(booking)
    await run_jobs(at=booking["holdUntil"])

    subject = {
        "type": "booking",
        "id": booking["id"],
        "name": "Yarkon Padel",
        "nameHe": "פאדל הירקון",
        "start": booking["slot"]["start"],
    }
    assert await list_payments(player) == [
        {**await player.get_payment(payment), "subject": subject}
    ]


async def test_fee_names_its_class(factory, player):
    activity = await create_activity(factory)
    await register_and_pay(player, activity)

    [item] = await list_payments(player)

    subject = item["subject"]
    assert (subject["type"], subject["id"]) == ("class", str(activity.id))
    assert subject["name"] == activity.title


async def test_removed_player_keeps_payment_without_booking_id(factory):
    game = await factory.create_game(paid_count=2)
    await apply_change(game.organiser, game.booking, build_removal(game.booking, 1))

    [item] = await list_payments(game.players[1])

    assert (item["subject"]["name"], item["subject"]["id"]) == ("Yarkon Padel", None)


async def test_declined_payment_is_listed(player, booking):
    await player.submit_card_form(await player.open_card_form(booking), "declined")

    assert [item["failureReason"] for item in await list_payments(player)] == ["declined"]


@pytest.mark.parametrize(
    ("kind", "expected_indexes"), [("all", [0, 1]), ("charges", [1, 0]), ("refunds", [0])]
)
async def test_payments_are_ordered_by_latest_event_of_kind(
    player, payment_ids, kind, expected_indexes
):
    items = await list_payments(player, kind=kind)

    assert [payment_ids.index(item["id"]) for item in items] == expected_indexes


async def test_cursor_continues_after_previous_page(player, payment_ids):
    first_page = await player.get_json("/payments", limit=1)

    second_page = await player.get_json("/payments", limit=1, cursor=first_page["nextCursor"])

    assert [item["id"] for item in second_page["items"]] == [payment_ids[1]]
    assert second_page["nextCursor"] is None


async def test_history_omits_payments_of_other_players(factory):
    game = await factory.create_game(paid_count=1)

    assert await list_payments(game.players[1]) == []


async def test_malformed_cursor_is_refused(player):
    assert read_error(await player.get("/payments", cursor="x")) == (422, "invalid_fields")

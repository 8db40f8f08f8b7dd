from datetime import timedelta

from tests.support.factory import SLOT_START


def list_ids(page):
    return [item["id"] for item in page["items"]]


async def test_unrelated_user_cannot_see_booking(factory, player):
    game = await factory.create_game()

    assert (await player.get(f"/bookings/{game.booking['id']}")).status_code == 404


async def test_only_organiser_gets_invitation_urls(factory):
    game = await factory.create_game()

    booking = await game.players[1].get_booking(game.booking)

    assert {item["invitationUrl"] for item in [booking, *booking["shares"]]} == {None}


async def test_upcoming_bookings_are_paged_soonest_first(factory, player):
    third, first, second = [
        await player.create_booking(await factory.create_slot(start=SLOT_START + timedelta(days)))
        for days in (2, 0, 1)
    ]

    page = await player.get_json("/bookings", scope="upcoming", limit=2)
    next_page = await player.get_json("/bookings", scope="upcoming", cursor=page["nextCursor"])

    assert (list_ids(page), list_ids(next_page)) == ([first["id"], second["id"]], [third["id"]])


async def test_past_bookings_are_paged_latest_first(factory, player, run_jobs):
    earlier, later = [
        await player.create_booking(await factory.create_slot(start=SLOT_START + timedelta(days)))
        for days in (0, 1)
    ]
    await run_jobs(at=later["holdUntil"])

    page = await player.get_json("/bookings", scope="past", limit=1)
    next_page = await player.get_json("/bookings", scope="past", cursor=page["nextCursor"])

    assert (list_ids(page), list_ids(next_page)) == ([later["id"]], [earlier["id"]])


async def test_list_item_equals_booking_detail(factory):
    game = await factory.create_game(player_count=3, paid_count=1)

    page = await game.organiser.get_json("/bookings")

    assert page == {"items": [game.booking], "nextCursor": None}


async def test_unpaid_scope_omits_booking_whose_share_is_paid(factory):
    game = await factory.create_game(paid_count=1)

    pages = [await player.get_json("/bookings", scope="unpaid") for player in game.players[:2]]

    assert [list_ids(page) for page in pages] == [[], [game.booking["id"]]]


async def test_malformed_cursor_names_field(player):
    response = await player.get("/bookings", cursor="malformed")

    assert list(response.json()["fields"]) == ["cursor"]

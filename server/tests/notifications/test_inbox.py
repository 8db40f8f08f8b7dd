from datetime import timedelta

import pytest


@pytest.fixture
async def inbox(player, notify_player, clock):
    for title in ("First", "Second", "Third"):
        clock.advance_time(timedelta(minutes=1))
        await notify_player(player, title)
    return await player.get_json("/notifications")


async def test_inbox_lists_newest_first(inbox):
    assert [item["title"] for item in inbox["items"]] == ["Third", "Second", "First"]


@pytest.mark.usefixtures("inbox")
async def test_unread_count_covers_every_page(player):
    assert (await player.get_json("/notifications", limit=1))["unreadCount"] == 3


@pytest.mark.usefixtures("inbox")
async def test_cursor_continues_after_previous_page(player):
    first_page = await player.get_json("/notifications", limit=2)

    second_page = await player.get_json("/notifications", cursor=first_page["nextCursor"])

    assert [item["title"] for item in second_page["items"]] == ["First"]


async def test_marking_one_read_leaves_others_unread(player, inbox):
    await player.post(f"/notifications/{inbox['items'][1]['id']}/read")

    items = (await player.get_json("/notifications"))["items"]
    assert [item["isRead"] for item in items] == [False, True, False]


@pytest.mark.usefixtures("inbox")
async def test_marking_all_read_clears_unread_count(player):
    await player.post("/notifications/read")

    assert (await player.get_json("/notifications"))["unreadCount"] == 0


async def test_marking_all_read_leaves_other_inboxes_unchanged(factory, player, inbox):
    await (await factory.create_player()).post("/notifications/read")

    assert await player.get_json("/notifications") == inbox


async def test_notification_of_another_player_cannot_be_marked(factory, inbox):
    other_player = await factory.create_player()

    response = await other_player.post(f"/notifications/{inbox['items'][0]['id']}/read")

    assert response.status_code == 404


@pytest.mark.usefixtures("inbox")
async def test_inbox_of_new_player_is_empty(factory):
    page = await (await factory.create_player()).get_json("/notifications")

    assert page == {"items": [], "nextCursor": None, "unreadCount": 0}


async def test_notification_is_stored_in_language_of_user(factory, notify_player):
    player = await factory.create_player(language="he")

    await notify_player(player)

    assert (await player.get_json("/notifications"))["items"][0]["title"] == "כותרת"

import re
from uuid import UUID

import pytest

from tests.support.activities import create_activity

ENGLISH = {"Accept-Language": "en-GB,en;q=0.9"}
UNKNOWN_ID = UUID(int=1)
PHOTO_URL = "https://photos.example.com/yarkon.jpg"


def read_open_graph(response):
    """Return the page's Open Graph properties, still escaped and without direction marks."""
    html = re.sub("[\u2066-\u2069]", "", response.text)
    return dict(re.findall(r'<meta property="og:(\w+)" content="([^"]*)">', html))


@pytest.fixture
def create_invitation_url(factory):
    async def create_url(organiser_name="Noa Levi"):
        court = await factory.create_court(await factory.create_club(photo_urls=[PHOTO_URL]))
        organiser = await factory.create_player(display_name=organiser_name)
        return (await organiser.create_booking(await factory.create_slot(court)))["invitationUrl"]

    return create_url


async def test_invitation_page_describes_game_in_open_graph(client, create_invitation_url):
    url = await create_invitation_url()

    assert read_open_graph(await client.get(url, headers=ENGLISH)) == {
        "type": "website",
        "site_name": "Reva",
        "title": "Noa invited you to play padel",
        "description": "Tue 12 Jan, 19:00 · Yarkon Padel, Tel Aviv · Your share: ₪62.50",
        "url": url,
        "image": PHOTO_URL,
    }


async def test_invitation_page_links_to_app(client, create_invitation_url):
    url = await create_invitation_url()

    assert f'href="reva://invite/{url.rsplit("/", 1)[1]}"' in (await client.get(url)).text


async def test_page_escapes_organiser_name(client, create_invitation_url):
    response = await client.get(await create_invitation_url('"><b>Noa</b>'))

    assert "<b>" not in response.text
    assert "&#34;&gt;&lt;b&gt;Noa" in read_open_graph(response)["title"]


@pytest.mark.parametrize(
    ("headers", "params", "expected_attributes"),
    [
        (ENGLISH, {}, 'lang="en" dir="ltr"'),
        ({"Accept-Language": "he-IL,en;q=0.8"}, {}, 'lang="he" dir="rtl"'),
        ({}, {}, 'lang="he" dir="rtl"'),
        (ENGLISH, {"lang": "he"}, 'lang="he" dir="rtl"'),
    ],
)
async def test_page_selects_language(client, headers, params, expected_attributes):
    response = await client.get("/invite/unknown", headers=headers, params=params)

    assert f"<html {expected_attributes}>" in response.text


async def test_page_links_to_configured_stores_only(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "app_store_url", "https://store.example.com/reva")

    html = (await client.get("/invite/unknown")).text

    assert 'href="https://store.example.com/reva">App Store' in html
    assert "Google Play" not in html


async def test_booking_link_of_full_game_says_so(client, factory):
    game = await factory.create_game(player_count=4)

    response = await client.get(game.booking["invitationUrl"], headers=ENGLISH)

    assert read_open_graph(response)["description"].endswith("Game is full")


async def test_seat_link_of_full_game_shows_share(client, factory):
    game = await factory.create_game(player_count=2, seat_count=2)

    response = await client.get(game.booking["shares"][1]["invitationUrl"], headers=ENGLISH)

    assert read_open_graph(response)["description"].endswith("Your share: ₪125.00")


async def test_invitation_to_expired_booking_is_not_found(client, factory, run_jobs):
    game = await factory.create_game(player_count=1)
    await run_jobs(at=game.booking["holdUntil"])

    assert (await client.get(game.booking["invitationUrl"])).status_code == 404


@pytest.mark.parametrize(
    "path",
    [
        "/invite/unknown",
        "/invite/%00",
        "/open/clubs/truncated",
        *(f"/open/{kind}/{UNKNOWN_ID}" for kind in ("clubs", "games", "activities", "players")),
    ],
)
async def test_unknown_link_gets_not_found_page(client, path):
    response = await client.get(path, headers=ENGLISH)

    assert response.status_code == 404
    assert read_open_graph(response)["title"] == "This link is no longer available"


async def test_club_page_names_club(client, factory):
    club = await factory.create_club()

    assert read_open_graph(await client.get(f"/open/clubs/{club.id}"))["title"] == "פאדל הירקון"


async def test_open_game_page_names_no_player(client, factory):
    game = await factory.create_game(player_count=2, visibility="open")

    response = await client.get(f"/open/games/{game.booking['id']}", headers=ENGLISH)

    assert read_open_graph(response)["title"] == "Join an open padel game"
    assert "Player" not in response.text


async def test_private_booking_has_no_game_page(client, factory):
    game = await factory.create_game(player_count=1)

    assert (await client.get(f"/open/games/{game.booking['id']}")).status_code == 404


async def test_activity_page_shows_fee(client, factory):
    activity = await create_activity(factory, fee_agorot=7000)

    response = await client.get(f"/open/activities/{activity.id}", headers=ENGLISH)

    assert read_open_graph(response)["description"].endswith("₪70.00 per player")

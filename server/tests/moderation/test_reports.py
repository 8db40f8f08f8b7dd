from uuid import uuid4

import pytest
from sqlalchemy import select

from reva.moderation.models import Report
from tests.support.player import read_error, read_json

NOT_FOUND = (404, "not_found")


async def submit_report(reporter, user_id, **fields):
    return await reporter.post("/reports", {"userId": user_id, "reason": "spam", **fields})


@pytest.fixture
async def game(factory):
    return await factory.create_game(player_count=3)


@pytest.fixture
async def organiser_message_id(game):
    path = f"/bookings/{game.booking['id']}/messages"
    return read_json(await game.organiser.post(path, {"text": "Buy my racket"}))["id"]


async def test_report_copies_message_text(runtime, game, organiser_message_id):
    await submit_report(game.players[1], game.organiser.id, messageId=organiser_message_id)

    async with runtime.database.open_read_session() as session:
        assert await session.scalar(select(Report.message_text)) == "Buy my racket"


async def test_player_outside_chat_cannot_report_message(player, game, organiser_message_id):
    response = await submit_report(player, game.organiser.id, messageId=organiser_message_id)

    assert read_error(response) == NOT_FOUND


async def test_message_hidden_by_block_cannot_be_reported(game, organiser_message_id):
    reporter = game.players[1]
    await reporter.put(f"/blocks/{game.organiser.id}")

    response = await submit_report(reporter, game.organiser.id, messageId=organiser_message_id)

    assert read_error(response) == NOT_FOUND


async def test_message_cannot_be_attributed_to_other_player(game, organiser_message_id):
    _, reporter, other_player = game.players

    response = await submit_report(reporter, other_player.id, messageId=organiser_message_id)

    assert read_error(response) == NOT_FOUND


async def test_unknown_player_cannot_be_reported(player):
    assert read_error(await submit_report(player, str(uuid4()))) == NOT_FOUND


@pytest.mark.parametrize(
    ("field", "value"), [("reason", "dislike"), ("details", "x" * 501), ("details", "\x00")]
)
async def test_invalid_report_names_field(factory, player, field, value):
    response = await submit_report(player, (await factory.create_player()).id, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_player_can_send_20_reports_per_day(factory, player):
    reported_player = await factory.create_player()
    for _ in range(20):
        read_json(await submit_report(player, reported_player.id))

    assert read_error(await submit_report(player, reported_player.id)) == (429, "rate_limited")

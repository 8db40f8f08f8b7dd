from uuid import UUID

import pytest

from reva.users.models import Block
from tests.support.activities import (
    DRAW_TIME,
    create_entrants,
    create_tournament,
    form_pair,
    get_activity,
    get_registration,
    request_cancellation,
    request_partner,
)
from tests.support.factory import START_TIME
from tests.support.player import read_error
from tests.support.queries import list_notifications

UNAVAILABLE = (409, "partner_unavailable")


@pytest.fixture
async def tournament(factory):
    return await create_tournament(factory)


@pytest.fixture
async def entrants(factory, tournament):
    return await create_entrants(factory, tournament, [3] * 3)


async def list_partner_ids(viewer, tournament):
    return [item["partnerId"] for item in (await get_activity(viewer, tournament))["players"]]


async def test_everyone_sees_mutual_pair(tournament, entrants):
    first, second, third = entrants

    await form_pair(tournament, first, second)

    assert await list_partner_ids(third, tournament) == [second.id, first.id, None]


async def test_only_named_player_sees_request(tournament, entrants):
    first, second, third = entrants

    await request_partner(first, tournament, second)

    assert await list_partner_ids(second, tournament) == [second.id, None, None]
    assert await list_partner_ids(third, tournament) == [None, None, None]


async def test_repeated_request_notifies_once(tournament, entrants, runtime):
    first, second, _ = entrants

    for partner in (second, None, second):
        await request_partner(first, tournament, partner)

    assert len(await list_notifications(runtime, second, "tournament_updated")) == 1


async def test_leaving_pair_notifies_partner(tournament, entrants, runtime):
    first, second, _ = entrants
    await form_pair(tournament, first, second)

    await request_partner(first, tournament, None)

    titles = [item.title for item in await list_notifications(runtime, second)]
    assert "Your partner is no longer available" in titles


async def test_new_pair_clears_other_requests_to_its_players(tournament, entrants):
    first, second, third = entrants
    await request_partner(third, tournament, first)

    await form_pair(tournament, first, second)

    assert (await get_registration(third, tournament))["partnerId"] is None


async def test_cancellation_dissolves_pair(tournament, entrants):
    first, second, _ = entrants
    await form_pair(tournament, first, second)

    await request_cancellation(first, tournament, 0)

    assert (await get_registration(second, tournament))["partnerId"] is None


async def test_paired_player_is_unavailable(tournament, entrants):
    first, second, third = entrants
    await form_pair(tournament, first, second)

    assert read_error(await request_partner(third, tournament, first)) == UNAVAILABLE


async def test_unregistered_player_is_unavailable(tournament, entrants, player):
    assert read_error(await request_partner(entrants[0], tournament, player)) == UNAVAILABLE


async def test_player_cannot_name_themselves(tournament, entrants):
    assert read_error(await request_partner(entrants[0], tournament, entrants[0])) == UNAVAILABLE


async def test_blocked_player_cannot_name_blocker(factory, tournament, entrants):
    blocker, blocked, _ = entrants
    await factory.insert_row(
        Block(blocker_id=UUID(blocker.id), blocked_id=UUID(blocked.id), created_at=START_TIME)
    )

    assert read_error(await request_partner(blocked, tournament, blocker)) == UNAVAILABLE


async def test_choice_requires_registration(tournament, entrants, player):
    response = await request_partner(player, tournament, entrants[0])

    assert read_error(response) == (409, "not_registered")


async def test_choice_closes_at_draw_time(tournament, entrants, clock):
    clock.set_time(DRAW_TIME)

    response = await request_partner(entrants[0], tournament, entrants[1])

    assert read_error(response) == (409, "registration_closed")

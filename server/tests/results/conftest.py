import pytest

from tests.support.results import create_started_game, submit_result


@pytest.fixture
async def game(factory):
    return await create_started_game(factory, await factory.create_players(4))


@pytest.fixture
async def result(game):
    return await submit_result(game)

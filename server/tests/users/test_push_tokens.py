import asyncio


async def test_sessions_can_register_one_token_concurrently(factory):
    players = await factory.create_players(8)
    body = {"token": "shared-device", "platform": "ios"}

    responses = await asyncio.gather(*(player.put("/me/push-token", body) for player in players))

    assert {response.status_code for response in responses} == {204}

"""Each test calls every route of a kind. A new route fails here until route_table.py lists it."""

from dataclasses import astuple

from reva.routers import ROUTERS
from tests.access.calls import METHOD_AND_PATH_BY_OPERATION_ID, Access
from tests.access.route_table import PUBLIC_PAGE_PATHS, SOCKET_PATHS
from tests.support.club_api import create_club_system

PLAYER_ACCESS = (Access.SIGNED_IN, Access.MEMBER)


async def send_calls(client, calls, token, access_levels=tuple(Access)):
    """Return the responses by operation id."""
    return {
        call.operation_id: await call.send_request(client, token)
        for call in calls
        if call.access in access_levels
    }


def find_unexpected_statuses(responses, expected_status):
    return {
        operation_id: response.status_code
        for operation_id, response in responses.items()
        if response.status_code != expected_status
    }


def find_disclosures(responses, secrets):
    return [
        (operation_id, secret)
        for operation_id, response in responses.items()
        for secret in secrets
        if secret in response.text
    ]


def list_others_personal_data(scenario, caller_token):
    return [
        value
        for player, personal_data in scenario.personal_data_by_player.items()
        if player.token != caller_token
        for value in astuple(personal_data)
    ]


def test_every_operation_is_classified(calls):
    assert sorted(call.operation_id for call in calls) == sorted(METHOD_AND_PATH_BY_OPERATION_ID)


def test_every_route_outside_openapi_is_classified():
    routes = [route for router in ROUTERS for route in router.routes]

    paths = {route.path for route in routes if not getattr(route, "include_in_schema", False)}

    assert paths == SOCKET_PATHS | PUBLIC_PAGE_PATHS


async def test_every_call_succeeds_for_its_authorized_caller(client, calls):
    responses = {call.operation_id: await call.send_request(client, call.token) for call in calls}

    assert {name: item.text for name, item in responses.items() if not item.is_success} == {}


async def test_anonymous_caller_is_refused_outside_public_routes(client, calls):
    responses = await send_calls(client, calls, None, (*PLAYER_ACCESS, Access.CLUB))

    assert find_unexpected_statuses(responses, 401) == {}


async def test_revoked_token_is_refused(client, calls, scenario):
    await scenario.owner.post("/auth/sign-out")

    responses = await send_calls(client, calls, scenario.owner.token, PLAYER_ACCESS)

    assert find_unexpected_statuses(responses, 401) == {}


async def test_club_key_is_refused_on_player_routes(client, calls, scenario):
    responses = await send_calls(client, calls, scenario.club_system.key, PLAYER_ACCESS)

    assert find_unexpected_statuses(responses, 401) == {}


async def test_player_token_is_refused_on_club_routes(client, calls, scenario):
    responses = await send_calls(client, calls, scenario.owner.token, [Access.CLUB])

    assert find_unexpected_statuses(responses, 401) == {}


async def test_unrelated_user_cannot_find_private_resources(client, calls, scenario):
    responses = await send_calls(client, calls, scenario.stranger.token, [Access.MEMBER])

    assert find_unexpected_statuses(responses, 404) == {}


async def test_unrelated_user_receives_no_private_id(client, calls, scenario):
    responses = await send_calls(client, calls, scenario.stranger.token, [Access.SIGNED_IN])

    assert find_disclosures(responses, scenario.private_ids.values()) == []


async def test_unrelated_club_cannot_find_reservations(client, calls, factory):
    other_system = await create_club_system(factory)

    responses = await send_calls(client, calls, other_system.key, [Access.CLUB])

    assert responses.pop("listClubReservations").json()["items"] == []
    assert find_unexpected_statuses(responses, 404) == {}


async def test_unrelated_user_receives_no_personal_data(client, calls, scenario):
    token = scenario.stranger.token

    responses = await send_calls(client, calls, token)

    assert find_disclosures(responses, list_others_personal_data(scenario, token)) == []


async def test_authorized_caller_receives_no_personal_data_of_others(client, calls, scenario):
    disclosures = []

    for call in calls:
        responses = await send_calls(client, [call], call.token)
        disclosures += find_disclosures(responses, list_others_personal_data(scenario, call.token))

    assert disclosures == []


async def test_landing_pages_show_no_personal_data(client, scenario):
    urls = [scenario.open_game["invitationUrl"], f"/open/games/{scenario.open_game['id']}"]

    responses = {url: (await client.get(url)).raise_for_status() for url in urls}

    assert find_disclosures(responses, list_others_personal_data(scenario, None)) == []

import asyncio
from dataclasses import replace
from functools import partial

import httpx
import pytest

from dev.processes import LOOPBACK_HOST, build_loopback_url, serve_in_process
from dev.settings import build_dev_settings
from reva.integrations.http import create_http_client
from reva.integrations.services import create_services
from tests.support.apple import request_apple_credential
from tests.support.club_api import create_club_system
from tests.support.player import read_error
from tests.support.proxy import Outage, run_proxy


@pytest.fixture
async def proxies(app, runtime, mail_inbox):
    """Put proxies between the production adapters and the HTTP and SMTP stand-ins."""
    connect_loopback = partial(asyncio.open_connection, LOOPBACK_HOST)
    async with (
        serve_in_process(app) as stand_in_url,
        run_proxy(partial(connect_loopback, httpx.URL(stand_in_url).port)) as http_proxy,
        run_proxy(partial(connect_loopback, mail_inbox.port)) as smtp_proxy,
        create_http_client() as http_client,
    ):
        settings = build_dev_settings(
            runtime.settings.database_url, build_loopback_url(http_proxy.port), smtp_proxy.port
        )
        settings.apple_private_key = runtime.settings.apple_private_key
        services = create_services(settings, runtime.services.clock, http_client)
        app.state.runtime = replace(runtime, services=services)
        yield [http_proxy, smtp_proxy]
        app.state.runtime = runtime


async def prepare_sms_request(factory):
    return partial(factory.client.post, "/auth/sms/request", json={"phone": "052-234-5678"})


async def prepare_payment_request(factory):
    game = await factory.create_game()
    return partial(game.organiser.request_payment, game.booking)


async def prepare_apple_request(factory):
    credential = await request_apple_credential(factory.client)
    return partial(factory.client.post, "/auth/apple", json=credential)


async def prepare_mail_request(factory):
    player = await factory.create_player()
    return partial(player.post, "/me/email/request", {"email": "noa@example.com"})


async def prepare_storage_request(factory):
    club_system = await create_club_system(factory)
    game = await factory.create_game(slot=await factory.create_slot(club_system.court))
    await game.organiser.cover_rest(game.booking)
    return club_system.upload_clip


@pytest.fixture(
    params=[
        prepare_sms_request,
        prepare_payment_request,
        prepare_apple_request,
        prepare_mail_request,
        prepare_storage_request,
    ]
)
async def send_request(request, factory, proxies):
    """A function that sends a request which needs one outside service."""
    return await request.param(factory)


async def test_request_gets_503_within_app_timeout(
    proxies, send_request, outage, wait_with_app_timeout
):
    for proxy in proxies:
        proxy.start_outage(outage)

    response = await wait_with_app_timeout(send_request())

    assert read_error(response) == (503, "service_unavailable")


async def test_request_succeeds_after_outage(proxies, send_request):
    for proxy in proxies:
        proxy.start_outage(Outage.REFUSING)
    await send_request()

    for proxy in proxies:
        await proxy.end_outage()

    assert (await send_request()).is_success


async def test_booking_needs_no_outside_service(proxies, factory, player):
    slot = await factory.create_slot()
    for proxy in proxies:
        proxy.start_outage(Outage.REFUSING)

    response = await player.request_booking(slot, await factory.create_players(3))

    assert response.status_code == 201

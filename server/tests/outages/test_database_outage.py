import asyncio
import os
from datetime import datetime, timedelta
from functools import partial
from pathlib import Path

import httpx
import pytest
from sqlalchemy import make_url
from websockets import ConnectionClosedError

from dev.processes import LOOPBACK_HOST
from dev.waiting import wait_until
from reva.app import create_app
from reva.bookings.jobs import apply_booking_deadlines
from reva.runtime import Job
from reva.scheduler import run_scheduler
from tests.support.player import Player, read_error, read_json
from tests.support.proxy import Outage, run_proxy
from tests.support.sockets import serve_sockets

SOCKET_DIRECTORIES = ("/run/postgresql", "/var/run/postgresql", "/tmp")


def build_database_connector(url):
    host = url.host or url.query.get("host") or os.environ.get("PGHOST")
    port = url.port or int(os.environ.get("PGPORT", 5432))
    if host and not host.startswith("/"):
        return partial(asyncio.open_connection, host, port)
    directories = [host] if host else SOCKET_DIRECTORIES
    paths = [Path(directory, f".s.PGSQL.{port}") for directory in directories]
    return partial(asyncio.open_unix_connection, next(path for path in paths if path.exists()))


@pytest.fixture
async def proxy(database_url):
    async with run_proxy(build_database_connector(make_url(database_url))) as proxy:
        yield proxy


@pytest.fixture
async def proxied_app(runtime, proxy, database_url):
    """A second server, which reaches the test database through the proxy."""
    url = make_url(database_url).difference_update_query(["host"])
    proxy_url = url.set(host=LOOPBACK_HOST, port=proxy.port).render_as_string(hide_password=False)
    settings = runtime.settings.model_copy(update={"database_url": proxy_url})
    app = create_app(settings, runtime.services, jobs=[])
    yield app
    proxy.stop_listening()
    await app.state.runtime.database.close()


@pytest.fixture
async def caller(proxied_app, player, settings):
    """A player on the proxied server, whose read and write pools each hold a connection."""
    transport = httpx.ASGITransport(proxied_app)
    async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
        caller = Player(client, player.id, player.phone, player.token)
        for response in await send_read_and_write(caller):
            read_json(response)
        yield caller


@pytest.fixture
async def slot(factory):
    return await factory.create_slot()


@pytest.fixture
async def open_club_socket(proxied_app, proxy, player, slot):
    async with serve_sockets(proxied_app) as connect_socket:
        yield partial(connect_socket, f"/live/clubs/{slot.club_id}", player.token)
        proxy.stop_listening()


async def send_read_and_write(caller):
    return await asyncio.gather(caller.get("/me"), caller.patch("/me", {"displayName": "Noa"}))


async def test_requests_get_503_within_app_timeout(
    proxy, caller, outage, settings, wait_with_app_timeout
):
    proxy.start_outage(outage)

    # These use a pooled connection, open a new one, or wait for the pool.
    requests = [send_read_and_write(caller) for _ in range(2 * settings.database_pool_size)]
    response_pairs = await wait_with_app_timeout(asyncio.gather(*requests))

    errors = {read_error(response) for pair in response_pairs for response in pair}
    assert errors == {(503, "service_unavailable")}


async def test_requests_succeed_after_outage(proxy, caller, outage):
    proxy.start_outage(outage)
    await send_read_and_write(caller)

    await proxy.end_outage()

    assert [response.status_code for response in await send_read_and_write(caller)] == [200, 200]


async def test_server_is_live_but_not_ready_during_outage(proxy, caller):
    proxy.start_outage(Outage.REFUSING)

    assert (await caller.get("/health/live")).status_code == 200
    assert (await caller.get("/health/ready")).status_code == 503


@pytest.mark.usefixtures("caller")
async def test_job_resumes_after_outage(proxy, proxied_app, factory, clock, outage):
    game = await factory.create_game()
    clock.set_time(datetime.fromisoformat(game.booking["holdUntil"]))
    run_ended = asyncio.Event()

    async def apply_deadlines(runtime):
        try:
            await apply_booking_deadlines(runtime)
        finally:
            run_ended.set()

    async def has_booking_expired():
        return (await game.organiser.get_booking(game.booking))["state"] == "expired"

    proxy.start_outage(outage)
    with run_scheduler(proxied_app.state.runtime, [Job(apply_deadlines, timedelta(seconds=0.5))]):
        await asyncio.wait_for(run_ended.wait(), timeout=30)
        assert not await has_booking_expired()

        await proxy.end_outage()

        await wait_until(has_booking_expired)


async def test_open_socket_is_closed_during_outage(
    proxy, open_club_socket, outage, wait_with_app_timeout
):
    socket = await open_club_socket()

    proxy.start_outage(outage)

    with pytest.raises(ConnectionClosedError, match="4503"):
        await wait_with_app_timeout(socket.connection.recv())


async def test_new_socket_is_refused_during_outage(proxy, open_club_socket):
    proxy.start_outage(Outage.REFUSING)

    with pytest.raises(ConnectionClosedError, match="4503"):
        await open_club_socket()


async def test_socket_receives_events_after_outage(
    proxy, proxied_app, open_club_socket, factory, slot, outage
):
    listening = proxied_app.state.live_hub.listening

    async def has_listener_disconnected():
        return not listening.is_set()

    proxy.start_outage(outage)
    await wait_until(has_listener_disconnected)
    await proxy.end_outage()
    await asyncio.wait_for(listening.wait(), timeout=30)
    socket = await open_club_socket()

    await factory.create_game(slot=slot)

    assert (await socket.receive_event())["type"] == "slot.updated"

"""Each test gets the whole app with its stand-ins, on an emptied PostgreSQL database."""

from datetime import datetime

import httpx
import pytest
from sqlalchemy import text

from dev.app import create_dev_app, run_due_jobs
from dev.clock import FrozenClock
from dev.databases import create_temporary_database
from dev.settings import build_dev_settings
from dev.stand_ins.mail_inbox import run_mail_inbox
from dev.stand_ins.payment_gateway.gateway import GatewayFaults
from dev.stand_ins.payment_gateway.models import GatewayBase
from reva.core.database import Base
from tests.support.factory import START_TIME, Factory
from tests.support.sockets import serve_sockets

BASE_URL = "http://127.0.0.1"


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def clock():
    return FrozenClock(START_TIME)


@pytest.fixture(scope="session")
async def mail_inbox():
    async with run_mail_inbox() as inbox:
        yield inbox


@pytest.fixture(scope="session")
def settings(database_url, mail_inbox):
    return build_dev_settings(database_url, BASE_URL, mail_inbox.port)


async def delete_all_rows(database):
    tables = [*Base.metadata.sorted_tables, *GatewayBase.metadata.sorted_tables]
    statements = "".join(f"DELETE FROM {table.fullname};" for table in reversed(tables))
    async with database.begin_transaction() as session:
        await session.execute(text(f"DO $$ BEGIN {statements} END $$"))


@pytest.fixture(scope="session")
async def shared_app(settings, clock, mail_inbox):
    async def call_app(scope, receive, send):
        await app(scope, receive, send)

    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(call_app), base_url=BASE_URL
    ) as client:
        app = create_dev_app(settings, clock, client, mail_inbox)
        app.state.client = client
        yield app
    await app.state.runtime.database.close()


@pytest.fixture
async def app(shared_app):
    state = shared_app.state
    state.clock.set_time(START_TIME)
    state.gateway.faults = GatewayFaults()
    for messages in (state.sms_messages, state.pushes, state.mail_inbox.messages):
        messages.clear()
    await delete_all_rows(state.runtime.database)
    return shared_app


@pytest.fixture
def client(app):
    """An anonymous caller. Its requests reach the app in process, whatever their host."""
    return app.state.client


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def gateway(app):
    return app.state.gateway


@pytest.fixture
def factory(runtime, client):
    return Factory(runtime, client)


@pytest.fixture
async def player(factory):
    return await factory.create_player()


@pytest.fixture
def run_jobs(runtime, clock):
    """Run every job once, after moving the clock to `at`: a datetime or an ISO 8601 string."""

    async def run_jobs_at(at=None):
        if at:
            clock.set_time(datetime.fromisoformat(at) if isinstance(at, str) else at)
        await run_due_jobs(runtime)

    return run_jobs_at


@pytest.fixture
async def open_socket(app):
    """Serve the app on a loopback port. `await open_socket(path, token)` connects to it."""
    async with serve_sockets(app) as connect_socket:
        yield connect_socket

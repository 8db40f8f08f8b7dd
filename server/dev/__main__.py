"""The dev entry point: the production app, its stand-ins, an adjustable clock and sample data."""

import asyncio
import logging
import signal
import socket
from datetime import datetime
from typing import Annotated

import typer
import uvicorn

from dev.app import create_dev_app, wrap_with_job_lock
from dev.clock import AdjustableClock
from dev.databases import (
    create_temporary_database,
    drop_database,
    get_database_url,
    prepare_database,
    replace_database_name,
)
from dev.sample_data import load_sample_data
from dev.sample_data.players import format_test_logins
from dev.settings import build_dev_settings
from dev.stand_ins.mail_inbox import run_mail_inbox
from reva.core.logging import configure_logging
from reva.integrations.http import create_http_client
from reva.live.sockets import MAX_SOCKET_MESSAGE_BYTES
from reva.scheduler import JOBS, run_scheduler

LOOPBACK_HOST = "127.0.0.1"
# A Saturday morning. Tests and screenshots start here, whatever today's date is.
TEMPLATE_TIME = datetime.fromisoformat("2027-01-09T09:41:00+02:00")

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


async def run_server(
    database_url: str,
    host: str = LOOPBACK_HOST,
    port: int = 0,
    start_time: datetime | None = None,
    exit_when_ready: bool = False,
) -> None:
    configure_logging(logging.WARNING)
    clock = AdjustableClock()
    if start_time:
        clock.set_time(start_time)
    listener = socket.create_server((host, port))
    public_url = f"http://{host}:{listener.getsockname()[1]}"
    async with create_http_client() as http_client, run_mail_inbox() as mail_inbox:
        settings = build_dev_settings(database_url, public_url, mail_inbox.port)
        app = create_dev_app(settings, clock, http_client, mail_inbox)
        config = uvicorn.Config(
            app, log_config=None, ws_max_size=MAX_SOCKET_MESSAGE_BYTES, timeout_graceful_shutdown=2
        )
        server = uvicorn.Server(config)
        # uvicorn raises a handled signal again on exit, which would skip the clean-up.
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, signal.SIG_IGN)
        serving = asyncio.create_task(server.serve([listener]))
        await app.state.live_hub.listening.wait()
        await load_sample_data(app.state.runtime, http_client)
        server.should_exit |= exit_when_ready
        print(f"Reva API is ready at {public_url}\n{format_test_logins()}", flush=True)
        with run_scheduler(app.state.runtime, [wrap_with_job_lock(app, job) for job in JOBS]):
            await serving


@cli.command("serve")
def serve_api(
    host: str = LOOPBACK_HOST, port: Annotated[int, typer.Option(envvar="PORT")] = 8000
) -> None:
    """Serve DATABASE_URL, which is created, migrated and filled with sample data as needed."""
    asyncio.run(prepare_database(get_database_url()))
    asyncio.run(run_server(get_database_url(), host, port))


@cli.command("create-template")
def create_template(name: str) -> None:
    """Create a database with the sample data, for serve-copy."""
    database_url = replace_database_name(get_database_url(), name)
    asyncio.run(prepare_database(database_url))
    asyncio.run(run_server(database_url, start_time=TEMPLATE_TIME, exit_when_ready=True))


@cli.command("serve-copy")
def serve_template_copy(template_name: str) -> None:
    """Serve a temporary copy of a template database on a free port."""

    async def serve_copy() -> None:
        async with create_temporary_database(template_name) as database_url:
            await run_server(database_url, start_time=TEMPLATE_TIME)

    asyncio.run(serve_copy())


@cli.command("drop-template")
def drop_template(name: str) -> None:
    asyncio.run(drop_database(replace_database_name(get_database_url(), name)))


if __name__ == "__main__":
    cli()

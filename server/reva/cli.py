from typing import Annotated

import typer
import uvicorn

from reva.club_api.commands import commands as club_commands
from reva.core.settings import DatabaseSettings, Settings, load_settings
from reva.feed.commands import commands as feed_commands
from reva.live.sockets import MAX_SOCKET_MESSAGE_BYTES
from reva.moderation.commands import commands as moderation_commands
from reva.payments.commands import commands as refund_commands

# Exceeds the usual idle timeout of a proxy, which must be the one to close a connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# Without a limit, one stalled client would keep a stopping process alive.
SHUTDOWN_TIMEOUT_SECONDS = 20

cli = typer.Typer(help="Operate a Reva server.", no_args_is_help=True, add_completion=False)
cli.add_typer(club_commands, name="clubs")
cli.add_typer(feed_commands, name="feeds")
cli.add_typer(moderation_commands, name="moderation")
cli.add_typer(refund_commands, name="refunds")


@cli.command("migrate")
def migrate_database() -> None:
    """Apply pending migrations to DATABASE_URL."""
    # Imported here, because Alembic would add 6 MB to every worker.
    from reva.migrations import upgrade_database

    upgrade_database(load_settings(DatabaseSettings).database_url)


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    workers: int = 1,
    forwarded_allow_ips: Annotated[
        str,
        typer.Option(
            envvar="FORWARDED_ALLOW_IPS",
            help="Comma-separated addresses or networks whose X-Forwarded-For header is trusted.",
        ),
    ] = "127.0.0.1,::1",
) -> None:
    """Serve the API and run the scheduled jobs."""
    # Report missing settings once, before the workers start.
    load_settings(Settings)
    uvicorn.run(
        "reva.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        forwarded_allow_ips=forwarded_allow_ips,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Events are small, and compression would run once per socket for each of them.
        ws_per_message_deflate=False,
    )

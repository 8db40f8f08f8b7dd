"""Run servers on loopback ports, for benchmarks and tests."""

import asyncio
import os
import socket
import sys
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from typing import Self

import psutil
import uvicorn
from pydantic import SecretStr
from starlette.types import ASGIApp

from reva.core.settings import DatabaseSettings

LOOPBACK_HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
PRODUCTION_COMMAND = (sys.executable, "-c", "from reva.cli import cli; cli()", "serve")


def build_factory_command(factory_path: str) -> tuple[str, ...]:
    """Return the command that serves the app factory at `factory_path`, given as module:name."""
    return (sys.executable, "-m", "uvicorn", "--factory", factory_path, "--log-level", "warning")


def build_environment(settings: DatabaseSettings) -> dict[str, str]:
    """Return this process's environment, with `settings` added as variables."""
    return os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings.model_dump(exclude_defaults=True).items()
    }


def build_loopback_url(port: int) -> str:
    return f"http://{LOOPBACK_HOST}:{port}"


class ServerProcess:
    """A child process that takes `--port`. It keeps its port when it is killed and restarted."""

    def __init__(
        self,
        command: Sequence[str],
        environment: Mapping[str, str],
        log_path: Path = Path(os.devnull),
        working_directory: Path | None = None,
    ) -> None:
        # A bound socket that does not listen keeps the kernel from assigning the port to others.
        self._reservation = socket.socket()
        self._reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        self._reservation.bind((LOOPBACK_HOST, 0))
        self.port: int = self._reservation.getsockname()[1]
        # Only Linux lets the server bind a port that is reserved in this way.
        if sys.platform != "linux":
            self._reservation.close()
        self.url = build_loopback_url(self.port)
        self.environment = dict(environment)
        self._command = [*command, "--port", str(self.port)]
        self._log_path = log_path
        self._working_directory = working_directory

    async def __aenter__(self) -> Self:
        await self.start()
        return self

    async def __aexit__(self, *_: object) -> None:
        await self.kill()
        self._reservation.close()

    @property
    def process(self) -> psutil.Process:
        return psutil.Process(self._child.pid)

    async def start(self) -> None:
        """Return once the server accepts connections. Its output is appended to the log."""
        with self._log_path.open("ab") as log_file:
            self._child = await asyncio.create_subprocess_exec(
                *self._command,
                env=self.environment,
                cwd=self._working_directory,
                stdout=log_file,
                stderr=log_file,
            )
        try:
            await asyncio.wait_for(self._wait_until_listening(), START_TIMEOUT_SECONDS)
        except BaseException:
            await self.kill()
            raise

    async def kill(self) -> None:
        """Send SIGKILL and wait for the exit."""
        with suppress(ProcessLookupError):
            self._child.kill()
        await self._child.wait()

    async def _wait_until_listening(self) -> None:
        while self._child.returncode is None:
            try:
                _, writer = await asyncio.open_connection(LOOPBACK_HOST, self.port)
            except ConnectionRefusedError:
                await asyncio.sleep(0.1)
            else:
                writer.close()
                return
        raise RuntimeError(
            f"{self._command} exited with status {self._child.returncode}\n"
            f"{self._log_path.read_text()}"
        )


@asynccontextmanager
async def serve_in_process(
    app: ASGIApp, listener: socket.socket | None = None
) -> AsyncIterator[str]:
    """Serve `app` on the running event loop, and yield its URL."""
    listener = listener or socket.create_server((LOOPBACK_HOST, 0))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    serving = asyncio.create_task(server.serve([listener]))
    try:
        yield build_loopback_url(listener.getsockname()[1])
    finally:
        server.should_exit = True
        await serving

import asyncio
from collections.abc import Awaitable, Callable

POLL_INTERVAL_SECONDS = 0.2


async def wait_until(
    condition: Callable[[], Awaitable[object]], timeout_seconds: float = 60
) -> None:
    """Poll `condition` until its result is truthy, or raise TimeoutError."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            if await condition():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

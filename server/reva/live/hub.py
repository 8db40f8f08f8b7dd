import asyncio
from collections import Counter, defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import asyncpg
import structlog

from reva.core.database import CONNECT_TIMEOUT_SECONDS, SERVER_SETTINGS
from reva.core.errors import RateLimitedError
from reva.live.events import CHANNEL

logger = structlog.get_logger()

MAX_QUEUED_MESSAGES = 100
MAX_SUBSCRIPTIONS_PER_USER = 50
HEALTH_CHECK_INTERVAL_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1


class Subscription:
    """The messages that wait for one socket. A full queue drops this subscription alone."""

    def __init__(self) -> None:
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.dropped = asyncio.Event()

    def enqueue_message(self, message: str) -> None:
        try:
            self.messages.put_nowait(message)
        except asyncio.QueueFull:
            self.dropped.set()


class LiveHub:
    """Distribute PostgreSQL notifications to the subscriptions of this process."""

    def __init__(self, database_url: str) -> None:
        self._dsn = database_url.replace("+asyncpg", "", 1)
        self._subscriptions_by_topic: defaultdict[str, set[Subscription]] = defaultdict(set)
        self._subscription_counts: Counter[UUID] = Counter()
        self.listening = asyncio.Event()

    @contextmanager
    def open_subscription(self, topic: str, user_id: UUID) -> Iterator[Subscription]:
        if self._subscription_counts[user_id] >= MAX_SUBSCRIPTIONS_PER_USER:
            raise RateLimitedError(
                f"A user may have {MAX_SUBSCRIPTIONS_PER_USER} open sockets",
                retry_after_seconds=RECONNECT_DELAY_SECONDS,
            )
        self._subscription_counts[user_id] += 1
        subscription = Subscription()
        subscriptions = self._subscriptions_by_topic[topic]
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_topic[topic]
            self._subscription_counts[user_id] -= 1
            if not self._subscription_counts[user_id]:
                del self._subscription_counts[user_id]

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task
            self.listening.clear()

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("live_listener_disconnected", error_type=type(error).__name__)
            # Events are lost while nothing listens. A dropped client reconnects and refetches.
            self.listening.clear()
            for subscriptions in self._subscriptions_by_topic.values():
                for subscription in subscriptions:
                    subscription.dropped.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._dsn, timeout=CONNECT_TIMEOUT_SECONDS, server_settings=SERVER_SETTINGS
        )
        try:
            await connection.add_listener(CHANNEL, self._dispatch_notification)
            self.listening.set()
            while True:
                await asyncio.sleep(HEALTH_CHECK_INTERVAL_SECONDS)
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
        finally:
            connection.terminate()

    def _dispatch_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: str
    ) -> None:
        topic, message = payload.split(" ", 1)
        for subscription in self._subscriptions_by_topic.get(topic, ()):
            subscription.enqueue_message(message)

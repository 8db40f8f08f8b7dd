from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.schemas import Schema

CHANNEL = "reva_live"

NOTIFY_CHANNEL = select(func.pg_notify(CHANNEL, bindparam("payload")))


class LiveEvent(Schema):
    """A socket message. Each subclass has a literal `type`, and is published in OpenAPI."""


async def publish_event(session: AsyncSession, topic: str, event: LiveEvent) -> None:
    """Send `event` to the topic's sockets in every process, once the transaction commits.

    PostgreSQL limits a notification to 8000 bytes.
    """
    await session.execute(NOTIFY_CHANNEL, {"payload": f"{topic} {event.model_dump_json()}"})

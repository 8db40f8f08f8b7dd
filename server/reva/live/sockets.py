"""The socket protocol: the client sends `{"token": ...}`, then receives `ready` and the events.

A refusal closes the socket with 4000 plus the HTTP status of the error.
"""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import Literal
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import Field, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.database_errors import DATABASE_ERRORS
from reva.core.errors import ApiError, BadRequestError, ServiceUnavailableError, UnauthorizedError
from reva.core.schemas import Schema
from reva.live.events import LiveEvent
from reva.live.hub import LiveHub, Subscription
from reva.runtime import get_runtime
from reva.users.sessions import authenticate_token

MAX_SOCKET_MESSAGE_BYTES = 4096
AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_OFFSET = 4000

Authorizer = Callable[[AsyncSession, UUID], Awaitable[object]]


class SocketCredentials(Schema):
    token: str = Field(max_length=1000)


class ReadyEvent(LiveEvent):
    """The subscription is active. Data fetched after this event misses no update."""

    type: Literal["ready"] = "ready"


async def serve_topic(
    websocket: WebSocket, topic: str, authorize_user: Authorizer, *, is_private: bool
) -> None:
    """Stream a topic to a user whom `authorize_user` does not refuse with an ApiError.

    A private topic checks access again before each event, so a removed or signed-out user
    receives nothing more.
    """
    runtime = await get_runtime(websocket)
    hub: LiveHub = websocket.app.state.live_hub

    async def authorize_token() -> UUID:
        try:
            async with runtime.database.open_read_session() as session:
                identity = await authenticate_token(session, runtime, token)
                await authorize_user(session, identity.user_id)
                return identity.user_id
        except DATABASE_ERRORS as error:
            raise ServiceUnavailableError("The database is unavailable") from error

    async def forward_messages(subscription: Subscription) -> None:
        await websocket.send_text(ReadyEvent().model_dump_json())
        while True:
            message = await subscription.messages.get()
            if is_private:
                await authorize_token()
            await websocket.send_text(message)

    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await receive_token(websocket)
            user_id = await authorize_token()
            if not hub.listening.is_set():
                raise ServiceUnavailableError("The event listener is disconnected")
            with hub.open_subscription(topic, user_id) as subscription:
                await run_until_first_error(
                    forward_messages(subscription),
                    reject_further_messages(websocket),
                    raise_when_dropped(subscription),
                )
        except ApiError as error:
            await websocket.close(CLOSE_CODE_OFFSET + error.status_code, error.code)


async def receive_text(websocket: WebSocket) -> str:
    """Return the next frame's text, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            return SocketCredentials.model_validate_json(await receive_text(websocket)).token
    except (TimeoutError, ValidationError):
        raise UnauthorizedError from None


async def reject_further_messages(websocket: WebSocket) -> None:
    await receive_text(websocket)
    raise BadRequestError("A socket accepts one client message, which holds the token")


async def raise_when_dropped(subscription: Subscription) -> None:
    await subscription.dropped.wait()
    raise ServiceUnavailableError("The subscription has missed events")


async def run_until_first_error(*operations: Awaitable[None]) -> None:
    tasks = [asyncio.ensure_future(operation) for operation in operations]
    try:
        await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()

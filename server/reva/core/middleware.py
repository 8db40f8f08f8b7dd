import secrets
import time

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from reva.core.clock import Clock

logger = structlog.get_logger()

MAX_BODY_BYTES = 64 * 1024
BODY_LIMIT_SCOPE_KEY = "reva.max_body_bytes"


class RequestContextMiddleware:
    """Log each request under an id, and send that id and the server's time as headers."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status_code = 500

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("X-Request-Id", request_id)
                headers.append(
                    "X-Server-Time", self.clock.get_time().isoformat("T", "milliseconds")
                )
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                # The route's template, because a path can hold an invitation token.
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            )


def set_body_limit(scope: Scope, max_bytes: int) -> None:
    """Replace MAX_BODY_BYTES for one request, before its route reads the body."""
    scope[BODY_LIMIT_SCOPE_KEY] = max_bytes


class BodyLimitMiddleware:
    """Answer 413 as soon as a body's declared or received size exceeds the limit.

    Starlette's own limit answers in plain text, and clients expect every error as JSON.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            max_bytes = scope.get(BODY_LIMIT_SCOPE_KEY, MAX_BODY_BYTES)
            # FastAPI turns any other exception type into a 400 while it reads a body.
            if byte_count > max_bytes:
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

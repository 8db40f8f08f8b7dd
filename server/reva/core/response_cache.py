from collections.abc import Awaitable, Callable

from cachetools import LRUCache
from fastapi import Request, Response


class ResponseCache:
    """JSON bodies by version. A version must change whenever its body would."""

    def __init__(self, max_bytes: int) -> None:
        self._bodies_by_etag: LRUCache[str, bytes] = LRUCache(max_bytes, getsizeof=len)

    async def build_response(
        self, request: Request, version: str, render_body: Callable[[], Awaitable[bytes]]
    ) -> Response:
        """Answer 304 if the client has `version`. Call `render_body` only on a cache miss."""
        etag = f'"{version}"'
        headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
        if request.headers.get("If-None-Match") == etag:
            return Response(status_code=304, headers=headers)
        body = self._bodies_by_etag.get(etag)
        if body is None:
            body = await render_body()
            if len(body) <= self._bodies_by_etag.maxsize:
                self._bodies_by_etag[etag] = body
        return Response(body, media_type="application/json", headers=headers)

import gzip
from collections.abc import Awaitable, Callable

from cachetools import LRUCache
from fastapi import Request, Response


def is_gzip_accepted(request: Request) -> bool:
    encodings = request.headers.get("Accept-Encoding", "").split(",")
    return "gzip" in map(str.strip, encodings)


class ResponseCache:
    """JSON bodies by version. A version must change whenever its body would.

    Bodies are stored with gzip, which makes a day grid about eight times smaller.
    """

    def __init__(self, max_bytes: int) -> None:
        self._bodies_by_etag: LRUCache[str, bytes] = LRUCache(max_bytes, getsizeof=len)

    async def build_response(
        self, request: Request, version: str, render_body: Callable[[], Awaitable[bytes]]
    ) -> Response:
        """Answer 304 if the client has `version`. Call `render_body` only on a cache miss."""
        # The tag is weak, because both encodings share it.
        etag = f'W/"{version}"'
        headers = {"ETag": etag, "Cache-Control": "private, no-cache", "Vary": "Accept-Encoding"}
        if request.headers.get("If-None-Match") == etag:
            return Response(status_code=304, headers=headers)
        body = self._bodies_by_etag.get(etag)
        if body is None:
            body = gzip.compress(await render_body(), compresslevel=1)
            if len(body) <= self._bodies_by_etag.maxsize:
                self._bodies_by_etag[etag] = body
        if is_gzip_accepted(request):
            headers["Content-Encoding"] = "gzip"
        else:
            body = gzip.decompress(body)
        return Response(body, media_type="application/json", headers=headers)

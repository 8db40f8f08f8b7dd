from typing import Protocol

import httpx

from reva.core.errors import ServiceUnavailableError

MAX_PAGE_BYTES = 10 * 1024 * 1024


class PermanentFeedError(Exception):
    """A retry cannot fix this. Polling stops until the operator restarts the feed."""


class ClubFeedClient(Protocol):
    async def fetch_page(self, url: str) -> bytes: ...


class HttpClubFeedClient:
    def __init__(self, client: httpx.AsyncClient) -> None:
        self._client = client

    async def fetch_page(self, url: str) -> bytes:
        body = bytearray()
        try:
            async with self._client.stream("GET", url) as response:
                if response.status_code in (404, 410):
                    raise PermanentFeedError(f"The feed answered {response.status_code}")
                if not response.is_success:
                    raise ServiceUnavailableError(f"The feed answered {response.status_code}")
                async for chunk in response.aiter_bytes():
                    body += chunk
                    if len(body) > MAX_PAGE_BYTES:
                        raise PermanentFeedError(f"The page exceeds {MAX_PAGE_BYTES} bytes")
        except httpx.HTTPError as error:
            raise ServiceUnavailableError("The feed is unreachable") from error
        return bytes(body)

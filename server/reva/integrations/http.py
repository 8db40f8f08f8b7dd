from collections.abc import Container
from typing import Any

import httpx
import structlog

from reva.core.errors import ServiceUnavailableError

logger = structlog.get_logger()

# Their sum is below the app's request timeout of 15 seconds.
CONNECT_TIMEOUT_SECONDS = 2
RESPONSE_TIMEOUT_SECONDS = 8


class ServiceClient(httpx.AsyncClient):
    async def send(self, request: httpx.Request, **options: Any) -> httpx.Response:
        try:
            return await super().send(request, **options)
        except AttributeError as error:
            # uvloop discards a socket that is reset as it connects, and anyio still inspects it.
            if error.name != "getpeername":
                raise
            raise httpx.ConnectError("The connection was reset", request=request) from error


def create_http_client() -> httpx.AsyncClient:
    timeout = httpx.Timeout(RESPONSE_TIMEOUT_SECONDS, connect=CONNECT_TIMEOUT_SECONDS)
    return ServiceClient(timeout=timeout)


async def send_request(
    client: httpx.AsyncClient,
    request: httpx.Request,
    service_name: str,
    accepted_error_statuses: Container[int] = (),
) -> httpx.Response:
    """Return the response, or raise ServiceUnavailableError when the outcome is unknown."""
    try:
        response = await client.send(request)
    except httpx.HTTPError as error:
        logger.warning("service_unreachable", service=service_name, error_type=type(error).__name__)
        raise ServiceUnavailableError(f"The {service_name} is unreachable") from error
    if not response.is_success and response.status_code not in accepted_error_statuses:
        logger.warning("service_failed", service=service_name, status=response.status_code)
        raise ServiceUnavailableError(f"The {service_name} answered {response.status_code}")
    return response

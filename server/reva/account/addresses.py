"""The limit on sign-in requests from one client address."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.rate_limits import RateLimit, enforce_rate_limit
from reva.runtime import Runtime

# One IPv6 subscriber can use any address of a network with this prefix.
IPV6_PREFIX_LENGTH = 64


def normalize_address(host: str) -> str:
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


async def get_client_address(request: Request) -> str:
    return normalize_address(request.client.host) if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def enforce_address_limit(session: AsyncSession, runtime: Runtime, address: str) -> None:
    max_requests = runtime.settings.sign_in_requests_per_address_per_hour
    limit = RateLimit("sign_in_requests_per_address", max_requests, timedelta(hours=1))
    await enforce_rate_limit(session, limit, address, runtime.get_time())

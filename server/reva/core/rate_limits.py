import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.errors import RateLimitedError
from reva.core.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


async def enforce_rate_limit(
    session: AsyncSession, limit: RateLimit, subject: str, now: datetime
) -> None:
    """Count one request by `subject`. The window starts at the subject's first request."""
    key = f"{limit.name}:{hashlib.sha256(subject.encode()).hexdigest()}"
    is_expired = RateLimitCounter.expires_at <= now
    window_end = now + limit.window
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key=key, request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > limit.max_requests:
        raise RateLimitedError(
            f"{limit.name} allows {limit.max_requests} requests per {limit.window}",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


async def delete_expired_counters(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))

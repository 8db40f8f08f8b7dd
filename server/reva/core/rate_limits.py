"""Fixed-window counters. They are part of the transaction, so a refused request is not counted."""

import hashlib
import math
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ARRAY, Text, bindparam, case, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.errors import RateLimitedError
from reva.core.models import RateLimitCounter

IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("now")
INSERT_COUNTERS = insert(RateLimitCounter).from_select(
    [RateLimitCounter.key, RateLimitCounter.expires_at, RateLimitCounter.request_count],
    select(
        func.unnest(bindparam("keys", type_=ARRAY(Text))),
        func.unnest(bindparam("window_ends", type_=ARRAY(RateLimitCounter.expires_at.type))),
        literal(1),
    ),
)
INCREMENT_COUNTERS = INSERT_COUNTERS.on_conflict_do_update(
    index_elements=[RateLimitCounter.key],
    set_={
        "request_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.request_count + 1),
        "expires_at": case(
            (IS_EXPIRED, INSERT_COUNTERS.excluded.expires_at), else_=RateLimitCounter.expires_at
        ),
    },
).returning(RateLimitCounter.key, RateLimitCounter.request_count, RateLimitCounter.expires_at)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


async def enforce_rate_limits(
    session: AsyncSession, limits_and_subjects: Iterable[tuple[RateLimit, str]], now: datetime
) -> None:
    """Count one request per pair. A window starts at the subject's first request."""
    limits_by_key = {
        f"{limit.name}:{hashlib.sha256(subject.encode()).hexdigest()}": limit
        for limit, subject in limits_and_subjects
    }
    # Sorted, so that concurrent requests lock their counters in one order.
    keys = sorted(limits_by_key)
    window_ends = [now + limits_by_key[key].window for key in keys]
    connection = await session.connection()
    counters = await connection.execute(
        INCREMENT_COUNTERS, {"keys": keys, "window_ends": window_ends, "now": now}
    )
    exceeded_counters = [
        (expires_at, key)
        for key, request_count, expires_at in counters
        if request_count > limits_by_key[key].max_requests
    ]
    if exceeded_counters:
        expires_at, key = max(exceeded_counters)
        limit = limits_by_key[key]
        raise RateLimitedError(
            f"{limit.name} allows {limit.max_requests} requests per {limit.window}",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


async def enforce_rate_limit(
    session: AsyncSession, limit: RateLimit, subject: str, now: datetime
) -> None:
    await enforce_rate_limits(session, [(limit, subject)], now)


async def delete_expired_counters(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))

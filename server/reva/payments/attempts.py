"""The retry schedule of refunds and receipts."""

from datetime import timedelta
from typing import TypeVar

from reva.core.database import claim_next_due_row
from reva.payments.models import Receipt, Refund
from reva.runtime import Runtime

# Exceeds the timeouts of one attempt's calls, so that attempts never overlap.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_DELAY_DOUBLINGS = 8
# The last attempt comes about three days after the first.
MAX_ATTEMPTS = 25

RowT = TypeVar("RowT", Refund, Receipt)


def get_retry_delay(attempt_count: int) -> timedelta:
    return FIRST_RETRY_DELAY * (1 << min(attempt_count - 1, MAX_DELAY_DOUBLINGS))


async def claim_next_attempt(runtime: Runtime, model: type[RowT]) -> RowT | None:
    """Commit the attempt and its retry time before the call, so that a crash leaves a trace."""
    now = runtime.get_time()
    async with runtime.database.begin_transaction() as session:
        row = await claim_next_due_row(session, model, model.next_attempt_at, now)
        if row:
            row.attempt_count += 1
            row.next_attempt_at = now + get_retry_delay(row.attempt_count)
        return row

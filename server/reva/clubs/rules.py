"""The cancellation policy, which bookings and registrations share."""

from collections.abc import Sequence
from datetime import timedelta

from pydantic import TypeAdapter

from reva.clubs.schemas import CancellationTier

FREE_CANCELLATION_NOTICE = timedelta(hours=24)

TIERS_ADAPTER: TypeAdapter[list[CancellationTier] | None] = TypeAdapter(
    list[CancellationTier] | None
)


def parse_tiers(stored_tiers: list[dict[str, int]] | None) -> list[CancellationTier] | None:
    return TIERS_ADAPTER.validate_python(stored_tiers)


def get_refund_percent(tiers: Sequence[CancellationTier] | None, notice: timedelta) -> int:
    """Return the refund for cancelling `notice` before the start. None means no policy."""
    if tiers is None or notice > FREE_CANCELLATION_NOTICE:
        return 100
    matching_tiers = [tier for tier in tiers if notice >= timedelta(hours=tier.min_hours_before)]
    if not matching_tiers:
        return 0
    return max(matching_tiers, key=lambda tier: tier.min_hours_before).refund_percent


def compute_refund(paid_agorot: int, refund_percent: int) -> int:
    """Round up to a whole agora."""
    return (paid_agorot * refund_percent + 99) // 100

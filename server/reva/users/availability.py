"""Convert between availability blocks and ranges of minutes since Sunday 00:00."""

from collections.abc import Iterable

from sqlalchemy.dialects.postgresql import BitString, Range

from reva.core.clock import MINUTES_PER_DAY
from reva.users.schemas import AvailabilityBlock

MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
MINUTES_PER_MASK_BIT = 15


def convert_to_week_ranges(blocks: Iterable[AvailabilityBlock]) -> list[Range[int]]:
    """A block that runs past Saturday continues at minute 0."""
    ranges = []
    for block in blocks:
        start = block.weekday * MINUTES_PER_DAY + block.start_min
        end = start + block.duration_min
        ranges.append(Range(start, min(end, MINUTES_PER_WEEK)))
        if end > MINUTES_PER_WEEK:
            ranges.append(Range(0, end - MINUTES_PER_WEEK))
    return ranges


def convert_to_mask(ranges: Iterable[Range[int]]) -> BitString | None:
    """Return one bit per quarter hour of the week, or None if that would not be exact."""
    mask = 0
    for week_range in ranges:
        start, end = week_range.lower or 0, week_range.upper or 0
        if start % MINUTES_PER_MASK_BIT or end % MINUTES_PER_MASK_BIT:
            return None
        for bit_index in range(start // MINUTES_PER_MASK_BIT, end // MINUTES_PER_MASK_BIT):
            mask |= 1 << bit_index
    return BitString.from_int(mask, MINUTES_PER_WEEK // MINUTES_PER_MASK_BIT)


def convert_to_blocks(ranges: Iterable[Range[int]]) -> list[AvailabilityBlock]:
    """Split each range at midnight, so that every block lies within its weekday."""
    blocks = []
    for week_range in ranges:
        start, end = week_range.lower or 0, week_range.upper or 0
        while start < end:
            weekday, start_min = divmod(start, MINUTES_PER_DAY)
            end_min = min(start_min + end - start, MINUTES_PER_DAY)
            blocks.append(AvailabilityBlock(weekday=weekday, start_min=start_min, end_min=end_min))
            start += end_min - start_min
    return blocks

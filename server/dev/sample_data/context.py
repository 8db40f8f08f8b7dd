from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from uuid import UUID

import httpx

from dev.clock import FrozenClock
from reva.core.clock import convert_local_time, get_local_date
from reva.runtime import Runtime


@dataclass
class SampleContext:
    runtime: Runtime
    # The clock of `runtime`. A loader sets it to the past to create history.
    clock: FrozenClock
    http_client: httpx.AsyncClient
    now: datetime
    user_ids_by_first_name: dict[str, UUID] = field(default_factory=dict)
    booking_ids_by_key: dict[str, UUID] = field(default_factory=dict)

    def get_local_time(self, day_offset: int, clock_time: str) -> datetime:
        """Return the instant of `clock_time`, such as "20:30", `day_offset` days from today."""
        parsed_time = time.fromisoformat(clock_time)
        local_date = get_local_date(self.now) + timedelta(days=day_offset)
        return convert_local_time(local_date, parsed_time.hour * 60 + parsed_time.minute)

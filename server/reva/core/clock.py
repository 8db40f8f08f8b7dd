from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo

ISRAEL_TIME_ZONE = ZoneInfo("Asia/Jerusalem")
MINUTES_PER_DAY = 24 * 60


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_local_date(instant: datetime) -> date:
    return instant.astimezone(ISRAEL_TIME_ZONE).date()


def convert_local_time(local_date: date, minute_of_day: int) -> datetime:
    """Return the UTC instant of a wall-clock time in Israel. Minute 1440 is the next midnight."""
    midnight = datetime.combine(local_date, time(), ISRAEL_TIME_ZONE)
    return (midnight + timedelta(minutes=minute_of_day)).astimezone(UTC)


def get_day_bounds(local_date: date) -> tuple[datetime, datetime]:
    """Return the inclusive start and the exclusive end of a calendar date in Israel."""
    return convert_local_time(local_date, 0), convert_local_time(local_date, MINUTES_PER_DAY)

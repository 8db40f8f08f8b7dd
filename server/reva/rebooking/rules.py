from datetime import datetime, timedelta

from reva.core.clock import ISRAEL_TIME_ZONE, convert_local_time, get_local_date

DAYS_PER_WEEK = 7


def compute_repeat_start(start: datetime, now: datetime) -> datetime:
    """Return the first weekly occurrence of `start` after `now`, at the same local time.

    For a booking that expired or was cancelled before its time, that is `start` itself.
    """
    if start > now:
        return start
    local_start = start.astimezone(ISRAEL_TIME_ZONE)
    minute_of_day = local_start.hour * 60 + local_start.minute
    today = get_local_date(now)
    repeat_date = today + timedelta(days=(local_start.weekday() - today.weekday()) % DAYS_PER_WEEK)
    if convert_local_time(repeat_date, minute_of_day) <= now:
        repeat_date += timedelta(days=DAYS_PER_WEEK)
    return convert_local_time(repeat_date, minute_of_day)

from datetime import datetime, timedelta

from reva.core.clock import ISRAEL_TIME_ZONE, convert_local_time, get_local_date

DAYS_PER_WEEK = 7


def compute_repeat_start(start: datetime, now: datetime) -> datetime:
    """Return the next occurrence of the weekday and local time of `start`, after `now` too."""
    local_start = start.astimezone(ISRAEL_TIME_ZONE)
    minute_of_day = local_start.hour * 60 + local_start.minute
    lower_bound = max(start, now)
    first_date = get_local_date(lower_bound)
    days_ahead = (local_start.weekday() - first_date.weekday()) % DAYS_PER_WEEK
    repeat_date = first_date + timedelta(days=days_ahead)
    if convert_local_time(repeat_date, minute_of_day) <= lower_bound:
        repeat_date += timedelta(days=DAYS_PER_WEEK)
    return convert_local_time(repeat_date, minute_of_day)

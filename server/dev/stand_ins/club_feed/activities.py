"""The sample clubs' classes and tournaments."""

from datetime import date

from dev.stand_ins.club_feed.items import Item


def build_series_items() -> list[Item]:
    """Return the SessionSeries items, which are published with the clubs."""
    return []


def build_activity_items(local_date: date) -> list[Item]:
    """Return the ScheduledSession and Event items that start on `local_date`."""
    return []

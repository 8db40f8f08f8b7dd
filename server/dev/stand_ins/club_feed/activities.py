"""The sample clubs' classes and tournaments, which repeat every week."""

import tomllib
from datetime import date, datetime, time, timedelta
from pathlib import Path

from pydantic import BaseModel

from dev.stand_ins.club_feed.clubs import CLUBS_BY_KEY
from dev.stand_ins.club_feed.items import Item, build_item, build_offers
from reva.core.clock import ISRAEL_TIME_ZONE, get_local_date

WEEKDAY_NAMES = ("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun")


class SampleActivity(BaseModel):
    key: str
    club_key: str
    is_tournament: bool = False
    name: str
    name_he: str
    description: str
    description_he: str
    weekdays: list[str]
    start_time: time
    duration_min: int
    level_range: tuple[float, float]
    price_shekels: int
    capacity: int
    # Seats that the club has sold itself.
    sold_count: int = 0

    @property
    def series_id(self) -> str:
        return f"{CLUBS_BY_KEY[self.club_key].location_id}/activities/{self.key}"


with Path(__file__).with_name("activities.toml").open("rb") as activities_file:
    ACTIVITIES_BY_KEY = {
        key: SampleActivity(key=key, **fields)
        for key, fields in tomllib.load(activities_file).items()
    }


def build_programme_fields(activity: SampleActivity) -> dict[str, object]:
    level_min, level_max = activity.level_range
    return {
        "name": activity.name,
        "reva:nameHe": activity.name_he,
        "description": activity.description,
        "reva:descriptionHe": activity.description_he,
        "location": {"@type": "Place", "@id": CLUBS_BY_KEY[activity.club_key].location_id},
        "offers": build_offers(activity.price_shekels),
        "reva:levelMin": level_min,
        "reva:levelMax": level_max,
    }


def build_occurrence_item(activity: SampleActivity, start: datetime) -> Item:
    """Return the Event of a tournament, or the ScheduledSession of a class."""
    kind = "Event" if activity.is_tournament else "ScheduledSession"
    local_date = get_local_date(start)
    data: dict[str, object] = {
        "@type": kind,
        "@id": f"{activity.series_id}/{local_date}",
        "startDate": start.isoformat(),
        "endDate": (start + timedelta(minutes=activity.duration_min)).isoformat(),
        "maximumAttendeeCapacity": activity.capacity,
        "remainingAttendeeCapacity": activity.capacity - activity.sold_count,
    }
    if activity.is_tournament:
        data |= build_programme_fields(activity)
    else:
        data["superEvent"] = activity.series_id
    return build_item(kind, f"{activity.key}/{local_date}", data)


def build_series_items() -> list[Item]:
    """Return the SessionSeries items, which are published with the clubs."""
    return [
        build_item(
            "SessionSeries",
            activity.key,
            {"@type": "SessionSeries", "@id": activity.series_id}
            | build_programme_fields(activity),
        )
        for activity in ACTIVITIES_BY_KEY.values()
        if not activity.is_tournament
    ]


def build_activity_items(local_date: date) -> list[Item]:
    """Return the ScheduledSession and Event items that start on `local_date`."""
    return [
        build_occurrence_item(
            activity, datetime.combine(local_date, activity.start_time, ISRAEL_TIME_ZONE)
        )
        for activity in ACTIVITIES_BY_KEY.values()
        if WEEKDAY_NAMES[local_date.weekday()] in activity.weekdays
    ]

"""Search by time across clubs.

Each club's free times for a date and a duration are cached under its availability version. A search
queries only the clubs that have changed, and cuts its time window out of the cached days.
"""

from array import array
from bisect import bisect_left, bisect_right
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import BigInteger, Text, Uuid, any_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by, distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from reva.availability.models import AvailabilityVersion, CourtReservation
from reva.availability.schemas import MAX_TIMES_PER_CLUB, SlotSearch
from reva.availability.slots import IS_DAY_RESERVATION, IS_DAY_SLOT, build_day_parameters
from reva.clubs.models import Club, Court, Slot
from reva.core.sql_json import build_json_object, format_json_instant

DOUBLES_PLAYER_COUNT = 4
# One club's day takes up to 4 KB.
MAX_CACHED_CLUB_DAYS = 5000


@dataclass(frozen=True, slots=True)
class ClubDay:
    """One entry per free start time, the earliest first."""

    version: int
    start_timestamps: Sequence[int] = ()
    prices_agorot: Sequence[int] = ()
    # One FreeTime document per line. A single string takes half the memory of a list.
    json_lines: str = ""


ClubDays = dict[UUID, ClubDay]

club_days_by_date_and_duration: LRUCache[tuple[date, int], ClubDays] = LRUCache(
    MAX_CACHED_CLUB_DAYS, getsizeof=lambda club_days: min(len(club_days) + 1, MAX_CACHED_CLUB_DAYS)
)

SELECT_VERSIONS = select(Club.id, func.coalesce(AvailabilityVersion.version, 0)).outerjoin(
    AvailabilityVersion
)
RESERVED_RANGES = (
    select(func.coalesce(func.range_agg(CourtReservation.time_range), func.tstzmultirange()))
    .where(CourtReservation.court_id == Court.id, IS_DAY_RESERVATION)
    .label("reserved_ranges")
)
# Materialised, so that reservations are read once per court instead of once per slot.
COURTS = (
    select(Court.id, Court.club_id, Court.sort_index, RESERVED_RANGES)
    .where(Court.club_id == any_(bindparam("club_ids", type_=ARRAY(Uuid))), Court.is_active)
    .cte("searched_courts")
    .prefix_with("MATERIALIZED")
    .c
)
CHEAPEST_FREE_SLOTS = (
    select(COURTS.club_id, Slot.id, Slot.start, Slot.price_agorot)
    .ext(distinct_on(COURTS.club_id, Slot.start))
    .where(
        Slot.court_id == COURTS.id,
        IS_DAY_SLOT,
        Slot.duration_min == bindparam("duration_min"),
        ~Slot.is_taken_at_club,
        ~COURTS.reserved_ranges.bool_op("&&")(func.tstzrange(Slot.start, Slot.end)),
    )
    .order_by(COURTS.club_id, Slot.start, Slot.price_agorot, COURTS.sort_index)
    .subquery()
    .c
)
FREE_TIME_JSON = build_json_object(
    slot_id=CHEAPEST_FREE_SLOTS.id, start=format_json_instant(CHEAPEST_FREE_SLOTS.start)
)
SELECT_CLUB_DAYS = select(
    CHEAPEST_FREE_SLOTS.club_id,
    *(
        func.array_agg(aggregate_order_by(column, CHEAPEST_FREE_SLOTS.start))
        for column in (
            cast(func.date_part("epoch", CHEAPEST_FREE_SLOTS.start), BigInteger),
            CHEAPEST_FREE_SLOTS.price_agorot,
            cast(FREE_TIME_JSON, Text),
        )
    ),
).group_by(CHEAPEST_FREE_SLOTS.club_id)


async def query_club_days(
    session: AsyncSession, search: SlotSearch, versions_by_club_id: Mapping[UUID, int]
) -> ClubDays:
    rows = await session.execute(
        SELECT_CLUB_DAYS,
        {
            "club_ids": list(versions_by_club_id),
            **build_day_parameters(search.date),
            "duration_min": search.duration_min,
        },
    )
    club_days = {club_id: ClubDay(version) for club_id, version in versions_by_club_id.items()}
    for club_id, timestamps, prices, documents in rows:
        club_days[club_id] = ClubDay(
            version=versions_by_club_id[club_id],
            start_timestamps=array("q", timestamps),
            prices_agorot=array("i", prices),
            json_lines="\n".join(documents),
        )
    return club_days


async def load_club_days(session: AsyncSession, search: SlotSearch) -> ClubDays:
    # Versions are read first, so a cached day is never older than its version.
    versions = await session.execute(SELECT_VERSIONS)
    cache_key = (search.date, search.duration_min)
    cached_days = club_days_by_date_and_duration.get(cache_key, {})
    club_days, changed_versions = {}, {}
    for club_id, version in versions.all():
        cached_day = cached_days.get(club_id)
        if cached_day and cached_day.version == version:
            club_days[club_id] = cached_day
        else:
            changed_versions[club_id] = version
    if changed_versions:
        club_days |= await query_club_days(session, search, changed_versions)
        club_days_by_date_and_duration[cache_key] = club_days
    return club_days


def render_club_availability(club_id: UUID, day: ClubDay, window: slice) -> str:
    prices = day.prices_agorot[window]
    times = day.json_lines.split("\n")[window][:MAX_TIMES_PER_CLUB]
    return (
        f'{{"clubId":"{club_id}","minShareAgorot":{min(prices) // DOUBLES_PLAYER_COUNT},'
        f'"timeCount":{len(prices)},"times":[{",".join(times)}]}}'
    )


async def render_search_results(session: AsyncSession, search: SlotSearch, now: datetime) -> bytes:
    """Return the JSON of a page of ClubAvailability. Slots that have started are left out."""
    window_start, window_end = (instant.timestamp() for instant in search.get_window())
    now_timestamp = now.timestamp()
    items = []
    for club_id, day in (await load_club_days(session, search)).items():
        starts = day.start_timestamps
        first_index = max(bisect_left(starts, window_start), bisect_right(starts, now_timestamp))
        end_index = bisect_left(starts, window_end)
        if first_index < end_index:
            items.append(render_club_availability(club_id, day, slice(first_index, end_index)))
    return f'{{"items":[{",".join(items)}],"nextCursor":null}}'.encode()

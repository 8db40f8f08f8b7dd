"""Opening hours, prices and the club's own bookings. Each is a pure function of the date."""

from calendar import FRIDAY, SATURDAY, THURSDAY, TUESDAY
from collections.abc import Iterator
from datetime import date
from random import Random

from dev.stand_ins.club_feed.clubs import SampleClub
from dev.stand_ins.club_feed.items import Item, build_item, build_offers
from reva.core.clock import convert_local_time

HOUR = 60
DURATIONS_MIN = (60, 90, 120)
STANDARD_DURATION_MIN = 90
OFF_PEAK_DISCOUNT_SHEKELS = 50
# Club, weekday, start minute and duration of a promotion whose price does not split evenly.
PROMOTION_SLOT = ("yarkon", TUESDAY, 6 * HOUR, 90)
PROMOTION_PRICE_SHEKELS = 100.01
# Club and weekday of a league night, which takes every court for the whole evening.
LEAGUE_NIGHT = ("glass-house", THURSDAY)


def get_opening_minutes(club: SampleClub, weekday: int) -> range:
    if weekday == FRIDAY:
        return range(6 * HOUR, (18 if club.is_open_on_shabbat else 15) * HOUR)
    if weekday == SATURDAY:
        return range((8 if club.is_open_on_shabbat else 20) * HOUR, 24 * HOUR)
    return range(6 * HOUR, 24 * HOUR)


def get_price(club: SampleClub, weekday: int, start_min: int, duration_min: int) -> float:
    if (club.key, weekday, start_min, duration_min) == PROMOTION_SLOT:
        return PROMOTION_PRICE_SHEKELS
    is_peak = weekday in (FRIDAY, SATURDAY) or start_min >= 17 * HOUR
    standard_price = club.peak_price - (0 if is_peak else OFF_PEAK_DISCOUNT_SHEKELS)
    return round(standard_price * duration_min // STANDARD_DURATION_MIN, -1)


def list_taken_ranges(club: SampleClub, court_number: int, local_date: date) -> list[range]:
    """Return the minutes of the day that the club has sold itself."""
    if (club.key, local_date.weekday()) == LEAGUE_NIGHT:
        return [range(17 * HOUR, 24 * HOUR)]
    generator = Random(f"{club.key} {court_number} {local_date}")
    start_hours = [generator.choice((8, 9, 12, 13, 14))]
    # Even-numbered courts keep their evenings free.
    if court_number % 2:
        start_hours.append(generator.choice((17, 18, 19, 21)))
    return [range(hour * HOUR, hour * HOUR + generator.choice((60, 90))) for hour in start_hours]


def build_slot_items(club: SampleClub, court_number: int, local_date: date) -> Iterator[Item]:
    weekday = local_date.weekday()
    opening_minutes = get_opening_minutes(club, weekday)
    taken_ranges = list_taken_ranges(club, court_number, local_date)
    for start_min in opening_minutes[:: club.start_interval_min]:
        start = convert_local_time(local_date, start_min).isoformat()
        for duration_min in DURATIONS_MIN:
            end_min = start_min + duration_min
            if end_min > opening_minutes.stop:
                continue
            is_taken = any(
                start_min < taken.stop and taken.start < end_min for taken in taken_ranges
            )
            data: dict[str, object] = {
                "@type": "Slot",
                "facilityUse": club.get_court_id(court_number),
                "startDate": start,
                "duration": f"PT{duration_min}M",
                "remainingUses": 0 if is_taken else 1,
                "offers": build_offers(get_price(club, weekday, start_min, duration_min)),
            }
            item_id = f"{club.key}/{court_number}/{start}/{duration_min}"
            yield build_item("IndividualFacilityUse/Slot", item_id, data)

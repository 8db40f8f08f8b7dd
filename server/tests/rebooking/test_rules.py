import pytest

from reva.rebooking.rules import compute_repeat_start
from tests.support.factory import parse_local_time


@pytest.mark.parametrize(
    ("start", "now", "expected"),
    [
        pytest.param("2027-01-07 20:00", "2027-01-09 10:00", "2027-01-14 20:00", id="last_week"),
        pytest.param("2026-11-03 19:00", "2027-01-09 10:00", "2027-01-12 19:00", id="months_ago"),
        pytest.param("2027-01-02 19:00", "2027-01-09 10:00", "2027-01-09 19:00", id="later_today"),
        pytest.param(
            "2027-01-02 08:00", "2027-01-09 08:00", "2027-01-16 08:00", id="started_today"
        ),
        pytest.param(
            "2027-01-12 19:00", "2027-01-09 10:00", "2027-01-12 19:00", id="cancelled_game"
        ),
        pytest.param("2027-01-19 19:00", "2027-01-09 10:00", "2027-01-19 19:00", id="distant_game"),
        pytest.param(
            "2027-03-23 19:00", "2027-03-24 10:00", "2027-03-30 19:00", id="daylight_saving"
        ),
    ],
)
def test_repeat_start_keeps_weekday_and_local_time(start, now, expected):
    repeat_start = compute_repeat_start(parse_local_time(start), parse_local_time(now))

    assert repeat_start == parse_local_time(expected)

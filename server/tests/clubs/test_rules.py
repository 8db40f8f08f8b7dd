from datetime import timedelta

import pytest

from reva.clubs.rules import compute_refund, get_refund_percent
from reva.clubs.schemas import CancellationTier

TIERS = [
    CancellationTier(min_hours_before=6, refund_percent=25),
    CancellationTier(min_hours_before=12, refund_percent=50),
]


@pytest.mark.parametrize(
    ("notice_hours", "expected_percent"), [(24.01, 100), (24, 50), (12, 50), (11, 25), (5, 0)]
)
def test_refund_percent_follows_tiers(notice_hours, expected_percent):
    assert get_refund_percent(TIERS, timedelta(hours=notice_hours)) == expected_percent


def test_club_without_policy_refunds_in_full():
    assert get_refund_percent(None, timedelta(hours=1)) == 100


def test_refund_rounds_up():
    assert compute_refund(3333, refund_percent=50) == 1667

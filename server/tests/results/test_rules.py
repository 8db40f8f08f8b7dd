import json
from pathlib import Path
from uuid import UUID

import pytest
from pydantic import ValidationError

from reva.results.rules import compute_level
from reva.results.schemas import ResultRequest

# The app's tests run the same table against its zod schema.
SCORE_TABLE = json.loads(Path(__file__).with_name("score_cases.json").read_text())


def list_invalid_fields(case):
    try:
        ResultRequest(
            bookingId=UUID(int=0),
            teamA=[UUID(int=number) for number in case["teamA"]],
            teamB=[UUID(int=number) for number in case["teamB"]],
            sets=case["sets"],
            winner=case["winner"],
        )
    except ValidationError as error:
        return [".".join(map(str, item["loc"])) for item in error.errors()]
    return []


@pytest.mark.parametrize("case", SCORE_TABLE["cases"], ids=lambda case: case["name"])
def test_score_rules_match_shared_table(case):
    assert list_invalid_fields(SCORE_TABLE["defaults"] | case) == case["invalidFields"]


@pytest.mark.parametrize(
    ("level_tenths", "opponent_tenths", "is_winner", "expected"),
    [
        pytest.param(35, [30, 40], True, 36, id="win against an equal average"),
        pytest.param(35, [30, 40], False, 34, id="loss against an equal average"),
        pytest.param(35, [50], False, 34, id="loss against a higher level"),
        pytest.param(35, [34, 35], True, 35, id="win against a lower average"),
        pytest.param(35, [34, 35], False, 35, id="loss against a lower average"),
        pytest.param(70, [70], True, 70, id="maximum level"),
        pytest.param(10, [10], False, 10, id="minimum level"),
    ],
)
def test_compute_level(level_tenths, opponent_tenths, is_winner, expected):
    assert compute_level(level_tenths, opponent_tenths, is_winner=is_winner) == expected

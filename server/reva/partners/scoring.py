"""The matching score in SQL. `load_viewer_parameters` supplies the bind parameters."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    bindparam,
    case,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import INT4MULTIRANGE, JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from reva.users.availability import MINUTES_PER_MASK_BIT, convert_to_blocks, convert_to_mask
from reva.users.cities import CITIES_BY_ID
from reva.users.errors import ProfileIncompleteError
from reva.users.models import Style, User, UserState
from reva.users.players import VIEWER_ID, select_blocked_ids

LEVEL_WEIGHT = 0.4
AVAILABILITY_WEIGHT = 0.3
STYLE_WEIGHT = 0.2
DISTANCE_WEIGHT = 0.1
MIN_SCORE = 0.3
MAX_LEVEL_DIFFERENCE_TENTHS = 20.0
MAX_DISTANCE_KM = 30.0
EARTH_RADIUS_KM = 6371.0
# Scores are rounded to 9 decimals, so that floating-point error cannot move one across MIN_SCORE.
SCORE_SCALE = 1e9

VIEWER_LEVEL = bindparam("viewer_level_tenths", type_=Integer())
VIEWER_STYLE = bindparam("viewer_style", type_=User.style.type)
VIEWER_RANGES = bindparam("viewer_ranges", type_=INT4MULTIRANGE())
VIEWER_MASK = bindparam("viewer_mask", type_=User.availability_mask.type)
VIEWER_MINUTES = bindparam("viewer_minutes", type_=Double[float]())
VIEWER_LAT = bindparam("viewer_lat", type_=Double[float]())
VIEWER_LNG = bindparam("viewer_lng", type_=Double[float]())

# A lookup, because a join to the cities can get a plan that is several times slower.
LATS_BY_CITY = literal({city.id: str(city.lat) for city in CITIES_BY_ID.values()}, JSONB)
LNGS_BY_CITY = literal({city.id: str(city.lng) for city in CITIES_BY_ID.values()}, JSONB)
LAT = func.coalesce(User.lat, cast(LATS_BY_CITY.op("->>")(User.home_city), Double))
LNG = func.coalesce(User.lng, cast(LNGS_BY_CITY.op("->>")(User.home_city), Double))

IS_VISIBLE_PLAYER = (
    (User.state == UserState.ACTIVE)
    & (User.display_name != "")
    & User.home_city.is_not(None)
    & User.id.not_in(select_blocked_ids(VIEWER_ID))
)
IS_CANDIDATE = IS_VISIBLE_PLAYER & User.is_discoverable & (User.id != VIEWER_ID)


def build_closeness(difference: ColumnElement[Any], maximum: float) -> ColumnElement[float]:
    """Return 1 for no `difference`, falling linearly to 0 at `maximum` and beyond."""
    return func.greatest(1.0 - cast(difference, Double) / maximum, 0.0, type_=Double)


def build_haversine(degrees: ColumnElement[Any]) -> ColumnElement[float]:
    return (1.0 - func.cos(func.radians(degrees), type_=Double)) * 0.5


LEVEL_FIT = build_closeness(func.abs(User.level_tenths - VIEWER_LEVEL), MAX_LEVEL_DIFFERENCE_TENTHS)
# Balanced lies between the other two styles, so it is adjacent to both.
STYLE_FIT = case(
    (User.style == VIEWER_STYLE, 1.0),
    ((User.style == Style.BALANCED) | (VIEWER_STYLE == Style.BALANCED), 0.5),
    else_=0.0,
)

LATITUDE_FACTOR = func.cos(func.radians(LAT)) * func.cos(func.radians(VIEWER_LAT))
HALF_CHORD = func.sqrt(
    build_haversine(LAT - VIEWER_LAT) + build_haversine(LNG - VIEWER_LNG) * LATITUDE_FACTOR
)
DISTANCE_KM = 2 * EARTH_RADIUS_KM * func.asin(func.least(HALF_CHORD, 1.0), type_=Double)
DISTANCE_FIT = build_closeness(DISTANCE_KM, MAX_DISTANCE_KM)

SHARED_RANGES = User.availability_ranges.intersection(VIEWER_RANGES)
SHARED_RANGE = func.unnest(SHARED_RANGES).column_valued("shared_range")
SHARED_RANGE_MINUTES = (
    select(func.sum(func.upper(SHARED_RANGE) - func.lower(SHARED_RANGE)))
    .correlate(User)
    .scalar_subquery()
)
# Counting bits is several times faster than summing ranges, but either mask can be NULL.
SHARED_MINUTES = func.coalesce(
    func.bit_count(User.availability_mask.bitwise_and(VIEWER_MASK)) * MINUTES_PER_MASK_BIT,
    case((User.availability_ranges.overlaps(VIEWER_RANGES), SHARED_RANGE_MINUTES)),
    0,
)
AVAILABILITY_FIT = cast(SHARED_MINUTES, Double) / func.greatest(VIEWER_MINUTES, 1.0, type_=Double)

WEIGHTED_SUM = (
    LEVEL_WEIGHT * LEVEL_FIT
    + AVAILABILITY_WEIGHT * AVAILABILITY_FIT
    + STYLE_WEIGHT * STYLE_FIT
    + DISTANCE_WEIGHT * DISTANCE_FIT
)
SCORE = func.round(WEIGHTED_SUM * SCORE_SCALE, type_=Double) / SCORE_SCALE

SELECT_SCORES = select(User.id, SCORE.label("score")).where(IS_CANDIDATE)
SELECT_VIEWER_PARAMETERS = select(
    User.id.label(VIEWER_ID.key),
    User.level_tenths.label(VIEWER_LEVEL.key),
    User.style.label(VIEWER_STYLE.key),
    User.availability_ranges.label(VIEWER_RANGES.key),
    LAT.label(VIEWER_LAT.key),
    LNG.label(VIEWER_LNG.key),
).where(User.id == VIEWER_ID, User.home_city.is_not(None))


async def load_viewer_parameters(session: AsyncSession, viewer_id: UUID) -> dict[str, object]:
    result = await session.execute(SELECT_VIEWER_PARAMETERS, {"viewer_id": viewer_id})
    viewer = result.one_or_none()
    if viewer is None:
        raise ProfileIncompleteError
    ranges = viewer.viewer_ranges
    return {
        **viewer._asdict(),
        "viewer_mask": convert_to_mask(ranges),
        "viewer_minutes": sum(block.duration_min for block in convert_to_blocks(ranges)),
    }

"""The matching score in SQL. `load_viewer_parameters` supplies the bind parameters."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Double,
    Integer,
    Subquery,
    Text,
    bindparam,
    case,
    cast,
    exists,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import INT4MULTIRANGE
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.queries import VIEWER_ID
from reva.partners.models import SavedPartner
from reva.users.availability import convert_to_blocks
from reva.users.cities import CITIES_BY_ID
from reva.users.errors import ProfileIncompleteError
from reva.users.models import Style, User, UserState
from reva.users.players import build_block_condition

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
VIEWER_MINUTES = bindparam("viewer_minutes", type_=Double[float]())
VIEWER_LAT = bindparam("viewer_lat", type_=Double[float]())
VIEWER_LNG = bindparam("viewer_lng", type_=Double[float]())

CITIES = (
    func.unnest(
        literal(list(CITIES_BY_ID), ARRAY(Text)),
        literal([city.lat for city in CITIES_BY_ID.values()], ARRAY(Double)),
        literal([city.lng for city in CITIES_BY_ID.values()], ARRAY(Double)),
    )
    .table_valued("id", "lat", "lng")
    .render_derived("cities")
)
LAT = func.coalesce(User.lat, CITIES.c.lat)
LNG = func.coalesce(User.lng, CITIES.c.lng)

IS_VISIBLE_PLAYER = (
    (User.state == UserState.ACTIVE)
    & (User.display_name != "")
    & User.home_city.is_not(None)
    & ~build_block_condition(VIEWER_ID, User.id)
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
# The part of the score that is cheap to compute for every player.
BASE_SCORE = LEVEL_WEIGHT * LEVEL_FIT + STYLE_WEIGHT * STYLE_FIT

LATITUDE_FACTOR = func.cos(func.radians(LAT)) * func.cos(func.radians(VIEWER_LAT))
HALF_CHORD = func.sqrt(
    build_haversine(LAT - VIEWER_LAT) + build_haversine(LNG - VIEWER_LNG) * LATITUDE_FACTOR
)
DISTANCE_KM = 2 * EARTH_RADIUS_KM * func.asin(func.least(HALF_CHORD, 1.0), type_=Double)

SHARED_RANGES = User.availability_ranges.intersection(VIEWER_RANGES)
SHARED_RANGE = func.unnest(SHARED_RANGES).column_valued("shared_range")
SHARED_MINUTES = (
    select(func.coalesce(func.sum(func.upper(SHARED_RANGE) - func.lower(SHARED_RANGE)), 0))
    .correlate(User)
    .scalar_subquery()
)

SELECT_VIEWER = (
    select(User.level_tenths, User.style, User.availability_ranges, LAT, LNG)
    .join(CITIES, CITIES.c.id == User.home_city)
    .where(User.id == VIEWER_ID)
)
SELECT_CANDIDATES = (
    select(
        User.id,
        User.display_name,
        User.level_tenths,
        User.side,
        User.style,
        LEVEL_FIT.label("level_fit"),
        STYLE_FIT.label("style_fit"),
        BASE_SCORE.label("base_score"),
        SHARED_RANGES.label("shared_ranges"),
        SHARED_MINUTES.label("shared_minutes"),
        DISTANCE_KM.label("distance_km"),
    )
    .join(CITIES, CITIES.c.id == User.home_city)
    .where(IS_CANDIDATE)
)


def build_scored_candidates(condition: ColumnElement[bool]) -> Subquery:
    """Return the candidates that meet `condition`, each with its score and the score's terms."""
    # OFFSET 0 stops PostgreSQL from inlining the subquery and computing a term once per use.
    candidates = SELECT_CANDIDATES.where(condition).offset(0).subquery("candidates")
    availability_fit = cast(candidates.c.shared_minutes, Double) / func.greatest(
        VIEWER_MINUTES, 1.0, type_=Double
    )
    distance_fit = build_closeness(candidates.c.distance_km, MAX_DISTANCE_KM)
    score = (
        candidates.c.base_score
        + AVAILABILITY_WEIGHT * availability_fit
        + DISTANCE_WEIGHT * distance_fit
    )
    is_saved = exists().where(
        SavedPartner.user_id == VIEWER_ID, SavedPartner.partner_id == candidates.c.id
    )
    return select(
        candidates,
        availability_fit.label("availability_fit"),
        distance_fit.label("distance_fit"),
        (func.round(score * SCORE_SCALE, type_=Double) / SCORE_SCALE).label("score"),
        is_saved.label("is_saved"),
    ).subquery("scored_candidates")


async def load_viewer_parameters(session: AsyncSession, viewer_id: UUID) -> dict[str, object]:
    row = (await session.execute(SELECT_VIEWER, {"viewer_id": viewer_id})).one_or_none()
    if row is None:
        raise ProfileIncompleteError
    level_tenths, style, ranges, lat, lng = row
    return {
        "viewer_id": viewer_id,
        "viewer_level_tenths": level_tenths,
        "viewer_style": style,
        "viewer_ranges": ranges,
        "viewer_minutes": sum(block.duration_min for block in convert_to_blocks(ranges)),
        "viewer_lat": lat,
        "viewer_lng": lng,
    }

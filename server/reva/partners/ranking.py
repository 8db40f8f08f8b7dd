from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Double, Row, Uuid, bindparam, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.errors import InvalidFieldsError
from reva.core.pagination import Page
from reva.partners.schemas import MatchFactors, Partner
from reva.partners.scoring import (
    AVAILABILITY_WEIGHT,
    BASE_SCORE,
    DISTANCE_WEIGHT,
    MIN_SCORE,
    SCORE_SCALE,
    build_scored_candidates,
    load_viewer_parameters,
)
from reva.users.availability import convert_to_blocks
from reva.users.levels import convert_to_level

# The viewer's style, and a level within 0.2 of theirs.
FIRST_PASS_BASE_SCORE = 0.55

CandidateRow = Row[*tuple[Any, ...]]


class Rank(NamedTuple):
    """The position of a player in the ranking, which descends by both fields."""

    score: float
    id: UUID


TOP_RANK = Rank(float("inf"), UUID(int=0))

CANDIDATES = build_scored_candidates(bindparam("min_base_score") <= BASE_SCORE)
SELECT_RANKED_PAGE = (
    select(CANDIDATES)
    .where(
        CANDIDATES.c.score >= MIN_SCORE,
        tuple_(CANDIDATES.c.score, CANDIDATES.c.id)
        < tuple_(bindparam("after_score", type_=Double), bindparam("after_id", type_=Uuid)),
    )
    .order_by(CANDIDATES.c.score.desc(), CANDIDATES.c.id.desc())
    .limit(bindparam("row_count"))
)


def encode_rank(partner: Partner) -> str:
    return f"{partner.score}_{partner.user_id}"


def decode_rank(cursor: str) -> Rank:
    try:
        score_text, id_text = cursor.split("_")
        return Rank(float(score_text), UUID(id_text))
    except ValueError:
        raise InvalidFieldsError({"cursor": "must be the nextCursor of a page"}) from None


def build_partner(row: CandidateRow) -> Partner:
    return Partner(
        user_id=row.id,
        display_name=row.display_name,
        level=convert_to_level(row.level_tenths),
        side=row.side,
        style=row.style,
        score=row.score,
        factors=MatchFactors(
            level=round(row.level_fit, 2),
            availability=round(row.availability_fit, 2),
            style=row.style_fit,
            distance=round(row.distance_fit, 1),
        ),
        distance_km=round(row.distance_km),
        shared_minutes=row.shared_minutes,
        shared_availability=convert_to_blocks(row.shared_ranges),
        is_saved=row.is_saved,
    )


async def list_partners(
    session: AsyncSession, viewer_id: UUID, cursor: str | None, limit: int
) -> Page[Partner]:
    """Return a page of the exact ranking without computing every player's whole score.

    A first pass ranks the players who are closest in level and style. Its last score is a lower
    bound for the page, so a second pass skips anyone whose base score cannot reach that bound.
    """
    after = decode_rank(cursor) if cursor else TOP_RANK
    viewer = await load_viewer_parameters(session, viewer_id)
    page = {"after_score": after.score, "after_id": after.id, "row_count": limit + 1}

    async def rank_candidates(min_base_score: float) -> Sequence[CandidateRow]:
        parameters = {**viewer, **page, "min_base_score": min_base_score}
        return (await session.execute(SELECT_RANKED_PAGE, parameters)).all()

    rows = await rank_candidates(FIRST_PASS_BASE_SCORE)
    lower_bound = rows[-1].score if len(rows) > limit else MIN_SCORE
    max_remainder = DISTANCE_WEIGHT + (AVAILABILITY_WEIGHT if viewer["viewer_minutes"] else 0)
    required_base_score = lower_bound - max_remainder - 1 / SCORE_SCALE
    if required_base_score < FIRST_PASS_BASE_SCORE:
        rows = await rank_candidates(required_base_score)
    partners = [build_partner(row) for row in rows[:limit]]
    next_cursor = encode_rank(partners[-1]) if len(rows) > limit else None
    return Page(items=partners, next_cursor=next_cursor)

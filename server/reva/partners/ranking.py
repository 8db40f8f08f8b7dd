from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Double, Uuid, any_, bindparam, desc, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.pagination import InvalidCursorError, Page
from reva.partners.queries import SELECT_PARTNERS, build_partner
from reva.partners.schemas import Partner
from reva.partners.scoring import MIN_SCORE, SELECT_SCORES, load_viewer_parameters
from reva.users.models import User


class Rank(NamedTuple):
    """The position of a player in the ranking, which descends by both fields."""

    score: float
    id: UUID


TOP_RANK = Rank(float("inf"), UUID(int=0))

# OFFSET 0 stops PostgreSQL from inlining the subquery and computing each score once per use.
SCORES = SELECT_SCORES.offset(0).subquery("scores")
SELECT_PAGE_IDS = (
    select(SCORES.c.id)
    .where(
        SCORES.c.score >= MIN_SCORE,
        tuple_(SCORES.c.score, SCORES.c.id)
        < tuple_(bindparam("after_score", type_=Double), bindparam("after_id", type_=Uuid)),
    )
    .order_by(SCORES.c.score.desc(), SCORES.c.id.desc())
    .limit(bindparam("row_count"))
)
SELECT_PAGE = SELECT_PARTNERS.where(
    User.id == any_(func.array(SELECT_PAGE_IDS.scalar_subquery()))
).order_by(desc("score"), User.id.desc())


def encode_rank(partner: Partner) -> str:
    return f"{partner.score}_{partner.user_id}"


def decode_rank(cursor: str) -> Rank:
    try:
        score_text, id_text = cursor.split("_")
        return Rank(float(score_text), UUID(id_text))
    except ValueError:
        raise InvalidCursorError from None


async def list_partners(
    session: AsyncSession, viewer_id: UUID, cursor: str | None, limit: int
) -> Page[Partner]:
    after = decode_rank(cursor) if cursor else TOP_RANK
    parameters = await load_viewer_parameters(session, viewer_id)
    parameters |= {"after_score": after.score, "after_id": after.id, "row_count": limit + 1}
    rows = (await session.execute(SELECT_PAGE, parameters)).all()
    partners = [build_partner(row) for row in rows[:limit]]
    next_cursor = encode_rank(partners[-1]) if len(rows) > limit else None
    return Page(items=partners, next_cursor=next_cursor)

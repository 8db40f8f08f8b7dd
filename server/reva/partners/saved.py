from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.errors import NotFoundError
from reva.core.pagination import Page, SortKey, build_page, paginate_statement
from reva.partners.models import SavedPartner
from reva.partners.queries import IS_SAVED_BY_VIEWER, SELECT_PARTNERS, build_partner
from reva.partners.schemas import Partner
from reva.partners.scoring import IS_CANDIDATE, load_viewer_parameters
from reva.users.models import User

SELECT_SAVED_PARTNERS = SELECT_PARTNERS.add_columns(SavedPartner.created_at).join(
    SavedPartner, IS_SAVED_BY_VIEWER
)


async def list_saved_partners(
    session: AsyncSession, viewer_id: UUID, cursor: str | None, limit: int
) -> Page[Partner]:
    statement = paginate_statement(
        SELECT_SAVED_PARTNERS, SavedPartner.created_at, SavedPartner.partner_id, cursor, limit
    )
    result = await session.execute(statement, await load_viewer_parameters(session, viewer_id))
    page = build_page(result.all(), limit, lambda row: SortKey(row.created_at, row.id))
    return Page(items=[build_partner(row) for row in page.items], next_cursor=page.next_cursor)


async def save_partner(
    session: AsyncSession, viewer_id: UUID, partner_id: UUID, now: datetime
) -> None:
    select_candidate_id = select(User.id).where(User.id == partner_id, IS_CANDIDATE)
    if await session.scalar(select_candidate_id, {"viewer_id": viewer_id}) is None:
        raise NotFoundError(f"Player {partner_id} does not exist")
    await session.execute(
        insert(SavedPartner)
        .values(user_id=viewer_id, partner_id=partner_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def delete_saved_partner(session: AsyncSession, viewer_id: UUID, partner_id: UUID) -> None:
    await session.execute(delete(SavedPartner).filter_by(user_id=viewer_id, partner_id=partner_id))

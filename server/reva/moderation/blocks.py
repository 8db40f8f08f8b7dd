from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.pagination import Page, SortKey, build_page, paginate_statement
from reva.moderation.accounts import require_other_player
from reva.moderation.schemas import BlockedPlayer
from reva.users.models import Block, User
from reva.users.players import PLAYER_SUMMARY_JSON

SELECT_BLOCKED_PLAYERS = select(PLAYER_SUMMARY_JSON, Block.created_at).join_from(
    Block, User, User.id == Block.blocked_id
)


async def add_block(
    session: AsyncSession, blocker_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    await require_other_player(session, blocker_id, blocked_id)
    await session.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def remove_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


async def list_blocked_players(
    session: AsyncSession, blocker_id: UUID, cursor: str | None, limit: int
) -> Page[BlockedPlayer]:
    statement = SELECT_BLOCKED_PLAYERS.where(Block.blocker_id == blocker_id)
    rows = await session.execute(
        paginate_statement(statement, Block.created_at, Block.blocked_id, cursor, limit)
    )
    items = [BlockedPlayer(player=player, blocked_at=blocked_at) for player, blocked_at in rows]
    return build_page(items, limit, lambda item: SortKey(item.blocked_at, item.player.id))

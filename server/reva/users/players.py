"""Queries about other players."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    Uuid,
    bindparam,
    exists,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.sql_json import build_json_object
from reva.users.models import Block, User
from reva.users.schemas import PlayerSummary

VIEWER_ID = bindparam("viewer_id", type_=Uuid())
PLAYER_SUMMARY_FIELDS: dict[str, SQLColumnExpression[Any]] = {
    "id": User.id,
    "display_name": User.display_name,
    "level": User.level_tenths / 10.0,
}
PLAYER_SUMMARY_JSON = build_json_object(**PLAYER_SUMMARY_FIELDS)


async def get_player_summaries(
    session: AsyncSession, user_ids: Iterable[UUID]
) -> dict[UUID, PlayerSummary]:
    documents = await session.scalars(select(PLAYER_SUMMARY_JSON).where(User.id.in_(set(user_ids))))
    return {player.id: player for player in map(PlayerSummary.model_validate, documents)}


def build_block_condition(
    user_id: UUID | SQLColumnExpression[UUID], other_id: UUID | SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    """Return a condition that is true if either user has blocked the other."""
    return exists().where(Block.blocker_id == user_id, Block.blocked_id == other_id) | (
        exists().where(Block.blocked_id == user_id, Block.blocker_id == other_id)
    )


def select_blocked_ids(user_id: SQLColumnExpression[UUID]) -> CompoundSelect[UUID]:
    """Select everyone with a block to or from the user. A scan evaluates this only once."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id),
        select(Block.blocker_id).where(Block.blocked_id == user_id),
    )


async def is_blocked(session: AsyncSession, user_id: UUID, other_id: UUID) -> bool:
    return bool(await session.scalar(select(build_block_condition(user_id, other_id))))

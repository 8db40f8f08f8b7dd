from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.errors import InvalidFieldsError, NotFoundError
from reva.users.models import User, UserState
from reva.users.sessions import revoke_user_sessions

IS_NOT_DELETED = User.state != UserState.DELETED


async def require_other_player(session: AsyncSession, caller_id: UUID, user_id: UUID) -> None:
    if user_id == caller_id:
        raise InvalidFieldsError({"userId": "must not be the caller's own id"})
    if not await session.scalar(select(User.id).where(User.id == user_id, IS_NOT_DELETED)):
        raise NotFoundError(f"User {user_id} does not exist")


async def set_account_state(session: AsyncSession, user_id: UUID, state: UserState) -> None:
    statement = update(User).where(User.id == user_id, IS_NOT_DELETED).values(state=state)
    if not await session.scalar(statement.returning(User.id)):
        raise NotFoundError(f"User {user_id} does not exist")


async def suspend_account(session: AsyncSession, user_id: UUID) -> None:
    await set_account_state(session, user_id, UserState.SUSPENDED)
    await revoke_user_sessions(session, user_id)


async def reinstate_account(session: AsyncSession, user_id: UUID) -> None:
    await set_account_state(session, user_id, UserState.ACTIVE)

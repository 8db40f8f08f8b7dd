from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.errors import UnauthorizedError
from reva.core.locks import acquire_advisory_lock
from reva.core.settings import Settings
from reva.runtime import AppRuntime, Runtime, Session
from reva.users.models import User, UserSession, UserState
from reva.users.schemas import PushTokenUpdate
from reva.users.service import lock_user

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"

SELECT_SESSION_USER_ID = select(UserSession.user_id).where(
    UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now")
)


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    session_id: UUID


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def sign_session_token(settings: Settings, session_id: UUID) -> str:
    claims = {"sid": str(session_id)}
    return jwt.encode(claims, load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


async def create_session_token(
    session: AsyncSession, settings: Settings, user_id: UUID, now: datetime
) -> str:
    user_session = UserSession(user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    return sign_session_token(settings, user_session.id)


async def authenticate_token(session: AsyncSession, runtime: Runtime, token: str) -> Identity:
    key = load_signing_key(runtime.settings.secret_key)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    session_id = UUID(claims["sid"])
    # Every request runs this, and the connection skips the ORM's result processing.
    connection = await session.connection()
    user_id = await connection.scalar(
        SELECT_SESSION_USER_ID, {"session_id": session_id, "now": runtime.get_time()}
    )
    if user_id is None:
        raise UnauthorizedError
    return Identity(user_id, session_id)


async def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    session: Session,
    runtime: AppRuntime,
) -> Identity:
    return await authenticate_token(session, runtime, credentials.credentials)


Caller = Annotated[Identity, Depends(authenticate_request)]


async def lock_active_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the caller's row, unless the account was deleted or suspended during the request."""
    user = await lock_user(session, user_id)
    if user.state != UserState.ACTIVE:
        raise UnauthorizedError
    return user


async def revoke_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.user_id == user_id))


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


async def assign_push_token(session: AsyncSession, session_id: UUID, body: PushTokenUpdate) -> None:
    """Move the token to this session, so that a device gets the pushes of one account only."""
    await acquire_advisory_lock(session, body.token)
    await session.execute(
        update(UserSession)
        .where(UserSession.push_token == body.token)
        .values(push_token=None, push_platform=None)
    )
    await session.execute(
        update(UserSession)
        .where(UserSession.id == session_id)
        .values(push_token=body.token, push_platform=body.platform)
    )

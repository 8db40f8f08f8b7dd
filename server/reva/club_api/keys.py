import hashlib
import secrets
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.club_api.models import ClubApiKey
from reva.clubs.service import get_club
from reva.core.errors import UnauthorizedError
from reva.runtime import AppRuntime


def hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


async def issue_key(session: AsyncSession, club_id: UUID) -> str:
    """Return a new key, which revokes the club's previous one."""
    club = await get_club(session, club_id)
    key = f"reva_club_{secrets.token_urlsafe(32)}"
    await session.merge(ClubApiKey(club_id=club.id, key_hash=hash_key(key)))
    return key


async def authenticate_club(
    credentials: Annotated[
        HTTPAuthorizationCredentials, Depends(HTTPBearer(scheme_name="ClubApiKey"))
    ],
    runtime: AppRuntime,
) -> UUID:
    # A session of its own, so that a slow upload holds no database connection.
    async with runtime.database.open_read_session() as session:
        club_id = await session.scalar(
            select(ClubApiKey.club_id).filter_by(key_hash=hash_key(credentials.credentials))
        )
    if club_id is None:
        raise UnauthorizedError
    return club_id


CallerClubId = Annotated[UUID, Depends(authenticate_club)]

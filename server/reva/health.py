from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from reva.core.schemas import Schema
from reva.runtime import Session

router = APIRouter(tags=["health"])


class HealthStatus(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health/live")
async def check_liveness() -> HealthStatus:
    return HealthStatus()


@router.get("/health/ready")
async def check_readiness(session: Session) -> HealthStatus:
    await session.execute(select(1))
    return HealthStatus()

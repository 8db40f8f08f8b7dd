from typing import Any

from fastapi import APIRouter, Request
from pydantic import BaseModel

router = APIRouter()

# The relay reports a token with this prefix as no longer registered.
UNREGISTERED_TOKEN_PREFIX = "unregistered"


class PushRequest(BaseModel):
    notifications: list[dict[str, Any]]


@router.post("/push-relay/api/push")
async def receive_pushes(body: PushRequest, request: Request) -> dict[str, object]:
    request.app.state.pushes.extend(body.notifications)
    logs = [
        {"type": "failed-push", "token": token, "error": "Unregistered"}
        for notification in body.notifications
        for token in notification["tokens"]
        if token.startswith(UNREGISTERED_TOKEN_PREFIX)
    ]
    return {"success": "ok", "counts": len(body.notifications), "logs": logs}


@router.get("/pushes")
async def list_pushes(token: str, request: Request) -> dict[str, object]:
    return {"items": [push for push in request.app.state.pushes if token in push["tokens"]]}

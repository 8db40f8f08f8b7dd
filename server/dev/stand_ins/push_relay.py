from typing import Any

from fastapi import APIRouter, HTTPException, Request
from pydantic import BaseModel, Field

router = APIRouter()

# A token's prefix selects how the relay treats its push.
ERRORS_BY_TOKEN_PREFIX = {"unregistered": "Unregistered", "throttled": "TooManyRequests"}
OUTAGE_TOKEN_PREFIX = "outage"


class PushRequest(BaseModel):
    notifications: list[dict[str, Any]] = Field(min_length=1, max_length=100)


@router.post("/push-relay/api/push")
async def receive_pushes(body: PushRequest, request: Request) -> dict[str, object]:
    targets = [(push["notif_id"], token) for push in body.notifications for token in push["tokens"]]
    if any(token.startswith(OUTAGE_TOKEN_PREFIX) for _, token in targets):
        raise HTTPException(503)
    request.app.state.pushes.extend(body.notifications)
    logs = [
        {"notif_id": push_id, "type": "failed-push", "token": "*" * len(token), "error": error}
        for push_id, token in targets
        for prefix, error in ERRORS_BY_TOKEN_PREFIX.items()
        if token.startswith(prefix)
    ]
    return {"success": "ok", "counts": len(targets), "logs": logs}


@router.get("/pushes")
async def list_pushes(token: str, request: Request) -> dict[str, object]:
    return {"items": [push for push in request.app.state.pushes if token in push["tokens"]]}

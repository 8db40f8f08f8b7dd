from uuid import UUID

from fastapi import APIRouter

from reva.runtime import Now, Session
from reva.slot_alerts import schemas, service
from reva.users.sessions import Caller

router = APIRouter(tags=["slot_alerts"])


@router.get("/slot-alerts")
async def list_slot_alerts(caller: Caller, session: Session, now: Now) -> schemas.SlotAlertPage:
    """Return the caller's active alerts in one page, the earliest first."""
    return schemas.SlotAlertPage(items=await service.list_alerts(session, caller.user_id, now))


@router.post("/slot-alerts", status_code=201)
async def create_slot_alert(
    body: schemas.SlotAlertRequest, caller: Caller, session: Session, now: Now
) -> schemas.SlotAlert:
    """Notify the caller once, when a slot that starts in the time window becomes free."""
    return await service.create_alert(session, caller.user_id, body, now)


@router.delete("/slot-alerts/{id}", status_code=204)
async def delete_slot_alert(id: UUID, caller: Caller, session: Session) -> None:
    await service.delete_alert(session, caller.user_id, id)

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.availability.slots import IS_ACTIVE_SLOT_COURT
from reva.availability.versions import get_availability_version
from reva.clubs.models import Court, Slot
from reva.clubs.service import describe_club_time
from reva.core.localization import LocalizedText
from reva.notifications.models import NotificationKind
from reva.notifications.service import NotificationContent, notify_users
from reva.runtime import Job, Runtime
from reva.slot_alerts.matching import CURRENT_VERSION, IS_ACTIVE_ALERT, MATCHING_SLOT_ID
from reva.slot_alerts.models import SlotAlert

BATCH_SIZE = 200
TITLE = LocalizedText(en="A court just opened up", he="התפנה מגרש")
BODY = LocalizedText(
    en="{game}. Book it before someone else does.", he="{game}. כדאי להזמין לפני שייתפס."
)

CLAIM_CHANGED_ALERTS = (
    select(SlotAlert, CURRENT_VERSION, MATCHING_SLOT_ID)
    .where(
        IS_ACTIVE_ALERT,
        SlotAlert.id > bindparam("last_alert_id"),
        SlotAlert.checked_version.is_distinct_from(CURRENT_VERSION),
    )
    .order_by(SlotAlert.id)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
)


async def send_alert(session: AsyncSession, alert: SlotAlert, slot_id: UUID, now: datetime) -> None:
    """Notify the alert's user and delete the alert, unless the feed has just withdrawn the slot."""
    slots = await session.execute(
        select(Slot.start, Court.club_id).where(Slot.id == slot_id, IS_ACTIVE_SLOT_COURT)
    )
    slot = slots.first()
    if slot is None:
        return
    game = await describe_club_time(session, slot.club_id, slot.start)
    version = await get_availability_version(session, slot.club_id)
    content = NotificationContent(
        kind=NotificationKind.SLOT_AVAILABLE,
        title=TITLE,
        body=BODY.fill_placeholders({"game": game}),
        route=f"/book/{slot_id}",
        # A user's overlapping alerts report one change once.
        deduplication_key=f"slot_available:{slot_id}:{version}",
    )
    await notify_users(session, [alert.user_id], content, now)
    await session.delete(alert)


async def check_slot_alerts(runtime: Runtime) -> None:
    """Look for a free slot for each alert whose clubs have changed since its last check."""
    last_alert_id = UUID(int=0)
    while True:
        now = runtime.get_time()
        async with runtime.database.begin_transaction() as session:
            parameters = {"last_alert_id": last_alert_id, "now": now}
            rows = (await session.execute(CLAIM_CHANGED_ALERTS, parameters)).all()
            for alert, version, slot_id in rows:
                last_alert_id = alert.id
                if slot_id:
                    await send_alert(session, alert, slot_id, now)
                else:
                    alert.checked_version = version
        if len(rows) < BATCH_SIZE:
            return


async def delete_expired_alerts(runtime: Runtime) -> None:
    async with runtime.database.begin_transaction() as session:
        await session.execute(delete(SlotAlert).where(SlotAlert.window_end <= runtime.get_time()))


JOBS = [
    Job(check_slot_alerts, timedelta(seconds=3)),
    Job(delete_expired_alerts, timedelta(hours=1)),
]

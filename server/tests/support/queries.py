from uuid import UUID

from sqlalchemy import select

from reva.core.clock import get_local_date
from reva.notifications.models import Notification
from tests.support.player import read_json


async def get_slot_state(player, slot):
    grid = await player.get_json(
        f"/clubs/{slot.club_id}/slots", date=str(get_local_date(slot.start))
    )
    return next(item["state"] for item in grid["items"] if item["id"] == str(slot.id))


async def list_notifications(runtime, player, kind=None):
    """Return the rows of the player's inbox, oldest first."""
    statement = select(Notification).filter_by(user_id=UUID(player.id))
    async with runtime.database.open_read_session() as session:
        notifications = await session.scalars(statement.order_by(Notification.created_at))
        return [item for item in notifications if kind in (None, item.kind)]


async def list_refund_amounts(player, payment):
    return [refund["amountAgorot"] for refund in (await player.get_payment(payment))["refunds"]]


async def get_gateway_totals(client):
    """Return the agorot that the gateway has charged, and those that it has refunded."""
    entries = read_json(await client.get("/dev/ledger"))["items"]
    return (
        sum(entry["chargedAgorot"] for entry in entries),
        sum(entry["refundedAgorot"] for entry in entries),
    )

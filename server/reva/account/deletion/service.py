import hashlib
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.account.deletion.erasure import erase_personal_data
from reva.account.deletion.schemas import DeletionQuote
from reva.account.deletion.steps import (
    DeletionStep,
    list_upcoming_bookings,
    list_upcoming_registrations,
    plan_steps,
)
from reva.activities.lifecycle import lock_activity_rows
from reva.bookings.lifecycle import lock_booking
from reva.payments.errors import QuoteChangedError
from reva.users.sessions import lock_active_user


def build_quote(steps: list[DeletionStep]) -> DeletionQuote:
    items = sorted((step.item for step in steps), key=lambda item: (item.start, item.id))
    items_json = "".join(item.model_dump_json() for item in items)
    return DeletionQuote(
        quote_id=hashlib.sha256(items_json.encode()).hexdigest(),
        items=items,
        refund_agorot=sum(item.refund_agorot for item in items),
        unrefunded_agorot=sum(item.paid_agorot - item.refund_agorot for item in items),
    )


async def quote_deletion(session: AsyncSession, user_id: UUID, now: datetime) -> DeletionQuote:
    bookings = await list_upcoming_bookings(session, user_id, now)
    return build_quote(await plan_steps(session, user_id, bookings, now))


async def delete_account(
    session: AsyncSession, user_id: UUID, quote_id: str | None, now: datetime
) -> None:
    """Apply the quote `quote_id`, which may be None if the user has nothing upcoming."""
    user = await lock_active_user(session, user_id)
    bookings = [
        await lock_booking(session, booking.id, now)
        for booking in await list_upcoming_bookings(session, user_id, now)
    ]
    registrations = await list_upcoming_registrations(session, user_id, now)
    await lock_activity_rows(session, [item.activity_id for item in registrations])

    steps = await plan_steps(session, user_id, bookings, now)
    if (steps or quote_id) and quote_id != build_quote(steps).quote_id:
        raise QuoteChangedError("quoteId must be the current one from GET /me/deletion-quote")
    # An exit locks its club's availability version, and those are locked by ascending club id.
    for step in sorted(steps, key=lambda step: step.club_id):
        if step.apply_exit:
            await step.apply_exit()
    await erase_personal_data(session, user, now)

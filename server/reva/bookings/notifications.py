from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.models import Booking, Share
from reva.clubs.service import describe_club_time
from reva.core.localization import LocalizedText, format_amount, format_date_time, isolate_name
from reva.notifications.models import NotificationKind
from reva.notifications.service import NotificationTemplate, notify_users
from reva.users.models import User

INVITED = NotificationTemplate(
    NotificationKind.INVITATION,
    LocalizedText(en="{actor} invited you to play", he="קיבלת הזמנה למשחק מאת {actor}"),
    LocalizedText(en="{game}. Your share is {amount}.", he="{game}. החלק שלך: {amount}."),
)
DECLINED = NotificationTemplate(
    NotificationKind.INVITATION_DECLINED,
    LocalizedText(en="{actor} can’t make it", he="ההזמנה ששלחת אל {actor} נדחתה"),
    LocalizedText(en="{game}. The seat is open again.", he="{game}. המקום שוב פנוי."),
)
SHARE_PAID = NotificationTemplate(
    NotificationKind.SHARE_PAID,
    LocalizedText(en="{actor} paid {amount}", he="התקבלו {amount} מאת {actor}"),
    LocalizedText(en="{game}", he="{game}"),
)
CONFIRMED = NotificationTemplate(
    NotificationKind.BOOKING_CONFIRMED,
    LocalizedText(en="Your game is confirmed", he="המשחק שלך אושר"),
    LocalizedText(en="{game}. The court is fully paid.", he="{game}. המגרש שולם במלואו."),
)
EXPIRED = NotificationTemplate(
    NotificationKind.BOOKING_EXPIRED,
    LocalizedText(en="The court was released", he="המגרש שוחרר"),
    LocalizedText(
        en="{game}. Not every share was paid in time. Anything you paid is being refunded.",
        he="{game}. לא כל החלקים שולמו בזמן. כל סכום ששילמת יוחזר.",
    ),
)
CLAIM_EXPIRED = NotificationTemplate(
    NotificationKind.BOOKING_CHANGED,
    LocalizedText(en="Your seat was released", he="המקום שלך שוחרר"),
    LocalizedText(
        en="{game}. It wasn’t paid within 10 minutes.",
        he="{game}. התשלום לא התקבל בתוך 10 דקות.",
    ),
)


async def notify_players(
    session: AsyncSession,
    booking: Booking,
    user_ids: Collection[UUID],
    template: NotificationTemplate,
    now: datetime,
    *,
    actor_name: str = "",
    amount_agorot: int = 0,
    route: str | None = None,
    deduplication_key: str | None = None,
) -> None:
    """`template` can use {game}, {deadline}, {actor} and {amount}."""
    if not user_ids:
        return
    values: dict[str, LocalizedText | str] = {
        "game": await describe_club_time(session, booking.club_id, booking.start),
        "deadline": format_date_time(booking.hold_until),
        "actor": isolate_name(actor_name),
        "amount": format_amount(amount_agorot),
    }
    content = template.build_content(values, route or f"/bookings/{booking.id}", deduplication_key)
    await notify_users(session, user_ids, content, now)


async def notify_invitees(
    session: AsyncSession, booking: Booking, invited_shares: Collection[Share], now: datetime
) -> None:
    organiser = await session.get_one(User, booking.organiser_id)
    for share in invited_shares:
        if share.user_id:
            await notify_players(
                session,
                booking,
                [share.user_id],
                INVITED,
                now,
                actor_name=organiser.display_name,
                amount_agorot=share.amount_agorot,
                route=f"/invite/{share.invitation_token}",
            )

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.models import Booking, SeatState, Share
from reva.bookings.notifications import notify_players
from reva.core.localization import LocalizedText
from reva.notifications.models import NotificationKind
from reva.notifications.service import NotificationTemplate

GAME_STARTING = NotificationTemplate(
    NotificationKind.GAME_REMINDER,
    LocalizedText(en="Your game is coming up", he="המשחק שלך מתקרב"),
    LocalizedText(en="{game}. See you on court!", he="{game}. נתראה במגרש!"),
)
UNCONFIRMED_GAME_STARTING = NotificationTemplate(
    NotificationKind.GAME_REMINDER,
    GAME_STARTING.title,
    LocalizedText(
        en="{game}. It goes ahead if every share is paid by {deadline}.",
        he="{game}. המשחק יתקיים אם כל החלקים ישולמו עד {deadline}.",
    ),
)
PAYMENT_DUE = NotificationTemplate(
    NotificationKind.PAYMENT_REMINDER,
    LocalizedText(en="Payment of {amount} pending", he="נשאר לך לשלם {amount}"),
    LocalizedText(
        en="{game}. Pay your share by {deadline} to keep the court.",
        he="{game}. כדי לשמור על המגרש יש לשלם עד {deadline}.",
    ),
)
PAYMENT_REQUESTED = NotificationTemplate(
    NotificationKind.PAYMENT_REMINDER,
    LocalizedText(
        en="{actor} reminds you to pay {amount}", he="תזכורת מאת {actor}: נשאר לשלם {amount}"
    ),
    PAYMENT_DUE.body,
)
REPAYMENT_REQUESTED = NotificationTemplate(
    NotificationKind.PAYMENT_REMINDER,
    PAYMENT_REQUESTED.title,
    LocalizedText(
        en="{game}. Your payment goes back to whoever covered your share.",
        he="{game}. התשלום שלך יוחזר למי שכיסו את החלק שלך.",
    ),
)


async def notify_debtor(
    session: AsyncSession,
    booking: Booking,
    share: Share,
    template: NotificationTemplate,
    now: datetime,
    *,
    actor_name: str = "",
    deduplication_key: str | None = None,
) -> None:
    has_open_invitation = share.seat_state == SeatState.INVITED and now < booking.start
    await notify_players(
        session,
        booking,
        [share.user_id] if share.user_id else [],
        template,
        now,
        actor_name=actor_name,
        amount_agorot=share.due_agorot,
        route=f"/invite/{share.invitation_token}" if has_open_invitation else None,
        deduplication_key=deduplication_key,
    )

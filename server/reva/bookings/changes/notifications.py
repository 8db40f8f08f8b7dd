from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.changes.schemas import Change, SetVisibilityChange
from reva.bookings.models import Booking, BookingState, Share, ShareState, Visibility
from reva.bookings.notifications import notify_players
from reva.core.localization import LocalizedText
from reva.notifications.models import NotificationKind
from reva.notifications.service import NotificationTemplate
from reva.users.models import User

TITLES_BY_CHANGE_TYPE = {
    "add_players": LocalizedText(en="{actor} invited more players", he="נוספו שחקנים למשחק שלך"),
    "remove_player": LocalizedText(en="Your game has one seat fewer", he="ירד מקום אחד מהמשחק שלך"),
    "replace_player": LocalizedText(en="Your game’s line-up changed", he="הרכב המשחק שלך השתנה"),
    "leave": LocalizedText(en="{actor} left the game", he="המקום של {actor} התפנה"),
    "cancel": LocalizedText(en="{actor} cancelled the game", he="המשחק בוטל על ידי {actor}"),
}
TITLES_BY_VISIBILITY = {
    Visibility.OPEN: LocalizedText(
        en="Your game is now open to join", he="המשחק שלך נפתח להצטרפות"
    ),
    Visibility.PRIVATE: LocalizedText(en="Your game is now private", he="המשחק שלך הפך לפרטי"),
}
SEAT_OPENED_TITLE = LocalizedText(en="A seat in your game is open", he="התפנה מקום במשחק שלך")
REMOVED_TITLE = LocalizedText(en="{actor} removed you from the game", he="המקום שלך במשחק בוטל")
CLUB_CANCELLED_TITLE = LocalizedText(en="The club cancelled your game", he="המועדון ביטל את המשחק")

GAME_BODY = LocalizedText(en="{game}", he="{game}")
REFUND_BODY = LocalizedText(en="{game}. You get {amount} back.", he="{game}. יוחזרו לך {amount}.")
NO_REFUND_BODY = LocalizedText(
    en="{game}. The club’s policy gives no refund this close to the start.",
    he="{game}. לפי מדיניות המועדון, אין החזר בסמוך כל כך למשחק.",
)
DUE_BODY = LocalizedText(
    en="{game}. You have {amount} to pay by {deadline}.",
    he="{game}. נותרו לך {amount} לתשלום עד {deadline}.",
)
COVERED_BODY = LocalizedText(
    en="{game}. The court is paid for, and you owe {amount}.",
    he="{game}. המגרש כבר שולם, ונותרו לך {amount} להחזיר.",
)


def get_change_title(change: Change, actor_share: Share) -> LocalizedText:
    if isinstance(change, SetVisibilityChange):
        return TITLES_BY_VISIBILITY[change.visibility]
    # A phone invitee who leaves without having accepted stays unnamed.
    if actor_share.disclosed_user_id is None:
        return SEAT_OPENED_TITLE
    return TITLES_BY_CHANGE_TYPE[change.type]


def get_outcome_body(booking: Booking, share: Share, refund_agorot: int) -> LocalizedText:
    if refund_agorot > 0:
        return REFUND_BODY
    if share.due_agorot > 0:
        return DUE_BODY if share.state == ShareState.UNPAID else COVERED_BODY
    if booking.state == BookingState.CANCELLED and share.paid_agorot > 0:
        return NO_REFUND_BODY
    return GAME_BODY


async def notify_affected_players(
    session: AsyncSession,
    booking: Booking,
    previous_payments: Mapping[Share, int],
    title: LocalizedText,
    actor_id: UUID | None,
    now: datetime,
) -> None:
    """Tell each player who had a seat before the change what they now owe or get back."""
    actor_name = (await session.get_one(User, actor_id)).display_name if actor_id else ""
    is_cancelled = booking.state == BookingState.CANCELLED
    kind = NotificationKind.BOOKING_CANCELLED if is_cancelled else NotificationKind.BOOKING_CHANGED
    for share, previous_agorot in previous_payments.items():
        if share.user_id is None or share.user_id == actor_id:
            continue
        refund_agorot = previous_agorot - share.paid_agorot
        body = get_outcome_body(booking, share, refund_agorot)
        is_removed = share.seat_index is None
        await notify_players(
            session,
            booking,
            [share.user_id],
            NotificationTemplate(kind, REMOVED_TITLE if is_removed else title, body),
            now,
            actor_name=actor_name,
            amount_agorot=refund_agorot or share.due_agorot,
            route=get_removed_player_route(refund_agorot) if is_removed else None,
        )


def get_removed_player_route(refund_agorot: int) -> str:
    """A removed player can no longer open the booking."""
    return "/payments" if refund_agorot > 0 else "/bookings"

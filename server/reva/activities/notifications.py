from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.models import Activity
from reva.clubs.service import describe_club_time
from reva.core.localization import LocalizedText, format_amount, isolate_name
from reva.notifications.models import NotificationKind
from reva.notifications.service import NotificationTemplate, notify_users

REGISTERED = NotificationTemplate(
    NotificationKind.ACTIVITY_UPDATED,
    LocalizedText(en="You’re registered for {title}", he="נרשמת: {title}"),
    LocalizedText(en="{club_time}", he="{club_time}"),
)
REMINDER = NotificationTemplate(
    NotificationKind.GAME_REMINDER,
    LocalizedText(en="{title} is coming up", he="בקרוב: {title}"),
    LocalizedText(en="{club_time}", he="{club_time}"),
)
RESCHEDULED = NotificationTemplate(
    NotificationKind.ACTIVITY_UPDATED,
    LocalizedText(en="{title} has moved", he="שינוי במועד או במקום: {title}"),
    LocalizedText(
        en="{club_time}. Cancelling is free until registration closes.",
        he="{club_time}. אפשר לבטל ללא עלות עד סגירת ההרשמה.",
    ),
)
CANCELLED_BY_CLUB = NotificationTemplate(
    NotificationKind.ACTIVITY_CANCELLED,
    LocalizedText(en="The club cancelled {title}", he="המועדון ביטל את {title}"),
    LocalizedText(en="{club_time}.{refund}", he="{club_time}.{refund}"),
)
REGISTRATION_CANCELLED_BY_CLUB = NotificationTemplate(
    NotificationKind.ACTIVITY_CANCELLED,
    LocalizedText(en="The club cancelled your registration", he="המועדון ביטל את ההרשמה שלך"),
    LocalizedText(en="{title}, {club_time}.{refund}", he="{title}, {club_time}.{refund}"),
)
PARTNER_WITHDREW = NotificationTemplate(
    NotificationKind.TOURNAMENT_UPDATED,
    LocalizedText(en="Your partner is no longer available", he="הבחירה שלך לזוג כבר לא זמינה"),
    LocalizedText(en="{title}, {club_time}", he="{title}, {club_time}"),
)


def describe_refund(refund_agorot: int) -> LocalizedText:
    """Return a sentence to append to a body. It is empty if `refund_agorot` is 0."""
    if refund_agorot == 0:
        return LocalizedText(en="", he="")
    amount = format_amount(refund_agorot)
    return LocalizedText(en=f" {amount} is being refunded.", he=f" החזר של {amount} בדרך אליך.")


async def notify_participants(
    session: AsyncSession,
    activity: Activity,
    user_ids: Collection[UUID],
    template: NotificationTemplate,
    now: datetime,
    *,
    player_name: str = "",
    refund_agorot: int = 0,
    deduplication_key: str | None = None,
) -> None:
    """`template` can use {title}, {club_time}, {player} and {refund}."""
    if not user_ids:
        return
    values: dict[str, LocalizedText | str] = {
        "title": LocalizedText(en=activity.title, he=activity.title_he),
        "club_time": await describe_club_time(session, activity.club_id, activity.start),
        "player": isolate_name(player_name),
        "refund": describe_refund(refund_agorot),
    }
    content = template.build_content(values, f"/activities/{activity.id}", deduplication_key)
    await notify_users(session, user_ids, content, now)

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.models import Activity
from reva.clubs.service import describe_club_time
from reva.core.localization import LocalizedText, format_amount, isolate_name
from reva.notifications.models import NotificationKind
from reva.notifications.service import NotificationContent, notify_users


@dataclass(frozen=True)
class ActivityTemplate:
    """The texts can use {title}, {club_time}, {player} and {refund}."""

    kind: NotificationKind
    title: LocalizedText
    body: LocalizedText


REGISTERED = ActivityTemplate(
    NotificationKind.ACTIVITY_UPDATED,
    LocalizedText(en="You’re registered for {title}", he="נרשמת: {title}"),
    LocalizedText(en="{club_time}", he="{club_time}"),
)
REMINDER = ActivityTemplate(
    NotificationKind.GAME_REMINDER,
    LocalizedText(en="{title} is coming up", he="בקרוב: {title}"),
    LocalizedText(en="{club_time}", he="{club_time}"),
)
RESCHEDULED = ActivityTemplate(
    NotificationKind.ACTIVITY_UPDATED,
    LocalizedText(en="{title} has moved", he="שינוי במועד או במקום: {title}"),
    LocalizedText(
        en="{club_time}. Cancelling is free until registration closes.",
        he="{club_time}. אפשר לבטל ללא עלות עד סגירת ההרשמה.",
    ),
)
CANCELLED_BY_CLUB = ActivityTemplate(
    NotificationKind.ACTIVITY_CANCELLED,
    LocalizedText(en="The club cancelled {title}", he="המועדון ביטל את {title}"),
    LocalizedText(en="{club_time}.{refund}", he="{club_time}.{refund}"),
)
REGISTRATION_CANCELLED_BY_CLUB = ActivityTemplate(
    NotificationKind.ACTIVITY_CANCELLED,
    LocalizedText(en="The club cancelled your registration", he="המועדון ביטל את ההרשמה שלך"),
    LocalizedText(en="{title}, {club_time}.{refund}", he="{title}, {club_time}.{refund}"),
)
PARTNER_WITHDREW = ActivityTemplate(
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
    template: ActivityTemplate,
    now: datetime,
    *,
    player_name: str = "",
    refund_agorot: int = 0,
    deduplication_key: str | None = None,
) -> None:
    if not user_ids:
        return
    values: dict[str, LocalizedText | str] = {
        "title": LocalizedText(en=activity.title, he=activity.title_he),
        "club_time": await describe_club_time(session, activity.club_id, activity.start),
        "player": isolate_name(player_name),
        "refund": describe_refund(refund_agorot),
    }
    content = NotificationContent(
        kind=template.kind,
        title=template.title.fill_placeholders(values),
        body=template.body.fill_placeholders(values),
        route=f"/activities/{activity.id}",
        deduplication_key=deduplication_key,
    )
    await notify_users(session, user_ids, content, now)

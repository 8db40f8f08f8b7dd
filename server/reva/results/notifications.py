from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.events import get_booking_topic
from reva.bookings.schemas import BookingUpdatedEvent
from reva.clubs.service import describe_club_time
from reva.core.localization import LocalizedText, isolate_ltr, isolate_name
from reva.live.events import publish_event
from reva.notifications.models import NotificationKind
from reva.notifications.service import NotificationTemplate, notify_users
from reva.results.models import Result, ResultState, Team
from reva.users.models import User

WON_SCORE = LocalizedText(en="Won {sets}", he="ניצחון {sets}")
LOST_SCORE = LocalizedText(en="Lost {sets}", he="הפסד {sets}")
TEMPLATES_BY_STATE = {
    ResultState.SUBMITTED: NotificationTemplate(
        NotificationKind.RESULT_SUBMITTED,
        LocalizedText(en="Confirm the score from {actor}", he="תוצאה מאת {actor} מחכה לאישורך"),
        LocalizedText(
            en="{score} at {game}. You have 72 hours to confirm or dispute it.",
            he="{score} · {game}. יש לך 72 שעות לאשר או לערער.",
        ),
    ),
    ResultState.CONFIRMED: NotificationTemplate(
        NotificationKind.RESULT_CONFIRMED,
        LocalizedText(en="The score is confirmed", he="התוצאה אושרה"),
        LocalizedText(en="{score} at {game}.", he="{score} · {game}."),
    ),
    ResultState.DISPUTED: NotificationTemplate(
        NotificationKind.RESULT_DISPUTED,
        LocalizedText(en="{actor} disputed the score", he="התקבל ערעור על התוצאה מאת {actor}"),
        LocalizedText(
            en="{score} at {game}. It won’t count until it is entered again.",
            he="{score} · {game}. התוצאה לא תיספר עד שתוזן מחדש.",
        ),
    ),
}


def describe_score(result: Result, team: Team | None) -> LocalizedText:
    """Put the games of `team` first in each set. It is None for an organiser who did not play."""
    own_key, other_key = ("b", "a") if team == Team.B else ("a", "b")
    sets = isolate_ltr(", ".join(f"{item[own_key]}–{item[other_key]}" for item in result.sets))
    if team is None:
        return LocalizedText(en=sets, he=sets)
    return (WON_SCORE if team == result.winner else LOST_SCORE).fill_placeholders({"sets": sets})


async def notify_result_state(
    session: AsyncSession, result: Result, user_ids: Collection[UUID], now: datetime
) -> None:
    actor = await session.get_one(User, result.resolved_by or result.submitted_by)
    game = await describe_club_time(session, result.club_id, result.played_at)
    teams_by_user_id = {player.user_id: player.team for player in result.players}
    for user_id in user_ids:
        values: dict[str, LocalizedText | str] = {
            "actor": isolate_name(actor.display_name),
            "score": describe_score(result, teams_by_user_id.get(user_id)),
            "game": game,
        }
        content = TEMPLATES_BY_STATE[result.state].build_content(values, f"/results/{result.id}")
        await notify_users(session, [user_id], content, now)
    if result.booking_id:
        event = BookingUpdatedEvent(booking_id=result.booking_id)
        await publish_event(session, get_booking_topic(result.booking_id), event)

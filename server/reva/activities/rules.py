from datetime import datetime, timedelta

from reva.activities.errors import ActivityCancelledError, RegistrationClosedError
from reva.activities.models import Activity, ActivityState, ActivityType

HOLD_DURATION = timedelta(minutes=10)
DRAW_LEAD_TIME = timedelta(hours=1)
MAX_ACTIVITY_DURATION = timedelta(days=3)


def get_registration_deadline(activity: Activity) -> datetime:
    is_tournament = activity.type == ActivityType.TOURNAMENT
    return activity.start - DRAW_LEAD_TIME if is_tournament else activity.start


def is_registration_open(activity: Activity, now: datetime) -> bool:
    return activity.state == ActivityState.SCHEDULED and now < get_registration_deadline(activity)


def require_open_registration(activity: Activity, now: datetime) -> None:
    """Raise unless players can still register, cancel and name a partner."""
    if activity.state == ActivityState.CANCELLED:
        raise ActivityCancelledError
    if not is_registration_open(activity, now):
        raise RegistrationClosedError

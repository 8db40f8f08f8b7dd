from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.errors import InvalidFieldsError
from reva.users import schemas
from reva.users.availability import convert_to_mask, convert_to_week_ranges
from reva.users.errors import LevelOutOfRangeError, ProfileIncompleteError
from reva.users.levels import convert_to_level, convert_to_tenths
from reva.users.models import User

# Two decimals of a degree are about 1 km.
LOCATION_DECIMALS = 2
SELECTABLE_LEVEL_STEP = 0.5

LOCK_USER = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    return (await session.scalars(LOCK_USER, {"user_id": user_id})).one()


def require_complete_profile(user: User) -> None:
    if not user.is_profile_complete:
        raise ProfileIncompleteError


def require_level_in_range(user: User, min_tenths: int, max_tenths: int) -> None:
    if not min_tenths <= user.level_tenths <= max_tenths:
        raise LevelOutOfRangeError


def apply_profile_update(user: User, update: schemas.ProfileUpdate) -> None:
    plain_fields = {"display_name", "side", "style", "home_city", "language", "is_discoverable"}
    for field_name in plain_fields & update.model_fields_set:
        setattr(user, field_name, getattr(update, field_name))
    if update.level is not None:
        set_level(user, update.level)
    if update.availability is not None:
        user.availability = [block.model_dump() for block in update.availability]
        user.availability_ranges = convert_to_week_ranges(update.availability)
        user.availability_mask = convert_to_mask(user.availability_ranges)
    if update.notify_prefs is not None:
        user.game_reminder_min = update.notify_prefs.game_reminder_min
        user.payment_reminders = update.notify_prefs.payment_reminders
    if "location" in update.model_fields_set:
        user.lat = round(update.location.lat, LOCATION_DECIMALS) if update.location else None
        user.lng = round(update.location.lng, LOCATION_DECIMALS) if update.location else None


def set_level(user: User, level: float) -> None:
    """Accept a multiple of 0.5, or the user's current level, which results move by 0.1."""
    if level % SELECTABLE_LEVEL_STEP and level != convert_to_level(user.level_tenths):
        raise InvalidFieldsError({"level": f"must be a multiple of 0.5, got {level}"})
    user.level_tenths = convert_to_tenths(level)


def build_profile(user: User) -> schemas.Profile:
    return schemas.Profile(
        id=user.id,
        display_name=user.display_name,
        phone=user.phone,
        email=user.email,
        level=convert_to_level(user.level_tenths),
        side=user.side,
        style=user.style,
        availability=user.availability,
        home_city=user.home_city,
        location=None if user.lat is None else schemas.Coordinates(lat=user.lat, lng=user.lng),
        language=user.language,
        notify_prefs=schemas.NotifyPrefs(
            game_reminder_min=user.game_reminder_min, payment_reminders=user.payment_reminders
        ),
        is_discoverable=user.is_discoverable,
        is_profile_complete=user.is_profile_complete,
        created_at=user.created_at,
    )

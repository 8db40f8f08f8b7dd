from typing import Any

from sqlalchemy import Row, exists

from reva.partners import scoring
from reva.partners.models import SavedPartner
from reva.partners.schemas import MatchFactors, Partner
from reva.users.availability import convert_to_blocks
from reva.users.levels import convert_to_level
from reva.users.models import User
from reva.users.players import VIEWER_ID

IS_SAVED_BY_VIEWER = (SavedPartner.user_id == VIEWER_ID) & (SavedPartner.partner_id == User.id)
SELECT_PARTNERS = scoring.SELECT_SCORES.add_columns(
    User.display_name,
    User.level_tenths,
    User.side,
    User.style,
    scoring.LEVEL_FIT.label("level_fit"),
    scoring.AVAILABILITY_FIT.label("availability_fit"),
    scoring.STYLE_FIT.label("style_fit"),
    scoring.DISTANCE_FIT.label("distance_fit"),
    scoring.DISTANCE_KM.label("distance_km"),
    scoring.SHARED_MINUTES.label("shared_minutes"),
    scoring.SHARED_RANGES.label("shared_ranges"),
    exists().where(IS_SAVED_BY_VIEWER).correlate(User).label("is_saved"),
)


def build_partner(row: Row[*tuple[Any, ...]]) -> Partner:
    """Convert a row of SELECT_PARTNERS."""
    return Partner(
        user_id=row.id,
        display_name=row.display_name,
        level=convert_to_level(row.level_tenths),
        side=row.side,
        style=row.style,
        score=row.score,
        factors=MatchFactors(
            level=round(row.level_fit, 2),
            availability=round(row.availability_fit, 2),
            style=row.style_fit,
            distance=round(row.distance_fit, 2),
        ),
        distance_km=round(row.distance_km),
        shared_minutes=row.shared_minutes,
        shared_availability=convert_to_blocks(row.shared_ranges),
        is_saved=row.is_saved,
    )

from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.models import Booking, BookingState, Share
from reva.bookings.queries import IS_CURRENT_SEAT, SELECT_VIEWER_BOOKING_IDS
from reva.core.errors import NotFoundError
from reva.partners.queries import SELECT_PARTNERS, build_partner
from reva.partners.schemas import PlayerProfile
from reva.partners.scoring import IS_VISIBLE_PLAYER, load_viewer_parameters
from reva.users.levels import convert_to_level
from reva.users.models import User

PLAYER_ID = bindparam("player_id", type_=Uuid())
# Counting an invitation by phone that is not accepted would disclose whose number it is.
SELECT_PLAYER_BOOKING_IDS = select(Share.booking_id).where(
    Share.user_id == PLAYER_ID, IS_CURRENT_SEAT, Share.invited_phone.is_(None)
)
COUNT_PLAYED_GAMES = select(func.count()).where(
    Booking.state == BookingState.PLAYED, Booking.id.in_(SELECT_PLAYER_BOOKING_IDS)
)
COUNT_SHARED_GAMES = COUNT_PLAYED_GAMES.where(Booking.id.in_(SELECT_VIEWER_BOOKING_IDS))
SELECT_PLAYER = select(
    User.display_name,
    User.level_tenths,
    User.side,
    User.style,
    User.created_at,
    COUNT_PLAYED_GAMES.label("game_count"),
    COUNT_SHARED_GAMES.label("shared_game_count"),
).where(User.id == PLAYER_ID, IS_VISIBLE_PLAYER)
SELECT_MATCH = SELECT_PARTNERS.where(User.id == PLAYER_ID)


async def get_player_profile(
    session: AsyncSession, viewer_id: UUID, player_id: UUID
) -> PlayerProfile:
    parameters = {**await load_viewer_parameters(session, viewer_id), "player_id": player_id}
    player = (await session.execute(SELECT_PLAYER, parameters)).one_or_none()
    if player is None:
        raise NotFoundError(f"Player {player_id} does not exist")
    match = (await session.execute(SELECT_MATCH, parameters)).one_or_none()
    return PlayerProfile(
        id=player_id,
        display_name=player.display_name,
        level=convert_to_level(player.level_tenths),
        side=player.side,
        style=player.style,
        created_at=player.created_at,
        game_count=player.game_count,
        shared_game_count=player.shared_game_count,
        match=build_partner(match) if match else None,
    )

"""The statistics of the user in the bind parameter `viewer_id`, read in one statement."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import desc, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.sql_json import aggregate_json_array, build_json_object, format_json_instant
from reva.results.models import Result, ResultPlayer
from reva.results.queries import IS_VIEWER_PLAYER, SELECT_PLAYED_RESULTS
from reva.stats.schemas import LevelPoint, Stats
from reva.users.models import User, UserState
from reva.users.players import PLAYER_SUMMARY_JSON, VIEWER_ID, build_block_condition

MAX_SAMPLED_RESULTS = 40
FREQUENT_PARTNER_COUNT = 4
RECENT_RESULT_COUNT = 5

IS_COUNTED = IS_VIEWER_PLAYER & ResultPlayer.game_number.is_not(None)
IS_FIRST_GAME = ResultPlayer.game_number == 1

TOTALS = (
    select(
        func.count().label("game_count"),
        func.count().filter(ResultPlayer.is_winner).label("win_count"),
        func.max(ResultPlayer.played_at).filter(~ResultPlayer.is_winner).label("last_loss_at"),
        func.min(ResultPlayer.played_at).label("first_game_at"),
        func.min(ResultPlayer.level_before_tenths).filter(IS_FIRST_GAME).label("initial_tenths"),
    )
    .where(IS_COUNTED)
    .cte("totals")
)
SELECT_WIN_STREAK = (
    select(func.count())
    .where(
        IS_COUNTED,
        TOTALS.c.last_loss_at.is_(None) | (ResultPlayer.played_at > TOTALS.c.last_loss_at),
    )
    .correlate(TOTALS)
)

SAMPLING_STEP = TOTALS.c.game_count // MAX_SAMPLED_RESULTS + 1
LEVEL_POINT_JSON = build_json_object(
    time=format_json_instant(Result.resolved_at), level=ResultPlayer.level_after_tenths / 10.0
)
SELECT_LEVEL_POINTS = (
    select(aggregate_json_array(LEVEL_POINT_JSON, ResultPlayer.game_number))
    .join_from(ResultPlayer, Result)
    .where(IS_COUNTED, (TOTALS.c.game_count - ResultPlayer.game_number) % SAMPLING_STEP == 0)
    .correlate(TOTALS)
)

# Subqueries look up each partner by key. With a join, the planner may scan every user.
IS_PARTNER = User.id == ResultPlayer.partner_id
PARTNERS = (
    select(
        select(PLAYER_SUMMARY_JSON).where(IS_PARTNER).scalar_subquery().label("player"),
        func.count().label("game_count"),
        func.max(ResultPlayer.played_at).label("last_game_at"),
    )
    .where(IS_COUNTED)
    .group_by(ResultPlayer.partner_id)
    .having(
        select(User.state).where(IS_PARTNER).scalar_subquery() == UserState.ACTIVE,
        ~build_block_condition(VIEWER_ID, ResultPlayer.partner_id),
    )
    .order_by(desc("game_count"), desc("last_game_at"))
    .limit(FREQUENT_PARTNER_COUNT)
    .subquery()
)
SELECT_PARTNERS = select(
    aggregate_json_array(
        build_json_object(player=PARTNERS.c.player, game_count=PARTNERS.c.game_count),
        PARTNERS.c.game_count.desc(),
        PARTNERS.c.last_game_at.desc(),
    )
)

RECENT_RESULTS = (
    SELECT_PLAYED_RESULTS.add_columns(ResultPlayer.played_at)
    .where(IS_COUNTED)
    .order_by(ResultPlayer.played_at.desc())
    .limit(RECENT_RESULT_COUNT)
    .subquery()
)
SELECT_RECENT_RESULTS = select(
    aggregate_json_array(RECENT_RESULTS.c.document, RECENT_RESULTS.c.played_at.desc())
)

STATS_JSON = build_json_object(
    level=User.level_tenths / 10.0,
    games_played=TOTALS.c.game_count,
    win_rate=TOTALS.c.win_count * 1.0 / func.greatest(TOTALS.c.game_count, 1),
    win_streak=SELECT_WIN_STREAK.scalar_subquery(),
    level_trend=SELECT_LEVEL_POINTS.scalar_subquery(),
    frequent_partners=SELECT_PARTNERS.scalar_subquery(),
    recent_results=SELECT_RECENT_RESULTS.scalar_subquery(),
)
SELECT_STATS = (
    select(STATS_JSON, TOTALS.c.first_game_at, TOTALS.c.initial_tenths / 10.0)
    .join_from(User, TOTALS, true())
    .where(User.id == VIEWER_ID)
)


async def read_stats(session: AsyncSession, user_id: UUID, now: datetime) -> Stats:
    rows = await session.execute(SELECT_STATS, {"viewer_id": user_id})
    document, first_game_at, initial_level = rows.one()
    stats = Stats.model_validate(document)
    if stats.games_played:
        stats.level_trend.insert(0, LevelPoint(time=first_game_at, level=initial_level))
        # The levels differ if the user has edited theirs since the latest result.
        if stats.level_trend[-1].level != stats.level:
            stats.level_trend.append(LevelPoint(time=now, level=stats.level))
    return stats

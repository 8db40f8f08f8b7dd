from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from dev.sample_data.clubs import SOURCE_NAME
from dev.sample_data.context import SampleContext
from dev.sample_data.payments import pay_with_card_form
from dev.stand_ins.club_feed.activities import ACTIVITIES_BY_KEY, build_occurrence_item
from reva.activities.models import Activity
from reva.activities.registration import register_player
from reva.activities.rules import DRAW_LEAD_TIME
from reva.checkout.schemas import PaymentRequest
from reva.feed.parsing import parse_item
from reva.feed.storage import store_items
from reva.results.models import Team
from reva.results.schemas import ResultRequest
from reva.results.submission import submit_result
from reva.tournaments.draw import draw_tournament
from reva.tournaments.matches import load_match
from reva.tournaments.models import TournamentMatch
from reva.tournaments.partners import choose_partner

# Seven pairs give the top seed a bye. In a match, the pair that is listed first here wins.
CUP_PAIRS = [
    ("Noa", "Omer"),
    ("Gal", "Ido"),
    ("Maya", "Shir"),
    ("Dana", "Eli"),
    ("Lior", "Ben"),
    ("Yoav", "Ron"),
    ("Tom", "Adi"),
]
# The games of the winner and the loser in each set of the first round's matches.
CUP_SCORES = [[(6, 3), (6, 4)], [(6, 4), (7, 5)], [(6, 2), (3, 6), (6, 4)]]


async def publish_past_activity(context: SampleContext, key: str, start: datetime) -> UUID:
    """Store an occurrence as the feed would have, and move the clock to its days of sale."""
    published_at = start - timedelta(days=5)
    context.clock.set_time(published_at)
    item = parse_item(SOURCE_NAME, build_occurrence_item(ACTIVITIES_BY_KEY[key], start))
    async with context.runtime.database.begin_transaction() as session:
        await store_items(session, SOURCE_NAME, [item], published_at)
    return item.row_id


async def find_upcoming_activity(context: SampleContext, key: str) -> UUID:
    """Return the first occurrence that can still be cancelled for free."""
    statement = select(Activity.id).where(
        Activity.title == ACTIVITIES_BY_KEY[key].name,
        Activity.start > context.now + timedelta(days=2),
    )
    async with context.runtime.database.open_read_session() as session:
        return (await session.scalars(statement.order_by(Activity.start).limit(1))).one()


async def register_players(
    context: SampleContext, activity_id: UUID, first_names: Sequence[str]
) -> None:
    for first_name in first_names:
        user_id = context.user_ids_by_first_name[first_name]
        context.clock.advance_time(timedelta(minutes=23))
        async with context.runtime.database.begin_transaction() as session:
            registration = await register_player(
                session, activity_id, user_id, context.clock.get_time()
            )
        request = PaymentRequest(
            registration_id=registration.id, expected_amount_agorot=registration.fee_agorot
        )
        await pay_with_card_form(context, user_id, request)


async def form_pair(context: SampleContext, activity_id: UUID, first_names: Sequence[str]) -> None:
    first_id, second_id = (context.user_ids_by_first_name[name] for name in first_names)
    now = context.clock.get_time()
    async with context.runtime.database.begin_transaction() as session:
        await choose_partner(session, activity_id, first_id, second_id, now)
        await choose_partner(session, activity_id, second_id, first_id, now)


async def score_first_round(context: SampleContext, activity_id: UUID) -> None:
    ranked_user_ids = [context.user_ids_by_first_name[name] for name, _ in CUP_PAIRS]
    statement = (
        select(TournamentMatch.id)
        .filter_by(activity_id=activity_id, round_index=0, winner_pair_id=None)
        .order_by(TournamentMatch.match_index)
    )
    async with context.runtime.database.begin_transaction() as session:
        for match_id, sets in zip(await session.scalars(statement), CUP_SCORES, strict=True):
            match = await load_match(session, match_id)
            winner_id = next(
                user_id for user_id in ranked_user_ids if user_id in match.team_a + match.team_b
            )
            has_team_a_won = winner_id in match.team_a
            team_keys = ("a", "b") if has_team_a_won else ("b", "a")
            request = ResultRequest(
                match_id=match_id,
                team_a=match.team_a,
                team_b=match.team_b,
                sets=[dict(zip(team_keys, games, strict=True)) for games in sets],
                winner=Team.A if has_team_a_won else Team.B,
            )
            await submit_result(session, winner_id, request, context.now)


async def load_running_tournament(context: SampleContext) -> None:
    start = context.now.replace(minute=0) - timedelta(hours=1)
    cup_id = await publish_past_activity(context, "city-cup", start)
    for first_names in CUP_PAIRS:
        await register_players(context, cup_id, first_names)
        await form_pair(context, cup_id, first_names)
    async with context.runtime.database.begin_transaction() as session:
        await draw_tournament(session, cup_id, start - DRAW_LEAD_TIME)
    await score_first_round(context, cup_id)


async def load_activities(context: SampleContext) -> None:
    past_class_id = await publish_past_activity(
        context, "bandeja", context.get_local_time(-12, "18:00")
    )
    await register_players(context, past_class_id, ["Noa", "Adi"])
    await load_running_tournament(context)

    context.clock.set_time(context.now - timedelta(days=1))
    class_id = await find_upcoming_activity(context, "bandeja")
    await register_players(context, class_id, ["Adi", "Noa", "Tom", "טל"])
    tournament_id = await find_upcoming_activity(context, "friday-open")
    await register_players(context, tournament_id, ["Gal", "Ido", "Omer", "Rana", "אור"])
    await form_pair(context, tournament_id, ["Gal", "Ido"])

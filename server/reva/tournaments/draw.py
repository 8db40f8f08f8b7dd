from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.cancellation import cancel_activity, revoke_registration
from reva.activities.lifecycle import lock_activity
from reva.activities.models import ActivityState
from reva.activities.notifications import notify_participants
from reva.payments.models import RefundReason
from reva.tournaments.bracket import MIN_PAIR_COUNT, build_bracket
from reva.tournaments.models import TournamentPair
from reva.tournaments.notifications import DRAWN, NO_PARTNER, TOO_FEW_PAIRS
from reva.tournaments.pairing import Entrant, Pair, pair_entrants
from reva.users.models import User


async def draw_tournament(session: AsyncSession, activity_id: UUID, now: datetime) -> None:
    """Pair the players and store the bracket. No hold outlasts the deadline, so all have paid."""
    activity = await lock_activity(session, activity_id, now)
    registrations = {item.user_id: item for item in activity.active_registrations}
    user_rows = await session.scalars(select(User).where(User.id.in_(registrations)))
    users = {user.id: user for user in user_rows}
    pairing = pair_entrants(
        [
            Entrant(user_id, users[user_id].level_tenths, registration.partner_id)
            for user_id, registration in registrations.items()
        ]
    )
    if len(pairing.seeded_pairs) < MIN_PAIR_COUNT:
        await cancel_activity(session, activity, RefundReason.TOO_FEW_PAIRS, TOO_FEW_PAIRS, now)
        return
    if pairing.unpaired_user_id:
        registration = registrations[pairing.unpaired_user_id]
        await revoke_registration(
            session, activity, registration, RefundReason.NO_PARTNER, NO_PARTNER, now
        )
    await store_bracket(session, activity_id, pairing.seeded_pairs)
    activity.state = ActivityState.DRAWN
    activity.drawn_at = now
    for first, second in pairing.seeded_pairs:
        for player, partner in ((first, second), (second, first)):
            partner_name = users[partner.user_id].display_name
            await notify_participants(
                session, activity, [player.user_id], DRAWN, now, player_name=partner_name
            )


async def store_bracket(
    session: AsyncSession, activity_id: UUID, seeded_pairs: Sequence[Pair]
) -> None:
    pairs = [
        TournamentPair(
            activity_id=activity_id,
            seed=seed,
            first_player_id=first.user_id,
            second_player_id=second.user_id,
        )
        for seed, (first, second) in enumerate(seeded_pairs, start=1)
    ]
    session.add_all(pairs)
    await session.flush()
    session.add_all(build_bracket(activity_id, [pair.id for pair in pairs]))

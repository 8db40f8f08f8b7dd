"""Invented clubs, players and games, created through the same services as real ones."""

from dataclasses import replace

import httpx
from sqlalchemy import select

from dev.app import run_due_jobs
from dev.clock import FrozenClock
from dev.sample_data.activities import load_activities
from dev.sample_data.bookings import load_bookings, load_cancelled_booking
from dev.sample_data.chat import load_chat
from dev.sample_data.clips import load_clips
from dev.sample_data.clubs import load_clubs
from dev.sample_data.context import SampleContext
from dev.sample_data.games import load_games
from dev.sample_data.notifications import prune_notifications
from dev.sample_data.players import load_players
from dev.sample_data.results import load_results
from reva.runtime import Runtime
from reva.users.models import User


async def load_sample_data(runtime: Runtime, http_client: httpx.AsyncClient) -> None:
    """Bring the clubs up to date. Add the players and their history to an empty database."""
    now = runtime.get_time().replace(second=0, microsecond=0)
    clock = FrozenClock(now)
    sample_runtime = replace(runtime, services=replace(runtime.services, clock=clock))
    context = SampleContext(sample_runtime, clock, http_client, now)
    await load_clubs(context)
    async with runtime.database.open_read_session() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
    for load_feature in (
        load_players,
        load_cancelled_booking,
        load_bookings,
        load_results,
        load_games,
        load_activities,
        load_clips,
        load_chat,
    ):
        await load_feature(context)
        clock.set_time(now)
    await run_due_jobs(sample_runtime)
    await prune_notifications(context)

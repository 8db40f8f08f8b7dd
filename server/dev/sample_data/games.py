from typing import NamedTuple

from dev.sample_data.bookings import create_sample_booking
from dev.sample_data.context import SampleContext
from reva.partners.saved import save_partner


class SampleGame(NamedTuple):
    club_name: str
    day_offset: int
    clock_time: str
    level_range: tuple[float, float]
    first_names: list[str]


GAMES = [
    SampleGame("Yarkon Padel", 1, "21:00", (2.5, 4.5), ["Maya", "Yoav", "Shir"]),
    SampleGame("The Glass House", 1, "21:30", (4.0, 5.0), ["Gal", "Ido"]),
    SampleGame("Marina Padel", 2, "07:00", (2.5, 4.0), ["Tom", "טל"]),
    SampleGame("Dunes Padel", 2, "19:30", (3.0, 4.0), ["Ron", "Adi", "Ben", "אור"]),
    SampleGame("Carmel Courts", 3, "18:30", (3.0, 5.0), ["Rana"]),
    SampleGame("Bandeja Arena", 4, "18:00", (1.0, 2.5), ["Amit", "Yael"]),
    SampleGame("Sharon Padel Club", 4, "20:00", (3.0, 4.5), ["Lior"]),
    SampleGame("Yarkon Padel", 5, "07:30", (5.0, 7.0), ["Nadav"]),
]


async def load_games(context: SampleContext) -> None:
    for game in GAMES:
        start = context.get_local_time(game.day_offset, game.clock_time)
        await create_sample_booking(
            context, game.club_name, start, game.first_names, level_range=game.level_range
        )
    user_ids = context.user_ids_by_first_name
    async with context.runtime.database.begin_transaction() as session:
        for first_name in ("Shir", "Ron"):
            await save_partner(session, user_ids["Noa"], user_ids[first_name], context.now)

from datetime import timedelta
from uuid import UUID

from dev.sample_data.bookings import create_sample_booking
from dev.sample_data.context import SampleContext
from reva.bookings.lifecycle import lock_booking
from reva.results.models import Team
from reva.results.review import confirm_result
from reva.results.schemas import ResultRequest, ResultSetRequest
from reva.results.submission import submit_result

# The games of team A and team B, then their tiebreak points if the set had a tiebreak.
SampleSets = list[tuple[int, ...]]

# The day offset, the club, the players (team A first) and the sets. With the two games of
# load_bookings, they take Noa from 3.0 to 3.6.
EARLIER_GAMES: list[tuple[int, str, list[str], SampleSets]] = [
    (-91, "Yarkon Padel", ["Noa", "Omer", "Dana", "Eli"], [(6, 4), (7, 5)]),
    (-83, "The Glass House", ["Omer", "Noa", "Ron", "Ben"], [(3, 6), (4, 6)]),
    (-75, "Yarkon Padel", ["Dana", "Noa", "Eli", "Ron"], [(6, 2), (4, 6), (6, 3)]),
    (-66, "The Glass House", ["Noa", "Omer", "Ron", "Ben"], [(7, 6, 7, 4), (6, 4)]),
    (-56, "Marina Padel", ["Eli", "Noa", "Dana", "Ben"], [(6, 3), (6, 4)]),
    (-47, "Yarkon Padel", ["Noa", "Omer", "Dana", "Eli"], [(5, 7), (6, 3), (6, 4)]),
    (-38, "The Glass House", ["Shir", "Maya", "Noa", "Dana"], [(6, 2), (7, 5)]),
    (-29, "Yarkon Padel", ["Omer", "Noa", "Ron", "Ben"], [(6, 1), (6, 4)]),
    (-21, "Marina Padel", ["Noa", "Eli", "Shir", "Lior"], [(6, 7, 5, 7), (4, 6)]),
    (-14, "The Glass House", ["Shir", "Noa", "Maya", "Lior"], [(6, 4), (3, 6), (7, 5)]),
]


async def record_result(
    context: SampleContext, booking_id: UUID, sets: SampleSets, *, is_confirmed: bool = True
) -> None:
    """Submit a result in which the first two seats are team A."""
    async with context.runtime.database.begin_transaction() as session:
        booking = await lock_booking(session, booking_id, context.now)
        user_ids = [share.user_id for share in booking.seats if share.user_id]
        final_games_a, final_games_b, *_ = sets[-1]
        request = ResultRequest(
            booking_id=booking_id,
            team_a=user_ids[:2],
            team_b=user_ids[2:],
            sets=[dict(zip(ResultSetRequest.model_fields, item, strict=False)) for item in sets],
            winner=Team.A if final_games_a > final_games_b else Team.B,
        )
        result_id = await submit_result(session, booking.organiser_id, request, booking.end)
        if is_confirmed:
            await confirm_result(session, result_id, user_ids[2], booking.end + timedelta(hours=1))


async def load_results(context: SampleContext) -> None:
    async def create_played_booking(day_offset: int, club_name: str, names: list[str]) -> UUID:
        start = context.get_local_time(day_offset, "19:00")
        return await create_sample_booking(context, club_name, start, names)

    for day_offset, club_name, first_names, sets in EARLIER_GAMES:
        booking_id = await create_played_booking(day_offset, club_name, first_names)
        await record_result(context, booking_id, sets)
    booking_ids = context.booking_ids_by_key
    await record_result(context, booking_ids["last_week"], [(6, 3), (6, 2)])
    await record_result(context, booking_ids["latest"], [(6, 4), (7, 6, 9, 7)])

    booking_ids["unscored"] = await create_played_booking(
        -4, "The Glass House", ["Noa", "Omer", "Dana", "Eli"]
    )
    booking_ids["unconfirmed"] = await create_played_booking(
        -1, "The Glass House", ["Eli", "Lior", "Noa", "Dana"]
    )
    await record_result(context, booking_ids["unconfirmed"], [(4, 6), (5, 7)], is_confirmed=False)

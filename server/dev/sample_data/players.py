from datetime import timedelta
from typing import NamedTuple

from dev.sample_data.context import SampleContext
from reva.core.localization import Language
from reva.users.models import User
from reva.users.phones import normalize_phone
from reva.users.schemas import AvailabilityBlock, ProfileUpdate
from reva.users.service import apply_profile_update

MORNING = (6 * 60, 12 * 60)
EVENING = (17 * 60, 23 * 60)
TEST_LOGIN_COUNT = 4


class SamplePlayer(NamedTuple):
    display_name: str
    level: float
    side: str
    style: str
    home_city: str
    evening_weekdays: list[int]
    morning_weekdays: list[int]


PLAYERS = [
    SamplePlayer("Noa Levi", 3.0, "right", "balanced", "tel-aviv", [0, 2, 4, 6], [5, 6]),
    SamplePlayer("Omer Katz", 3.0, "left", "attacking", "tel-aviv", [0, 2, 4], [5]),
    SamplePlayer("Dana Mizrahi", 3.5, "either", "defensive", "ramat-gan", [2, 3, 6], [6]),
    SamplePlayer("Eli Barak", 3.5, "left", "balanced", "herzliya", [1, 4, 6], [5]),
    SamplePlayer("Shir Oz", 4.0, "left", "balanced", "givatayim", [0, 2, 4, 6], [5]),
    SamplePlayer("Yoav Gil", 3.0, "either", "attacking", "ramat-gan", [4], [5, 6]),
    SamplePlayer("Maya Tal", 4.0, "left", "defensive", "ramat-hasharon", [1, 4], []),
    SamplePlayer("Tom Raz", 3.0, "right", "attacking", "petah-tikva", [0, 3], [6]),
    SamplePlayer("Gal Peretz", 4.5, "left", "attacking", "tel-aviv", [1, 3], [0, 2]),
    SamplePlayer("Ido Lavi", 4.5, "right", "balanced", "holon", [1, 2], []),
    SamplePlayer("Adi Shalev", 3.0, "right", "defensive", "tel-aviv", [2, 3], [5]),
    SamplePlayer("Ron Avraham", 3.5, "either", "balanced", "rishon-lezion", [0, 4], [6]),
    SamplePlayer("Lior Dahan", 4.0, "left", "attacking", "raanana", [2, 6], [5]),
    SamplePlayer("Ben Friedman", 3.5, "right", "balanced", "netanya", [1, 3], [5]),
    SamplePlayer("טל אשכנזי", 3.0, "either", "balanced", "tel-aviv", [0, 1], [5]),
    SamplePlayer("אור ביטון", 3.5, "right", "defensive", "bat-yam", [3, 4], []),
    SamplePlayer("Rana Haddad", 4.0, "left", "attacking", "haifa", [2, 4], [5]),
    SamplePlayer("Amit Segal", 2.0, "either", "defensive", "tel-aviv", [0, 2], [6]),
    SamplePlayer("Yael Cohen", 1.5, "right", "balanced", "jerusalem", [1, 3], [5]),
    SamplePlayer("Nadav Stern", 5.5, "left", "attacking", "herzliya", [0, 1, 3], []),
]


def get_phone(player_index: int) -> str:
    return f"052-555-{player_index + 101:04}"


def format_test_logins() -> str:
    logins = [
        f"  {get_phone(index)}  {player.display_name}"
        for index, player in enumerate(PLAYERS[:TEST_LOGIN_COUNT])
    ]
    return "\n".join(["Test logins (each SMS code is printed here):", *logins])


def build_profile_update(player: SamplePlayer) -> ProfileUpdate:
    periods = [(weekday, EVENING) for weekday in player.evening_weekdays]
    periods += [(weekday, MORNING) for weekday in player.morning_weekdays]
    return ProfileUpdate(
        display_name=player.display_name,
        level=player.level,
        side=player.side,
        style=player.style,
        home_city=player.home_city,
        availability=[
            AvailabilityBlock(weekday=weekday, start_min=start_min, end_min=end_min)
            for weekday, (start_min, end_min) in periods
        ],
    )


async def load_players(context: SampleContext) -> None:
    async with context.runtime.database.begin_transaction() as session:
        for index, player in enumerate(PLAYERS):
            user = User(
                phone=normalize_phone(get_phone(index)),
                language=Language.ENGLISH,
                created_at=context.now - timedelta(days=120),
            )
            apply_profile_update(user, build_profile_update(player))
            session.add(user)
            await session.flush()
            context.user_ids_by_first_name[player.display_name.split()[0]] = user.id

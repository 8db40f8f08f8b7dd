from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import count

from reva.clubs.models import Club, Court, Slot
from reva.core.clock import ISRAEL_TIME_ZONE
from reva.users.models import User
from reva.users.schemas import ProfileUpdate
from reva.users.service import apply_profile_update
from reva.users.sessions import create_session_token
from tests.support.player import Player


def parse_local_time(text):
    """Return the UTC instant of an Israeli wall-clock time such as "2027-01-12 19:00"."""
    return datetime.fromisoformat(text).replace(tzinfo=ISRAEL_TIME_ZONE).astimezone(UTC)


START_TIME = parse_local_time("2027-01-09 10:00")
SLOT_START = parse_local_time("2027-01-12 19:00")

CLUB_DEFAULTS = {
    "external_id": "yarkon",
    "name": "Yarkon Padel",
    "name_he": "פאדל הירקון",
    "city": "Tel Aviv",
    "city_he": "תל אביב",
    "address": "1 Park Road",
    "address_he": "דרך הפארק 1",
    "lat": 32.1,
    "lng": 34.8,
    "indoor": False,
    "has_replay": False,
    "photo_urls": [],
}


@dataclass
class Game:
    booking: dict
    slot: Slot
    players: list[Player]
    payments: list[dict]

    @property
    def organiser(self):
        return self.players[0]


class Factory:
    def __init__(self, runtime, client):
        self.runtime = runtime
        self.client = client
        self._player_numbers = count(1)

    async def insert_row(self, row):
        async with self.runtime.database.begin_transaction() as session:
            session.add(row)
        return row

    async def create_player(self, level=3.5, language="en", **profile_fields):
        number = next(self._player_numbers)
        now = self.runtime.get_time()
        user = User(
            phone=f"+97254600{number:04}",
            level_tenths=round(level * 10),
            language=language,
            created_at=now,
        )
        fields = {"display_name": f"Player {number}", "home_city": "tel-aviv", **profile_fields}
        apply_profile_update(user, ProfileUpdate(**fields))
        await self.insert_row(user)
        async with self.runtime.database.begin_transaction() as session:
            token = await create_session_token(session, self.runtime.settings, user.id, now)
        return Player(self.client, user.id, user.phone, token)

    async def create_players(self, player_count, **fields):
        return [await self.create_player(**fields) for _ in range(player_count)]

    async def create_club(self, **columns):
        return await self.insert_row(Club(**{**CLUB_DEFAULTS, **columns}))

    async def create_court(self, club=None, number=1):
        club = club or await self.create_club()
        return await self.insert_row(
            Court(
                club_id=club.id,
                external_id=f"court-{number}",
                name=f"Court {number}",
                name_he=f"מגרש {number}",
                sort_index=number,
            )
        )

    async def create_slot(
        self, court=None, start=SLOT_START, duration_min=90, price_agorot=25_000, **columns
    ):
        court = court or await self.create_court()
        slot = Slot(
            court_id=court.id,
            start=start,
            end=start + timedelta(minutes=duration_min),
            duration_min=duration_min,
            price_agorot=price_agorot,
            **columns,
        )
        slot.club_id = court.club_id
        return await self.insert_row(slot)

    async def create_game(self, player_count=4, paid_count=0, seat_count=4, slot=None, **fields):
        """Book for `player_count` new players, of whom the first `paid_count` pay."""
        slot = slot or await self.create_slot()
        organiser, *friends = players = await self.create_players(player_count)
        booking = await organiser.create_booking(slot, friends, playerCount=seat_count, **fields)
        payments = [await player.pay_share(booking) for player in players[:paid_count]]
        return Game(await organiser.get_booking(booking), slot, players, payments)

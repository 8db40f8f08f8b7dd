"""One of each resource that a route can name, created through the API."""

import re
from dataclasses import dataclass
from datetime import timedelta

from reva.activities.rules import DRAW_LEAD_TIME
from reva.tournaments.jobs import draw_due_tournaments
from tests.support.activities import create_registration, create_tournament, get_bracket
from tests.support.apple import request_apple_credential
from tests.support.changes import get_quote
from tests.support.club_api import create_club_system
from tests.support.games import update_user_columns
from tests.support.player import read_json
from tests.support.results import build_result_body, create_started_game, submit_result
from tests.support.sign_in import request_sms_code

DATE = "2027-01-12"
SIGN_IN_PHONE = "+972522345678"
NEW_PHONE = "+972522345679"
NEW_EMAIL = "new-address@example.com"
CHANGE = {"type": "set_visibility", "visibility": "private"}


@dataclass(frozen=True)
class PersonalData:
    phone_digits: str
    email: str
    lat: str
    lng: str


class Scenario:
    """`owner` owns the private resources, and `stranger` has no part in any of them."""

    def __init__(self, factory):
        self.factory = factory
        self.personal_data_by_player = {}
        # Ids and tokens that no response to the stranger may contain.
        self.private_ids = {}

    async def create_resources(self):
        await self._create_players()
        # These two move the clock, so they precede everything that can expire.
        await self._create_results()
        await self._create_tournaments()
        await self._create_club_resources()
        await self._create_private_booking()
        await self._create_credentials()

    async def _create_players(self):
        for number in range(1, 7):
            # Far from Israel, so that no city or club has the same coordinates.
            lat, lng = f"71.7{number}", f"95.2{number}"
            email = f"player{number}@example.com"
            player = await self.factory.create_player(location={"lat": lat, "lng": lng})
            await update_user_columns(self.factory, player, email=email)
            phone_digits = player.phone.removeprefix("+972")
            self.personal_data_by_player[player] = PersonalData(phone_digits, email, lat, lng)
        *self.members, self.newcomer, self.stranger = self.personal_data_by_player
        self.owner, self.friend, self.accepting_invitee, self.declining_invitee = self.members

    async def _create_results(self):
        players = [self.owner, self.friend]
        for name in ("result", "disputable_result"):
            game = await create_started_game(self.factory, players)
            self.private_ids[name] = (await submit_result(game))["id"]
        self.result_body = build_result_body(await create_started_game(self.factory, players))

    async def _create_tournaments(self):
        runtime = self.factory.runtime
        draw_time = runtime.get_time() + timedelta(hours=1)
        drawn_tournament = await create_tournament(self.factory, start=draw_time + DRAW_LEAD_TIME)
        for player in self.members:
            await create_registration(player, drawn_tournament)
        runtime.services.clock.set_time(draw_time)
        await draw_due_tournaments(runtime)
        self.drawn_tournament_id = str(drawn_tournament.id)
        self.match_id = (await get_bracket(self.owner, drawn_tournament))["matches"][0]["id"]

        tournament = await create_tournament(self.factory)
        self.tournament_id = str(tournament.id)
        await create_registration(self.friend, tournament)
        self.private_ids["registration"] = (await create_registration(self.owner, tournament))["id"]

    async def _create_club_resources(self):
        factory, owner = self.factory, self.owner
        self.club_system = await create_club_system(factory)
        self.club_id = str(self.club_system.club.id)
        self.free_slot = await factory.create_slot()
        self.open_game = await self.friend.create_booking(
            await factory.create_slot(),
            [{"phone": self.accepting_invitee.phone, "label": "Dana"}],
            visibility="open",
        )
        recorded_slot = await factory.create_slot(self.club_system.court, price_agorot=0)
        self.alert_body = {"clubIds": [self.club_id], "date": DATE}
        self.private_ids |= {
            "recorded_booking": (await owner.create_booking(recorded_slot))["id"],
            "clip": read_json(await self.club_system.upload_clip())["id"],
            "alert": read_json(await owner.post("/slot-alerts", self.alert_body))["id"],
            "open_game_link": self.open_game["invitationUrl"],
        }

    async def _create_private_booking(self):
        owner = self.owner
        booking = await owner.create_booking(await self.factory.create_slot(), self.members[1:])
        payment = await owner.pay_share(booking, saveCard=True)
        message = await owner.post(f"/bookings/{booking['id']}/messages", {"text": "Bring balls"})
        self.quote_id = (await get_quote(owner, booking, CHANGE))["quoteId"]
        _, friend_share, accepted_share, declined_share = booking["shares"]
        self.private_ids |= {
            "booking": booking["id"],
            "friend_share": friend_share["id"],
            "accepted_token": accepted_share["invitationUrl"].rpartition("/")[2],
            "declined_token": declined_share["invitationUrl"].rpartition("/")[2],
            "payment": payment["id"],
            "card": (await owner.get_json("/me/cards"))["items"][0]["id"],
            "message": read_json(message)["id"],
            "notification": (await owner.get_json("/notifications"))["items"][0]["id"],
        }

    async def _create_credentials(self):
        client = self.factory.client
        self.apple_credential = await request_apple_credential(client)
        self.sign_in_code = await request_sms_code(client, SIGN_IN_PHONE)
        self.phone_code = await request_sms_code(client, NEW_PHONE)
        read_json(await self.owner.post("/me/email/request", {"email": NEW_EMAIL}))
        [mail] = (await self.owner.get_json("/dev/mail", to=NEW_EMAIL))["items"]
        self.email_code = re.search(r"\d{6}", mail["html"]).group()

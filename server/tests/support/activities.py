from datetime import timedelta

from reva.activities.models import Activity, ActivityType
from tests.support.factory import parse_local_time
from tests.support.player import read_json

ACTIVITY_START = parse_local_time("2027-01-12 19:00")
DRAW_TIME = parse_local_time("2027-01-12 18:00")

ACTIVITY_DEFAULTS = {
    "external_id": "clinic",
    "type": ActivityType.CLASS,
    "title": "Smash Clinic",
    "title_he": "סדנת סמאש",
    "capacity": 16,
    "fee_agorot": 9000,
    "level_min_tenths": 10,
    "level_max_tenths": 70,
}


async def create_activity(factory, club=None, start=ACTIVITY_START, **columns):
    club = club or await factory.create_club()
    end = start + timedelta(hours=2)
    return await factory.insert_row(
        Activity(club_id=club.id, start=start, end=end, **(ACTIVITY_DEFAULTS | columns))
    )


async def create_tournament(factory, fee_agorot=0, **columns):
    return await create_activity(
        factory, type=ActivityType.TOURNAMENT, title="Winter Cup", fee_agorot=fee_agorot, **columns
    )


async def get_activity(player, activity):
    return await player.get_json(f"/activities/{activity.id}")


async def get_registration(player, activity):
    return (await get_activity(player, activity))["registration"]


async def request_registration(player, activity):
    return await player.post(f"/activities/{activity.id}/registrations")


async def create_registration(player, activity):
    return read_json(await request_registration(player, activity))


async def request_fee_payment(player, registration, **fields):
    body = {"registrationId": registration["id"], "expectedAmountAgorot": registration["feeAgorot"]}
    return await player.post("/payments", body | fields)


async def open_fee_form(player, registration):
    return read_json(await request_fee_payment(player, registration))


async def register_and_pay(player, activity):
    """Return the payment, or None if the activity is free."""
    registration = await create_registration(player, activity)
    if registration["state"] == "paid":
        return None
    return await player.submit_card_form(await open_fee_form(player, registration))


async def create_entrants(factory, tournament, levels):
    """Register one new player for each of `levels`, in that order."""
    players = [await factory.create_player(level=level) for level in levels]
    for player in players:
        await register_and_pay(player, tournament)
    return players


async def request_cancellation(player, activity, expected_refund_agorot):
    registration = await get_registration(player, activity)
    body = {"expectedRefundAgorot": expected_refund_agorot}
    return await player.post(f"/registrations/{registration['id']}/cancel", body)


async def request_partner(player, tournament, partner):
    body = {"partnerId": partner and partner.id}
    return await player.put(f"/activities/{tournament.id}/partner", body)


async def form_pair(tournament, first, second):
    read_json(await request_partner(first, tournament, second))
    read_json(await request_partner(second, tournament, first))


async def get_bracket(player, tournament):
    return await player.get_json(f"/activities/{tournament.id}/bracket")

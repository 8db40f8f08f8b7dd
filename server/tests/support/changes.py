from tests.support.player import Player, read_json

LEAVE = {"type": "leave"}
CANCEL = {"type": "cancel"}


def build_invitee(invitee):
    """An invitee is a Player, or a dictionary with a phone and a label."""
    return {"userId": invitee.id} if isinstance(invitee, Player) else invitee


def build_addition(*invitees):
    return {"type": "add_players", "invitees": [build_invitee(item) for item in invitees]}


def build_removal(booking, seat_index):
    return {"type": "remove_player", "shareId": booking["shares"][seat_index]["id"]}


def build_replacement(booking, seat_index, invitee=None):
    share_id = booking["shares"][seat_index]["id"]
    return {"type": "replace_player", "shareId": share_id, "invitee": build_invitee(invitee)}


async def request_quote(player, booking, change):
    return await player.post(f"/bookings/{booking['id']}/change-quotes", {"change": change})


async def get_quote(player, booking, change):
    return read_json(await request_quote(player, booking, change))


async def request_change(player, booking, change, quote):
    body = {"change": change, "quoteId": quote["quoteId"]}
    return await player.post(f"/bookings/{booking['id']}/changes", body)


async def apply_change(player, booking, change):
    """Quote the change, apply it and return the booking."""
    quote = await get_quote(player, booking, change)
    return read_json(await request_change(player, booking, change, quote))


def list_share_values(booking, field):
    return [share[field] for share in booking["shares"]]


def list_line_values(quote, field):
    return [line[field] for line in quote["lines"]]

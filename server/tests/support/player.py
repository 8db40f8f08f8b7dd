def read_json(response):
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def read_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json().get("code")


class Player:
    """A signed-in API caller. The HTTP verbs return the response, the rest its JSON."""

    def __init__(self, client, user_id, phone, token):
        self.client = client
        self.id = str(user_id)
        self.phone = phone
        self.token = token

    async def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return await self.client.request(method, path, headers=headers, **options)

    async def get(self, path, **params):
        return await self.request("GET", path, params=params or None)

    async def post(self, path, body=None, headers=None):
        return await self.request("POST", path, json=body, headers=headers)

    async def put(self, path, body=None):
        return await self.request("PUT", path, json=body)

    async def patch(self, path, body):
        return await self.request("PATCH", path, json=body)

    async def delete(self, path, **params):
        return await self.request("DELETE", path, params=params or None)

    async def get_json(self, path, **params):
        return read_json(await self.get(path, **params))

    async def request_booking(self, slot, invitees=(), headers=None, **fields):
        """An invitee is a Player, or a dictionary with a phone and a label."""
        body = {
            "slotId": str(slot.id),
            "playerCount": 4,
            "visibility": "private",
            "invitees": [
                {"userId": item.id} if isinstance(item, Player) else item for item in invitees
            ],
            "expectedPriceAgorot": slot.price_agorot,
            **fields,
        }
        return await self.post("/bookings", body, headers)

    async def create_booking(self, slot, invitees=(), **fields):
        return read_json(await self.request_booking(slot, invitees, **fields))

    async def get_booking(self, booking):
        return await self.get_json(f"/bookings/{booking['id']}")

    async def get_share(self, booking):
        shares = (await self.get_booking(booking))["shares"]
        return next(share for share in shares if share["userId"] == self.id)

    async def request_payment(self, booking, headers=None, **fields):
        share = await self.get_share(booking)
        body = {"shareId": share["id"], "expectedAmountAgorot": share["dueAgorot"], **fields}
        return await self.post("/payments", body, headers)

    async def open_card_form(self, booking, **fields):
        return read_json(await self.request_payment(booking, **fields))

    async def submit_card_form(self, payment, outcome="approved"):
        read_json(await self.post(f"/dev/payments/{payment['id']}/complete", {"outcome": outcome}))
        return await self.get_payment(payment)

    async def get_payment(self, payment):
        return await self.get_json(f"/payments/{payment['id']}")

    async def pay_share(self, booking, **fields):
        return await self.submit_card_form(await self.open_card_form(booking, **fields))

    async def cover_rest(self, booking):
        amount = (await self.get_booking(booking))["remainingAgorot"]
        return await self.pay_share(booking, payRemainingBalance=True, expectedAmountAgorot=amount)

"""Builders of RPDE items, and a feed that answers through a mock transport."""

from dataclasses import replace
from uuid import uuid4

import httpx
from sqlalchemy import select

from reva.clubs.models import Slot
from reva.feed.items import derive_club_id
from reva.feed.models import Feed
from reva.feed.polling import POLL_INTERVAL, poll_due_feeds
from reva.feed.service import add_feed
from reva.integrations.club_feed import HttpClubFeedClient

FEED_URL = "https://club.test/feed"


def build_item(kind, item_id, data, modified=1):
    return {"state": "updated", "kind": kind, "id": item_id, "modified": modified, "data": data}


def build_deletion(item, modified=2):
    return {"state": "deleted", "kind": item["kind"], "id": item["id"], "modified": modified}


def build_facility_item(court_numbers=(1,), modified=1, **location_fields):
    data = {
        "location": {
            "@id": "https://club.test/place",
            "name": "Yarkon Padel",
            "address": {"streetAddress": "1 Park Road", "addressLocality": "Tel Aviv"},
            "geo": {"latitude": 32.1, "longitude": 34.8},
            **location_fields,
        },
        "individualFacilityUse": [
            {"@id": f"https://club.test/courts/{number}", "name": f"Court {number}"}
            for number in court_numbers
        ],
    }
    return build_item("FacilityUse", "padel", data, modified)


def build_slot_item(item_id="slot", modified=1, price=250, currency="ILS", **fields):
    data = {
        "facilityUse": "https://club.test/courts/1",
        "startDate": "2027-01-12T17:00:00Z",
        "duration": "PT1H30M",
        "remainingUses": 1,
        "offers": [{"price": price, "priceCurrency": currency}],
        **fields,
    }
    return build_item("IndividualFacilityUse/Slot", item_id, data, modified)


class MockFeed:
    def __init__(self, runtime):
        # Response caches outlive a test, so each test derives different row ids.
        self.source_name = str(uuid4())
        self.club_id = derive_club_id(self.source_name, "https://club.test/place")
        self.pages = []
        self.requested_urls = []
        # An async function of the request. A response that it returns replaces the page.
        self.intercept_request = None
        client = httpx.AsyncClient(transport=httpx.MockTransport(self._handle_request))
        services = replace(runtime.services, club_feed=HttpClubFeedClient(client))
        self.runtime = replace(runtime, services=services)

    @classmethod
    async def register(cls, runtime):
        feed = cls(runtime)
        async with runtime.database.begin_transaction() as session:
            feed.id = await add_feed(session, feed.source_name, FEED_URL, runtime.get_time())
        return feed

    async def _handle_request(self, request):
        self.requested_urls.append(str(request.url))
        if self.intercept_request and (response := await self.intercept_request(request)):
            return response
        page_index = int(request.url.params.get("page", 0))
        if page_index >= len(self.pages):
            return httpx.Response(200, json={"next": str(request.url), "items": []})
        next_url = f"{FEED_URL}?page={page_index + 1}"
        return httpx.Response(200, json={"next": next_url, "items": self.pages[page_index]})

    def set_response(self, status_code, **options):
        async def build_response(_request):
            return httpx.Response(status_code, **options)

        self.intercept_request = build_response

    async def poll_after(self, delay=POLL_INTERVAL):
        self.runtime.services.clock.advance_time(delay)
        await poll_due_feeds(self.runtime)

    async def publish_page(self, *items):
        self.pages.append(items)
        await self.poll_after()

    async def get_row(self):
        async with self.runtime.database.open_read_session() as session:
            return await session.get(Feed, self.id)

    async def list_slots(self):
        async with self.runtime.database.open_read_session() as session:
            return (await session.scalars(select(Slot).order_by(Slot.start))).all()

    async def list_prices(self):
        return [slot.price_agorot for slot in await self.list_slots()]

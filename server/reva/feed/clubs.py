"""Clubs, courts and slots: the FacilityUse and Slot items."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid5

from sqlalchemy import Uuid, any_, delete, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from reva.clubs.models import Club, Court, Slot
from reva.clubs.rules import TIERS_ADAPTER
from reva.clubs.service import increment_club_revisions
from reva.feed.bulk import build_bulk_insert, upsert_rows
from reva.feed.items import FeedItem, derive_club_id, derive_court_id
from reva.feed.schemas import FacilityUseData, SlotData


def build_club_row(source_name: str, facility: FacilityUseData) -> dict[str, object]:
    location, address = facility.location, facility.location.address
    return {
        "id": derive_club_id(source_name, location.id),
        "external_id": location.id,
        "name": location.name,
        "name_he": location.name_he or location.name,
        "city": address.address_locality,
        "city_he": address.address_locality_he or address.address_locality,
        "address": address.street_address,
        "address_he": address.street_address_he or address.street_address,
        "phone": location.telephone,
        "lat": location.geo.latitude,
        "lng": location.geo.longitude,
        "indoor": facility.facility_setting.endswith("IndoorFacility"),
        "has_replay": location.has_replay,
        "photo_urls": [image.url for image in location.image],
        "cancellation_tiers": TIERS_ADAPTER.dump_python(location.cancellation_tiers),
    }


def build_court_rows(
    source_name: str, facility_use_id: UUID, facility: FacilityUseData
) -> list[dict[str, object]]:
    return [
        {
            "id": derive_court_id(source_name, court.id),
            "club_id": derive_club_id(source_name, facility.location.id),
            "external_id": court.id,
            "facility_use_id": facility_use_id,
            "name": court.name,
            "name_he": court.name_he or court.name,
            "sort_index": index,
            "is_active": True,
        }
        for index, court in enumerate(facility.individual_facility_use)
    ]


def build_slot_row(item_id: UUID, court_id: UUID, slot: SlotData) -> dict[str, object]:
    return {
        # A moved slot gets a new id, so that nobody books a court or a time that they never saw.
        "id": uuid5(item_id, f"{court_id} {slot.start_date.timestamp()} {slot.duration}"),
        "feed_item_id": item_id,
        "court_id": court_id,
        "start": slot.start_date,
        "end": slot.get_end_time(),
        "duration_min": slot.duration // timedelta(minutes=1),
        "price_agorot": slot.offers[0].price_agorot,
        "is_taken_at_club": slot.remaining_uses == 0,
    }


async def store_facility_items(
    session: AsyncSession, source_name: str, items: Sequence[FeedItem[FacilityUseData]]
) -> set[UUID]:
    """Return the ids of the changed clubs. A court that its item omits becomes inactive."""
    if not items:
        return set()
    is_item_court = Court.facility_use_id == any_(
        literal([item.row_id for item in items], ARRAY(Uuid))
    )
    club_ids = set(
        await session.scalars(
            update(Court).where(is_item_court).values(is_active=False).returning(Court.club_id)
        )
    )
    club_rows, court_rows = [], []
    for item in items:
        if item.data:
            club_ids.add(derive_club_id(source_name, item.data.location.id))
            club_rows.append(build_club_row(source_name, item.data))
            court_rows += build_court_rows(source_name, item.row_id, item.data)
    await upsert_rows(session, Club, club_rows)
    await upsert_rows(session, Court, court_rows)
    await increment_club_revisions(session, club_ids)
    return club_ids


async def store_slot_items(
    session: AsyncSession, source_name: str, items: Sequence[FeedItem[SlotData]]
) -> set[UUID]:
    """Replace or delete each item's slot, and return the ids of the changed clubs."""
    if not items:
        return set()
    is_item_slot = Slot.feed_item_id == any_(literal([item.row_id for item in items], ARRAY(Uuid)))
    previous_court_ids = await session.scalars(
        delete(Slot).where(is_item_slot).returning(Slot.court_id)
    )
    slots_by_item_id = {item.row_id: item.data for item in items if item.data}
    court_ids_by_external_id = {
        external_id: derive_court_id(source_name, external_id)
        for external_id in {slot.facility_use for slot in slots_by_item_id.values()}
    }
    rows = [
        build_slot_row(item_id, court_ids_by_external_id[slot.facility_use], slot)
        for item_id, slot in slots_by_item_id.items()
    ]
    if rows:
        await session.execute(build_bulk_insert(Slot, rows))
    court_ids = list({*previous_court_ids, *court_ids_by_external_id.values()})
    is_changed_court = Court.id == any_(literal(court_ids, ARRAY(Uuid)))
    return set(await session.scalars(select(Court.club_id).where(is_changed_court)))

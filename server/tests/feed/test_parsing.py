import json

import pytest

from reva.feed.parsing import FeedFormatError, parse_page
from tests.support.feed import FEED_URL, build_facility_item, build_slot_item


def serialize_page(*items, **options):
    return json.dumps({"next": FEED_URL, "items": items}, **options)


def parse_items(*items):
    return parse_page("source", serialize_page(*items).encode())


@pytest.mark.parametrize(
    ("price", "expected_agorot"),
    [(250, 25_000), (100.01, 10_001), (19.99, 1999), ("62.50", 6250), (0, 0)],
)
def test_price_is_converted_to_agorot_exactly(price, expected_agorot):
    [item] = parse_items(build_slot_item(price=price)).items

    assert item.data.offers[0].price_agorot == expected_agorot


@pytest.mark.parametrize(
    ("item", "expected_field"),
    [
        (build_slot_item(duration="PT30M"), "data.duration"),
        (build_slot_item(duration="soon"), "data.duration"),
        (build_slot_item(currency="GBP"), "data.offers.0.priceCurrency"),
        (build_slot_item(price=-1), "data.offers.0.price"),
        (build_slot_item(price=10.005), "data.offers.0.price"),
        (build_slot_item(price=1e30), "data.offers.0.price"),
        (build_slot_item(price=float("nan")), "data.offers.0.price"),
        (build_slot_item(offers=[]), "data.offers"),
        (build_slot_item(startDate="2027-01-12T19:00:00"), "data.startDate"),
        (build_slot_item(startDate="9999-12-31T23:00:00Z"), "data.startDate"),
        (build_slot_item(facilityUse="court\x00"), "data.facilityUse"),
        (build_slot_item(modified=None), "item.modified"),
        ({**build_slot_item(), "data": None}, "data"),
        ({**build_slot_item(), "kind": "CourseInstance"}, "item.kind"),
        ({**build_slot_item(), "state": "archived"}, "item.state"),
        (build_facility_item(geo={"latitude": 91, "longitude": 0}), "data.location.geo.latitude"),
        (build_facility_item(name=" "), "data.location.name"),
        (build_facility_item(name="\ud800"), "data.location.name"),
    ],
)
def test_invalid_item_is_skipped_with_its_id_and_field(item, expected_field):
    [skipped_item] = parse_items(item).skipped_items

    assert (skipped_item.item_id, skipped_item.field) == (item["id"], expected_field)


def test_item_that_is_not_an_object_is_skipped():
    page = parse_items("text", build_slot_item())

    assert (len(page.items), len(page.skipped_items)) == (1, 1)


def test_newest_version_within_a_page_wins():
    page = parse_items(build_slot_item(modified=10, price=300), build_slot_item(modified=9))

    assert [item.data.offers[0].price for item in page.items] == [300]


def test_sources_do_not_share_row_ids():
    body = serialize_page(build_slot_item()).encode()

    assert parse_page("first", body).items[0].row_id != parse_page("second", body).items[0].row_id


@pytest.mark.parametrize(
    "encode_text",
    [
        lambda text: text.encode(),
        lambda text: text.encode("utf-8-sig"),
        lambda text: text.encode("utf-16"),
        lambda text: text.replace("\n", "\r\n").encode(),
        lambda text: text.replace("\n", "\r").encode(),
    ],
    ids=["unescaped Hebrew", "byte order mark", "UTF-16", "CRLF", "CR"],
)
def test_encoding_does_not_change_page(encode_text):
    items = [build_facility_item(name="פאדל הירקון"), build_slot_item()]
    body = encode_text(serialize_page(*items, indent=2, ensure_ascii=False))

    assert parse_page("source", body) == parse_items(*items)


@pytest.mark.parametrize(
    "fields",
    [
        {"startDate": "2027-01-12T19:00:00+02:00"},
        {"startDate": "2027-01-12T09:00:00.000-08:00"},
        {"duration": "PT90M"},
        {"vendor:colour": {"name": "blue"}},
    ],
)
def test_equivalent_fields_give_same_slot(fields):
    assert parse_items(build_slot_item(**fields)) == parse_items(build_slot_item())


@pytest.mark.parametrize(
    "body",
    [b"", b"<html>", b"\xff\xfe\xfd", b"[]", b'{"items": []}', b"[" * 100_000],
    ids=["empty", "HTML", "binary", "array", "no next", "deeply nested"],
)
def test_body_that_is_not_a_page_is_refused(body):
    with pytest.raises(FeedFormatError, match="page"):
        parse_page("source", body)

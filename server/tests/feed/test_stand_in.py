from datetime import timedelta

from tests.support.player import read_json

SCHEDULE_URL = "/dev/feed/schedule"
TWO_WEEKS_READ_URL = f"{SCHEDULE_URL}?first_date=2027-01-09&last_date=2027-01-23"


async def list_published_dates(client, url):
    dates = []
    while (page := read_json(await client.get(url)))["items"]:
        dates.append(page["items"][-1]["data"]["startDate"][:10])
        url = page["next"]
    return dates


async def test_schedule_covers_today_and_fourteen_days(client):
    dates = await list_published_dates(client, SCHEDULE_URL)

    assert dates == [f"2027-01-{day:02}" for day in range(9, 24)]


async def test_advanced_clock_publishes_only_new_days(client, clock):
    clock.advance_time(timedelta(days=2))

    assert await list_published_dates(client, TWO_WEEKS_READ_URL) == ["2027-01-24", "2027-01-25"]


async def test_clock_set_back_publishes_only_earlier_days(client, clock):
    clock.advance_time(timedelta(days=-2))

    assert await list_published_dates(client, TWO_WEEKS_READ_URL) == ["2027-01-08", "2027-01-07"]


async def test_every_photo_url_serves_an_image(client):
    items = read_json(await client.get("/dev/feed/clubs"))["items"]
    locations = [item["data"]["location"] for item in items if item["kind"] == "FacilityUse"]
    urls = {image["url"] for location in locations for image in location["image"]}

    content_types = {(await client.get(url)).headers["Content-Type"] for url in urls}

    assert content_types == {"image/jpeg"}

from dataclasses import replace
from uuid import uuid4

import boto3
import httpx
import pytest
from moto.server import ThreadedMotoServer
from sqlalchemy import update

from reva.club_api.clip_router import MAX_THUMBNAIL_BYTES, MAX_UPLOAD_BYTES
from reva.clubs.models import Club
from reva.integrations.clip_storage import S3ClipStorage
from tests.support.club_api import THUMBNAIL, VIDEO, create_club_system
from tests.support.player import read_error, read_json
from tests.support.queries import list_notifications


@pytest.fixture(scope="module")
def storage_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture(autouse=True)
def bucket(app, runtime, storage_url):
    session = boto3.Session("dev", "dev", region_name="us-east-1")
    bucket = session.resource("s3", endpoint_url=storage_url).create_bucket(Bucket=uuid4().hex)
    settings = runtime.settings.model_copy(
        update={"s3_endpoint_url": storage_url, "s3_bucket": bucket.name}
    )
    services = replace(runtime.services, clip_storage=S3ClipStorage(settings))
    app.state.runtime = replace(runtime, services=services)
    yield bucket
    app.state.runtime = runtime


@pytest.fixture
async def club_system(factory):
    return await create_club_system(factory)


@pytest.fixture(autouse=True)
async def game(factory, club_system):
    """Three players have paid. The fourth never accepted, and the organiser covered that seat."""
    game = await factory.create_game(
        paid_count=3, slot=await factory.create_slot(club_system.court)
    )
    await game.organiser.cover_rest(game.booking)
    return game


async def list_clips(player, **params):
    return (await player.get_json("/clips", **params))["items"]


async def test_paid_player_downloads_uploaded_video(club_system, game):
    read_json(await club_system.upload_clip())

    [clip] = await list_clips(game.players[1])

    async with httpx.AsyncClient() as downloader:
        assert (await downloader.get(clip["url"])).content == VIDEO


async def test_unrelated_user_gets_no_url(club_system, player):
    clip = read_json(await club_system.upload_clip())

    assert (await player.get(f"/clips/{clip['id']}")).status_code == 404


async def test_invitee_who_never_accepted_gets_no_clips(club_system, game):
    read_json(await club_system.upload_clip())

    assert await list_clips(game.players[3]) == []


async def test_clips_are_hidden_once_club_has_no_replay(club_system, game, runtime):
    read_json(await club_system.upload_clip())
    async with runtime.database.begin_transaction() as session:
        await session.execute(update(Club).values(has_replay=False))

    assert await list_clips(game.organiser) == []


async def test_booking_filter_omits_other_games(club_system, game):
    read_json(await club_system.upload_clip())

    assert await list_clips(game.organiser, bookingId=str(uuid4())) == []


async def test_repeated_upload_replaces_clip(club_system, game):
    await club_system.upload_clip(start="2027-01-12T17:10:00Z")

    await club_system.upload_clip(start="2027-01-12T19:10:00+02:00", durationSec=9)

    assert [clip["durationSec"] for clip in await list_clips(game.organiser)] == [9]


async def test_player_is_notified_once_per_game(club_system, game, runtime):
    for start in ("2027-01-12T17:10:00Z", "2027-01-12T17:20:00Z"):
        await club_system.upload_clip(start=start)

    assert len(await list_notifications(runtime, game.organiser, "clips_ready")) == 1


@pytest.mark.parametrize(
    ("upload", "expected_error"),
    [
        pytest.param({"video": b"<html>"}, (415, "unsupported_file_type"), id="video type"),
        pytest.param({"thumbnail": VIDEO}, (415, "unsupported_file_type"), id="thumbnail type"),
        pytest.param(
            {"thumbnail": THUMBNAIL + bytes(MAX_THUMBNAIL_BYTES)},
            (413, "payload_too_large"),
            id="thumbnail size",
        ),
        pytest.param({"start": "2027-01-12 19:10"}, (422, "invalid_fields"), id="no UTC offset"),
        pytest.param({"start": "2027-01-12T18:30:00Z"}, (404, "not_found"), id="after the game"),
    ],
)
async def test_invalid_upload_stores_nothing(club_system, bucket, upload, expected_error):
    response = await club_system.upload_clip(**upload)

    assert read_error(response) == expected_error
    assert list(bucket.objects.all()) == []


async def test_oversized_video_stores_nothing(club_system, bucket):
    response = await club_system.upload_clip(VIDEO + bytes(MAX_UPLOAD_BYTES))

    assert read_error(response) == (413, "payload_too_large")
    assert list(bucket.objects.all()) == []


async def test_key_of_another_club_stores_nothing(factory, club_system, bucket):
    other_system = await create_club_system(factory)

    response = await other_system.upload_clip(courtId=club_system.court.external_id)

    assert read_error(response) == (404, "not_found")
    assert list(bucket.objects.all()) == []


async def test_club_without_replay_cannot_upload(factory):
    club_system = await create_club_system(factory, has_replay=False)

    assert read_error(await club_system.upload_clip()) == (409, "replay_disabled")


async def test_storage_failure_lists_no_clip(club_system, game, bucket):
    bucket.delete()

    response = await club_system.upload_clip()

    assert (response.status_code, await list_clips(game.organiser)) == (503, [])

from datetime import datetime

from reva.core.middleware import MAX_BODY_BYTES
from tests.support.factory import START_TIME
from tests.support.player import read_error


async def test_readiness_checks_database(client):
    assert (await client.get("/health/ready")).json() == {"status": "ok"}


async def test_response_carries_server_time(client):
    response = await client.get("/health/live")

    assert datetime.fromisoformat(response.headers["X-Server-Time"]) == START_TIME


async def test_missing_token_is_typed_error(client):
    assert read_error(await client.get("/me")) == (401, "unauthorized")


async def test_oversized_body_is_refused(client):
    response = await client.post("/auth/sms/request", json={"phone": "0" * MAX_BODY_BYTES})

    assert read_error(response) == (413, "payload_too_large")


async def test_malformed_json_names_body(client):
    response = await client.post(
        "/auth/sms/request", content="{", headers={"Content-Type": "application/json"}
    )

    assert list(response.json()["fields"]) == ["body"]

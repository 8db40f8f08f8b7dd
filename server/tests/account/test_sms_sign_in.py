from datetime import timedelta

import pytest

from tests.support.player import read_error
from tests.support.sign_in import request_sms_code, sign_in_with_sms, verify_sms_code

PHONE = "052-234-5678"


async def test_first_sign_in_creates_incomplete_profile(client):
    profile = await (await sign_in_with_sms(client, PHONE)).get_json("/me")

    assert (profile["phone"], profile["isProfileComplete"]) == ("+972522345678", False)


async def test_other_spelling_of_phone_reaches_same_account(client):
    first = await sign_in_with_sms(client, PHONE)
    second = await sign_in_with_sms(client, "+972 52-234-5678")

    assert first.id == second.id


async def test_code_works_once(client):
    code = await request_sms_code(client, PHONE)
    await verify_sms_code(client, PHONE, code)

    assert read_error(await verify_sms_code(client, PHONE, code)) == (400, "invalid_code")


async def test_code_expires_after_10_minutes(client, clock):
    code = await request_sms_code(client, PHONE)
    clock.advance_time(timedelta(minutes=10))

    assert read_error(await verify_sms_code(client, PHONE, code)) == (400, "invalid_code")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(client, wrong_attempt_count, expected_status):
    code = await request_sms_code(client, PHONE)
    wrong_code = f"{(int(code) + 1) % 1_000_000:06}"
    for _ in range(wrong_attempt_count):
        await verify_sms_code(client, PHONE, wrong_code)

    assert (await verify_sms_code(client, PHONE, code)).status_code == expected_status


@pytest.mark.parametrize(("delay_min", "expected_status"), [(59, 429), (60, 204)])
async def test_phone_gets_five_codes_per_hour(client, clock, delay_min, expected_status):
    for _ in range(5):
        await request_sms_code(client, PHONE)
    clock.advance_time(timedelta(minutes=delay_min))

    response = await client.post("/auth/sms/request", json={"phone": PHONE})

    assert response.status_code == expected_status


async def test_requests_are_limited_per_address(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_requests_per_address_per_hour", 1)
    await request_sms_code(client, PHONE)

    response = await client.post("/auth/sms/request", json={"phone": "052-234-5679"})

    assert read_error(response) == (429, "rate_limited")


async def test_sign_out_revokes_token(player):
    await player.post("/auth/sign-out")

    assert read_error(await player.get("/me")) == (401, "unauthorized")

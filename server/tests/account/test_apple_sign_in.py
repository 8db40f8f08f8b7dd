import asyncio
import base64
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from dev.stand_ins.apple import KEY_ID, AppleService, get_apple_service
from tests.support.apple import request_apple_credential, request_apple_nonce, sign_in_with_apple
from tests.support.player import read_error

INVALID_CREDENTIAL = (400, "invalid_apple_credential")


async def submit_credential(client, credential, **overrides):
    return await client.post("/auth/apple", json={**credential, **overrides})


def read_claims(credential):
    return jwt.decode(credential["identityToken"], options={"verify_signature": False})


@pytest.fixture
async def credential(client):
    return await request_apple_credential(client)


async def test_first_sign_in_creates_incomplete_profile_without_phone(client):
    profile = await (await sign_in_with_apple(client)).get_json("/me")

    assert (profile["phone"], profile["isProfileComplete"]) == (None, False)


@pytest.mark.parametrize(
    ("full_name", "expected_name"),
    [("Tamar Golan", "Tamar Golan"), ("n" * 41, "n" * 40), (" \x00", ""), (None, "")],
)
async def test_apple_name_prefills_display_name(client, full_name, expected_name):
    player = await sign_in_with_apple(client, full_name=full_name)

    assert (await player.get_json("/me"))["displayName"] == expected_name


async def test_later_sign_in_without_name_keeps_display_name(client):
    await sign_in_with_apple(client, full_name="Tamar Golan")

    player = await sign_in_with_apple(client, full_name=None)

    assert (await player.get_json("/me"))["displayName"] == "Tamar Golan"


async def test_each_subject_has_its_own_account(client):
    first = await sign_in_with_apple(client, subject="first")
    second = await sign_in_with_apple(client, subject="second")

    assert first.id != second.id


async def test_concurrent_first_sign_ins_create_one_account(client):
    players = await asyncio.gather(*(sign_in_with_apple(client) for _ in range(4)))

    assert len({player.id for player in players}) == 1


async def test_nonce_works_once(client):
    nonce = await request_apple_nonce(client)
    await sign_in_with_apple(client, nonce=nonce)
    credential = await request_apple_credential(client, nonce=nonce)

    assert read_error(await submit_credential(client, credential)) == INVALID_CREDENTIAL


async def test_nonce_must_come_from_server(client):
    credential = await request_apple_credential(client, nonce="chosen-by-client")

    assert read_error(await submit_credential(client, credential)) == INVALID_CREDENTIAL


async def test_nonce_expires_after_10_minutes(client, credential, clock):
    clock.advance_time(timedelta(minutes=10))

    assert read_error(await submit_credential(client, credential)) == INVALID_CREDENTIAL


async def test_nonces_are_limited_per_address(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_requests_per_address_per_hour", 1)
    await request_apple_nonce(client)

    assert read_error(await client.post("/auth/apple/nonce")) == (429, "rate_limited")


@pytest.mark.parametrize(
    "claim",
    [{"aud": "com.example.other"}, {"iss": "other"}, {"exp": datetime(2020, 1, 1, tzinfo=UTC)}],
)
async def test_token_with_invalid_claim_is_refused(client, credential, claim):
    token = get_apple_service().sign_identity_token(**{**read_claims(credential), **claim})

    response = await submit_credential(client, credential, identityToken=token)

    assert read_error(response) == INVALID_CREDENTIAL


async def test_token_signed_with_other_key_is_refused(client, credential):
    other_service = AppleService(rsa.generate_private_key(public_exponent=65537, key_size=2048))
    token = other_service.sign_identity_token(**read_claims(credential))

    response = await submit_credential(client, credential, identityToken=token)

    assert read_error(response) == INVALID_CREDENTIAL


async def test_token_must_use_rs256(client, credential):
    token = jwt.encode(
        read_claims(credential), jwt.Key.load("s" * 32, "HS256"), "HS256", {"kid": KEY_ID}
    )

    response = await submit_credential(client, credential, identityToken=token)

    assert read_error(response) == INVALID_CREDENTIAL


async def test_token_with_unknown_key_id_is_refused(client, credential):
    signing_key = jwt.Key.load(get_apple_service().signing_key, "RS256")
    token = jwt.encode(read_claims(credential), signing_key, "RS256", {"kid": "unknown"})

    response = await submit_credential(client, credential, identityToken=token)

    assert read_error(response) == INVALID_CREDENTIAL


@pytest.mark.parametrize("field", ["identityToken", "authorizationCode"])
async def test_malformed_credential_is_refused(client, credential, field):
    response = await submit_credential(client, credential, **{field: "malformed"})

    assert read_error(response) == INVALID_CREDENTIAL


async def test_token_with_deeply_nested_header_is_refused(client, credential):
    token = f"{base64.urlsafe_b64encode(b'[' * 2700).decode()}.e30.e30"

    response = await submit_credential(client, credential, identityToken=token)

    assert read_error(response) == INVALID_CREDENTIAL


async def test_revoked_client_key_is_reported_as_outage(client, credential, monkeypatch):
    monkeypatch.setattr(get_apple_service(), "is_client_key_revoked", True)

    assert read_error(await submit_credential(client, credential)) == (503, "service_unavailable")

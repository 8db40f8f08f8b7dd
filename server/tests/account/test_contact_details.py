import re

import pytest

from tests.support.apple import sign_in_with_apple
from tests.support.player import read_error, read_json
from tests.support.sign_in import request_sms_code, sign_in_with_sms

PHONE = "052-234-5678"
EMAIL = "noa@example.com"


@pytest.fixture
async def apple_player(client):
    return await sign_in_with_apple(client)


async def verify_phone(player, phone):
    code = await request_sms_code(player.client, phone)
    return await player.post("/me/phone/verify", {"phone": phone, "code": code})


async def request_email_code(player, email=EMAIL):
    read_json(await player.post("/me/email/request", {"email": email}))
    messages = (await player.get_json("/dev/mail", to=email.lower()))["items"]
    return re.search(r"\d{6}", messages[-1]["html"]).group()


async def verify_email(player, code, email=EMAIL):
    return await player.post("/me/email/verify", {"email": email, "code": code})


async def test_verified_phone_signs_in_to_apple_account(client, apple_player):
    await verify_phone(apple_player, PHONE)

    assert (await sign_in_with_sms(client, PHONE)).id == apple_player.id


async def test_phone_needs_its_own_code(client, apple_player):
    code = await request_sms_code(client, "052-234-5679")

    response = await apple_player.post("/me/phone/verify", {"phone": PHONE, "code": code})

    assert read_error(response) == (400, "invalid_code")


async def test_phone_of_other_account_is_refused(apple_player, player):
    assert read_error(await verify_phone(apple_player, player.phone)) == (409, "phone_in_use")


async def test_verifying_phone_claims_waiting_invitation(factory, player, apple_player):
    invitee = {"phone": PHONE, "label": "Tamar"}
    booking = await player.create_booking(await factory.create_slot(), [invitee])

    await verify_phone(apple_player, PHONE)

    assert (await apple_player.get_share(booking))["seatState"] == "invited"


async def test_email_is_not_stored_before_verification(player):
    await request_email_code(player)

    assert (await player.get_json("/me"))["email"] is None


async def test_verified_email_is_stored_in_lower_case(player):
    code = await request_email_code(player, "Noa@Example.com")

    await verify_email(player, code, "Noa@Example.com")

    assert (await player.get_json("/me"))["email"] == EMAIL


async def test_email_code_is_bound_to_its_address(player):
    code = await request_email_code(player)

    response = await verify_email(player, code, "omer@example.com")

    assert read_error(response) == (400, "invalid_code")


async def test_email_code_is_bound_to_its_account(factory, player):
    code = await request_email_code(player)

    response = await verify_email(await factory.create_player(), code)

    assert read_error(response) == (400, "invalid_code")


async def test_email_can_be_removed(player):
    read_json(await verify_email(player, await request_email_code(player)))

    await player.delete("/me/email")

    assert (await player.get_json("/me"))["email"] is None


async def test_account_gets_five_email_codes_per_hour(player):
    for index in range(5):
        await request_email_code(player, f"noa{index}@example.com")

    response = await player.post("/me/email/request", {"email": EMAIL})

    assert read_error(response) == (429, "rate_limited")


async def test_address_gets_five_email_codes_per_hour(factory, player):
    for other_player in await factory.create_players(5):
        await request_email_code(other_player)

    response = await player.post("/me/email/request", {"email": EMAIL})

    assert read_error(response) == (429, "rate_limited")


@pytest.mark.parametrize("email", ["noa", "נועה@example.com", "noa@example.com\nBcc: x", "n" * 300])
async def test_invalid_email_names_field(player, email):
    response = await player.post("/me/email/request", {"email": email})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["email"])

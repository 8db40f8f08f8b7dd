from tests.support.player import Player, read_json


async def request_apple_nonce(client):
    return read_json(await client.post("/auth/apple/nonce"))["nonce"]


async def request_apple_credential(client, subject="apple-user", full_name=None, nonce=None):
    nonce = nonce or await request_apple_nonce(client)
    body = {"subject": subject, "nonce": nonce}
    credential = read_json(await client.post("/dev/apple/authorize", json=body))
    return {**credential, "fullName": full_name}


async def sign_in_with_apple(client, **credential_fields):
    credential = await request_apple_credential(client, **credential_fields)
    result = read_json(await client.post("/auth/apple", json=credential))
    return Player(client, result["user"]["id"], result["user"]["phone"], result["token"])

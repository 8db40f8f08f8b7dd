import re

from tests.support.player import Player, read_json


async def read_latest_sms_code(client, phone):
    messages = read_json(await client.get("/dev/sms", params={"phone": phone}))["items"]
    return re.search(r"\d{6}", messages[-1]["text"]).group()


async def request_sms_code(client, phone):
    read_json(await client.post("/auth/sms/request", json={"phone": phone}))
    return await read_latest_sms_code(client, phone)


async def verify_sms_code(client, phone, code):
    return await client.post("/auth/sms/verify", json={"phone": phone, "code": code})


async def sign_in_with_sms(client, phone):
    result = read_json(await verify_sms_code(client, phone, await request_sms_code(client, phone)))
    return Player(client, result["user"]["id"], result["user"]["phone"], result["token"])

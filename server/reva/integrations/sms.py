from typing import Protocol

import httpx

from reva.core.settings import Settings
from reva.integrations.http import send_request


class SmsSender(Protocol):
    async def send_sms(self, phone: str, text: str) -> None: ...


class HttpSmsSender:
    def __init__(self, client: httpx.AsyncClient, settings: Settings) -> None:
        self._client = client
        self._url = settings.sms_gateway_url
        self._headers = {"Authorization": f"Bearer {settings.sms_gateway_token.get_secret_value()}"}

    async def send_sms(self, phone: str, text: str) -> None:
        request = self._client.build_request(
            "POST", self._url, headers=self._headers, json={"to": phone, "text": text}
        )
        await send_request(self._client, request, "SMS gateway")

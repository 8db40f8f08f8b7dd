from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

import httpx
from pydantic import BaseModel

from reva.integrations.http import send_request

MAX_MESSAGES_PER_REQUEST = 100
RELAY_PLATFORM_IOS = 1
RELAY_PLATFORM_ANDROID = 2


@dataclass(frozen=True)
class PushMessage:
    notification_id: UUID
    token: str
    is_ios: bool
    title: str
    body: str
    route: str


class PushFailure(BaseModel):
    token: str
    error: str = ""


class RelayResponse(BaseModel):
    logs: list[PushFailure] | None = None


class PushRelay(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushFailure]:
        """Send up to MAX_MESSAGES_PER_REQUEST messages, and return the failed deliveries."""


class GorushRelay:
    def __init__(self, client: httpx.AsyncClient, base_url: str, bundle_id: str) -> None:
        self._client = client
        self._url = f"{base_url}/api/push"
        self._bundle_id = bundle_id

    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushFailure]:
        body = {"notifications": [self._build_notification(message) for message in messages]}
        request = self._client.build_request("POST", self._url, json=body)
        response = await send_request(self._client, request, "push relay")
        return RelayResponse.model_validate_json(response.content).logs or []

    def _build_notification(self, message: PushMessage) -> dict[str, object]:
        notification_id = str(message.notification_id)
        notification = {
            "notif_id": notification_id,
            "tokens": [message.token],
            "title": message.title,
            "message": message.body,
        }
        # expo-notifications reads custom data from data.body.
        data = {"body": {"notificationId": notification_id, "route": message.route}}
        if message.is_ios:
            return {
                **notification,
                "platform": RELAY_PLATFORM_IOS,
                "topic": self._bundle_id,
                "data": data,
            }
        # No topic here: on Android it broadcasts the message.
        return {
            **notification,
            "platform": RELAY_PLATFORM_ANDROID,
            "data": {**data, "title": message.title, "message": message.body},
        }

import json
import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import Enum, auto
from typing import Protocol
from uuid import UUID, uuid4

import httpx
from pydantic import BaseModel, ValidationError

from reva.core.errors import ServiceUnavailableError
from reva.integrations.http import send_request

MAX_MESSAGES_PER_REQUEST = 100
RELAY_PLATFORM_IOS = 1
RELAY_PLATFORM_ANDROID = 2
# The errors of APNs, then those of FCM, that mean that a token will never work again.
UNREGISTERED_TOKEN_ERROR = re.compile(
    "Unregistered|BadDeviceToken|ExpiredToken"
    "|NotRegistered|not-registered|Requested entity was not found|not a valid FCM registration"
)


@dataclass(frozen=True)
class PushMessage:
    """One notification for one device."""

    notification_id: UUID
    token: str
    is_ios: bool
    title: str
    body: str
    route: str
    id: UUID = field(default_factory=uuid4)


class PushOutcome(Enum):
    DELIVERED = auto()
    TOKEN_UNREGISTERED = auto()
    FAILED = auto()


class RelayLogEntry(BaseModel):
    notif_id: str = ""
    error: str = ""


class RelayResponse(BaseModel):
    logs: list[RelayLogEntry] | None = None


class PushRelay(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        """Return one outcome per message, in the order of `messages`."""


class GorushRelay:
    def __init__(self, client: httpx.AsyncClient, base_url: str, bundle_id: str) -> None:
        self._client = client
        self._url = f"{base_url}/api/push"
        self._bundle_id = bundle_id

    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        failures: list[RelayLogEntry] = []
        for offset in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
            failures += await self._send_batch(messages[offset : offset + MAX_MESSAGES_PER_REQUEST])
        # The relay masks the tokens in its log, so only notif_id identifies a message.
        errors_by_id = {failure.notif_id: failure.error for failure in failures}
        return [classify_error(errors_by_id.get(str(message.id))) for message in messages]

    async def _send_batch(self, messages: Sequence[PushMessage]) -> list[RelayLogEntry]:
        body = {"notifications": [self._build_notification(message) for message in messages]}
        request = self._client.build_request("POST", self._url, json=body)
        response = await send_request(self._client, request, "push relay")
        try:
            return RelayResponse.model_validate_json(response.content).logs or []
        except ValidationError:
            raise ServiceUnavailableError("The push relay's response is not valid") from None

    def _build_notification(self, message: PushMessage) -> dict[str, object]:
        notification = {
            "notif_id": str(message.id),
            "tokens": [message.token],
            "title": message.title,
            "message": message.body,
            "priority": "high",
            "sound": "default",
        }
        # expo-notifications reads custom data from data.body.
        custom_data = {"notificationId": str(message.notification_id), "route": message.route}
        if message.is_ios:
            return {
                **notification,
                "platform": RELAY_PLATFORM_IOS,
                "topic": self._bundle_id,
                "data": {"body": custom_data},
            }
        # FCM takes only strings as data values, and a topic would broadcast the message.
        data = {"body": json.dumps(custom_data), "title": message.title, "message": message.body}
        return {**notification, "platform": RELAY_PLATFORM_ANDROID, "data": data}


def classify_error(error: str | None) -> PushOutcome:
    if error is None:
        return PushOutcome.DELIVERED
    if UNREGISTERED_TOKEN_ERROR.search(error):
        return PushOutcome.TOKEN_UNREGISTERED
    return PushOutcome.FAILED

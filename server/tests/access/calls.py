import json
from dataclasses import dataclass, field
from enum import Enum, auto

from reva.openapi import build_openapi_document
from reva.routers import ROUTERS

OPENAPI_DOCUMENT = build_openapi_document(ROUTERS)
METHOD_AND_PATH_BY_OPERATION_ID = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


class Access(Enum):
    PUBLIC = auto()
    SIGNED_IN = auto()
    # Only a player who owns the resource or has a seat in it.
    MEMBER = auto()
    CLUB = auto()


@dataclass(frozen=True)
class Call:
    """A request that succeeds with `token`."""

    access: Access
    token: str | None
    operation_id: str
    path_value: str | None = None
    query: dict = field(default_factory=dict)
    body: dict | None = None
    # With files, the body is sent as form fields.
    files: dict | None = None

    async def send_request(self, client, token):
        method, template = METHOD_AND_PATH_BY_OPERATION_ID[self.operation_id]
        path = "/".join(self.path_value if "{" in part else part for part in template.split("/"))
        headers = build_auth_headers(token)
        payload = {}
        if self.files:
            payload = {"data": self.body, "files": self.files}
        elif self.body:
            # httpx's own encoder refuses NaN and lone surrogates, which tests need to send.
            payload = {"content": json.dumps(self.body)}
            headers["Content-Type"] = "application/json"
        return await client.request(method, path, params=self.query, headers=headers, **payload)


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"} if token else {}


def get_definition(operation_id):
    method, path = METHOD_AND_PATH_BY_OPERATION_ID[operation_id]
    return OPENAPI_DOCUMENT["paths"][path][method.lower()]

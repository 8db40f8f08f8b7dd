"""The OpenAPI document: the routes, plus the error codes and the socket events."""

from collections.abc import Iterator
from typing import Any

from fastapi import APIRouter, FastAPI
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from reva.core.errors import ApiError
from reva.live.events import LiveEvent


class ErrorBody(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def list_error_codes(error_class: type[ApiError]) -> Iterator[str]:
    for subclass in error_class.__subclasses__():
        if "code" in vars(subclass):
            yield subclass.code
        yield from list_error_codes(subclass)


def build_openapi_document(routers: list[APIRouter]) -> dict[str, Any]:
    app = FastAPI(
        title="Reva",
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={
            "4XX": {"model": ErrorBody, "description": "Refused. `code` is an ErrorCode."},
            503: {"model": ErrorBody, "description": "A service that the request needs is down."},
        },
    )
    for router in routers:
        app.include_router(router)
    document = app.openapi()
    _, events = models_json_schema(
        [(event, "serialization") for event in LiveEvent.__subclasses__()],
        ref_template="#/components/schemas/{model}",
    )
    event_names = sorted(event.__name__ for event in LiveEvent.__subclasses__())
    document["components"]["schemas"] = {
        **events["$defs"],
        **document["components"]["schemas"],
        "ErrorCode": {"type": "string", "enum": sorted(set(list_error_codes(ApiError)))},
        "LiveEvent": {"oneOf": [{"$ref": f"#/components/schemas/{name}"} for name in event_names]},
    }
    return document

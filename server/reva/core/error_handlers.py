from collections.abc import Mapping

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from reva.core.errors import (
    ApiError,
    BadRequestError,
    InvalidFieldsError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    UnauthorizedError,
)

logger = structlog.get_logger()

MAX_REPORTED_FIELDS = 20
CODE_BY_STATUS: Mapping[int, str] = {
    error.status_code: error.code
    for error in (UnauthorizedError, NotFoundError, PayloadTooLargeError)
}
# Connection failure, deadlock, exhausted resources, lock timeout, shutdown or statement timeout.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "55", "57")


def build_error_response(error: ApiError) -> JSONResponse:
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    return JSONResponse(body, error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = {}
        for item in error.errors()[:MAX_REPORTED_FIELDS]:
            source, *path = item["loc"]
            is_whole_source = not path or item["type"] == "json_invalid"
            fields[source if is_whole_source else ".".join(map(str, path))] = item["msg"]
        return build_error_response(InvalidFieldsError(fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_STATUS.get(error.status_code, BadRequestError.code)
        body = {"code": code, "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    # asyncpg raises the first two unwrapped while it connects.
    @app.exception_handler(OSError)
    @app.exception_handler(asyncpg.PostgresError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("database_unavailable", error_type=type(error).__name__)
        return build_error_response(ServiceUnavailableError("The database is unavailable"))

    @app.exception_handler(exc.DBAPIError)
    async def handle_database_error(request: Request, error: exc.DBAPIError) -> JSONResponse:
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        if error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES):
            return await handle_database_outage(request, error)
        raise error

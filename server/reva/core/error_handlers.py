from collections.abc import Mapping

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from reva.core.database_errors import (
    DATABASE_ERRORS,
    describe_database_error,
    is_transient_database_error,
)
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

    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        if not is_transient_database_error(error):
            raise error
        logger.warning("database_unavailable", reason=describe_database_error(error))
        return build_error_response(ServiceUnavailableError("The database is unavailable"))

    for error_class in DATABASE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)

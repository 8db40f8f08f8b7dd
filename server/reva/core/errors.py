from typing import ClassVar


class ApiError(Exception):
    """An error that the API answers with. OpenAPI lists the `code` of every subclass."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    message: str
    fields: dict[str, str] | None = None
    headers: dict[str, str] | None = None

    def __init__(self, message: str | None = None) -> None:
        if message is not None:
            self.message = message
        super().__init__(self.message)


class ConflictError(ApiError):
    """The base of business refusals. Each condition has its own subclass and code."""

    status_code = 409


class BadRequestError(ApiError):
    status_code = 400
    code = "bad_request"
    message = "The request is malformed"


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "The bearer token is missing, invalid, expired or revoked"


class NotFoundError(ApiError):
    """Also the answer for a resource that the caller may not see."""

    status_code = 404
    code = "not_found"
    message = "The resource does not exist"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message = "The request body exceeds the size limit"


class InvalidFieldsError(ApiError):
    status_code = 422
    code = "invalid_fields"

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__("; ".join(f"{name}: {reason}" for name, reason in fields.items()))
        self.fields = fields


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "A service that this request needs is unavailable"

from enum import StrEnum
from typing import Literal, Protocol, TypeVar
from uuid import UUID

import httpx
from pydantic import ValidationError

from reva.core.errors import ServiceUnavailableError
from reva.core.localization import Language
from reva.core.schemas import Schema
from reva.core.settings import Settings
from reva.integrations.http import send_request

SchemaT = TypeVar("SchemaT", bound=Schema)


class ChargeRequest(Schema):
    reference: UUID
    amount_agorot: int
    currency: Literal["ILS"] = "ILS"
    description: str
    callback_url: str


class PaymentPageRequest(ChargeRequest):
    language: Language
    save_card: bool
    return_url: str


class SavedCardChargeRequest(ChargeRequest):
    card_token: str


class PaymentPage(Schema):
    url: str


class ChargeStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"


class ChargedCard(Schema):
    brand: str
    last_digits: str
    expiry_month: int
    expiry_year: int
    token: str | None = None


class Charge(Schema):
    status: ChargeStatus
    transaction_id: str | None = None
    card: ChargedCard | None = None


class RefundRequest(Schema):
    reference: UUID
    charge_reference: UUID
    amount_agorot: int


class RefundStatus(StrEnum):
    SUCCEEDED = "succeeded"
    DEFERRED = "deferred"
    REJECTED = "rejected"


class RefundOutcome(Schema):
    status: RefundStatus
    detail: str | None = None


class PaymentProcessor(Protocol):
    """A reference is our payment or refund id. An unknown outcome is a ServiceUnavailableError."""

    async def create_payment_page(self, request: PaymentPageRequest) -> PaymentPage: ...

    async def charge_saved_card(self, request: SavedCardChargeRequest) -> Charge: ...

    async def get_charge(self, reference: UUID) -> Charge | None: ...

    async def refund_charge(self, request: RefundRequest) -> RefundOutcome:
        """Not idempotent: a repeated request refunds again."""

    async def get_refund(self, reference: UUID) -> RefundOutcome | None: ...


class HttpPaymentProcessor:
    def __init__(self, client: httpx.AsyncClient, settings: Settings) -> None:
        self._client = client
        self._base_url = settings.payment_gateway_url
        token = settings.payment_gateway_token.get_secret_value()
        self._headers = {"Authorization": f"Bearer {token}"}

    async def create_payment_page(self, request: PaymentPageRequest) -> PaymentPage:
        return await self._create_resource("/payment-pages", request, PaymentPage)

    async def charge_saved_card(self, request: SavedCardChargeRequest) -> Charge:
        return await self._create_resource("/charges", request, Charge)

    async def get_charge(self, reference: UUID) -> Charge | None:
        return await self._find_resource(f"/charges/{reference}", Charge)

    async def refund_charge(self, request: RefundRequest) -> RefundOutcome:
        return await self._create_resource("/refunds", request, RefundOutcome)

    async def get_refund(self, reference: UUID) -> RefundOutcome | None:
        return await self._find_resource(f"/refunds/{reference}", RefundOutcome)

    async def _create_resource(self, path: str, body: Schema, schema: type[SchemaT]) -> SchemaT:
        request = self._client.build_request(
            "POST", self._base_url + path, headers=self._headers, json=body.model_dump(mode="json")
        )
        return parse_response(await send_request(self._client, request, "payment gateway"), schema)

    async def _find_resource(self, path: str, schema: type[SchemaT]) -> SchemaT | None:
        request = self._client.build_request("GET", self._base_url + path, headers=self._headers)
        response = await send_request(
            self._client, request, "payment gateway", accepted_error_statuses=[404]
        )
        return None if response.status_code == 404 else parse_response(response, schema)


def parse_response(response: httpx.Response, schema: type[SchemaT]) -> SchemaT:
    try:
        return schema.model_validate_json(response.content)
    except ValidationError:
        raise ServiceUnavailableError(
            f"The payment gateway's response is not a valid {schema.__name__}"
        ) from None

import asyncio
from contextlib import suppress
from typing import Annotated
from uuid import UUID

import httpx
from fastapi import Depends, HTTPException, Request

from dev.stand_ins.payment_gateway.models import GatewayCharge
from reva.core.database import Database
from reva.core.schemas import Schema
from reva.integrations.payment_processor import Charge, ChargedCard, ChargeStatus, RefundStatus

APPROVED_CARD_NUMBER = "4580458045804580"
DECLINED_CARD_NUMBER = "4580000000000002"
SLOW_CARD_NUMBER = "5326000000000009"
DEFAULT_CARD_EXPIRY = "08/29"
SLOW_CARD_DELAY_SECONDS = 12


class GatewayFaults(Schema):
    """How the gateway misbehaves. The defaults describe a healthy gateway."""

    is_down: bool = False
    # 0 drops callbacks, and 2 or more repeats them.
    callback_count: int = 1
    # A saved-card charge or a refund takes effect, and the answer is a 504.
    loses_responses: bool = False
    # This many of the next requests take effect, and are answered after the caller's timeout.
    timeout_count: int = 0
    refund_status: RefundStatus = RefundStatus.SUCCEEDED


class Gateway:
    def __init__(self, database: Database, http_client: httpx.AsyncClient) -> None:
        self.database = database
        self.faults = GatewayFaults()
        self._http_client = http_client

    async def get_charge(self, reference: UUID) -> GatewayCharge:
        async with self.database.open_read_session() as session:
            charge = await session.get(GatewayCharge, reference)
        if charge is None:
            raise HTTPException(404, f"Charge {reference} does not exist")
        return charge

    async def charge_card(
        self, reference: UUID, card_number: str, card_expiry: str
    ) -> GatewayCharge:
        """A declined charge can be tried again. An approved one is final."""
        await self.get_charge(reference)
        if card_number == SLOW_CARD_NUMBER:
            await asyncio.sleep(SLOW_CARD_DELAY_SECONDS)
        async with self.database.begin_transaction() as session:
            charge = await session.get_one(GatewayCharge, reference, with_for_update=True)
            if charge.status != ChargeStatus.APPROVED:
                is_approved = card_number in (APPROVED_CARD_NUMBER, SLOW_CARD_NUMBER)
                charge.status = ChargeStatus.APPROVED if is_approved else ChargeStatus.DECLINED
                charge.card_number = card_number
                charge.card_expiry = card_expiry
        for _ in range(self.faults.callback_count):
            with suppress(httpx.HTTPError):
                await self._http_client.post(charge.callback_url)
        return charge


def describe_charge(charge: GatewayCharge) -> Charge:
    if charge.card_number is None or charge.card_expiry is None:
        return Charge(status=charge.status)
    expiry_month, expiry_year = charge.card_expiry.split("/")
    card = ChargedCard(
        brand="Visa" if charge.card_number.startswith("4") else "Mastercard",
        last_digits=charge.card_number[-4:],
        expiry_month=int(expiry_month),
        expiry_year=2000 + int(expiry_year),
        token=f"{charge.card_number} {charge.card_expiry}" if charge.save_card else None,
    )
    return Charge(status=charge.status, transaction_id=charge.reference.hex[:10].upper(), card=card)


async def get_gateway(request: Request) -> Gateway:
    gateway: Gateway = request.app.state.gateway
    return gateway


AppGateway = Annotated[Gateway, Depends(get_gateway)]

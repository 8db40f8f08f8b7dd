"""The HTTP contract that the production adapter speaks."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, HTTPException, Request
from sqlalchemy import select

from dev.stand_ins.payment_gateway.gateway import AppGateway, Gateway, describe_charge
from dev.stand_ins.payment_gateway.models import GatewayCharge, GatewayRefund
from reva.integrations.http import RESPONSE_TIMEOUT_SECONDS
from reva.integrations.payment_processor import (
    Charge,
    PaymentPage,
    PaymentPageRequest,
    RefundOutcome,
    RefundRequest,
    RefundStatus,
    SavedCardChargeRequest,
)


async def check_request(gateway: AppGateway, authorization: Annotated[str, Header()]) -> None:
    if gateway.faults.is_down:
        raise HTTPException(503)
    if authorization != "Bearer dev":
        raise HTTPException(401)


router = APIRouter(prefix="/gateway", dependencies=[Depends(check_request)])


async def apply_timeout_fault(gateway: Gateway) -> None:
    if gateway.faults.timeout_count > 0:
        gateway.faults.timeout_count -= 1
        await asyncio.sleep(RESPONSE_TIMEOUT_SECONDS + 1)


async def apply_response_fault(gateway: Gateway) -> None:
    await apply_timeout_fault(gateway)
    if gateway.faults.loses_responses:
        raise HTTPException(504)


@router.post("/payment-pages")
async def create_payment_page(
    body: PaymentPageRequest, request: Request, gateway: AppGateway
) -> PaymentPage:
    async with gateway.database.begin_transaction() as session:
        session.add(GatewayCharge(**dict(body)))
    await apply_timeout_fault(gateway)
    return PaymentPage(url=f"{request.base_url}dev/card-form/{body.reference}")


@router.post("/charges")
async def charge_saved_card(body: SavedCardChargeRequest, gateway: AppGateway) -> Charge:
    async with gateway.database.begin_transaction() as session:
        session.add(GatewayCharge(**body.model_dump(by_alias=False, exclude={"card_token"})))
    card_number, card_expiry = body.card_token.split()
    charge = await gateway.charge_card(body.reference, card_number, card_expiry)
    await apply_response_fault(gateway)
    return describe_charge(charge)


@router.get("/charges/{reference}")
async def get_charge(reference: UUID, gateway: AppGateway) -> Charge:
    return describe_charge(await gateway.get_charge(reference))


@router.post("/refunds")
async def refund_charge(body: RefundRequest, gateway: AppGateway) -> RefundOutcome:
    status = gateway.faults.refund_status
    if status != RefundStatus.SUCCEEDED:
        return RefundOutcome(status=status, detail=f"The card issuer {status} the refund")
    async with gateway.database.begin_transaction() as session:
        session.add(GatewayRefund(**dict(body)))
    await apply_response_fault(gateway)
    return RefundOutcome(status=status)


@router.get("/refunds/{reference}")
async def get_refund(reference: UUID, gateway: AppGateway) -> RefundOutcome:
    async with gateway.database.open_read_session() as session:
        if await session.scalar(select(GatewayRefund.id).filter_by(reference=reference)) is None:
            raise HTTPException(404, f"Refund {reference} does not exist")
    return RefundOutcome(status=RefundStatus.SUCCEEDED)

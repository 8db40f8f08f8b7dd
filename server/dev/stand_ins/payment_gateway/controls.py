"""Routes through which tests drive and inspect the gateway."""

from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import func, select

from dev.stand_ins.payment_gateway.gateway import (
    APPROVED_CARD_NUMBER,
    DECLINED_CARD_NUMBER,
    DEFAULT_CARD_EXPIRY,
    AppGateway,
    GatewayFaults,
)
from dev.stand_ins.payment_gateway.models import GatewayCharge, GatewayRefund
from reva.core.pagination import Page
from reva.core.schemas import Schema
from reva.integrations.payment_processor import ChargeStatus

router = APIRouter()


class PaymentCompletion(Schema):
    outcome: Literal["approved", "declined"]


class LedgerEntry(Schema):
    payment_id: UUID
    charged_agorot: int
    refunded_agorot: int


@router.post("/payments/{reference}/complete", status_code=204)
async def complete_payment(reference: UUID, body: PaymentCompletion, gateway: AppGateway) -> None:
    card_number = APPROVED_CARD_NUMBER if body.outcome == "approved" else DECLINED_CARD_NUMBER
    await gateway.charge_card(reference, card_number, DEFAULT_CARD_EXPIRY)


@router.put("/gateway-faults", status_code=204)
async def set_gateway_faults(body: GatewayFaults, gateway: AppGateway) -> None:
    gateway.faults = body


@router.get("/ledger")
async def list_ledger_entries(gateway: AppGateway) -> Page[LedgerEntry]:
    async with gateway.database.open_read_session() as session:
        rows = await session.execute(
            select(
                GatewayCharge.reference.label("payment_id"),
                GatewayCharge.amount_agorot.label("charged_agorot"),
                func.coalesce(func.sum(GatewayRefund.amount_agorot), 0).label("refunded_agorot"),
            )
            .outerjoin_from(GatewayCharge, GatewayRefund)
            .where(GatewayCharge.status == ChargeStatus.APPROVED)
            .group_by(GatewayCharge.reference)
        )
    return Page(items=[LedgerEntry.model_validate(row) for row in rows])

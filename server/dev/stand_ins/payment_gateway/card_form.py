"""The hosted card form."""

import re
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from fastapi.templating import Jinja2Templates
from pydantic import BaseModel

from dev.stand_ins.payment_gateway.gateway import (
    APPROVED_CARD_NUMBER,
    DECLINED_CARD_NUMBER,
    DEFAULT_CARD_EXPIRY,
    SLOW_CARD_NUMBER,
    AppGateway,
)
from dev.stand_ins.payment_gateway.models import GatewayCharge
from reva.core.localization import Language, LocalizedText, format_amount

router = APIRouter()
templates = Jinja2Templates(Path(__file__).parent)

TEXTS = {
    "title": LocalizedText("Secure payment", "תשלום מאובטח"),
    "number": LocalizedText("Card number", "מספר כרטיס"),
    "expiry": LocalizedText("Expiry", "תוקף"),
    "cvv": LocalizedText("Security code", "קוד אבטחה"),
    "number_error": LocalizedText("Enter the card’s 16 digits.", "יש להזין 16 ספרות."),
    "expiry_error": LocalizedText("Enter the month and year.", "יש להזין חודש ושנה."),
    "cvv_error": LocalizedText("Enter 3 digits.", "יש להזין 3 ספרות."),
    "pay": LocalizedText("Pay", "תשלום"),
    "processing": LocalizedText("Contacting your bank…", "יוצרים קשר עם חברת האשראי…"),
    "declined_message": LocalizedText(
        "The card was declined and you were not charged. Try another card.",
        "הכרטיס נדחה ולא בוצע חיוב. אפשר לנסות כרטיס אחר.",
    ),
    "approved_message": LocalizedText("Payment approved", "התשלום אושר"),
    "return": LocalizedText("Back to Reva", "חזרה לרבע"),
    "test_cards": LocalizedText(
        "Test cards. No real money moves.", "כרטיסי בדיקה, ללא חיוב אמיתי."
    ),
    "approved": LocalizedText("Approved", "מאושר"),
    "declined": LocalizedText("Declined", "נדחה"),
    "slow": LocalizedText("Slow", "איטי"),
}
TEST_CARDS = {
    "approved": APPROVED_CARD_NUMBER,
    "declined": DECLINED_CARD_NUMBER,
    "slow": SLOW_CARD_NUMBER,
}
DIGIT_PATTERNS = {"number": r"\d{16}", "expiry": r"(0[1-9]|1[0-2])\d\d", "cvv": r"\d{3}"}


class CardFields(BaseModel):
    number: str = ""
    expiry: str = ""
    cvv: str = ""


def render_form(
    request: Request, charge: GatewayCharge, fields: CardFields, invalid_fields: list[str]
) -> Response:
    language = Language(charge.language or Language.ENGLISH)
    context = {
        "charge": charge,
        "amount": format_amount(charge.amount_agorot),
        "text": {key: text.get_text(language) for key, text in TEXTS.items()},
        "fields": fields.model_dump(),
        "invalid_fields": invalid_fields,
        "test_cards": TEST_CARDS,
        "test_expiry": DEFAULT_CARD_EXPIRY,
    }
    return templates.TemplateResponse(request, "card_form.html", context)


@router.get("/card-form/{reference}")
async def show_card_form(reference: UUID, request: Request, gateway: AppGateway) -> Response:
    return render_form(request, await gateway.get_charge(reference), CardFields(), [])


@router.post("/card-form/{reference}")
async def submit_card_form(
    reference: UUID, fields: Annotated[CardFields, Form()], request: Request, gateway: AppGateway
) -> Response:
    digits = {name: re.sub(r"\D", "", value) for name, value in fields}
    invalid_fields = [
        name for name, pattern in DIGIT_PATTERNS.items() if not re.fullmatch(pattern, digits[name])
    ]
    if invalid_fields:
        return render_form(request, await gateway.get_charge(reference), fields, invalid_fields)
    expiry = f"{digits['expiry'][:2]}/{digits['expiry'][2:]}"
    charge = await gateway.charge_card(reference, digits["number"], expiry)
    return render_form(request, charge, fields, [])

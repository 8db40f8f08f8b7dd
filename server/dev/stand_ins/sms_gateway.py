from fastapi import APIRouter, Request
from pydantic import BaseModel

from reva.users.phones import normalize_phone

router = APIRouter()


class SmsMessage(BaseModel):
    to: str
    text: str


@router.post("/sms", status_code=204)
async def receive_sms(message: SmsMessage, request: Request) -> None:
    request.app.state.sms_messages.append(message)
    print(f"SMS to {message.to}: {message.text}", flush=True)


@router.get("/sms")
async def list_sms_messages(phone: str, request: Request) -> dict[str, list[SmsMessage]]:
    recipient = normalize_phone(phone)
    return {"items": [item for item in request.app.state.sms_messages if item.to == recipient]}

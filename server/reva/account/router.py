from typing import Annotated

from fastapi import APIRouter, Depends, Request

from reva.account import schemas, sign_in
from reva.runtime import AppRuntime, Session
from reva.users.sessions import Caller, revoke_session

router = APIRouter(tags=["account"])


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


@router.post("/auth/sms/request", status_code=204)
async def request_sms_code(
    body: schemas.SmsCodeRequest, address: ClientAddress, session: Session, runtime: AppRuntime
) -> None:
    await sign_in.send_sms_code(session, runtime, body, address)


@router.post("/auth/sms/verify")
async def verify_sms_code(
    body: schemas.SmsVerification, session: Session, runtime: AppRuntime
) -> schemas.SignInResult:
    return await sign_in.sign_in_with_sms(session, runtime, body)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(caller: Caller, session: Session) -> None:
    await revoke_session(session, caller.session_id)

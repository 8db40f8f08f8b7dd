from typing import Annotated

from fastapi import APIRouter, Query

from reva.account import apple_sign_in, contact_details, schemas, sign_in
from reva.account.addresses import ClientAddress
from reva.account.deletion import service as deletion
from reva.account.deletion.schemas import DeletionQuote
from reva.runtime import AppRuntime, Now, Session
from reva.users.schemas import Profile
from reva.users.service import build_profile
from reva.users.sessions import Caller, revoke_session

router = APIRouter(tags=["account"])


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


@router.post("/auth/apple/nonce")
async def create_apple_nonce(
    address: ClientAddress, session: Session, runtime: AppRuntime
) -> schemas.AppleChallenge:
    return schemas.AppleChallenge(nonce=await apple_sign_in.issue_nonce(session, runtime, address))


@router.post("/auth/apple")
async def sign_in_with_apple(
    body: schemas.AppleSignInRequest, address: ClientAddress, session: Session, runtime: AppRuntime
) -> schemas.SignInResult:
    return await apple_sign_in.sign_in_with_apple(session, runtime, body, address)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(caller: Caller, session: Session) -> None:
    await revoke_session(session, caller.session_id)


@router.post("/me/phone/verify")
async def verify_phone(
    body: schemas.PhoneVerification, caller: Caller, session: Session, runtime: AppRuntime
) -> Profile:
    return build_profile(await contact_details.verify_phone(session, runtime, caller.user_id, body))


@router.post("/me/email/request", status_code=204)
async def request_email_code(
    body: schemas.EmailCodeRequest, caller: Caller, session: Session, runtime: AppRuntime
) -> None:
    await contact_details.send_email_code(session, runtime, caller.user_id, body.email)


@router.post("/me/email/verify")
async def verify_email(
    body: schemas.EmailVerification, caller: Caller, session: Session, runtime: AppRuntime
) -> Profile:
    return build_profile(await contact_details.verify_email(session, runtime, caller.user_id, body))


@router.delete("/me/email")
async def remove_email(caller: Caller, session: Session) -> Profile:
    return build_profile(await contact_details.remove_email(session, caller.user_id))


@router.get("/me/deletion-quote")
async def get_deletion_quote(caller: Caller, session: Session, now: Now) -> DeletionQuote:
    return await deletion.quote_deletion(session, caller.user_id, now)


@router.delete("/me", status_code=204)
async def delete_account(
    caller: Caller,
    session: Session,
    now: Now,
    quote_id: Annotated[str | None, Query(alias="quoteId", max_length=100)] = None,
) -> None:
    """quoteId is required if the deletion quote has any item."""
    await deletion.delete_account(session, caller.user_id, quote_id, now)


@router.get("/legal-links")
async def get_legal_links(runtime: AppRuntime) -> schemas.LegalLinks:
    settings = runtime.settings
    return schemas.LegalLinks(privacy_url=settings.privacy_url, terms_url=settings.terms_url)

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.account.addresses import enforce_address_limit
from reva.account.codes import CODE_TEXT, consume_code, issue_code
from reva.account.errors import AccountSuspendedError
from reva.account.schemas import SignInResult, SmsCodeRequest, SmsVerification
from reva.bookings.invitations import claim_phone_invitations
from reva.core.rate_limits import RateLimit, enforce_rate_limits
from reva.runtime import Runtime
from reva.users.models import User, UserState
from reva.users.phones import normalize_phone
from reva.users.service import build_profile, lock_user
from reva.users.sessions import create_session_token

CODES_PER_PHONE = RateLimit("sms_codes_per_phone", 5, timedelta(hours=1))
DAILY_CODES_PER_PHONE = RateLimit("daily_sms_codes_per_phone", 20, timedelta(days=1))


async def send_sms_code(
    session: AsyncSession, runtime: Runtime, request: SmsCodeRequest, client_address: str
) -> None:
    phone = normalize_phone(request.phone)
    await enforce_address_limit(session, runtime, client_address)
    limits = [(CODES_PER_PHONE, phone), (DAILY_CODES_PER_PHONE, phone)]
    await enforce_rate_limits(session, limits, runtime.get_time())
    code = await issue_code(session, runtime, phone)
    await session.commit()
    text = CODE_TEXT.get_text(request.language).format(code=code)
    await runtime.services.sms_sender.send_sms(phone, text)


async def sign_in_with_sms(
    session: AsyncSession, runtime: Runtime, request: SmsVerification
) -> SignInResult:
    phone = normalize_phone(request.phone)
    await consume_code(session, runtime, phone, request.code)
    user = await session.scalar(select(User).where(User.phone == phone))
    if user is None:
        user = User(phone=phone, language=request.language, created_at=runtime.get_time())
        session.add(user)
        await session.flush()
        await claim_phone_invitations(session, user, runtime.get_time())
    return await start_session(session, runtime, user.id)


async def start_session(session: AsyncSession, runtime: Runtime, user_id: UUID) -> SignInResult:
    # The lock keeps a concurrent suspension from missing the new session.
    user = await lock_user(session, user_id)
    if user.state != UserState.ACTIVE:
        raise AccountSuspendedError
    token = await create_session_token(session, runtime.settings, user.id, runtime.get_time())
    return SignInResult(token=token, user=build_profile(user))

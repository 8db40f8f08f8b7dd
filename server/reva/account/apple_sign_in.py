import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from reva.account.addresses import enforce_address_limit
from reva.account.models import AppleAccount, AppleNonce
from reva.account.schemas import AppleSignInRequest, SignInResult
from reva.account.sign_in import start_session
from reva.core.locks import acquire_advisory_lock
from reva.core.schemas import MAX_NAME_LENGTH, normalize_name
from reva.integrations.apple import InvalidAppleCredentialError
from reva.runtime import Runtime
from reva.users.models import User

NONCE_LIFETIME = timedelta(minutes=10)


async def issue_nonce(session: AsyncSession, runtime: Runtime, client_address: str) -> str:
    await enforce_address_limit(session, runtime, client_address)
    nonce = secrets.token_urlsafe()
    session.add(AppleNonce(value=nonce, expires_at=runtime.get_time() + NONCE_LIFETIME))
    return nonce


async def consume_nonce(session: AsyncSession, nonce: str, now: datetime) -> None:
    expires_at = await session.scalar(
        delete(AppleNonce).where(AppleNonce.value == nonce).returning(AppleNonce.expires_at)
    )
    if expires_at is None or expires_at <= now:
        raise InvalidAppleCredentialError("The nonce of identityToken is unknown, used or expired")


def suggest_display_name(full_name: str | None) -> str:
    """Return a valid display name or "", because an unusable name must not fail the sign-in."""
    try:
        return normalize_name((full_name or "")[:MAX_NAME_LENGTH])
    except ValueError:
        return ""


async def sign_in_with_apple(
    session: AsyncSession, runtime: Runtime, request: AppleSignInRequest, client_address: str
) -> SignInResult:
    await enforce_address_limit(session, runtime, client_address)
    # A refused credential must count too, and the counter must not stay locked while Apple answers.
    await session.commit()
    apple = runtime.services.apple
    identity = await apple.verify_identity_token(request.identity_token)
    refresh_token = await apple.exchange_authorization_code(request.authorization_code)

    now = runtime.get_time()
    await consume_nonce(session, identity.nonce, now)
    # Concurrent first sign-ins of one subject have no row to lock yet.
    await acquire_advisory_lock(session, identity.sub)
    account = await session.get(AppleAccount, identity.sub)
    if account is None:
        display_name = suggest_display_name(request.full_name)
        user = User(display_name=display_name, language=request.language, created_at=now)
        session.add(user)
        await session.flush()
        account = AppleAccount(subject=identity.sub, user_id=user.id)
        session.add(account)
    account.refresh_token = refresh_token
    return await start_session(session, runtime, account.user_id)

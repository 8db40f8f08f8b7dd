from datetime import timedelta

from sqlalchemy import delete

from reva.account.models import AppleNonce, AppleTokenRevocation, VerificationCode
from reva.core.database import claim_next_due_row
from reva.runtime import Job, Runtime

REVOCATION_RETRY_DELAY = timedelta(minutes=15)


async def revoke_apple_tokens(runtime: Runtime) -> None:
    while revocation := await claim_due_revocation(runtime):
        await runtime.services.apple.revoke_refresh_token(revocation.refresh_token)
        async with runtime.database.begin_transaction() as session:
            await session.execute(delete(AppleTokenRevocation).filter_by(id=revocation.id))


async def claim_due_revocation(runtime: Runtime) -> AppleTokenRevocation | None:
    now = runtime.get_time()
    async with runtime.database.begin_transaction() as session:
        revocation = await claim_next_due_row(
            session, AppleTokenRevocation, AppleTokenRevocation.next_attempt_at, now
        )
        if revocation:
            revocation.next_attempt_at = now + REVOCATION_RETRY_DELAY
        return revocation


async def delete_expired_codes_and_nonces(runtime: Runtime) -> None:
    now = runtime.get_time()
    async with runtime.database.begin_transaction() as session:
        await session.execute(delete(VerificationCode).where(VerificationCode.expires_at <= now))
        await session.execute(delete(AppleNonce).where(AppleNonce.expires_at <= now))


JOBS = [
    Job(revoke_apple_tokens, timedelta(minutes=1)),
    Job(delete_expired_codes_and_nonces, timedelta(minutes=10)),
]

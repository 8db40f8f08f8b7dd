import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.account.errors import InvalidCodeError
from reva.account.models import VerificationCode
from reva.core.localization import LocalizedText
from reva.runtime import Runtime

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
CODE_TEXT = LocalizedText(en="Your Reva code is {code}", he="קוד האימות שלך לרבע: {code}")


def hash_code(runtime: Runtime, recipient: str, code: str) -> str:
    key = runtime.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{recipient}:{code}".encode(), "sha256").hexdigest()


async def issue_code(session: AsyncSession, runtime: Runtime, recipient: str) -> str:
    """Return a random six-digit code, which replaces the recipient's previous one."""
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": hash_code(runtime, recipient, code),
        "attempt_count": 0,
        "expires_at": runtime.get_time() + CODE_LIFETIME,
    }
    await session.execute(
        insert(VerificationCode)
        .values(recipient=recipient, **values)
        .on_conflict_do_update(index_elements=[VerificationCode.recipient], set_=values)
    )
    return code


async def consume_code(session: AsyncSession, runtime: Runtime, recipient: str, code: str) -> None:
    stored = await session.get(VerificationCode, recipient, with_for_update=True)
    if (
        not stored
        or stored.expires_at <= runtime.get_time()
        or stored.attempt_count >= MAX_ATTEMPTS
    ):
        raise InvalidCodeError
    if not hmac.compare_digest(stored.code_hash, hash_code(runtime, recipient, code)):
        stored.attempt_count += 1
        # The error would roll the count back.
        await session.commit()
        raise InvalidCodeError
    await session.delete(stored)

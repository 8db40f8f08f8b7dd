"""A phone number or an email address joins an account only with the code that was sent to it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.account.codes import CODE_TEXT, consume_code, issue_code
from reva.account.errors import PhoneInUseError
from reva.account.schemas import EmailVerification, PhoneVerification
from reva.bookings.invitations import claim_phone_invitations
from reva.core.localization import LocalizedText
from reva.core.rate_limits import RateLimit, enforce_rate_limit
from reva.runtime import Runtime
from reva.users.models import User
from reva.users.phones import normalize_phone
from reva.users.sessions import lock_active_user

EMAIL_CODES_PER_USER = RateLimit("email_codes_per_user", 5, timedelta(hours=1))
EMAIL_CODES_PER_ADDRESS = RateLimit("email_codes_per_address", 5, timedelta(hours=1))

CODE_MAIL_HTML = LocalizedText(
    en=(
        '<div style="font-family: sans-serif">'
        "<p>Enter this code in Reva to get your receipts at this address:</p><h1>{code}</h1>"
        "<p>It works for 10 minutes. If you didn’t ask for it, you can ignore this email.</p></div>"
    ),
    he=(
        '<div dir="rtl" style="font-family: sans-serif">'
        "<p>כדי לקבל אישורי תשלום לכתובת הזו, יש להזין ברבע את הקוד:</p><h1>{code}</h1>"
        "<p>הקוד תקף ל־10 דקות. אם לא ביקשת אותו, אפשר להתעלם מההודעה.</p></div>"
    ),
)


async def verify_phone(
    session: AsyncSession, runtime: Runtime, user_id: UUID, request: PhoneVerification
) -> User:
    phone = normalize_phone(request.phone)
    await consume_code(session, runtime, phone, request.code)
    user = await lock_active_user(session, user_id)
    # Checked after the code, so that only the number's holder learns that it has an account.
    if await session.scalar(select(User.id).where(User.phone == phone, User.id != user_id)):
        raise PhoneInUseError
    user.phone = phone
    await claim_phone_invitations(session, user, runtime.get_time())
    return user


def build_email_recipient(user_id: UUID, email: str) -> str:
    """Return the key of an email code. Several accounts may share one address."""
    return f"{user_id}:{email}"


async def send_email_code(
    session: AsyncSession, runtime: Runtime, user_id: UUID, email: str
) -> None:
    await enforce_rate_limit(session, EMAIL_CODES_PER_USER, str(user_id), runtime.get_time())
    await enforce_rate_limit(session, EMAIL_CODES_PER_ADDRESS, email, runtime.get_time())
    code = await issue_code(session, runtime, build_email_recipient(user_id, email))
    language = (await session.get_one(User, user_id)).language
    await session.commit()
    await runtime.services.mailer.send_mail(
        email,
        subject=CODE_TEXT.get_text(language).format(code=code),
        html=CODE_MAIL_HTML.get_text(language).format(code=code),
    )


async def verify_email(
    session: AsyncSession, runtime: Runtime, user_id: UUID, request: EmailVerification
) -> User:
    recipient = build_email_recipient(user_id, request.email)
    await consume_code(session, runtime, recipient, request.code)
    user = await lock_active_user(session, user_id)
    user.email = request.email
    return user


async def remove_email(session: AsyncSession, user_id: UUID) -> User:
    user = await lock_active_user(session, user_id)
    user.email = None
    return user

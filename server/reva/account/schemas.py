from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from reva.core.localization import Language
from reva.core.schemas import RequestSchema, Schema
from reva.users.phones import PhoneInput
from reva.users.schemas import Profile


def normalize_email(email: str) -> str:
    # An SMTP server without the SMTPUTF8 extension refuses any other address.
    if not email.isascii():
        raise ValueError("must contain ASCII characters only")
    return email.lower()


Code = Annotated[str, Field(pattern=r"^[0-9]{6}$")]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(normalize_email)]
AppleToken = Annotated[str, Field(max_length=4000, pattern=r"^[!-~]+$")]


class SmsCodeRequest(RequestSchema):
    phone: PhoneInput
    language: Language = Language.HEBREW


class SmsVerification(SmsCodeRequest):
    code: Code


class AppleChallenge(Schema):
    nonce: str


class AppleSignInRequest(RequestSchema):
    identity_token: AppleToken
    authorization_code: AppleToken
    full_name: str | None = Field(None, max_length=500)
    language: Language = Language.HEBREW


class SignInResult(Schema):
    token: str
    user: Profile


class PhoneVerification(RequestSchema):
    """The code comes from POST /auth/sms/request."""

    phone: PhoneInput
    code: Code


class EmailCodeRequest(RequestSchema):
    email: Email


class EmailVerification(EmailCodeRequest):
    code: Code


class LegalLinks(Schema):
    privacy_url: str
    terms_url: str

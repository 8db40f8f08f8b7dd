from pydantic import Field

from reva.core.localization import Language
from reva.core.schemas import RequestSchema, Schema
from reva.users.phones import PhoneInput
from reva.users.schemas import Profile


class SmsCodeRequest(RequestSchema):
    phone: PhoneInput
    language: Language = Language.HEBREW


class SmsVerification(SmsCodeRequest):
    code: str = Field(pattern=r"^[0-9]{6}$")


class SignInResult(Schema):
    token: str
    user: Profile

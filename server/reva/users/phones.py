import unicodedata
from typing import Annotated

import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType
from pydantic import StringConstraints

from reva.users.errors import InvalidPhoneError, LandlinePhoneError

MOBILE_NUMBER_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)

PhoneInput = Annotated[str, StringConstraints(max_length=40)]


def normalize_phone(text: str, field_name: str = "phone") -> str:
    """Return a mobile number in E.164 form. A number without a country code is Israeli."""
    visible_text = "".join(char for char in text if unicodedata.category(char) != "Cf")
    try:
        number = phonenumbers.parse(visible_text, "IL")
    except phonenumbers.NumberParseException:
        raise InvalidPhoneError({field_name: "is not a phone number"}) from None
    if not phonenumbers.is_valid_number(number):
        raise InvalidPhoneError({field_name: "is not a valid phone number"})
    if phonenumbers.number_type(number) not in MOBILE_NUMBER_TYPES:
        raise LandlinePhoneError({field_name: "is a landline; a mobile number is required"})
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)

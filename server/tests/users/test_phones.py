import pytest

from reva.users.errors import InvalidPhoneError, LandlinePhoneError
from reva.users.phones import normalize_phone


@pytest.mark.parametrize(
    "text",
    [
        "052-234-5678",
        "0522345678",
        "+972 52-234-5678",
        "972522345678",
        "+972 (0)52 234 5678",
        "\u202a+972 52\u2011234\u20115678\u202c",
        "052\u200f-234-5678",
    ],
)
def test_mobile_number_is_normalized(text):
    assert normalize_phone(text) == "+972522345678"


def test_landline_has_its_own_error():
    with pytest.raises(LandlinePhoneError):
        normalize_phone("03-612-3456")


@pytest.mark.parametrize("text", ["", "hello", "052-234", "050-123-4567"])
def test_invalid_number_is_rejected(text):
    with pytest.raises(InvalidPhoneError):
        normalize_phone(text)

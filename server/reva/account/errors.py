from reva.core.errors import BadRequestError, ConflictError


class InvalidCodeError(BadRequestError):
    code = "invalid_code"
    message = "The code is wrong, expired, used or out of attempts"


class AccountSuspendedError(ConflictError):
    code = "account_suspended"
    message = "The operator has suspended this account"


class PhoneInUseError(ConflictError):
    code = "phone_in_use"
    message = "The phone number belongs to another account"

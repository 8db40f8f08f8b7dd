from reva.core.errors import ConflictError, InvalidFieldsError


class InvalidPhoneError(InvalidFieldsError):
    code = "invalid_phone"


class LandlinePhoneError(InvalidFieldsError):
    code = "landline_phone"


class ProfileIncompleteError(ConflictError):
    code = "profile_incomplete"
    message = "Set displayName and homeCity with PATCH /me first"


class LevelOutOfRangeError(ConflictError):
    code = "level_out_of_range"
    message = "The caller's level is outside levelMin to levelMax"

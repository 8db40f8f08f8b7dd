from reva.core.errors import ApiError, ConflictError


class UnsupportedFileTypeError(ApiError):
    status_code = 415
    code = "unsupported_file_type"


class ReplayDisabledError(ConflictError):
    code = "replay_disabled"
    message = "The club's feed does not set reva:hasReplay"

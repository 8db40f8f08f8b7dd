from reva.core.errors import ConflictError


class ActivityFullError(ConflictError):
    code = "activity_full"
    message = "The activity's registeredCount has reached its capacity"


class ActivityCancelledError(ConflictError):
    code = "activity_cancelled"
    message = "The activity is cancelled"


class RegistrationClosedError(ConflictError):
    code = "registration_closed"
    message = "The activity's registrationDeadline has passed"


class RegistrationCancelledError(ConflictError):
    code = "registration_cancelled"
    message = "The registration was cancelled or its hold has expired"

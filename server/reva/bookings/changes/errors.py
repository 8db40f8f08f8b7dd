from reva.core.errors import ConflictError


class TooManyPlayersError(ConflictError):
    code = "too_many_players"
    message = "The change would give the booking more than 4 seats"


class TooLateToRemoveError(ConflictError):
    code = "too_late_to_remove"
    message = "A seat cannot be removed or replaced within 2 hours of the start"


class TooLateToLeaveError(ConflictError):
    code = "too_late_to_leave"
    message = (
        "Leaving requires over 24 hours' notice, or 2 hours if the booking was never confirmed"
    )


class OrganiserNotRemovableError(ConflictError):
    code = "organiser_not_removable"
    message = "The organiser cannot leave, or be removed or replaced; use the cancel change"


class SeatChangedError(ConflictError):
    code = "seat_changed"
    message = "The share that shareId names no longer has a seat"

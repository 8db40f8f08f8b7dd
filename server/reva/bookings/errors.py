from reva.core.errors import ConflictError


class PriceChangedError(ConflictError):
    code = "price_changed"
    message = "The slot's price differs from expectedPriceAgorot"


class TooManyUnpaidHoldsError(ConflictError):
    code = "too_many_unpaid_holds"
    message = "The organiser has the maximum number of pending bookings with nothing paid"


class BookingClosedError(ConflictError):
    code = "booking_closed"
    message = "The booking is cancelled or expired"


class GameStartedError(ConflictError):
    code = "game_started"
    message = "The booking's start time has passed"


class GameFullError(ConflictError):
    code = "game_full"
    message = "The booking has no open seat"


class AlreadyInBookingError(ConflictError):
    code = "already_in_booking"
    message = "The player already has a seat in the booking"


class PlayerUnavailableError(ConflictError):
    code = "player_unavailable"
    message = "The user does not exist or cannot be invited"


class NotOrganiserError(ConflictError):
    code = "not_organiser"
    message = "Only the booking's organiser may do this"


class InvitationAcceptedError(ConflictError):
    code = "invitation_accepted"
    message = "An accepted invitation cannot be declined; use the leave change"

from reva.core.errors import ConflictError


class SlotTakenError(ConflictError):
    code = "slot_taken"
    message = "The slot overlaps another booking"


class SlotStartedError(ConflictError):
    code = "slot_started"
    message = "The slot's start time has passed"

from reva.core.errors import ConflictError
from reva.slot_alerts.schemas import MAX_ALERTS_PER_USER


class TooManySlotAlertsError(ConflictError):
    code = "too_many_slot_alerts"
    message = f"A user can have at most {MAX_ALERTS_PER_USER} slot alerts"


class SlotAlreadyFreeError(ConflictError):
    code = "slot_already_free"
    message = "A slot that matches the alert is free now"


class AlertWindowEndedError(ConflictError):
    code = "alert_window_ended"
    message = "The alert's time window has ended"

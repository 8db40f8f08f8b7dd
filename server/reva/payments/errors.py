from reva.core.errors import ConflictError


class QuoteChangedError(ConflictError):
    code = "quote_changed"
    message = "The amounts differ from the quoted ones"


class NothingDueError(ConflictError):
    code = "nothing_due"
    message = "No amount is due"


class PaymentInProgressError(ConflictError):
    code = "payment_in_progress"
    message = "A saved-card charge for the same share or registration is still pending"

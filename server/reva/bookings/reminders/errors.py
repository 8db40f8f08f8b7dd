from reva.core.errors import ConflictError


class RemindersDisabledError(ConflictError):
    code = "reminders_disabled"
    message = "The recipient does not accept payment reminders from the caller"

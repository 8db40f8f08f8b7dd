from reva.core.errors import ConflictError


class ChatRequiresAcceptanceError(ConflictError):
    code = "chat_requires_acceptance"
    message = "A player invited by phone number joins the chat by accepting the invitation"

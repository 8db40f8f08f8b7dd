from typing import Protocol

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors

from reva.core.errors import ServiceUnavailableError
from reva.core.settings import Settings
from reva.integrations.http import RESPONSE_TIMEOUT_SECONDS


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, html: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Reva",
            TIMEOUT=RESPONSE_TIMEOUT_SECONDS,
        )
        self._client = FastMail(config)

    async def send_mail(self, recipient: str, subject: str, html: str) -> None:
        message = MessageSchema(
            recipients=[recipient], subject=subject, body=html, subtype=MessageType.html
        )
        try:
            await self._client.send_message(message)
        except (ConnectionErrors, SMTPException):
            raise ServiceUnavailableError("The mail server did not accept the message") from None

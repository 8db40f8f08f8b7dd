import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter, Request
from pydantic import BaseModel

router = APIRouter()


class ReceivedMail(BaseModel):
    to: str
    subject: str
    html: str


class MailInbox:
    def __init__(self) -> None:
        self.port = 0
        self.messages: list[ReceivedMail] = []
        self.refuses_next_message = False

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.refuses_next_message:
            self.refuses_next_message = False
            return "451 Try again later"
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body()
        mail = ReceivedMail(
            to=envelope.rcpt_tos[0],
            subject=message["subject"],
            html=body.get_content() if body else "",
        )
        self.messages.append(mail)
        print(f"Mail to {mail.to}: {mail.subject}", flush=True)
        return "250 OK"


@asynccontextmanager
async def run_mail_inbox() -> AsyncIterator[MailInbox]:
    """Serve SMTP on a free loopback port."""
    inbox = MailInbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0
    )
    inbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield inbox


@router.get("/mail")
async def list_mail(to: str, request: Request) -> dict[str, list[ReceivedMail]]:
    return {"items": [mail for mail in request.app.state.mail_inbox.messages if mail.to == to]}

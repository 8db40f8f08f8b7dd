"""Stand-ins for the outside services, served over HTTP to the production adapters."""

from collections import deque

import httpx
from fastapi import FastAPI

from dev.stand_ins import apple, legal_pages, mail_inbox, object_storage, push_relay, sms_gateway
from dev.stand_ins.club_feed import api as feed_api
from dev.stand_ins.payment_gateway import api as gateway_api
from dev.stand_ins.payment_gateway import card_form, controls
from dev.stand_ins.payment_gateway.gateway import Gateway
from reva.core.database import Database

MAX_RECORDED_MESSAGES = 10_000


def add_stand_ins(
    app: FastAPI, database: Database, http_client: httpx.AsyncClient, inbox: mail_inbox.MailInbox
) -> None:
    app.state.gateway = Gateway(database, http_client)
    app.state.mail_inbox = inbox
    app.state.sms_messages = deque(maxlen=MAX_RECORDED_MESSAGES)
    app.state.pushes = deque(maxlen=MAX_RECORDED_MESSAGES)
    for module in (
        apple,
        card_form,
        feed_api,
        controls,
        gateway_api,
        legal_pages,
        mail_inbox,
        object_storage,
        push_relay,
        sms_gateway,
    ):
        app.include_router(module.router, prefix="/dev")

from dataclasses import dataclass

import httpx

from reva.core.clock import Clock
from reva.core.settings import Settings
from reva.integrations.apple import AppleIdentityProvider, HttpAppleIdentityProvider
from reva.integrations.clip_storage import ClipStorage, S3ClipStorage
from reva.integrations.club_feed import ClubFeedClient, HttpClubFeedClient
from reva.integrations.mail import Mailer, SmtpMailer
from reva.integrations.payment_processor import HttpPaymentProcessor, PaymentProcessor
from reva.integrations.push import GorushRelay, PushRelay
from reva.integrations.sms import HttpSmsSender, SmsSender


@dataclass(frozen=True)
class Services:
    """The clock and the outside services. An entry point passes them to `create_app`."""

    clock: Clock
    apple: AppleIdentityProvider
    clip_storage: ClipStorage
    club_feed: ClubFeedClient
    mailer: Mailer
    payment_processor: PaymentProcessor
    # Without a relay, notifications reach the inbox only.
    push_relay: PushRelay | None
    sms_sender: SmsSender


def create_services(settings: Settings, clock: Clock, client: httpx.AsyncClient) -> Services:
    relay_url = settings.push_relay_url
    return Services(
        clock=clock,
        apple=HttpAppleIdentityProvider(client, settings),
        clip_storage=S3ClipStorage(settings),
        club_feed=HttpClubFeedClient(client),
        mailer=SmtpMailer(settings),
        payment_processor=HttpPaymentProcessor(client, settings),
        push_relay=GorushRelay(client, relay_url, settings.app_bundle_id) if relay_url else None,
        sms_sender=HttpSmsSender(client, settings),
    )

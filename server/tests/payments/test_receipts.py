from datetime import timedelta

import pytest

from reva.core.errors import ServiceUnavailableError
from reva.payments.models import RefundReason
from reva.payments.receipt_mail import REFUND_REASONS
from tests.support.factory import START_TIME
from tests.support.games import update_user_columns

EMAIL = "noa@example.com"


@pytest.fixture
async def booking(factory, player):
    await update_user_columns(factory, player, email=EMAIL)
    return await player.create_booking(await factory.create_slot())


async def test_charge_sends_one_receipt(player, booking, gateway, run_jobs, mail_inbox):
    gateway.faults.callback_count = 2
    await player.pay_share(booking)

    await run_jobs()
    await run_jobs(at=START_TIME + timedelta(hours=1))

    [mail] = mail_inbox.messages
    assert (mail.to, mail.subject) == (EMAIL, "Your Reva receipt: \u2066₪62.50\u2069")


async def test_receipt_names_game_and_card(player, booking, run_jobs, mail_inbox):
    await player.pay_share(booking)

    await run_jobs()

    assert "Yarkon Padel, Tue 12 Jan, 19:00" in mail_inbox.messages[0].html
    assert "Visa •••• 4580" in mail_inbox.messages[0].html


async def test_refund_receipt_gives_reason(player, booking, run_jobs, mail_inbox):
    await player.pay_share(booking)

    await run_jobs(at=booking["holdUntil"])

    assert "Not everyone paid in time" in mail_inbox.messages[-1].html


async def test_failed_refund_has_no_receipt(player, booking, gateway, run_jobs, mail_inbox):
    await player.pay_share(booking)
    gateway.faults.refund_status = "rejected"

    await run_jobs(at=booking["holdUntil"])

    assert [mail.subject.split(":")[0] for mail in mail_inbox.messages] == ["Your Reva receipt"]


async def test_declined_charge_has_no_receipt(player, booking, run_jobs, mail_inbox):
    await player.submit_card_form(await player.open_card_form(booking), "declined")

    await run_jobs()

    assert mail_inbox.messages == []


async def test_removed_address_gets_no_receipt(player, booking, factory, run_jobs, mail_inbox):
    await player.pay_share(booking)
    await update_user_columns(factory, player, email=None)

    await run_jobs()

    assert mail_inbox.messages == []


async def test_receipt_is_in_language_of_user(player, booking, run_jobs, mail_inbox):
    await player.patch("/me", {"language": "he"})
    await player.pay_share(booking)

    await run_jobs()

    assert mail_inbox.messages[0].subject.startswith("אישור תשלום")


async def test_receipt_escapes_display_name(player, booking, run_jobs, mail_inbox):
    await player.patch("/me", {"displayName": "<b>Noa</b>"})
    await player.pay_share(booking)

    await run_jobs()

    assert "&lt;b&gt;Noa&lt;/b&gt;" in mail_inbox.messages[0].html


async def test_receipt_is_retried_after_mail_server_refusal(player, booking, run_jobs, mail_inbox):
    await player.pay_share(booking)
    mail_inbox.refuses_next_message = True
    with pytest.raises(ServiceUnavailableError):
        await run_jobs()

    await run_jobs(at=START_TIME + timedelta(minutes=1))

    assert len(mail_inbox.messages) == 1


def test_every_refund_reason_has_text():
    assert set(REFUND_REASONS) == set(RefundReason)

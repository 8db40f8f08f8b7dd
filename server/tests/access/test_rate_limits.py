from datetime import timedelta

import pytest

from reva.account.addresses import normalize_address
from reva.account.sign_in import DAILY_CODES_PER_PHONE
from reva.activities.registration import REGISTRATIONS_PER_ACTIVITY, REGISTRATIONS_PER_USER
from reva.activities.rules import HOLD_DURATION
from reva.bookings.rate_limits import (
    BOOKINGS_PER_ORGANISER,
    CHANGES_PER_USER,
    INVITATIONS_PER_INVITEE,
)
from reva.checkout.reconciliation import CALLBACKS_PER_PAYER
from reva.checkout.router import DAILY_PAYMENTS_PER_USER
from reva.core.errors import RateLimitedError
from reva.core.rate_limits import RateLimit, enforce_rate_limit, enforce_rate_limits
from reva.games.joining import CLAIM_DURATION, CLAIMS_PER_GAME
from tests.support.activities import create_activity, create_registration, request_registration
from tests.support.changes import CANCEL, build_addition, get_quote, request_change
from tests.support.deletion import delete_account
from tests.support.games import create_open_game, request_join
from tests.support.player import read_error, read_json
from tests.support.queries import get_slot_state

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def exhaust_limit(runtime):
    async def count_max_requests(limit, subject):
        async with runtime.database.begin_transaction() as session:
            for _ in range(limit.max_requests):
                await enforce_rate_limit(session, limit, subject, runtime.get_time())

    return count_max_requests


@pytest.fixture
async def slot(factory):
    return await factory.create_slot()


@pytest.fixture
async def friend(factory):
    return await factory.create_player()


async def request_quoted_change(player, booking, change):
    return await request_change(player, booking, change, await get_quote(player, booking, change))


async def test_bookings_of_one_organiser_are_limited(player, slot, exhaust_limit):
    await exhaust_limit(BOOKINGS_PER_ORGANISER, player.id)

    assert read_error(await player.request_booking(slot)) == RATE_LIMITED


async def test_refusal_says_when_to_retry(player, slot, exhaust_limit, clock):
    await exhaust_limit(BOOKINGS_PER_ORGANISER, player.id)
    clock.advance_time(timedelta(minutes=59))

    assert (await player.request_booking(slot)).headers["Retry-After"] == "60"


async def test_limit_resets_after_its_window(player, slot, exhaust_limit, clock):
    await exhaust_limit(BOOKINGS_PER_ORGANISER, player.id)
    clock.advance_time(BOOKINGS_PER_ORGANISER.window)

    assert (await player.request_booking(slot)).status_code == 201


async def test_refusal_names_exceeded_limit_that_ends_last(runtime):
    hourly_limit = RateLimit("hourly", 0, timedelta(hours=1))
    daily_limit = RateLimit("daily", 0, timedelta(days=1))
    limits = [(hourly_limit, "subject"), (daily_limit, "subject")]

    async with runtime.database.begin_transaction() as session:
        with pytest.raises(RateLimitedError, match="daily"):
            await enforce_rate_limits(session, limits, runtime.get_time())


async def test_new_booking_counts_invitations_per_invitee(player, friend, slot, exhaust_limit):
    await exhaust_limit(INVITATIONS_PER_INVITEE, f"{player.id}:{friend.id}")

    assert read_error(await player.request_booking(slot, [friend])) == RATE_LIMITED


async def test_addition_counts_invitations_per_invitee(player, friend, slot, exhaust_limit):
    booking = await player.create_booking(slot)
    await exhaust_limit(INVITATIONS_PER_INVITEE, f"{player.id}:{friend.id}")

    response = await request_quoted_change(player, booking, build_addition(friend))

    assert read_error(response) == RATE_LIMITED


async def test_invitation_limit_does_not_link_phone_to_account(player, friend, slot, exhaust_limit):
    await exhaust_limit(INVITATIONS_PER_INVITEE, f"{player.id}:{friend.id}")

    response = await player.request_booking(slot, [{"phone": friend.phone, "label": "Dana"}])

    assert response.status_code == 201


async def test_limited_organiser_cannot_confirm_phone_guess(player, friend, slot, exhaust_limit):
    await exhaust_limit(BOOKINGS_PER_ORGANISER, player.id)

    response = await player.request_booking(slot, [friend, {"phone": friend.phone, "label": "X"}])

    assert read_error(response) == RATE_LIMITED


async def test_changes_of_one_user_are_limited(player, slot, exhaust_limit):
    booking = await player.create_booking(slot)
    await exhaust_limit(CHANGES_PER_USER, player.id)

    assert read_error(await request_quoted_change(player, booking, CANCEL)) == RATE_LIMITED


async def test_change_limit_does_not_prevent_account_deletion(player, friend, slot, exhaust_limit):
    await player.create_booking(slot)
    await exhaust_limit(CHANGES_PER_USER, player.id)

    await delete_account(player)

    assert await get_slot_state(friend, slot) == "free"


async def test_card_forms_are_limited_per_day(player, slot, exhaust_limit):
    booking = await player.create_booking(slot)
    await exhaust_limit(DAILY_PAYMENTS_PER_USER, player.id)

    assert read_error(await player.request_payment(booking)) == RATE_LIMITED


async def test_callbacks_are_limited_per_payer(client, player, slot, exhaust_limit):
    payment = await player.open_card_form(await player.create_booking(slot))
    await exhaust_limit(CALLBACKS_PER_PAYER, player.id)

    assert read_error(await client.post(f"/payments/{payment['id']}/callback")) == RATE_LIMITED


async def test_sms_codes_are_limited_per_day(client, player, exhaust_limit):
    await exhaust_limit(DAILY_CODES_PER_PHONE, player.phone)

    response = await client.post("/auth/sms/request", json={"phone": player.phone})

    assert read_error(response) == RATE_LIMITED


async def test_unpaid_claim_cannot_be_renewed_indefinitely(factory, player, clock):
    game = await create_open_game(factory, paid_count=0)
    for _ in range(CLAIMS_PER_GAME.max_requests):
        read_json(await request_join(player, game))
        clock.advance_time(CLAIM_DURATION)

    assert read_error(await request_join(player, game)) == RATE_LIMITED


async def test_unpaid_registration_cannot_be_renewed_indefinitely(factory, player, clock):
    activity = await create_activity(factory)
    for _ in range(REGISTRATIONS_PER_ACTIVITY.max_requests):
        await create_registration(player, activity)
        clock.advance_time(HOLD_DURATION)

    assert read_error(await request_registration(player, activity)) == RATE_LIMITED


async def test_registrations_of_one_user_are_limited(factory, player, exhaust_limit):
    await exhaust_limit(REGISTRATIONS_PER_USER, player.id)

    response = await request_registration(player, await create_activity(factory))

    assert read_error(response) == RATE_LIMITED


@pytest.mark.parametrize(
    ("host", "expected_subject"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:aaaa::7", "2001:db8:0:1::/64"),
    ],
)
def test_sign_in_limit_counts_one_subscriber_as_one_address(host, expected_subject):
    assert normalize_address(host) == expected_subject

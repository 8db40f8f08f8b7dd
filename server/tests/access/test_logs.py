from dataclasses import replace
from datetime import timedelta

import pytest
from pydantic import TypeAdapter
from sqlalchemy import true
from structlog.testing import capture_logs

from reva.core.logging import render_exception
from reva.runtime import Job
from reva.scheduler import run_job
from reva.users.models import User
from tests.access.scenario import NEW_EMAIL, NEW_PHONE, SIGN_IN_PHONE


@pytest.fixture
def read_log(caplog):
    """Return a function that gives the server's and the libraries' entries so far, as text."""
    with capture_logs(processors=[render_exception]) as entries:
        yield lambda: f"{entries}\n{caplog.text}"


@pytest.fixture
def secrets(scenario):
    players = list(scenario.personal_data_by_player)
    phones = [SIGN_IN_PHONE, NEW_PHONE, *(player.phone for player in players)]
    return [
        *(phone.removeprefix("+972") for phone in phones),
        *(player.token for player in players),
        NEW_EMAIL,
        scenario.sign_in_code,
        scenario.phone_code,
        scenario.email_code,
        scenario.apple_credential["identityToken"],
        scenario.apple_credential["authorizationCode"],
        scenario.private_ids["accepted_token"],
        scenario.club_system.key,
        "device-push-token",
    ]


async def test_successful_requests_log_no_secret(client, calls, secrets, read_log):
    for call in calls:
        await call.send_request(client, call.token)

    assert "/invitations/{token}" in read_log()
    assert [secret for secret in secrets if secret in read_log()] == []


async def test_refused_requests_log_no_secret(client, calls, secrets, scenario, read_log):
    for call in calls:
        await replace(call, body=dict.fromkeys(secrets, "")).send_request(client, call.token)
        await call.send_request(client, f"{call.token}x")
        await call.send_request(client, scenario.stranger.token)

    assert [secret for secret in secrets if secret in read_log()] == []


async def test_gateway_outage_logs_no_secret(client, calls, secrets, gateway, read_log):
    gateway.faults.is_down = True

    for call in calls:
        await call.send_request(client, call.token)

    assert "payment gateway" in read_log()
    assert [secret for secret in secrets if secret in read_log()] == []


async def test_database_error_is_logged_without_row_values(factory, player, runtime, read_log):
    async def insert_duplicate_phone(_):
        await factory.insert_row(
            User(phone=player.phone, language="en", created_at=runtime.get_time())
        )

    await run_job(Job(insert_duplicate_phone, timedelta()), runtime)

    assert "uq_users_phone" in read_log()
    assert player.phone not in read_log()


async def test_grouped_validation_error_is_logged_without_input(player, runtime, read_log):
    async def parse_phone_as_list(_session, user):
        TypeAdapter(list).validate_python(user.phone)

    async def process_users(_):
        await runtime.database.process_due_rows(User, true(), parse_phone_as_list)

    await run_job(Job(process_users, timedelta()), runtime)

    assert "ValidationError" in read_log()
    assert player.phone not in read_log()

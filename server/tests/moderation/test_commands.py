import asyncio
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from reva.cli import cli
from tests.support.apple import request_apple_credential, sign_in_with_apple
from tests.support.deletion import delete_account
from tests.support.player import read_error, read_json
from tests.support.sign_in import request_sms_code, sign_in_with_sms, verify_sms_code

SUSPENDED = (409, "account_suspended")


@pytest.fixture
def run_moderation(app, database_url):
    async def run_command(*arguments):
        # A command starts its own event loop, so it needs its own thread.
        return await asyncio.to_thread(
            CliRunner().invoke, cli, ["moderation", *arguments], env={"DATABASE_URL": database_url}
        )

    return run_command


@pytest.fixture
async def report_id(factory, player, run_moderation):
    body = {"userId": player.id, "reason": "harassment", "details": "Rude \x1b[2J at the net"}
    read_json(await (await factory.create_player()).post("/reports", body))
    return (await run_moderation("reports")).output.split()[1]


async def test_report_list_names_reported_player(run_moderation, player, report_id):
    assert player.id in (await run_moderation("reports")).output


async def test_report_list_escapes_control_characters(run_moderation, report_id):
    assert r"'Rude \x1b[2J at the net'" in (await run_moderation("reports")).output


async def test_resolved_report_leaves_list(run_moderation, report_id):
    await run_moderation("resolve", report_id)

    assert (await run_moderation("reports")).output == "No reports.\n"


async def test_full_list_shows_resolution_note(run_moderation, report_id):
    await run_moderation("resolve", report_id, "--note", "Warned")

    assert "Warned" in (await run_moderation("reports", "--all")).output


async def test_suspension_revokes_sessions(run_moderation, player):
    await run_moderation("suspend", player.id)

    assert read_error(await player.get("/me")) == (401, "unauthorized")


async def test_suspension_refuses_sms_sign_in(run_moderation, client, player):
    await run_moderation("suspend", player.id)
    code = await request_sms_code(client, player.phone)

    assert read_error(await verify_sms_code(client, player.phone, code)) == SUSPENDED


async def test_suspension_refuses_apple_sign_in(run_moderation, client):
    await run_moderation("suspend", (await sign_in_with_apple(client)).id)
    credential = await request_apple_credential(client)

    assert read_error(await client.post("/auth/apple", json=credential)) == SUSPENDED


async def test_reinstated_player_can_sign_in(run_moderation, client, player):
    await run_moderation("suspend", player.id)

    await run_moderation("reinstate", player.id)

    assert (await sign_in_with_sms(client, player.phone)).id == player.id


async def test_deleted_account_cannot_be_reinstated(run_moderation, player):
    await delete_account(player)

    assert (await run_moderation("reinstate", player.id)).exit_code == 1


@pytest.mark.parametrize("command", ["resolve", "suspend", "reinstate"])
async def test_unknown_id_is_named_in_error(run_moderation, command):
    unknown_id = str(uuid4())

    assert f"{unknown_id} does not exist" in (await run_moderation(command, unknown_id)).output

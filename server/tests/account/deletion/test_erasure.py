from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.stand_ins.apple import get_apple_service
from dev.stand_ins.payment_gateway.gateway import APPROVED_CARD_NUMBER
from reva.account.deletion.erasure import OWNER_COLUMNS
from reva.core.database import Base
from reva.core.errors import ServiceUnavailableError
from reva.payments.models import Payment, SavedCard
from reva.users.models import User
from tests.support.apple import sign_in_with_apple
from tests.support.deletion import delete_account
from tests.support.factory import SLOT_START
from tests.support.games import update_user_columns
from tests.support.player import read_error, read_json
from tests.support.sign_in import sign_in_with_sms

RETAINED_COLUMNS = {
    "bookings.organiser_id",
    "payments.user_id",
    "registrations.partner_id",
    "registrations.user_id",
    "reports.reporter_id",
    "result_players.user_id",
    "results.resolved_by",
    "results.submitted_by",
    "shares.user_id",
    "tournament_pairs.first_player_id",
    "tournament_pairs.second_player_id",
}


async def list_rows(runtime, statement):
    async with runtime.database.open_read_session() as session:
        return (await session.execute(statement)).all()


async def list_tables_containing(runtime, text):
    tables = Base.metadata.sorted_tables
    return [table.name for table in tables if text in str(await list_rows(runtime, select(table)))]


def test_every_reference_to_user_is_erased_or_retained():
    referencing_columns = {
        str(foreign_key.parent)
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.references(User.__table__)
    }
    erased_columns = {str(column.expression) for column in OWNER_COLUMNS}

    assert referencing_columns == erased_columns | RETAINED_COLUMNS


@pytest.mark.parametrize(
    "personal_text",
    ["Neta Bar", "neta@example.com", "haifa", "Bring new balls", repr(APPROVED_CARD_NUMBER[-4:])],
)
async def test_deletion_erases_text_from_every_table(factory, runtime, run_jobs, personal_text):
    friend = await factory.create_player()
    neta = await factory.create_player(display_name="Neta Bar", home_city="haifa")
    await update_user_columns(factory, neta, email="neta@example.com")
    booking = await neta.create_booking(await factory.create_slot(), [friend], playerCount=2)
    await neta.pay_share(booking, saveCard=True)
    await neta.cover_rest(booking)
    await neta.post(f"/bookings/{booking['id']}/messages", {"text": "Bring new balls"})
    await run_jobs(SLOT_START + timedelta(days=1))
    assert await list_tables_containing(runtime, personal_text)

    await delete_account(neta)

    assert await list_tables_containing(runtime, personal_text) == []


async def test_deletion_erases_phone_from_invitations(factory, runtime, player):
    organiser = await factory.create_player()
    invitee = {"phone": player.phone, "label": "Neta"}
    await organiser.create_booking(await factory.create_slot(), [invitee])

    await delete_account(player)

    assert await list_tables_containing(runtime, player.phone) == []


async def test_deletion_keeps_payment_amounts(factory, runtime):
    game = await factory.create_game(paid_count=1)

    await delete_account(game.organiser)

    assert await list_rows(runtime, select(Payment.amount_agorot)) == [(6250,)]


async def test_card_form_completed_after_deletion_saves_no_card(factory, runtime, client):
    game = await factory.create_game()
    payment = await game.organiser.open_card_form(game.booking, saveCard=True)
    await delete_account(game.organiser)

    await client.post(f"/dev/payments/{payment['id']}/complete", json={"outcome": "approved"})

    assert await list_rows(runtime, select(SavedCard.id)) == []


async def test_deletion_revokes_sessions_of_other_devices(client, player):
    other_device = await sign_in_with_sms(client, player.phone)

    await delete_account(player)

    assert read_error(await other_device.get("/me")) == (401, "unauthorized")


async def test_phone_of_deleted_account_starts_new_account(client, player):
    await delete_account(player)

    assert (await sign_in_with_sms(client, player.phone)).id != player.id


async def test_apple_id_of_deleted_account_starts_new_account(client):
    player = await sign_in_with_apple(client)

    await delete_account(player)

    assert (await sign_in_with_apple(client)).id != player.id


async def is_authorized_at_apple(client, subject):
    return subject in read_json(await client.get("/dev/apple/authorizations"))["items"]


async def test_job_revokes_apple_token_of_deleted_account(client, run_jobs):
    await delete_account(await sign_in_with_apple(client, subject="deleted"))

    await run_jobs()

    assert not await is_authorized_at_apple(client, "deleted")


async def test_revocation_is_retried_after_apple_outage(client, clock, run_jobs, monkeypatch):
    monkeypatch.setattr(get_apple_service(), "is_revocation_available", False)
    await delete_account(await sign_in_with_apple(client, subject="deleted"))
    with pytest.raises(ServiceUnavailableError):
        await run_jobs()
    monkeypatch.undo()

    await run_jobs(clock.get_time() + timedelta(minutes=15))

    assert not await is_authorized_at_apple(client, "deleted")

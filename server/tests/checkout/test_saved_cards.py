from sqlalchemy import select

from reva.payments.models import Payment, SavedCard
from reva.users.models import UserState
from tests.support.games import update_user_columns


async def list_card_ids(player):
    return [card["id"] for card in (await player.get_json("/me/cards"))["items"]]


async def test_saving_same_card_again_keeps_one_entry(player, booking, card_id):
    await player.pay_share(booking, saveCard=True)

    assert await list_card_ids(player) == [card_id]


async def test_declined_card_is_not_saved(player, booking):
    await player.submit_card_form(await player.open_card_form(booking, saveCard=True), "declined")

    assert await list_card_ids(player) == []


async def test_card_list_omits_token(player, card_id):
    assert (await player.get_json("/me/cards"))["items"] == [
        {"id": card_id, "brand": "Visa", "lastDigits": "4580", "expiryMonth": 8, "expiryYear": 2029}
    ]


async def test_deleted_card_cannot_be_charged(player, booking, card_id):
    await player.delete(f"/me/cards/{card_id}")

    assert (await player.request_payment(booking, savedCardId=card_id)).status_code == 404


async def test_card_of_another_player_cannot_be_deleted(factory, player, card_id):
    other_player = await factory.create_player()

    response = await other_player.delete(f"/me/cards/{card_id}")

    assert (response.status_code, await list_card_ids(player)) == (404, [card_id])


async def test_card_of_another_player_cannot_be_charged(factory, card_id):
    game = await factory.create_game(player_count=1)

    response = await game.organiser.request_payment(game.booking, savedCardId=card_id)

    assert response.status_code == 404


async def test_late_charge_stores_no_card_data_for_deleted_account(
    factory, player, booking, runtime, client
):
    payment = await player.open_card_form(booking, saveCard=True)
    await update_user_columns(factory, player, state=UserState.DELETED)

    await client.post(f"/dev/payments/{payment['id']}/complete", json={"outcome": "approved"})

    async with runtime.database.open_read_session() as session:
        assert await session.scalar(select(SavedCard)) is None
        assert await session.scalar(select(Payment.card_last_digits)) is None

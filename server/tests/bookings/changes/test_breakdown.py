from tests.support.changes import LEAVE, apply_change


async def list_share_breakdowns(player, booking):
    return (await player.get_json(f"/bookings/{booking['id']}/breakdown"))["shares"]


async def test_player_sees_charges_of_others_without_card_details(singles_game):
    breakdowns = await list_share_breakdowns(singles_game.players[1], singles_game.booking)

    assert breakdowns[0]["charges"] == [
        {
            "amountAgorot": 12_500,
            "isCover": False,
            "chargedAt": "2027-01-09T08:00:00Z",
            "refunds": [],
        }
    ]


async def test_departed_player_is_listed_last_with_refund(singles_game):
    await apply_change(singles_game.players[1], singles_game.booking, LEAVE)

    breakdowns = await list_share_breakdowns(singles_game.organiser, singles_game.booking)

    [refund] = breakdowns[-1]["charges"][0]["refunds"]
    assert [item["hasDeparted"] for item in breakdowns] == [False, False, True]
    assert (refund["amountAgorot"], refund["reason"]) == (12_500, "player_left")


async def test_departed_player_without_charge_is_omitted(factory):
    game = await factory.create_game(player_count=2, seat_count=2)
    await apply_change(game.players[1], game.booking, LEAVE)

    assert len(await list_share_breakdowns(game.organiser, game.booking)) == 2


async def test_declined_payment_is_omitted(factory):
    game = await factory.create_game(player_count=2)
    friend = game.players[1]
    await friend.submit_card_form(await friend.open_card_form(game.booking), "declined")

    assert (await list_share_breakdowns(game.organiser, game.booking))[1]["charges"] == []


async def test_breakdown_is_not_found_for_unrelated_user(singles_game, player):
    response = await player.get(f"/bookings/{singles_game.booking['id']}/breakdown")

    assert response.status_code == 404

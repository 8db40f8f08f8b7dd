from reva.live.hub import MAX_QUEUED_MESSAGES, Subscription


async def test_club_socket_receives_slot_state(factory, player, open_socket):
    slot = await factory.create_slot()
    socket = await open_socket(f"/live/clubs/{slot.club_id}", player.token)

    await factory.create_game(slot=slot)

    assert await socket.receive_event() == {
        "type": "slot.updated",
        "clubId": str(slot.club_id),
        "slots": [{"id": str(slot.id), "state": "held"}],
    }


async def test_booking_socket_receives_update_after_payment(factory, open_socket):
    game = await factory.create_game()
    socket = await open_socket(f"/live/bookings/{game.booking['id']}", game.organiser.token)

    await game.players[1].pay_share(game.booking)

    assert (await socket.receive_event())["type"] == "booking.updated"


def test_subscription_is_dropped_when_its_queue_overflows():
    subscription = Subscription()

    for _ in range(MAX_QUEUED_MESSAGES + 1):
        subscription.enqueue_message("{}")

    assert subscription.dropped.is_set()

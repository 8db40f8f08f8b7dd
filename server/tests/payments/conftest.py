from datetime import datetime

import pytest

from reva.bookings.jobs import apply_booking_deadlines


@pytest.fixture
async def payment(factory, player, clock, runtime):
    """A payment whose refund is due and not yet sent."""
    booking = await player.create_booking(await factory.create_slot())
    payment = await player.pay_share(booking)
    clock.set_time(datetime.fromisoformat(booking["holdUntil"]))
    await apply_booking_deadlines(runtime)
    return await player.get_payment(payment)

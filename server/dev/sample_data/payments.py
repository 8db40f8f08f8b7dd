from uuid import UUID

from dev.sample_data.context import SampleContext
from dev.stand_ins.payment_gateway.gateway import (
    APPROVED_CARD_NUMBER,
    DEFAULT_CARD_EXPIRY,
    Gateway,
    GatewayFaults,
)
from reva.checkout.charging import start_payment
from reva.checkout.reconciliation import handle_callback
from reva.checkout.schemas import PaymentRequest


async def pay_with_card_form(
    context: SampleContext, payer_id: UUID, request: PaymentRequest
) -> None:
    runtime = context.runtime
    async with runtime.database.open_write_session() as session:
        payment_id = await start_payment(session, runtime, payer_id, request, None)
        await session.commit()
    # An HTTP callback would be applied at the server's time, not at the time of context.clock.
    gateway = Gateway(runtime.database, context.http_client)
    gateway.faults = GatewayFaults(callback_count=0)
    await gateway.charge_card(payment_id, APPROVED_CARD_NUMBER, DEFAULT_CARD_EXPIRY)
    await handle_callback(runtime, payment_id)

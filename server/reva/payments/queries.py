from sqlalchemy import select

from reva.core.sql_json import aggregate_json_array, build_json_object
from reva.payments.models import Payment, Refund

IS_REFUND_OF_PAYMENT = Refund.payment_id == Payment.id
REFUND_JSON = build_json_object(
    id=Refund.id,
    amount_agorot=Refund.amount_agorot,
    state=Refund.state,
    reason=Refund.reason,
    created_at=Refund.created_at,
)
PAYMENT_REFUNDS_JSON = (
    select(aggregate_json_array(REFUND_JSON, Refund.created_at))
    .where(IS_REFUND_OF_PAYMENT)
    .scalar_subquery()
)

from uuid import UUID

from reva.core.schemas import RequestSchema


class PaymentReminderRequest(RequestSchema):
    user_id: UUID

from reva.core.localization import LocalizedText, format_amount
from reva.notifications.models import NotificationKind
from reva.notifications.service import NotificationContent
from reva.payments.models import Payment, Refund, RefundState


def build_refund_notification(payment: Payment, refund: Refund) -> NotificationContent:
    amount = format_amount(refund.amount_agorot)
    if refund.state == RefundState.SUCCEEDED:
        return NotificationContent(
            kind=NotificationKind.REFUND_SUCCEEDED,
            title=LocalizedText(en=f"{amount} refunded", he=f"קיבלת החזר של {amount}"),
            body=LocalizedText(
                en=f"{payment.description}. It can take a few days to show on your card.",
                he=f"{payment.description}. הזיכוי יופיע בכרטיס בתוך כמה ימים.",
            ),
            route="/payments",
        )
    return NotificationContent(
        kind=NotificationKind.REFUND_FAILED,
        title=LocalizedText(en=f"We couldn’t refund {amount}", he=f"לא הצלחנו להחזיר {amount}"),
        body=LocalizedText(
            en=f"{payment.description}. The card refused the refund. You are still owed it.",
            he=f"{payment.description}. הזיכוי לכרטיס נדחה. הכסף עדיין מגיע לך.",
        ),
        route="/payments",
    )

from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined

from reva.core.clock import ISRAEL_TIME_ZONE
from reva.core.localization import LocalizedText, format_amount
from reva.payments.models import Payment, Refund, RefundReason
from reva.users.models import User

TEMPLATE = Environment(
    loader=PackageLoader("reva.payments"), autoescape=True, undefined=StrictUndefined
).get_template("receipt.html")

CHARGE_TITLE = LocalizedText("Your Reva receipt", "אישור תשלום")
REFUND_TITLE = LocalizedText("Your Reva refund", "אישור החזר")
CHARGE_MESSAGE = LocalizedText("Thank you for your payment.", "תודה, התשלום התקבל.")
REFUND_MESSAGE = LocalizedText(
    "It can take a few days to show on your card.", "הזיכוי יופיע בכרטיס בתוך כמה ימים."
)
LABELS = {
    "name": LocalizedText("Name", "שם"),
    "description": LocalizedText("For", "עבור"),
    "reason": LocalizedText("Reason", "סיבה"),
    "date": LocalizedText("Date", "תאריך"),
    "card": LocalizedText("Card", "כרטיס"),
    "reference": LocalizedText("Reference", "אסמכתה"),
}
FOOTER = LocalizedText(
    "To stop receipts, remove your email address in the app’s Settings.",
    "כדי להפסיק לקבל אישורים, אפשר להסיר את כתובת האימייל בהגדרות האפליקציה.",
)
REFUND_REASONS = {
    RefundReason.HOLD_EXPIRED: LocalizedText("Not everyone paid in time", "לא כולם שילמו בזמן"),
    RefundReason.CANCELLED: LocalizedText("Cancelled", "ביטול"),
    RefundReason.CANCELLED_BY_CLUB: LocalizedText("Cancelled by the club", "המועדון ביטל"),
    RefundReason.PLAYER_REMOVED: LocalizedText("The players changed", "הרכב השחקנים השתנה"),
    RefundReason.PLAYER_LEFT: LocalizedText("You left the game", "עזבת את המשחק"),
    RefundReason.PLAYERS_ADDED: LocalizedText("Players were added", "נוספו שחקנים"),
    RefundReason.COVER_REPAID: LocalizedText("A share you covered was paid", "חלק שכיסית שולם"),
    RefundReason.NOT_OWED: LocalizedText("No longer owed", "הסכום כבר לא נדרש"),
    RefundReason.NO_PARTNER: LocalizedText("No partner was available", "לא נמצא שיבוץ לזוג"),
    RefundReason.TOO_FEW_PAIRS: LocalizedText("Too few pairs registered", "לא נרשמו מספיק זוגות"),
}


@dataclass(frozen=True)
class ReceiptMail:
    subject: str
    html: str


def render_receipt(user: User, payment: Payment, refund: Refund | None) -> ReceiptMail:
    """Render the receipt of `refund`, or of the charge if it is None."""
    language = user.language
    title = (REFUND_TITLE if refund else CHARGE_TITLE).get_text(language)
    amount = format_amount((refund or payment).amount_agorot)
    completed_at = refund.completed_at if refund else payment.succeeded_at
    values = {
        "name": user.display_name,
        "description": payment.description,
        "reason": refund and REFUND_REASONS[refund.reason].get_text(language),
        "date": completed_at and f"{completed_at.astimezone(ISRAEL_TIME_ZONE):%d/%m/%Y %H:%M}",
        "card": payment.card_brand and f"{payment.card_brand} •••• {payment.card_last_digits}",
        "reference": payment.processor_ref,
    }
    html = TEMPLATE.render(
        language=language,
        title=title,
        amount=amount,
        message=(REFUND_MESSAGE if refund else CHARGE_MESSAGE).get_text(language),
        rows={LABELS[key].get_text(language): value for key, value in values.items() if value},
        footer=FOOTER.get_text(language),
    )
    return ReceiptMail(f"{title}: {amount}", html)

from reva.core.localization import LocalizedText
from reva.notifications.models import NotificationKind
from reva.notifications.service import NotificationTemplate

PARTNER_REQUESTED = NotificationTemplate(
    NotificationKind.TOURNAMENT_UPDATED,
    LocalizedText(en="{player} wants to be your partner", he="קיבלת הצעה לשחק בזוג עם {player}"),
    LocalizedText(en="{title}, {club_time}", he="{title}, {club_time}"),
)
PARTNER_CONFIRMED = NotificationTemplate(
    NotificationKind.TOURNAMENT_UPDATED,
    LocalizedText(en="You and {player} are a pair", he="הזוג שלך עם {player} אושר"),
    LocalizedText(en="{title}, {club_time}", he="{title}, {club_time}"),
)
DRAWN = NotificationTemplate(
    NotificationKind.TOURNAMENT_UPDATED,
    LocalizedText(en="The draw for {title} is out", he="ההגרלה של {title} פורסמה"),
    LocalizedText(
        en="{club_time}. You play with {player}.", he="{club_time}. שובצת בזוג עם {player}."
    ),
)
NO_PARTNER = NotificationTemplate(
    NotificationKind.ACTIVITY_CANCELLED,
    LocalizedText(en="No partner was left for you", he="לא נמצא לך שיבוץ בזוג"),
    LocalizedText(
        en="{title} had an odd number of players, so your registration was cancelled.{refund}",
        he="{title}: מספר הנרשמים היה אי־זוגי, ולכן ההרשמה שלך בוטלה.{refund}",
    ),
)
TOO_FEW_PAIRS = NotificationTemplate(
    NotificationKind.ACTIVITY_CANCELLED,
    LocalizedText(en="{title} is cancelled", he="הטורניר {title} בוטל"),
    LocalizedText(
        en="Fewer than two pairs registered.{refund}", he="נרשמו פחות משני זוגות.{refund}"
    ),
)
NEXT_MATCH_READY = NotificationTemplate(
    NotificationKind.TOURNAMENT_UPDATED,
    LocalizedText(en="Your next match is set", he="המשחק הבא שלך נקבע"),
    LocalizedText(
        en="{title}. See your opponents in the bracket.",
        he="{title}. הזוג היריב מופיע בעץ המשחקים.",
    ),
)
CHAMPION = NotificationTemplate(
    NotificationKind.TOURNAMENT_UPDATED,
    LocalizedText(en="You won {title}!", he="זכית בטורניר {title}!"),
    LocalizedText(en="Congratulations to you and your partner.", he="ברכות לזוג המנצח."),
)

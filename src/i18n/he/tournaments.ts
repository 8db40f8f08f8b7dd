import type { tournaments as english } from '../en/tournaments';
import type { Translation } from '../translation';

export const tournaments: Translation<typeof english> = {
  rounds: {
    final: 'גמר',
    semiFinals: 'חצי גמר',
    quarterFinals: 'רבע גמר',
    roundOf: 'שלב {{pairCount}} הזוגות',
  },
  nameSeparator: ' / ',
  bye: 'עלייה אוטומטית',
  undecided: 'טרם נקבע',
  seed: 'דירוג {{seed}}',
  champions: 'הזוג המנצח: {{names}}',
  enterScore: 'הזנת התוצאה',
  nextMatch: 'המשחק הבא שלך: נגד {{names}}',
  beforeDraw: {
    title: 'ההגרלה עוד לא נערכה',
    message:
      'מועד ההגרלה: {{deadline}}. הזוגות מדורגים לפי הרמה, ועלייה אוטומטית ניתנת למדורגים הראשונים.',
  },
  match: {
    bye: '{{pair}}: עלייה אוטומטית',
    unplayed: '{{first}} נגד {{second}}',
    played: 'ניצחון של {{winner}} על {{loser}} {{score}}',
  },
  partner: {
    none: { title: 'עם מי לשחק?', hint: 'בלי בחירה, נשבץ אותך בהגרלה לפי הרמה' },
    waiting: { title: 'בהמתנה לאישור של {{name}}', hint: 'הזוג נקבע כשהבחירה הדדית' },
    paired: { title: 'בזוג עם {{name}}', hint: 'אפשר לשנות עד ההגרלה' },
    request: 'הצעה לשחק בזוג עם {{name}}',
    accept: 'אישור',
    sheetTitle: 'הזוג שלך',
    explanation: 'בוחרים מרשימת הנרשמים, וכשהבחירה הדדית משחקים כזוג.',
    byLevel: 'שיבוץ לפי הרמה',
    byLevelHint: 'אם מספר הנרשמים אי־זוגי, ההרשמה האחרונה ללא זוג מבוטלת בהחזר מלא',
    choseYou: 'קיבלת הצעה',
  },
  errors: {
    not_registered: 'צריך להירשם קודם לטורניר.',
    partner_unavailable: 'אי אפשר לשחק בזוג הזה. כדאי לבחור שוב.',
    match_not_ready: 'המשחק עוד לא התחיל.',
    match_decided: 'כבר הוזנה תוצאה למשחק הזה.',
    next_match_decided: 'המשחק הבא כבר התקיים, ולכן אי אפשר לשנות את התוצאה.',
  },
};

import type { games as english } from '../en/games';
import type { Translation } from '../translation';

export const games: Translation<typeof english> = {
  section: { games: 'משחקים פתוחים', activities: 'אימונים ואירועים' },
  create: 'יצירת משחק פתוח',
  join: 'הצטרפות',
  joinFor: 'הצטרפות למשחק · {{amount}}',
  pay: 'תשלום {{amount}}',
  viewBooking: 'לפרטי המשחק',
  yourShare: 'החלק שלך',
  joined: 'יש לך מקום במשחק',
  levelMismatch: 'המשחק מיועד לרמות {{range}}.\nהרמה שלך היא {{level}}.',
  seat: { open: 'פנוי', invited: 'שמור' },
  seatsLeft_one: 'מקום אחרון',
  seatsLeft_two: 'נותרו 2 מקומות',
  seatsLeft_other: 'נותרו {{count}} מקומות',
  nearby: 'משחקים באזור שלך',
  emptyTitle: 'עוד אין משחקים פתוחים',
  emptyMessage: 'בוחרים מגרש ושעה, ושחקנים ברמה שלך יוכלו להצטרף.',
  noResultsTitle: 'אין משחקים שמתאימים לסינון',
  noResultsMessage: 'אפשר לנסות יום אחר או טווח רחב יותר, או לפתוח משחק משלך.',
  filters: {
    clear: 'ניקוי הסינון',
    apply: 'הצגת משחקים',
    level: 'רמה',
    anyLevel: 'כל הרמות',
    levelHint: 'הרמה שלך היא {{level}}. יוצגו משחקים שמתאימים לרמה כלשהי בטווח הזה.',
    distance: 'מרחק',
    anyDistance: 'כל מרחק',
    within: 'עד {{distance}} ק״מ',
  },
  detail: {
    title: 'משחק פתוח',
    organiser: 'ארגון המשחק',
    claimHint: 'המקום נשמר לך 10 דקות להשלמת התשלום.',
    confirmedHint: 'המגרש כבר שולם, כך שהמשחק מאושר.',
    pendingHint: 'המשחק יאושר כשהמגרש ישולם במלואו. אם זה לא יקרה עד {{deadline}}, הכסף יוחזר לך.',
    shareMessage:
      'משחק פאדל: {{club}}, {{time}}, לרמות {{range}}. להצטרפות באפליקציית רבע: {{url}}',
  },
};

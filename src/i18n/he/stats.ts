import type { stats as english } from '../en/stats';
import type { Translation } from '../translation';

export const stats: Translation<typeof english> = {
  editProfile: 'עריכת הפרופיל',
  gamesPlayed: 'משחקים',
  winRate: 'ניצחונות',
  winStreak: 'ברצף',
  level: 'רמה',
  levelTrend: 'מגמת הרמה',
  changeInPeriod: '{{change}} תוך {{period}}',
  noChange: 'ללא שינוי',
  months_one: 'חודש',
  months_two: 'חודשיים',
  months_other: '{{count}} חודשים',
  noTrend: 'ההתקדמות שלך תופיע כאן אחרי התוצאה המאושרת הראשונה.',
  findGame: 'חיפוש משחק',
  frequentPartners: 'שותפים קבועים',
  partnerLabel_one: '{{name}}, משחק אחד יחד',
  partnerLabel_two: '{{name}}, שני משחקים יחד',
  partnerLabel_other: '{{name}}, {{count}} משחקים יחד',
  recentResults: 'תוצאות אחרונות',
  menu: {
    bookings: 'ההזמנות שלי',
    results: 'כל התוצאות',
    moves: 'המהלכים שלי',
    payments: 'תשלומים',
    alerts: 'מעקב אחרי מגרשים',
    settings: 'הגדרות',
  },
};

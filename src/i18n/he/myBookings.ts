import type { myBookings as english } from '../en/myBookings';
import type { Translation } from '../translation';

export const myBookings: Translation<typeof english> = {
  title: 'ההזמנות שלי',
  scope: { upcoming: 'בקרוב', past: 'בעבר' },
  withPlayers: 'עם {{names}}',
  noOtherPlayers: 'אין שחקנים נוספים',
  paidCount: '{{paid}} מתוך {{total}} שילמו',
  invited: 'הוזמנת',
  conflict: 'יש לך משחק אחר באותו זמן',
  emptyTitle: 'מזמינים מגרש ראשון',
  noUpcomingTitle: 'אין משחקים בקרוב',
  emptyMessage: 'בוחרים מועדון ושעה, מזמינים חברים ומשלמים רק את החלק שלכם.',
  noPastTitle: 'עוד אין משחקים קודמים',
  noPastMessage: 'המשחקים שלך יופיעו כאן אחרי שיסתיימו.',
  book: 'הזמנת מגרש',
};

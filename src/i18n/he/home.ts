import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  nextGame: 'המשחק הבא שלך',
  startsIn: 'בעוד {{duration}}',
  inProgress: 'עכשיו במגרש',
  yourShare: 'החלק שלך: {{amount}}',
  yourTopUp: 'ההשלמה שלך: {{amount}}',
  gameOnWeekday: 'המשחק ב{{weekday}}',
  gameOnDate: 'המשחק ב־{{date}}',
  payBy: 'עד {{deadline}}',
  coveredForYou: 'החלק שלך כוסה',
  pay: 'לתשלום',
  book: 'הזמנה',
  openGames: 'משחק פתוח',
  events: 'אירועים',
  myMoves: 'המהלכים שלי',
  comingUp: 'בקרוב',
  myBookingsHint: 'כל המשחקים, האימונים והאירועים שלך',
};

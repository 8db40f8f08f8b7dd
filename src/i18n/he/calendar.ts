import type { calendar as english } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof english> = {
  action: 'יומן',
  saved: 'האירוע נוסף ליומן',
  failed: 'לא הצלחנו לפתוח יומן בטלפון הזה.',
  deniedTitle: 'אין גישה ליומן',
  deniedMessage: 'כדי להוסיף את האירוע צריך לאשר גישה בהגדרות. התזכורות של רבע ממשיכות לפעול.',
};

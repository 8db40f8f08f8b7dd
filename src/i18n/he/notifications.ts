import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  title: 'התראות',
  permission: {
    title: 'נשארים מעודכנים',
    message: 'הזמנות, מועדי תשלום ותזכורות למשחקים יגיעו אליך בזמן.',
    allow: 'הפעלת התראות',
    deniedTitle: 'ההתראות כבויות',
    deniedMessage: 'העדכונים עדיין מופיעים באפליקציה, אבל הטלפון לא יתריע עליהם.',
  },
  errors: {},
};

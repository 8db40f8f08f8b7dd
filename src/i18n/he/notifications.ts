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
  bellWithUnread: 'התראות, לא נקראו: {{unreadCount}}',
  unread: 'לא נקראה',
  unreadCount: 'לא נקראו: {{unreadCount}}',
  markAllRead: 'סימון הכול כנקרא',
  emptyTitle: 'אין עדכונים חדשים',
  emptyMessage: 'הזמנות, תשלומים ותזכורות יופיעו כאן.',
  findGame: 'חיפוש משחק',
  remind: {
    action: 'תזכורת',
    title: 'תזכורת לתשלום',
    hint: 'נשלח התראה עם הסכום לתשלום, לכל היותר פעם בשעה.',
    shareHint: 'מי שהזמנת לפי מספר יקבלו את התזכורת ממך, עם הקישור שלהם.',
    due: '{{amount}} לתשלום',
    remindPlayer: 'תזכורת אל {{name}}',
    sent: 'נשלחה',
    rateLimited: 'מוקדם מדי לתזכורת נוספת. אפשר לנסות מאוחר יותר.',
    shareWithPlayer: 'שיתוף תזכורת עם {{name}}',
    sharedText: 'תזכורת למשחק פאדל: {{club}}, {{time}}. החלק שלך הוא {{amount}}: {{url}}',
  },
  errors: {
    reminders_disabled: 'אי אפשר לשלוח תזכורות תשלום לחשבון הזה.',
  },
};

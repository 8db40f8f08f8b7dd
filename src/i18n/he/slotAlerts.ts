import type { slotAlerts as english } from '../en/slotAlerts';
import type { Translation } from '../translation';

export const slotAlerts: Translation<typeof english> = {
  title: 'מעקב אחרי מגרשים',
  create: 'עדכנו אותי',
  active: 'במעקב',
  sheetTitle: 'מעקב אחרי מגרש',
  explanation: 'נעדכן אותך פעם אחת, ברגע שיתפנה מגרש. הוא לא נשמר, אז כדאי להזמין מהר.',
  anyCourt: 'כל מגרש',
  noClub: 'יש לבחור לפחות מועדון אחד',
  pushPrompt: 'כדי שהעדכון יגיע בזמן, גם כשהאפליקציה סגורה.',
  confirm: 'התחלת מעקב',
  created: 'המעקב התחיל. נעדכן אותך אם יתפנה מגרש.',
  manage: 'ניהול המעקבים שלי',
  usage: '{{used}} מתוך {{limit}} מעקבים בשימוש. מעקב מסתיים אחרי שנשלח עדכון, או כשהשעה עוברת.',
  delete: 'מחיקת המעקב: {{clubs}}, {{date}}',
  deleted: 'המעקב נמחק',
  emptyTitle: 'אין מעקבים',
  emptyMessage: 'לוחצים על ״עדכנו אותי״ בשעה תפוסה, ונעדכן אותך אם היא תתפנה.',
  findCourt: 'חיפוש מגרש',
  errors: {
    too_many_slot_alerts: 'אפשר להפעיל עד 10 מעקבים. כדי להוסיף עוד אחד, יש למחוק מעקב קיים.',
    slot_already_free: 'יש עכשיו מגרש פנוי בשעות האלה. אפשר לסגור את החלון ולהזמין אותו.',
    alert_window_ended: 'השעה הזו כבר עברה.',
  },
};

import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'הגדרות',
  account: 'חשבון',
  language: 'שפה',
  languageNames: { en: 'English', he: 'עברית' },
  notifications: 'התראות',
  privacy: 'פרטיות',
  savedCards: 'כרטיסים שמורים',
  slotAlerts: 'התראות על מגרש פנוי',
  discoverable: 'להופיע בחיפוש שותפים',
  discoverableHint: 'מי שמחפשים שותפים יוכלו למצוא אותך',
  signOut: 'התנתקות',
  signOutTitle: 'להתנתק?',
  signOutMessage: 'החשבון והמשחקים שלך נשארים. הטלפון הזה יפסיק לקבל תזכורות.',
  phone: {
    missing: 'כדי לקבל הזמנות שנשלחות למספר שלך',
    addTitle: 'הוספת מספר נייד',
    changeTitle: 'החלפת המספר',
    message: 'חברים מזמינים אותך לפי המספר הזה, ואפשר גם להתחבר איתו. הוא לא מוצג לשחקנים אחרים.',
    verified: 'המספר אומת',
  },
  email: {
    title: 'אימייל לקבלות',
    missing: 'לא חובה',
    addTitle: 'קבלות ישר לאימייל',
    changeTitle: 'החלפת האימייל',
    message: 'הכתובת משמשת לקבלות בלבד, ולא מוצגת לשחקנים אחרים.',
    label: 'כתובת אימייל',
    invalid: 'יש להזין כתובת כמו name@example.com.',
    verified: 'האימייל אומת',
    remove: 'הסרת האימייל',
    removed: 'האימייל הוסר',
  },
  verified: 'עבר אימות',
  errors: {
    phone_in_use: 'למספר הזה כבר יש חשבון ברבע. כדי להשתמש בו, צריך להתנתק ולהתחבר עם המספר.',
  },
};

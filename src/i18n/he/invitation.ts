import type { invitation as english } from '../en/invitation';
import type { Translation } from '../translation';

export const invitation: Translation<typeof english> = {
  title: 'הזמנה למשחק מאת {{name}}',
  ownTitle: 'המשחק שלך',
  yourShare: 'החלק שלך',
  payBy: 'כדי לשמור על המגרש צריך לשלם עד {{deadline}}.',
  courtSecured: 'המגרש כבר מאושר. התשלום שלך יוחזר למי שכיסו את המקום.',
  acceptAndPay: 'אישור ותשלום {{amount}}',
  accept: 'אישור',
  decline: 'לא אוכל להגיע',
  declineTitle: 'לא מסתדר לך?',
  declineMessage: 'נעדכן את מי שהזמינו את המגרש, והמקום שלך יתפנה.',
  confirmDecline: 'דחיית ההזמנה',
  keepInvitation: 'לשמור על המקום',
  declined: 'ההזמנה נדחתה',
  viewGame: 'לפרטי המשחק',
  findGame: 'חיפוש משחק פתוח',
  missingTitle: 'ההזמנה כבר לא זמינה',
  missingMessage: 'היא בוטלה או שנועדה לחשבון אחר. אפשר לבקש קישור חדש.',
  outcome: {
    own: {
      title: 'זה קישור ההזמנה שלך',
      message: 'חברים שיפתחו אותו יוכלו לתפוס מקום ולשלם את החלק שלהם.',
    },
    accepted: { title: 'המקום שלך שמור', message: 'כבר הצטרפת למשחק הזה.' },
    full: { title: 'המשחק מלא', message: 'כל המקומות נתפסו. לא בוצע חיוב.' },
    cancelled: { title: 'המשחק בוטל', message: 'אין מה לשלם.' },
    expired: { title: 'המגרש שוחרר', message: 'לא כל החלקים שולמו בזמן.' },
    started: { title: 'כבר אי אפשר להצטרף', message: 'שעת ההתחלה של המשחק עברה.' },
  },
};

import type { payment as english } from '../en/payment';
import type { Translation } from '../translation';

export const payment: Translation<typeof english> = {
  title: 'תשלום',
  pay: 'תשלום {{amount}}',
  payWith: 'אמצעי תשלום',
  chargedTo: 'חיוב מיידי בכרטיס {{card}}',
  newCard: 'כרטיס חדש',
  newCardHint: 'ייפתח טופס תשלום מאובטח',
  saveCard: 'שמירת הכרטיס לפעם הבאה',
  saveCardHint: 'מספר הכרטיס לא מגיע אלינו',
  cardExpires: 'בתוקף עד {{date}}',
  cardExpired: 'פג תוקף {{date}}',
  reopenForm: 'חזרה לטופס התשלום',
  chooseAnotherCard: 'בחירת כרטיס אחר',
  browserFailed: 'לא הצלחנו לפתוח את טופס התשלום. אפשר לנסות שוב.',
  viewGame: 'לפרטי המשחק',
  findGame: 'חיפוש משחק',
  purpose: {
    share: 'החלק שלך',
    topUp: 'ההשלמה שלך',
    repayment: 'החלק שלך',
    cover: 'כיסוי היתרה',
  },
  explanation: {
    topUp: {
      title: 'החלק שלך גדל',
      message: 'המחיר מתחלק עכשיו בין פחות שחקנים. נשאר לשלם רק את ההפרש.',
    },
    repayment: {
      title: 'החלק שלך כוסה',
      message: 'המגרש כבר שולם. התשלום שלך יוחזר למי ששילמו במקומך.',
    },
    cover: {
      title: 'המגרש יאושר מיד',
      message: 'כל חלק שישולם יוחזר אליך. חלק שלא ישולם יישאר על חשבונך.',
    },
  },
  claim: {
    title: 'המקום שמור לך עוד {{duration}}',
    message: 'ללא תשלום עד אז, הוא ייפתח לשחקנים אחרים.',
  },
  breakdown: {
    court: 'מגרש, {{duration}}',
    split: 'מתחלק בין',
    players_one: 'שחקן אחד',
    players_two: '2 שחקנים',
    players_other: '{{count}} שחקנים',
    paid: 'כבר שולם',
    total: 'לתשלום',
  },
  status: {
    awaiting_form: {
      title: 'ממתינים לתשלום',
      message: 'יש לשלם {{amount}} בטופס המאובטח. המסך הזה יתעדכן מעצמו.',
    },
    charging: {
      title: 'התשלום בבדיקה',
      message: 'חברת האשראי עוד לא אישרה {{amount}}. אין צורך לשלם שוב: המסך הזה יתעדכן מעצמו.',
    },
    declined: {
      title: 'התשלום נדחה',
      message: 'לא חויבת, ושום דבר אחר לא השתנה. אפשר לנסות שוב או להשתמש בכרטיס אחר.',
    },
    not_completed: {
      title: 'התשלום לא הושלם',
      message: 'התשלום על סך {{amount}} לא התקבל. אפשר לנסות שוב.',
    },
  },
  successTitle: 'התשלום בוצע',
  success: {
    pending: 'המגרש שמור עד {{deadline}}. המשחק יאושר כשכולם ישלמו.',
    confirmed: 'המגרש שולם במלואו והמשחק שלך מאושר.',
    settled: 'החלק שלך שולם. תודה!',
  },
  returnedTitle: 'התשלום הזה יוחזר לך',
  returnedMessage: 'כשהתשלום הגיע כבר לא היה צורך בסכום של {{amount}}, ולכן הוא חוזר לכרטיס שלך.',
  pushReason: 'נעדכן על שינויים והחזרים, ונזכיר לך לפני המשחק.',
  details: { amount: 'סכום', card: 'כרטיס', date: 'תאריך', reference: 'אסמכתה' },
  unavailable: {
    nothingDue: { title: 'לא נשאר מה לשלם', message: 'אין לך יתרה לתשלום במשחק הזה.' },
    closed: {
      title: 'ההזמנה הזו נסגרה',
      message: 'היא בוטלה או שזמן שמירת המגרש עבר, ולכן אין מה לשלם.',
    },
    seatLost: {
      title: 'המקום כבר לא שמור לך',
      message: 'אין מה לשלם. אם נשאר מקום במשחק, אפשר להצטרף שוב.',
    },
  },
};

import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  taglineBook: 'מזמינים מגרש.',
  taglinePay: 'משלמים רק את חלקכם.',
  phone: 'מספר נייד',
  phoneRequired: 'יש להזין מספר נייד.',
  sendCode: 'שלחו לי קוד',
  or: 'או',
  consent: 'ההתחברות לרבע מהווה הסכמה למסמכים האלה:',
  terms: 'תנאי השימוש',
  privacy: 'מדיניות הפרטיות',
  enterCode: 'מה הקוד שקיבלת?',
  codeSent: 'שלחנו שש ספרות אל {{recipient}}. הקוד תקף ל־10 דקות.',
  code: 'קוד בן שש ספרות',
  verify: 'אימות',
  resend: 'שלחו לי קוד חדש',
  resendIn: 'קוד חדש בעוד {{countdown}}',
  codeResent: 'קוד חדש בדרך',
  tooManyCodes: 'נשלחו יותר מדי קודים. אפשר לנסות שוב בעוד {{duration}}.',
  errors: {
    invalid_code: 'הקוד שגוי או שפג תוקפו',
    account_suspended: 'החשבון הזה מושעה.',
    invalid_apple_credential: 'ההתחברות עם Apple לא אושרה. כדאי לנסות שוב.',
  },
};

import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  phone: 'מספר נייד',
  sendCode: 'שלחו לי קוד',
  code: 'קוד בן שש ספרות',
  errors: {
    invalid_code: 'הקוד שגוי או שפג תוקפו',
    account_suspended: 'החשבון הזה מושעה.',
    invalid_apple_credential: 'ההתחברות עם Apple לא אושרה. כדאי לנסות שוב.',
  },
};

import type { activities as english } from '../en/activities';
import type { Translation } from '../translation';

export const activities: Translation<typeof english> = {
  errors: {
    activity_full: 'המקום האחרון נתפס הרגע.',
    activity_cancelled: 'הפעילות בוטלה.',
    registration_closed: 'ההרשמה נסגרה.',
    registration_cancelled: 'המקום כבר לא שמור לך. צריך להירשם מחדש.',
  },
};

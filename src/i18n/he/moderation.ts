import type { moderation as english } from '../en/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof english> = {
  report: 'דיווח על {{name}}',
  reportMessage: 'דיווח על ההודעה',
  reportHint: 'רק צוות רבע יודע ממי הגיע הדיווח',
  reason: 'מה קרה?',
  reasonRequired: 'יש לבחור סיבה לדיווח.',
  reasons: {
    harassment: 'הטרדה או איומים',
    offensive_content: 'שם או תוכן פוגעני',
    spam: 'ספאם או הונאה',
    unfair_play: 'אי־הגעה או תוצאות כוזבות',
    other: 'משהו אחר',
  },
  details: 'יש מה להוסיף? (לא חובה)',
  sendReport: 'שליחת הדיווח',
  reportSent: 'הדיווח נשלח',
  reportSentHint: 'תודה. צוות רבע יבדוק אותו.',
  block: 'חסימת {{name}}',
  blockHint: 'לא תיפגשו יותר ברבע',
  blockTitle: 'לחסום את {{name}}?',
  blockEffects: {
    hidden: 'לא תיפגשו בחיפוש השותפים, במשחקים הפתוחים או בצ׳אט, ולא יישלחו ביניכם הזמנות.',
    bookings: 'משחקים משותפים שכבר הוזמנו נשארים.',
    silent: 'לא נשלחת הודעה על החסימה, ואפשר לבטל אותה בהגדרות.',
  },
  confirmBlock: 'אישור החסימה',
  blocked: 'חסמת את {{name}}',
  blockedPlayers: 'שחקנים חסומים',
  blockedSince: 'מאז {{date}}',
  unblock: 'ביטול חסימה',
  unblockPlayer: 'ביטול חסימה של {{name}}',
  unblocked: 'ביטלת את החסימה של {{name}}',
  noBlocksTitle: 'אין שחקנים חסומים',
  noBlocksMessage: 'אפשר לחסום או לדווח מכל דף פרופיל, או מהודעה בצ׳אט.',
};

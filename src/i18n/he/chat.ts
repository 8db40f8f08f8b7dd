import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english> = {
  title: 'הצ׳אט של המשחק',
  action: 'צ׳אט',
  actionWithUnread_one: 'צ׳אט, הודעה אחת שלא נקראה',
  actionWithUnread_two: 'צ׳אט, שתי הודעות שלא נקראו',
  actionWithUnread_other: 'צ׳אט, {{count}} הודעות שלא נקראו',
  emptyTitle: 'עוד אין הודעות',
  emptyMessage: 'כאן סוגרים קבוצות, טרמפים וכדורים. רק מי שבמשחק רואים את ההודעות.',
  message: 'הודעה',
  send: 'שליחה',
  sending: 'בשליחה…',
  notSent: 'לא נשלחה',
  tooLong: 'הודעה יכולה להכיל עד {{limit}} תווים. בהודעה הזו יש {{length}}.',
  tooFast: 'אפשר לשלוח עד 20 הודעות בדקה. כדאי לנסות שוב בעוד רגע.',
  moderate: 'דיווח או חסימה: {{name}}',
  loadEarlier: 'טעינת הודעות קודמות',
  unavailableTitle: 'הצ׳אט פתוח רק למי שבמשחק',
  noAccess: 'כבר אין לך מקום במשחק הזה.',
  errors: {
    chat_requires_acceptance: 'כדי להצטרף לצ׳אט צריך לאשר את ההזמנה.',
  },
};

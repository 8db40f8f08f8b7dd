import type { tournaments as english } from '../en/tournaments';
import type { Translation } from '../translation';

export const tournaments: Translation<typeof english> = {
  errors: {
    not_registered: 'צריך להירשם קודם לטורניר.',
    partner_unavailable: 'אי אפשר לשחק בזוג הזה. כדאי לבחור שוב.',
    match_not_ready: 'המשחק עוד לא התחיל.',
    match_decided: 'כבר הוזנה תוצאה למשחק הזה.',
    next_match_decided: 'המשחק הבא כבר התקיים, ולכן אי אפשר לשנות את התוצאה.',
  },
};

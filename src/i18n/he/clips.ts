import type { clips as english } from '../en/clips';
import type { Translation } from '../translation';

export const clips: Translation<typeof english> = {
  title: 'המהלכים שלי',
  clipCount_one: 'סרטון אחד',
  clipCount_two: 'שני סרטונים',
  clipCount_other: '{{count}} סרטונים',
  play: 'הפעלת הסרטון משעה {{time}}',
  emptyTitle: 'עוד אין הקלטות',
  emptyMessage: 'אחרי משחק במועדון עם מערכת צילום, הנקודות הכי יפות שלך יופיעו כאן.',
  emptyGameMessage: 'הסרטונים יופיעו כאן אחרי המשחק, למי שהחלק שלהם שולם.',
  findClub: 'חיפוש מועדון',
  allClips: 'לכל המהלכים שלי',
  playbackFailed: 'הסרטון לא נטען. ייתכן שהוא עדיין בעיבוד.',
  shareFailed: 'לא הצלחנו להכין את הסרטון לשיתוף. כדאי לנסות שוב.',
  share: 'שיתוף הסרטון',
  errors: {
    unsupported_file_type: 'סוג הקובץ לא נתמך.',
    replay_disabled: 'במועדון הזה אין מערכת צילום.',
  },
};

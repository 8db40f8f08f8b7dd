import type { rebooking as english } from '../en/rebooking';
import type { Translation } from '../translation';

export const rebooking: Translation<typeof english> = {
  bookAgain: 'להזמין שוב',
  playAgain: 'משחקים שוב',
  timeTaken: 'השעה הזו לא פנויה',
  nearestTimes: '{{club}}: אין מגרש פנוי במועד הקבוע ({{time}}). אלה השעות הפנויות הקרובות.',
  noNearbyTimes: '{{club}}: אין מגרש פנוי במועד הקבוע ({{time}}) או בסמוך לו.',
  courtPrice: '{{price}} למגרש',
  allTimes: 'לכל השעות',
};

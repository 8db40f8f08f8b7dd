import type { rebooking as english } from '../en/rebooking';
import type { Translation } from '../translation';

export const rebooking: Translation<typeof english> = {
  bookAgain: 'להזמין שוב',
  playAgain: 'משחקים שוב',
  timeTaken: 'השעה הזו לא פנויה',
  nearestTimes: 'אין מגרש פנוי ב{{club}} במועד הקבוע ({{time}}). אלה השעות הפנויות הקרובות.',
  noNearbyTimes: 'אין מגרש פנוי ב{{club}} במועד הקבוע ({{time}}) או בסמוך לו.',
  courtPrice: '{{price}} למגרש',
  allTimes: 'לכל השעות',
  errors: {},
};

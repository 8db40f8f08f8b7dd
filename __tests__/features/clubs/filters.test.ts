import { filterClubs, getDefaultDate } from '@/features/clubs/list/filters';
import { WHOLE_DAY } from '@/features/clubs/timeWindow';

import { SHARON, YARKON } from '../../../dev/fakeServer/fixtures/clubs';

test.each([
  ['', [YARKON, SHARON]],
  [' YARKON ', [YARKON]],
  ['הירקון', [YARKON]],
  ['\u200fתֵּל־אָבִיב', [YARKON]],
  ['tel-aviv padel', [YARKON]],
  ['raanana', [SHARON]],
  ['Ra’anana', [SHARON]],
  ['yarkon raanana', []],
])('the search text "%s" finds its clubs', (searchText, expectedClubs) => {
  expect(filterClubs([YARKON, SHARON], { searchText, setting: null })).toEqual(expectedClubs);
});

test.each([
  ['22:00', WHOLE_DAY, '2027-01-09'],
  ['22:45', WHOLE_DAY, '2027-01-10'],
  ['13:00', { fromMin: 360, toMin: 720 }, '2027-01-10'],
])('at %s, a search for %j without a date is for %s', (clockTime, window, expectedDate) => {
  const now = Date.parse(`2027-01-09T${clockTime}:00+02:00`);

  expect(getDefaultDate({ window, durationMin: 90 }, now)).toBe(expectedDate);
});

import '@/i18n/pluralRules';

import { i18n } from '@/i18n';
import { recordServerTime } from '@/stores/serverClock';
import { formatDayTime, formatDuration, formatTime, getLocalDate, MINUTE_MS } from '@/utils/time';

afterEach(() => i18n.changeLanguage('en'));

test.each(['2027-03-25T06:00:00Z', '2027-03-26T05:00:00Z'])('%s is 08:00 in Israel', (time) => {
  expect(formatTime(time)).toBe('08:00');
});

test('the calendar date changes at midnight in Israel', () => {
  expect(getLocalDate('2027-01-09T22:00:00Z')).toBe('2027-01-10');
});

test('relative days follow the server clock', () => {
  recordServerTime('2031-05-01T08:00:00Z');

  expect(formatDayTime('2031-05-02T06:38:00Z')).toBe('Tomorrow, 09:38');
});

test.each([
  ['en', 649, '10 h 49 min'],
  ['he', 120, 'שעתיים'],
])('in %s, %d minutes read %s', async (language, minutes, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

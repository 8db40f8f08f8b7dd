import { computeChartLayout } from '@/features/stats/chartLayout';

const WIDTH = 300;

function computeLayout(...points) {
  return computeChartLayout(
    points.map(([time, level]) => ({ time, level })),
    WIDTH,
  );
}

function listLabels(ticks) {
  return ticks.map(({ label }) => label);
}

test('centres a level that never changed', () => {
  const { levelTicks } = computeLayout(['2027-01-01', 3.5], ['2027-01-05', 3.5]);

  expect(listLabels(levelTicks)).toEqual(['3.4', '3.5', '3.6']);
});

test('keeps the middle tick on a whole tenth', () => {
  const { levelTicks } = computeLayout(['2027-01-01', 3], ['2027-01-05', 3.3]);

  expect(listLabels(levelTicks)).toEqual(['3.0', '3.2', '3.4']);
});

test('labels a single day once', () => {
  const { timeTicks } = computeLayout(['2027-01-01', 3], ['2027-01-01', 3.1]);

  expect(listLabels(timeTicks)).toEqual(['1 Jan']);
});

test('adds the year to a history of several years', () => {
  const { timeTicks } = computeLayout(['2025-01-15', 2], ['2027-01-15', 5]);

  expect(listLabels(timeTicks)).toEqual(['Jan 2025', 'Jan 2026', 'Jan 2027']);
});

import '@/i18n/pluralRules';

import {
  describeCancellationPolicy,
  describeCancellationTerms,
} from '@/features/bookings/cancellationTerms';

const TERMS = { freeCancellationUntil: '2025-01-13T17:00:00Z', cancellationTiers: [] };
const DEADLINE = Date.parse(TERMS.freeCancellationUntil);

test('a club without a policy refunds in full', () => {
  expect(describeCancellationPolicy(null)).toEqual([
    'Full refund if cancelled any time before the start.',
  ]);
});

test('lists the tiers that apply in the last 24 hours, the earliest first', () => {
  const tiers = [
    { minHoursBefore: 1, refundPercent: 25 },
    { minHoursBefore: 48, refundPercent: 80 },
    { minHoursBefore: 12, refundPercent: 50 },
  ];

  expect(describeCancellationPolicy(tiers)).toEqual([
    'Full refund if cancelled more than 24 hours before the start.',
    '50% back with 12 hours’ notice.',
    '25% back with 1 hour’s notice.',
    'No refund after that.',
  ]);
});

test('a tier of 0 hours lasts until the start', () => {
  const tiers = [{ minHoursBefore: 0, refundPercent: 50 }];

  expect(describeCancellationPolicy(tiers).at(-1)).toBe('50% back until the start.');
});

test('names the deadline of a full refund before it', () => {
  expect(describeCancellationTerms(TERMS, DEADLINE - 1)).toContain('before Mon 13 Jan, 19:00');
});

test('promises no full refund from the deadline on', () => {
  expect(describeCancellationTerms(TERMS, DEADLINE)).not.toContain('Full refund');
});

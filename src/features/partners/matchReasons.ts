import type { AvailabilityBlock } from '@/api/generated';
import { t } from '@/i18n';
import { formatWeekday } from '@/utils/time';

const MAX_NAMED_WEEKDAYS = 3;
/** In order of preference when two periods have the same shared time. */
const PERIODS = [
  { name: 'evening', startMin: 17 * 60, endMin: 24 * 60 },
  { name: 'morning', startMin: 5 * 60, endMin: 12 * 60 },
  { name: 'afternoon', startMin: 12 * 60, endMin: 17 * 60 },
  { name: 'night', startMin: 0, endMin: 5 * 60 },
] as const;

type Period = (typeof PERIODS)[number];

function getOverlapMinutes(block: AvailabilityBlock, period: Period): number {
  const startMin = Math.max(block.startMin, period.startMin);
  return Math.max(Math.min(block.endMin, period.endMin) - startMin, 0);
}

/** Names the period of the day with the most shared time, as in "Sun, Tue evenings". */
export function describeSharedTimes(blocks: AvailabilityBlock[]): string {
  if (blocks.length === 0) return t('partners.noSharedTimes');
  const sumMinutes = (period: Period): number =>
    blocks.reduce((sum, block) => sum + getOverlapMinutes(block, period), 0);
  const period = PERIODS.reduce((best, next) =>
    sumMinutes(next) > sumMinutes(best) ? next : best,
  );
  const periodBlocks = blocks.filter((block) => getOverlapMinutes(block, period) > 0);
  const weekdays = [...new Set(periodBlocks.map((block) => block.weekday))];
  if (weekdays.length > MAX_NAMED_WEEKDAYS) {
    return t(`partners.sharedDayCount.${period.name}`, { dayCount: weekdays.length });
  }
  const days = weekdays.map((weekday) => formatWeekday(weekday, 'weekdayShort')).join(', ');
  return t(`partners.sharedTimes.${period.name}`, { count: weekdays.length, days });
}

export function describeDistance(distanceKm: number): string {
  return distanceKm > 0 ? t('partners.distance', { distance: distanceKm }) : t('partners.nearby');
}

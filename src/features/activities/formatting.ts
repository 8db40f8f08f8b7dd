import type { Activity } from '@/api/generated';
import { t } from '@/i18n';
import { formatLevelRangeLabel, MAX_LEVEL, MIN_LEVEL } from '@/utils/levels';
import { formatMoney } from '@/utils/money';
import { formatTimeRange, MINUTE_MS } from '@/utils/time';

export function formatFee(feeAgorot: number): string {
  return feeAgorot === 0 ? t('activities.free') : formatMoney(feeAgorot);
}

export function formatActivityLevels(activity: Activity): string {
  const isForAllLevels = activity.levelMin === MIN_LEVEL && activity.levelMax === MAX_LEVEL;
  return isForAllLevels ? t('activities.allLevels') : formatLevelRangeLabel(activity);
}

export function formatActivityHours({ start, end }: Activity): string {
  return formatTimeRange({ start, durationMin: (Date.parse(end) - Date.parse(start)) / MINUTE_MS });
}

export function formatRegisteredCount({ registeredCount, capacity }: Activity): string {
  return t('activities.registeredCount', { registeredCount, capacity });
}

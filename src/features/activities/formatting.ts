import type { Activity } from '@/api/generated';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { formatLevelRange } from '@/utils/text';
import { formatTimeRange, MINUTE_MS } from '@/utils/time';

export function formatFee(feeAgorot: number): string {
  return feeAgorot === 0 ? t('activities.free') : formatMoney(feeAgorot);
}

export function formatActivityLevels({ levelMin, levelMax }: Activity): string {
  if (levelMin === 1 && levelMax === 7) return t('activities.allLevels');
  return t('common.level', { level: formatLevelRange(levelMin, levelMax) });
}

export function formatActivityHours({ start, end }: Activity): string {
  return formatTimeRange({ start, durationMin: (Date.parse(end) - Date.parse(start)) / MINUTE_MS });
}

export function formatRegisteredCount({ registeredCount, capacity }: Activity): string {
  return t('activities.registeredCount', { registeredCount, capacity });
}

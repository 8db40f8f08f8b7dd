import type { SlotDuration } from '@/api/generated';
import { t } from '@/i18n';
import { isolateLtr } from '@/utils/text';
import { formatMinuteOfDay, formatTime, type TimeValue } from '@/utils/time';

/** Start times from `fromMin` up to, but not including, `toMin`, as minutes of the day. */
export interface TimeWindow {
  fromMin: number;
  toMin: number;
}

export interface SlotCriteria extends TimeWindow {
  date: string;
  durationMin: SlotDuration;
}

export const WINDOW_STEP_MIN = 30;
export const WHOLE_DAY: TimeWindow = { fromMin: 0, toMin: 24 * 60 };
export const WINDOW_PRESETS = [
  { name: 'morning', window: { fromMin: 6 * 60, toMin: 12 * 60 } },
  { name: 'afternoon', window: { fromMin: 12 * 60, toMin: 17 * 60 } },
  { name: 'evening', window: { fromMin: 17 * 60, toMin: 24 * 60 } },
] as const;

export function isSameWindow(first: TimeWindow, second: TimeWindow): boolean {
  return first.fromMin === second.fromMin && first.toMin === second.toMin;
}

export function getMinuteOfDay(time: TimeValue): number {
  const [hours, minutes] = formatTime(time).split(':');
  return Number(hours) * 60 + Number(minutes);
}

/** The end of the day is "24:00", to tell it from the start. */
export function formatWindowBound(minuteOfDay: number): string {
  return minuteOfDay === WHOLE_DAY.toMin ? '24:00' : formatMinuteOfDay(minuteOfDay);
}

/** Returns "Evening" or "18:00–20:00". */
export function formatWindow(window: TimeWindow): string {
  if (isSameWindow(window, WHOLE_DAY)) return t('clubs.timeFilter.presets.any');
  const preset = WINDOW_PRESETS.find((item) => isSameWindow(item.window, window));
  if (preset) return t(`clubs.timeFilter.presets.${preset.name}`);
  return isolateLtr(`${formatWindowBound(window.fromMin)}–${formatWindowBound(window.toMin)}`);
}

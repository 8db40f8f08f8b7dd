/** Every function shows Israel's time, whatever the device's time zone is. */
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { enUS } from 'date-fns/locale/en-US';
import { he } from 'date-fns/locale/he';

import { getLanguage, t } from '@/i18n';
import type { common } from '@/i18n/en/common';
import { getServerTime } from '@/stores/serverClock';

import { isolateLtr } from './text';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const TIME_ZONE = 'Asia/Jerusalem';
const LOCALES = { en: enUS, he };

/**
 * An ISO 8601 instant, epoch milliseconds, or a calendar date such as 2027-01-31. A calendar date
 * parses as midnight UTC, which falls on the same date in Israel.
 */
export type TimeValue = string | number;

function formatPattern(time: TimeValue, pattern: string): string {
  return formatInTimeZone(new Date(time), TIME_ZONE, pattern, { locale: LOCALES[getLanguage()] });
}

export function getLocalDate(time: TimeValue = getServerTime()): string {
  return formatPattern(time, 'yyyy-MM-dd');
}

export function getYear(time: TimeValue = getServerTime()): string {
  return formatPattern(time, 'yyyy');
}

export function addDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getEndTime(period: { start: string; durationMin: number }): number {
  return Date.parse(period.start) + period.durationMin * MINUTE_MS;
}

export function formatTime(time: TimeValue): string {
  return formatPattern(time, 'HH:mm');
}

export function formatTimeRange(period: { start: string; durationMin: number }): string {
  return isolateLtr(`${formatTime(period.start)}–${formatTime(getEndTime(period))}`);
}

/** Returns "18:30" for 1110. Values from 1440 wrap to the next day. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

/** Returns "17:00–23:00". */
export function formatHours(hours: { startMin: number; endMin: number }): string {
  return isolateLtr(`${formatMinuteOfDay(hours.startMin)}–${formatMinuteOfDay(hours.endMin)}`);
}

type DateStyle = keyof typeof common.datePatterns;

export function formatDate(time: TimeValue, style: DateStyle = 'short'): string {
  return formatPattern(time, t(`common.datePatterns.${style}`));
}

/** Weekday 0 is Sunday. */
export function formatWeekday(weekday: number, style: 'weekday' | 'weekdayShort'): string {
  const referenceSunday = '2023-01-01';
  return formatDate(addDays(referenceSunday, weekday), style);
}

function findRelativeDayName(time: TimeValue): string | undefined {
  const today = getLocalDate();
  const namesByDate = {
    [addDays(today, -1)]: t('common.yesterday'),
    [today]: t('common.today'),
    [addDays(today, 1)]: t('common.tomorrow'),
  };
  return namesByDate[getLocalDate(time)];
}

/** Returns "Today", "Tomorrow", "Yesterday" or the date. */
export function formatDay(time: TimeValue, style?: DateStyle): string {
  return findRelativeDayName(time) ?? formatDate(time, style);
}

/** Returns "Tomorrow, 09:38" or "Tue 12 Jan, 19:00". */
export function formatDayTime(time: TimeValue): string {
  return `${formatDay(time)}, ${formatTime(time)}`;
}

/** Returns "tomorrow, 09:38" or "Tue 12 Jan, 19:00", for the middle of a sentence. */
export function formatDeadline(time: TimeValue): string {
  return `${findRelativeDayName(time)?.toLowerCase() ?? formatDate(time)}, ${formatTime(time)}`;
}

export function formatMinutes(minutes: number): string {
  return t('common.minutes', { minutes });
}

/** Returns "49 min", "10 h 49 min" or "3 days". */
export function formatDuration(durationMs: number): string {
  if (durationMs >= DAY_MS) return t('common.days', { count: Math.round(durationMs / DAY_MS) });
  const minuteCount = Math.max(Math.ceil(durationMs / MINUTE_MS), 0);
  if (minuteCount < 60) return formatMinutes(minuteCount);
  const hours = t('common.hours', { count: Math.floor(minuteCount / 60) });
  if (minuteCount % 60 === 0) return hours;
  return t('common.hoursAndMinutes', { hours, minutes: formatMinutes(minuteCount % 60) });
}

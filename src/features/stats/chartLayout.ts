import type { LevelPoint } from '@/api/generated';
import { formatLevel } from '@/utils/levels';
import { DAY_MS, formatDate, getYear } from '@/utils/time';

export const CHART_HEIGHT = 140;
export const PLOT = { left: 32, rightMargin: 10, top: 14, bottom: 108 };

const MIN_MONTHLY_SPAN_MS = 85 * DAY_MS;
const MIN_YEARLY_SPAN_MS = 330 * DAY_MS;

export interface PlottedPoint extends LevelPoint {
  x: number;
  y: number;
}

interface Tick {
  label: string;
  position: number;
}

interface ChartLayout {
  points: PlottedPoint[];
  levelTicks: Tick[];
  timeTicks: Tick[];
}

export function getTrendSpanMs(trend: LevelPoint[]): number {
  const times = trend.map(({ time }) => Date.parse(time));
  return Math.max(...times) - Math.min(...times);
}

function formatTimeTick(time: number, spanMs: number): string {
  if (spanMs < MIN_MONTHLY_SPAN_MS) return formatDate(time, 'dayMonth');
  const month = formatDate(time, 'monthShort');
  return spanMs < MIN_YEARLY_SPAN_MS ? month : `${month} ${getYear(time)}`;
}

/** Returns at least two tenths, and an even number of them, so the middle tick is a whole tenth. */
function getLevelDomain(trend: LevelPoint[]): [number, number] {
  const tenths = trend.map(({ level }) => Math.round(level * 10));
  const [min, max] = [Math.min(...tenths), Math.max(...tenths)];
  if (min === max) return [(min - 1) / 10, (max + 1) / 10];
  return [min / 10, (max + ((max - min) % 2)) / 10];
}

export function computeChartLayout(trend: LevelPoint[], width: number): ChartLayout {
  const startTime = Math.min(...trend.map(({ time }) => Date.parse(time)));
  const spanMs = Math.max(getTrendSpanMs(trend), 1);
  const [minLevel, maxLevel] = getLevelDomain(trend);
  // The initial level is only hours older than the first result. Without this lead, the line
  // between them would be vertical.
  const leadMs = spanMs / trend.length;
  const plotWidth = width - PLOT.left - PLOT.rightMargin;
  const getX = (time: number): number =>
    PLOT.left + ((time - startTime + leadMs) / (spanMs + leadMs)) * plotWidth;
  const getY = (level: number): number =>
    PLOT.bottom - ((level - minLevel) / (maxLevel - minLevel)) * (PLOT.bottom - PLOT.top);

  const tickCount = spanMs >= MIN_MONTHLY_SPAN_MS && spanMs < MIN_YEARLY_SPAN_MS ? 4 : 3;
  const timeTicks = Array.from({ length: tickCount }, (_, index) => {
    const time = startTime + (spanMs * index) / (tickCount - 1);
    return { label: formatTimeTick(time, spanMs), position: getX(time) };
  });
  return {
    points: trend.map((point, index) => ({
      ...point,
      x: index === 0 ? PLOT.left : getX(Date.parse(point.time)),
      y: getY(point.level),
    })),
    levelTicks: [minLevel, (minLevel + maxLevel) / 2, maxLevel].map((level) => ({
      label: formatLevel(level),
      position: getY(level),
    })),
    timeTicks: timeTicks.filter(({ label }, index) => label !== timeTicks[index - 1]?.label),
  };
}

export function findNearestIndex(points: PlottedPoint[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.lastIndexOf(Math.min(...distances));
}

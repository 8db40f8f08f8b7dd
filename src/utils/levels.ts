import { t } from '@/i18n';

import { isolateLtr } from './text';

export const MIN_LEVEL = 1;
export const MAX_LEVEL = 7;
export const LEVEL_STEP = 0.5;

export interface LevelRange {
  levelMin: number;
  levelMax: number;
}

export const FULL_LEVEL_RANGE: LevelRange = { levelMin: MIN_LEVEL, levelMax: MAX_LEVEL };

/** Returns one step to each side of the selectable level that is nearest to `level`. */
export function getDefaultLevelRange(level: number): LevelRange {
  const nearestLevel = Math.round(level / LEVEL_STEP) * LEVEL_STEP;
  return {
    levelMin: Math.max(nearestLevel - LEVEL_STEP, MIN_LEVEL),
    levelMax: Math.min(nearestLevel + LEVEL_STEP, MAX_LEVEL),
  };
}

export function isLevelInRange(level: number, { levelMin, levelMax }: LevelRange): boolean {
  return levelMin <= level && level <= levelMax;
}

export function formatLevel(level: number): string {
  return level.toFixed(1);
}

export function formatLevelRange({ levelMin, levelMax }: LevelRange): string {
  return isolateLtr(`${formatLevel(levelMin)}–${formatLevel(levelMax)}`);
}

/** Returns "Level 3.5". */
export function formatLevelLabel(level: number): string {
  return t('common.level', { level: formatLevel(level) });
}

/** Returns "Level 3.0–4.0". */
export function formatLevelRangeLabel(range: LevelRange): string {
  return t('common.level', { level: formatLevelRange(range) });
}

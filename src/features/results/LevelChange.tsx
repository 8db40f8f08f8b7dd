import type { ReactElement } from 'react';

import type { ResultPlayer } from '@/api/generated';
import { Text } from '@/components/Text';
import { formatLevel } from '@/utils/levels';
import { isolateLtr } from '@/utils/text';

export function formatLevelChange(change: number): string {
  return isolateLtr(`${change > 0 ? '+' : '−'}${formatLevel(Math.abs(change))}`);
}

/** Renders nothing unless the result has moved the player's level. */
export function LevelChange({ player }: { player?: ResultPlayer }): ReactElement | null {
  const change = (player?.levelAfter ?? 0) - (player?.levelBefore ?? 0);
  if (change === 0) return null;
  return (
    <Text variant="label" color={change > 0 ? 'primary' : 'textMuted'} isCompact>
      {formatLevelChange(change)}
    </Text>
  );
}

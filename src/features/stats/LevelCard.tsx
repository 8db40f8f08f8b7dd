import type { ReactElement } from 'react';

import type { Stats } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Hint } from '@/components/Notice';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatLevelChange } from '@/features/results/LevelChange';
import { t } from '@/i18n';
import { formatLevel } from '@/utils/levels';
import { openTab } from '@/utils/navigation';
import { DAY_MS, formatDuration } from '@/utils/time';

import { getTrendSpanMs } from './chartLayout';
import { LevelChart } from './LevelChart';

const MONTH_MS = 30.4 * DAY_MS;

function formatPeriod(spanMs: number): string {
  if (spanMs < MONTH_MS) return formatDuration(Math.max(spanMs, DAY_MS));
  return t('stats.months', { count: Math.round(spanMs / MONTH_MS) });
}

function TrendPill({ stats: { level, levelTrend } }: { stats: Stats }): ReactElement | null {
  const [firstPoint] = levelTrend;
  if (!firstPoint) return null;
  const change = level - firstPoint.level;
  if (change === 0) return <StatusPill tone="neutral" label={t('stats.noChange')} />;
  return (
    <StatusPill
      tone={change > 0 ? 'success' : 'neutral'}
      icon={change > 0 ? 'trending-up' : 'trending-down'}
      label={t('stats.changeInPeriod', {
        change: formatLevelChange(change),
        period: formatPeriod(getTrendSpanMs(levelTrend)),
      })}
    />
  );
}

export function LevelCard({ stats }: { stats: Stats }): ReactElement {
  return (
    <Card>
      <Row justify="space-between">
        <Column accessible>
          <Text variant="caption" color="textMuted">
            {t('stats.level')}
          </Text>
          <Text variant="title">{formatLevel(stats.level)}</Text>
        </Column>
        <TrendPill stats={stats} />
      </Row>
      {stats.levelTrend.length > 0 ? (
        <LevelChart trend={stats.levelTrend} />
      ) : (
        <>
          <Hint icon="trending-up" message={t('stats.noTrend')} />
          <Button
            variant="secondary"
            label={t('stats.findGame')}
            onPress={() => openTab('/play')}
          />
        </>
      )}
    </Card>
  );
}

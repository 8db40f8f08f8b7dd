import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MatchFactors, Partner } from '@/api/generated';
import { Card, ListCard } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { Colors, Radius } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/i18n';
import { formatLevel } from '@/utils/levels';
import { formatHours, formatWeekday } from '@/utils/time';

import { describeDistance } from './matchReasons';
import { ScoreRing } from './ScoreRing';

const FACTOR_NAMES = ['level', 'availability', 'style', 'distance'] as const;

function describeLevel(level: number, ownLevel: number | undefined): string {
  if (ownLevel === undefined) return formatLevel(level);
  if (level === ownLevel) return t('partners.profile.sameAsYours');
  const key = level > ownLevel ? 'partners.profile.levelAbove' : 'partners.profile.levelBelow';
  return t(key, { difference: formatLevel(Math.abs(level - ownLevel)) });
}

function describeSharedMinutes(minutes: number): string {
  if (minutes === 0) return t('partners.noSharedTimes');
  return t('partners.profile.sharedHours', { hours: Number((minutes / 60).toFixed(1)) });
}

function describeStyleFit(fit: number): string {
  if (fit === 1) return t('partners.profile.sameAsYours');
  return t(fit > 0 ? 'partners.profile.adjacentStyle' : 'partners.profile.oppositeStyle');
}

/** The terms of the matching score, and the times that the two players share. */
export function MatchBreakdown({ match }: { match: Partner }): ReactElement {
  const ownLevel = useProfile().data?.level;
  const descriptions: Record<keyof MatchFactors, string> = {
    level: describeLevel(match.level, ownLevel),
    availability: describeSharedMinutes(match.sharedMinutes),
    style: describeStyleFit(match.factors.style),
    distance: describeDistance(match.distanceKm),
  };
  return (
    <>
      <Card>
        <Row justify="space-between">
          <Text role="heading" variant="heading">
            {t('partners.profile.matchTitle')}
          </Text>
          <ScoreRing score={match.score} />
        </Row>
        {FACTOR_NAMES.map((name) => (
          <Column key={name} accessible gap="xs">
            <Row justify="space-between">
              <Text variant="label">{t(`partners.profile.factors.${name}`)}</Text>
              <Text variant="detail" color="textMuted">
                {descriptions[name]}
              </Text>
            </Row>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${match.factors[name] * 100}%` }]} />
            </View>
          </Column>
        ))}
      </Card>
      {match.sharedAvailability.length > 0 && (
        <>
          <SectionHeader title={t('partners.profile.sharedTimesTitle')} />
          <ListCard>
            {match.sharedAvailability.map(({ weekday, startMin, endMin }) => (
              <ValueRow
                key={`${weekday} ${startMin}`}
                label={formatWeekday(weekday, 'weekday')}
                value={formatHours({ startMin, endMin })}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: Radius.pill, backgroundColor: Colors.neutralFill },
  bar: { height: 6, borderRadius: Radius.pill, backgroundColor: Colors.primary },
});

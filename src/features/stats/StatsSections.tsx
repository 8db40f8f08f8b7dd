import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FrequentPartner, Stats } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { PlayerTile } from '@/components/PlayerTile';
import { SectionHeader } from '@/components/SectionHeader';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { StatTile } from '@/components/StatTile';
import { Touchable } from '@/components/Touchable';
import { Spacing } from '@/constants/theme';
import { ResultRow } from '@/features/results/ResultRow';
import { t } from '@/i18n';
import { isolateLtr } from '@/utils/text';

import { LevelCard } from './LevelCard';

function PartnerTile({ player, gameCount }: FrequentPartner): ReactElement {
  return (
    <Touchable
      aria-label={t('stats.partnerLabel', { name: player.displayName, count: gameCount })}
      onPress={() => router.push(`/players/${player.id}`)}
      style={styles.partner}
    >
      <PlayerTile player={player} figure={isolateLtr(`×${gameCount}`)} />
    </Touchable>
  );
}

export function StatsSections({ stats }: { stats: Stats }): ReactElement {
  const { gamesPlayed, winRate, winStreak, frequentPartners, recentResults } = stats;
  return (
    <>
      <Row>
        <StatTile label={t('stats.gamesPlayed')} value={gamesPlayed} />
        <StatTile
          label={t('stats.winRate')}
          value={gamesPlayed > 0 ? `${Math.round(winRate * 100)}%` : '–'}
        />
        <StatTile label={t('stats.winStreak')} value={winStreak} />
      </Row>
      <LevelCard stats={stats} />
      {frequentPartners.length > 0 && (
        <>
          <SectionHeader title={t('stats.frequentPartners')} />
          <View style={styles.partners}>
            {frequentPartners.map((partner) => (
              <PartnerTile key={partner.player.id} {...partner} />
            ))}
          </View>
        </>
      )}
      {recentResults.length > 0 && (
        <>
          <SectionHeader
            title={t('stats.recentResults')}
            link={{ label: t('common.seeAll'), onPress: () => router.push('/results') }}
          />
          <ListCard>
            {recentResults.map((result) => (
              <ResultRow key={result.id} result={result} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function StatsSkeleton(): ReactElement {
  return (
    <Column gap="md" style={styles.skeleton}>
      <Skeleton height={68} />
      <Skeleton height={228} />
      <ListSkeleton rowCount={2} />
    </Column>
  );
}

const styles = StyleSheet.create({
  partners: { flexDirection: 'row' },
  partner: { width: '25%', paddingHorizontal: 2 },
  // The scroll view around it already has the padding that a skeleton group adds.
  skeleton: { margin: -Spacing.lg },
});

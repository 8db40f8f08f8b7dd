import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Result, Team } from '@/api/generated';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatFirstName } from '@/utils/text';
import { formatDate } from '@/utils/time';

import { formatScore } from './formatScore';
import { LevelChange } from './LevelChange';
import {
  findUserTeam,
  formatTeam,
  getOtherTeam,
  groupPlayersByTeam,
  type PlayersByTeam,
} from './teams';

const TONES_BY_OUTCOME = {
  won: 'success',
  lost: 'neutral',
  confirmed: 'neutral',
  submitted: 'warning',
  disputed: 'error',
} as const;

/** A reviewer sees the outcome that they are asked to confirm. */
function getOutcome(result: Result, ownTeam?: Team): keyof typeof TONES_BY_OUTCOME {
  if (!ownTeam || (result.state !== 'confirmed' && !result.canReview)) return result.state;
  return ownTeam === result.winner ? 'won' : 'lost';
}

function describeLineup(teams: PlayersByTeam, userId: string, ownTeam?: Team): string {
  if (!ownTeam) {
    const first = formatTeam(teams.A, userId);
    return t('results.otherLineup', { first, second: formatTeam(teams.B, userId) });
  }
  const opponents = formatTeam(teams[getOtherTeam(ownTeam)], userId);
  const partner = teams[ownTeam].find(({ id }) => id !== userId);
  return partner
    ? t('results.doublesLineup', { partner: formatFirstName(partner), opponents })
    : t('results.singlesLineup', { opponents });
}

export function ResultRow({ result }: { result: Result }): ReactElement {
  const userId = useUserId();
  const teams = groupPlayersByTeam(result);
  const ownTeam = findUserTeam(teams, userId);
  const outcome = getOutcome(result, ownTeam);
  return (
    <ListRow
      leading={
        <Column align="center" style={styles.outcome}>
          <StatusPill
            tone={result.canReview ? 'warning' : TONES_BY_OUTCOME[outcome]}
            icon={result.canReview ? 'time-outline' : undefined}
            label={t(`results.outcome.${outcome}`)}
          />
        </Column>
      }
      title={formatScore(result.sets, ownTeam)}
      subtitle={describeLineup(teams, userId, ownTeam)}
      trailing={
        <Column align="flex-end">
          <LevelChange player={result.players.find(({ id }) => id === userId)} />
          <Text variant="caption" color="textMuted" isCompact>
            {formatDate(result.playedAt, 'dayMonth')}
          </Text>
        </Column>
      }
      onPress={() => router.push(`/results/${result.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  outcome: { minWidth: 50 },
});

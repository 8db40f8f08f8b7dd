import type { ReactElement } from 'react';

import type { PlayerSummary, ResultSetRequest, Team } from '@/api/generated';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatFirstName, joinNames } from '@/utils/text';

import { formatScore } from './formatScore';
import type { PlayersByTeam } from './teams';

function describeWinners(winners: PlayerSummary[], userId: string): string {
  const otherNames = winners.filter(({ id }) => id !== userId).map(formatFirstName);
  if (otherNames.length === winners.length) {
    return t('results.othersWon', { names: joinNames(otherNames) });
  }
  const [partnerName] = otherNames;
  return partnerName ? t('results.youWonWith', { name: partnerName }) : t('results.youWon');
}

interface WinnerCardProps {
  teams: PlayersByTeam;
  score: { sets: ResultSetRequest[]; winner: Team };
}

export function WinnerCard({ teams, score: { sets, winner } }: WinnerCardProps): ReactElement {
  const userId = useUserId();
  return (
    <HeroCard>
      <Row gap="md" accessible aria-live="polite">
        <Icon name="trophy" size={28} color="accent" />
        <Column isFlexible>
          <Text variant="heading" color="textInverse">
            {describeWinners(teams[winner], userId)}
          </Text>
          <Text variant="detail" color="textInverse">
            {formatScore(sets, winner)}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

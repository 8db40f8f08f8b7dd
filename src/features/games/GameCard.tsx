import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/api/generated';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Spacing } from '@/constants/theme';
import { useDistanceLabel } from '@/hooks/useDistanceLabel';
import { getLocalized, t } from '@/i18n';
import { formatLevelRange } from '@/utils/levels';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatDayTime, formatMinutes } from '@/utils/time';

import { GameSeats } from './GameSeats';
import { JoinButton } from './JoinButton';
import { type JoinStatus, useJoinStatus } from './useJoinStatus';

function StatusSummary({ status }: { status: JoinStatus }): ReactElement {
  switch (status.type) {
    case 'joinable':
    case 'unpaid':
      return (
        <Column accessible>
          <Text variant="subheading">{formatMoney(status.amountAgorot)}</Text>
          <Text variant="caption" color="textMuted">
            {t('games.yourShare')}
          </Text>
        </Column>
      );
    case 'outOfRange':
      return (
        <Text variant="caption" color="warningText">
          {status.message}
        </Text>
      );
    case 'joined':
    case 'full':
      return (
        <Text variant="label" color={status.type === 'joined' ? 'primaryDark' : 'textMuted'}>
          {status.message}
        </Text>
      );
  }
}

export function GameCard({ game }: { game: Booking }): ReactElement {
  const { slot, club } = game;
  const status = useJoinStatus(game);
  const distance = useDistanceLabel(club);
  const isUnavailable = status.type === 'outOfRange' || status.type === 'full';
  return (
    <Card>
      <Touchable onPress={() => router.push(`/games/${game.id}`)} style={styles.summary}>
        <Column>
          <Row justify="space-between">
            <Text variant="subheading">{formatDayTime(slot.start)}</Text>
            <StatusPill
              label={formatLevelRange(game)}
              tone={isUnavailable ? 'neutral' : 'success'}
            />
          </Row>
          <Text variant="detail" color="textMuted">
            {joinDetails(getLocalized(club, 'name'), distance, formatMinutes(slot.durationMin))}
          </Text>
        </Column>
        <GameSeats shares={game.shares} />
      </Touchable>
      <Row gap="md">
        <Column isFlexible>
          <StatusSummary status={status} />
        </Column>
        <JoinButton game={game} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: Spacing.md },
});

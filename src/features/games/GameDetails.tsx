import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking, PlayerSummary, Share } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ListCard } from '@/components/Card';
import { type CourtSeat, CourtSeats } from '@/components/CourtSeats';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Hint } from '@/components/Notice';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { buildCourtSeat } from '@/features/bookings/shares';
import { SlotSummaryCard } from '@/features/bookings/SlotSummaryCard';
import { hasOpenSeat } from '@/features/bookings/status';
import { ScheduleConflictNotice } from '@/features/myBookings/ScheduleConflictNotice';
import { useDistanceLabel } from '@/hooks/useDistanceLabel';
import { getLocalized, t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatLevelLabel, formatLevelRangeLabel } from '@/utils/levels';
import { formatFullName, joinDetails } from '@/utils/text';
import { formatDeadline } from '@/utils/time';

import { describeOpenSeats } from './GameSeats';

function openProfile(player: PlayerSummary): void {
  router.push(`/players/${player.id}`);
}

/** Shows each player's level instead of the state of their share. */
function buildGameSeat(share: Share, userId: string): CourtSeat {
  const { player } = share;
  const seat = { ...buildCourtSeat(share, userId), status: undefined, statusIcon: undefined };
  if (!player) return seat;
  const status = formatLevelLabel(player.level);
  return { ...seat, status, onPress: () => openProfile(player) };
}

export function GameDetails({ game }: { game: Booking }): ReactElement {
  const { club, shares } = game;
  const userId = useUserId();
  const distance = useDistanceLabel(club);
  const organiser = shares[0]?.player;
  return (
    <>
      <SlotSummaryCard terms={game} isPriceHidden />
      <ScheduleConflictNotice period={game.slot} bookingId={game.id} />
      <Row isWrapping justify="space-between">
        <Text role="heading" variant="heading">
          {formatLevelRangeLabel(game)}
        </Text>
        <StatusPill
          label={describeOpenSeats(shares)}
          tone={hasOpenSeat(game) ? 'success' : 'neutral'}
        />
      </Row>
      <CourtSeats seats={shares.map((share) => buildGameSeat(share, userId))} />
      <ListCard>
        {organiser && (
          <ListRow
            leading={<Avatar name={organiser.displayName} />}
            title={formatFullName(organiser)}
            subtitle={t('games.detail.organiser')}
            onPress={() => openProfile(organiser)}
          />
        )}
        <ListRow
          icon="location"
          title={getLocalized(club, 'name')}
          subtitle={joinDetails(getLocalized(club, 'address'), distance)}
          onPress={() => router.push(`/clubs/${club.id}`)}
        />
      </ListCard>
      <Hint
        icon="shield-checkmark-outline"
        message={
          game.state === 'pending'
            ? t('games.detail.pendingHint', { deadline: formatDeadline(game.holdUntil) })
            : t('games.detail.confirmedHint')
        }
      />
      <Hint icon="arrow-undo-outline" message={t('bookingSetup.policy.leave')} />
    </>
  );
}

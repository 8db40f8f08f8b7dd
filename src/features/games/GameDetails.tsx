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
import { ScheduleConflictNotice } from '@/features/myBookings/ScheduleConflictNotice';
import { getLocalized, t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatFullName, formatLevel, formatLevelRange, joinDetails } from '@/utils/text';
import { formatDeadline } from '@/utils/time';

import { useDistanceLabel } from './distances';
import { describeOpenSeats } from './GameSeats';

function openProfile(player: PlayerSummary): void {
  router.push(`/players/${player.id}`);
}

/** Shows each player's level instead of the state of their share. */
function buildGameSeat(share: Share, userId: string): CourtSeat {
  const { player } = share;
  const seat = { ...buildCourtSeat(share, userId), status: undefined, statusIcon: undefined };
  if (!player) return seat;
  const status = t('common.level', { level: formatLevel(player.level) });
  return { ...seat, status, onPress: () => openProfile(player) };
}

export function GameDetails({ game }: { game: Booking }): ReactElement {
  const { club, shares } = game;
  const userId = useUserId();
  const distance = useDistanceLabel(club);
  const organiser = shares[0]?.player;
  const hasOpenSeat = shares.some((share) => share.seatState === 'open');
  return (
    <>
      <SlotSummaryCard terms={game} isPriceHidden />
      <ScheduleConflictNotice period={game.slot} bookingId={game.id} />
      <Row isWrapping justify="space-between">
        <Text role="heading" variant="heading">
          {t('common.level', { level: formatLevelRange(game.levelMin, game.levelMax) })}
        </Text>
        <StatusPill label={describeOpenSeats(shares)} tone={hasOpenSeat ? 'success' : 'neutral'} />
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

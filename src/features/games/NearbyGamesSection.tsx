import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Booking } from '@/api/generated';
import { listGamesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { AvatarStack } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ScrollRow } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Spacing } from '@/constants/theme';
import { useDistanceLabel } from '@/hooks/useDistanceLabel';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getLocalized, t } from '@/i18n';
import { formatLevelRangeLabel } from '@/utils/levels';
import { openTab } from '@/utils/navigation';
import { joinDetails } from '@/utils/text';
import { formatDayTime } from '@/utils/time';

import { describeOpenSeats } from './GameSeats';
import { GameSubscriptions, MAX_CLUB_SOCKETS } from './GameSubscriptions';
import { JoinButton } from './JoinButton';
import { useClubIdsInRange } from './useClubIdsInRange';

const NEARBY_RADIUS_KM = 25;

function NearbyGameCard({ game, width }: { game: Booking; width: number }): ReactElement {
  const distance = useDistanceLabel(game.club);
  const levels = formatLevelRangeLabel(game);
  return (
    <Card style={{ width, justifyContent: 'space-between' }}>
      <Touchable onPress={() => router.push(`/games/${game.id}`)}>
        <Row isWrapping gap="xs" justify="space-between">
          <Text variant="subheading">{formatDayTime(game.slot.start)}</Text>
          <StatusPill label={describeOpenSeats(game.shares)} />
        </Row>
        <Text variant="detail">{getLocalized(game.club, 'name')}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(levels, distance)}
        </Text>
      </Touchable>
      <Row isWrapping justify="space-between">
        <AvatarStack names={game.shares.flatMap(({ player }) => player?.displayName ?? [])} />
        <JoinButton game={game} />
      </Row>
    </Card>
  );
}

/** The next games that the user can join at clubs near them. */
export function NearbyGamesSection(): ReactElement | null {
  const contentWidth = useWindowDimensions().width - 2 * Spacing.lg;
  const { data: clubIds = [] } = useClubIdsInRange(NEARBY_RADIUS_KM);
  const { data, refetch } = useScreenQuery({
    ...listGamesOptions({ query: { clubId: clubIds, isJoinable: true, limit: MAX_CLUB_SOCKETS } }),
    enabled: clubIds.length > 0,
    placeholderData: keepPreviousData,
  });
  const games = data?.items ?? [];
  if (clubIds.length === 0 || games.length === 0) return null;

  // The edge of the next card shows that the row scrolls.
  const cardWidth = games.length > 1 ? contentWidth - Spacing.xl : contentWidth;
  return (
    <>
      <GameSubscriptions clubIds={games.map(({ club }) => club.id)} refetch={refetch} />
      <SectionHeader
        title={t('games.nearby')}
        link={{ label: t('common.seeAll'), onPress: () => openTab('/play?section=games') }}
      />
      <ScrollRow>
        {games.map((game) => (
          <NearbyGameCard key={game.id} game={game} width={cardWidth} />
        ))}
      </ScrollRow>
    </>
  );
}

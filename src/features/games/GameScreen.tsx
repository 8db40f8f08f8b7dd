import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { getGameOptions } from '@/api/generated/@tanstack/react-query.gen';
import { FooterBar } from '@/components/FooterBar';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { Radius } from '@/constants/theme';
import { useBookingFromLists } from '@/features/bookings/useBookingFromLists';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useShareText } from '@/hooks/useShareText';
import { useShareUrl } from '@/hooks/useShareUrl';
import { getLocalized, t } from '@/i18n';
import { formatLevelRange } from '@/utils/levels';
import { formatDate, formatTime } from '@/utils/time';

import { GameDetails } from './GameDetails';
import { GameSubscriptions } from './GameSubscriptions';
import { JoinButton } from './JoinButton';
import { useJoinStatus } from './useJoinStatus';

function ShareButton({ game }: { game: Booking }): ReactElement {
  const shareText = useShareText();
  const url = useShareUrl('games', game.id);
  const message = t('games.detail.shareMessage', {
    club: getLocalized(game.club, 'name'),
    time: `${formatDate(game.slot.start)} ${formatTime(game.slot.start)}`,
    range: formatLevelRange(game),
    url,
  });
  return (
    <IconButton icon="share-outline" label={t('common.share')} onPress={() => shareText(message)} />
  );
}

function GameFooter({ game }: { game: Booking }): ReactElement {
  const status = useJoinStatus(game);
  const hasClaimDeadline = status.type === 'joinable' && status.amountAgorot > 0;
  return (
    <FooterBar caption={hasClaimDeadline ? t('games.detail.claimHint') : undefined}>
      {status.type === 'outOfRange' && <Notice icon="speedometer-outline" title={status.message} />}
      {status.type === 'full' && <Notice tone="neutral" icon="people" title={status.message} />}
      <JoinButton game={game} isMainAction />
    </FooterBar>
  );
}

export function GameScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  useBookingFromLists('games', id);
  const query = useScreenQuery(getGameOptions({ path: { bookingId: id } }));
  const skeleton = (
    <>
      <ListSkeleton rowCount={1} />
      <Skeleton height={24} width="40%" />
      <Skeleton height={208} radius={Radius.lg} />
      <ListSkeleton rowCount={2} />
    </>
  );
  return (
    <Screen
      header={
        <Header
          title={t('games.detail.title')}
          end={query.isSuccess && <ShareButton game={query.data} />}
        />
      }
      updatedAt={query.dataUpdatedAt}
    >
      <QueryState query={query} skeleton={skeleton}>
        {(game) => (
          <>
            <GameSubscriptions clubIds={[game.club.id]} refetch={query.refetch} />
            <ScrollContent onRefresh={query.refetch}>
              <GameDetails game={game} />
            </ScrollContent>
            <GameFooter game={game} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

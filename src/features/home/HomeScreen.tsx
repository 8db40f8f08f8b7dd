import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { listBookingsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Header } from '@/components/Header';
import { Logo } from '@/components/Logo';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { ListSkeleton, QuickActionsSkeleton, Skeleton } from '@/components/Skeleton';
import { Radius } from '@/constants/theme';
import { RegistrationsSection } from '@/features/activities/RegistrationsSection';
import { NearbyGamesSection } from '@/features/games/NearbyGamesSection';
import { useBookingList } from '@/features/myBookings/useBookingList';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { BookAgainSection } from '@/features/rebooking/BookAgainSection';
import { ResultRequests } from '@/features/results/ResultRequests';
import { ScoreReminders } from '@/features/results/ScoreReminders';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServerTime } from '@/hooks/useServerTime';
import { getEndTime } from '@/utils/time';

import { ComingUpSection } from './ComingUpSection';
import { HomeQuickActions } from './HomeQuickActions';
import { NextGameHero } from './NextGameHero';
import { NoGamesCard } from './NoGamesCard';
import { UnpaidShareBanners } from './UnpaidShareBanners';

const VISIBLE_GAME_COUNT = 3;

function HomeSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={168} radius={Radius.lg} />
      <QuickActionsSkeleton />
      <Skeleton height={20} width={110} />
      <ListSkeleton rowCount={2} />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const queryClient = useQueryClient();
  const now = useServerTime();
  const upcomingQuery = useBookingList('upcoming');
  const playedGames = useBookingList('past').data?.filter(({ state }) => state === 'played') ?? [];
  const [lastGame] = playedGames;
  const unpaidQuery = useScreenQuery(listBookingsOptions({ query: { scope: 'unpaid' } }));
  return (
    <Screen
      header={<Header title={<Logo />} start={null} end={<NotificationBell />} />}
      updatedAt={upcomingQuery.dataUpdatedAt}
    >
      <QueryState query={upcomingQuery} skeleton={<HomeSkeleton />}>
        {(bookings) => {
          // A cached list can hold games that have ended since it was fetched.
          const [nextGame, ...laterGames] = bookings
            .filter(({ slot }) => getEndTime(slot) > now)
            .slice(0, VISIBLE_GAME_COUNT);
          return (
            <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
              {nextGame ? <NextGameHero booking={nextGame} now={now} /> : <NoGamesCard />}
              <UnpaidShareBanners bookings={unpaidQuery.data?.items ?? []} now={now} />
              <HomeQuickActions />
              <ScoreReminders playedGames={playedGames} now={now} />
              <ComingUpSection bookings={laterGames} />
              <ResultRequests />
              <RegistrationsSection scope="upcoming" />
              {lastGame && <BookAgainSection booking={lastGame} />}
              <NearbyGamesSection />
            </ScrollContent>
          );
        }}
      </QueryState>
    </Screen>
  );
}

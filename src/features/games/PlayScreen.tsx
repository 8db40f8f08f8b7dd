import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScrollRow } from '@/components/Chip';
import { DateFilterChip } from '@/components/DateFilterChip';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { Screen, Toolbar } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ActivitiesList } from '@/features/activities/ActivitiesList';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { setBookingDraft } from '@/stores/bookingDraft';
import { openTab } from '@/utils/navigation';

import { DistanceFilterChip } from './DistanceFilterChip';
import { NO_GAME_FILTERS, updateGameFilters, useGameFilters } from './gameFilters';
import { GameList } from './GameList';
import { GameListSkeleton } from './GameListSkeleton';
import { LevelFilterChip } from './LevelFilterChip';
import { NoGames } from './NoGames';
import { useClubIdsInRange } from './useClubIdsInRange';
import { useGames } from './useGames';

const SECTIONS = ['games', 'activities'] as const;

function createOpenGame(): void {
  setBookingDraft({ visibility: 'open', invitees: [] });
  openTab('/clubs');
}

function FilterChips(): ReactElement {
  const filters = useGameFilters();
  return (
    <ScrollRow>
      <LevelFilterChip
        range={filters.levelRange}
        onChange={(levelRange) => updateGameFilters({ levelRange })}
      />
      <DateFilterChip date={filters.date} onChange={(date) => updateGameFilters({ date })} />
      <DistanceFilterChip
        distanceKm={filters.maxDistanceKm}
        onChange={(maxDistanceKm) => updateGameFilters({ maxDistanceKm })}
      />
    </ScrollRow>
  );
}

export function PlayScreen(): ReactElement {
  const isGamesSection = useLocalSearchParams().section !== 'activities';
  const isOnline = useIsOnline();
  const filters = useGameFilters();
  const clubIdsQuery = useClubIdsInRange(filters.maxDistanceKm);
  // The API reads an empty list of clubs as every club.
  const canListGames = filters.maxDistanceKm === null || Boolean(clubIdsQuery.data?.length);
  const gamesQuery = useGames(
    { ...filters.levelRange, date: filters.date ?? undefined, clubId: clubIdsQuery.data },
    isGamesSection && canListGames,
  );
  const isFiltered = Object.values(filters).some(Boolean);
  const actions = {
    onCreate: createOpenGame,
    onClearFilters: isFiltered ? () => updateGameFilters(NO_GAME_FILTERS) : undefined,
  };

  // The key resets the scroll position when a filter changes.
  const games = canListGames ? (
    <GameList key={JSON.stringify(filters)} query={gamesQuery} {...actions} />
  ) : (
    <QueryState query={clubIdsQuery} skeleton={<GameListSkeleton />}>
      {() => (
        <ScrollContent>
          <NoGames {...actions} />
        </ScrollContent>
      )}
    </QueryState>
  );
  const createButton = (
    <IconButton
      icon="add-circle-outline"
      label={t('games.create')}
      isDisabled={!isOnline}
      onPress={createOpenGame}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t('common.tabs.play')}
          start={isGamesSection && createButton}
          end={<NotificationBell />}
        />
      }
      updatedAt={isGamesSection ? gamesQuery.dataUpdatedAt : undefined}
    >
      <Toolbar>
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`games.section.${value}`) }))}
          value={isGamesSection ? 'games' : 'activities'}
          onChange={(section) => router.setParams({ section })}
        />
        {isGamesSection && <FilterChips />}
      </Toolbar>
      {isGamesSection ? games : <ActivitiesList />}
    </Screen>
  );
}

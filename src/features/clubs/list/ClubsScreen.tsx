import { type ReactElement, useEffect, useState } from 'react';

import { listClubsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useOrigin } from '@/hooks/useOrigin';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { t } from '@/i18n';
import { useBookingDraftStore } from '@/stores/bookingDraft';

import { ClubListSkeleton } from './ClubCard';
import { ClubFilterBar } from './ClubFilterBar';
import { ClubResults } from './ClubResults';
import { filterClubs, sortByDistance, useClubFilters } from './filters';
import { useTimeSearch } from './useTimeSearch';

export function ClubsScreen(): ReactElement {
  const [isMapShown, setIsMapShown] = useState(false);
  const filters = useClubFilters();
  const { origin } = useOrigin();
  const query = useScreenQuery(listClubsOptions());
  const search = useTimeSearch(filters);
  // Only the list shows the notice that says why a new draft has opened this tab.
  useEffect(
    () =>
      useBookingDraftStore.subscribe(({ draft }) => {
        if (draft) setIsMapShown(false);
      }),
    [],
  );
  const mapToggle = (
    <IconButton
      icon={isMapShown ? 'list-outline' : 'map-outline'}
      label={t(isMapShown ? 'clubs.showList' : 'clubs.showMap')}
      onPress={() => setIsMapShown(!isMapShown)}
    />
  );
  return (
    <Screen
      header={<Header title={t('clubs.title')} start={mapToggle} end={<NotificationBell />} />}
      updatedAt={search.query.dataUpdatedAt || query.dataUpdatedAt}
    >
      <ClubFilterBar selectedDate={search.selectedDate} />
      <QueryState query={query} skeleton={<ClubListSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="location"
              title={t('clubs.noClubsTitle')}
              message={t('clubs.noClubsMessage')}
              action={{ label: t('common.retry'), requiresNetwork: true, onPress: query.refetch }}
            />
          ) : (
            <ClubResults
              clubs={sortByDistance(filterClubs(items, filters), origin)}
              search={search}
              isMapShown={isMapShown}
              onRefresh={() => Promise.all([query.refetch(), search.query.refetch()])}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Club } from '@/api/generated';
import { QueryState } from '@/components/QueryState';
import { Spacing } from '@/constants/theme';
import { ClubsMap } from '@/features/map/ClubsMap';
import { SlotAlertSheet } from '@/features/slotAlerts/SlotAlertSheet';

import { ClubListSkeleton } from './ClubCard';
import { ClubList } from './ClubList';
import { ClubListHeader } from './ClubListHeader';
import { NoResults } from './NoResults';
import type { TimeSearch } from './useTimeSearch';

interface ClubResultsProps {
  /** The clubs that match the text and the setting, the nearest first. */
  clubs: Club[];
  search: TimeSearch;
  isMapShown: boolean;
  onRefresh: () => Promise<unknown>;
}

function LoadedResults({ clubs, search, isMapShown, onRefresh }: ClubResultsProps): ReactElement {
  const [alertClubs, setAlertClubs] = useState<Club[] | null>(null);
  const isFull = (club: Club): boolean => search.isFiltering && !search.query.data?.[club.id];
  const fullClubs = clubs.filter(isFull);
  const visibleClubs = clubs.filter((club) => !isFull(club));
  const hasResults = visibleClubs.length > 0;
  const openAlertSheet = (): void => setAlertClubs(fullClubs);

  if (isMapShown && hasResults) {
    return (
      <View style={styles.map}>
        <ClubsMap clubs={visibleClubs} />
      </View>
    );
  }
  return (
    <>
      <ClubList
        clubs={visibleClubs}
        search={search}
        onRefresh={onRefresh}
        header={
          <ClubListHeader
            search={search}
            fullClubCount={hasResults ? fullClubs.length : 0}
            onCreateAlert={openAlertSheet}
          />
        }
        emptyState={
          <NoResults
            hasFullClubs={fullClubs.length > 0}
            hasWindowEnded={search.hasWindowEnded}
            onCreateAlert={openAlertSheet}
          />
        }
      />
      {alertClubs && (
        <SlotAlertSheet
          criteria={search.criteria}
          clubs={alertClubs}
          onClose={() => setAlertClubs(null)}
        />
      )}
    </>
  );
}

/** Without a date or time filter, the clubs do not wait for their free times. */
export function ClubResults(props: ClubResultsProps): ReactElement {
  if (!props.search.isFiltering) return <LoadedResults {...props} />;
  return (
    <QueryState query={props.search.query} skeleton={<ClubListSkeleton />}>
      {() => <LoadedResults {...props} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: Spacing.xs },
});

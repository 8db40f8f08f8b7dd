import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Club } from '@/api/generated';
import { ItemList } from '@/components/ItemList';
import { Text } from '@/components/Text';
import { CARD_PADDING, Spacing } from '@/constants/theme';
import { useOrigin } from '@/hooks/useOrigin';
import { getLocalized, t } from '@/i18n';

import { ClubCard } from './ClubCard';
import { FreeTimes, FreeTimesSkeleton } from './FreeTimes';
import type { TimeSearch } from './useTimeSearch';

const INITIAL_CARD_COUNT = 4;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

function ClubListItem({ club, search }: { club: Club; search: TimeSearch }): ReactElement {
  const { origin } = useOrigin();
  const { date, durationMin, fromMin } = search.criteria;
  const availability = search.query.data?.[club.id];

  function openClub(): void {
    router.push(`/clubs/${club.id}?date=${date}&durationMin=${durationMin}&fromMin=${fromMin}`);
  }

  return (
    <ClubCard
      club={club}
      origin={origin}
      minShareAgorot={availability?.minShareAgorot}
      durationMin={durationMin}
      onPress={openClub}
    >
      {search.query.isLoading && <FreeTimesSkeleton />}
      {availability && (
        <FreeTimes
          clubName={getLocalized(club, 'name')}
          availability={availability}
          onShowAll={openClub}
        />
      )}
      {search.query.data && !availability && (
        <Text variant="detail" color="textMuted" style={styles.noTimes}>
          {t('clubs.noFreeTimes')}
        </Text>
      )}
    </ClubCard>
  );
}

interface ClubListProps {
  clubs: Club[];
  search: TimeSearch;
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function ClubList({
  clubs,
  search,
  header,
  emptyState,
  onRefresh,
}: ClubListProps): ReactElement {
  return (
    <ItemList
      query={{ refetch: onRefresh }}
      data={clubs}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) => <ClubListItem club={item} search={search} />}
    />
  );
}

const styles = StyleSheet.create({
  noTimes: { paddingHorizontal: CARD_PADDING, paddingBottom: Spacing.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column } from '@/components/Layout';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Spacing } from '@/constants/theme';
import { ActivitiesList } from '@/features/activities/ActivitiesList';
import { ClubGamesList } from '@/features/games/ClubGamesList';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AboutSection } from './AboutSection';
import { ClubHeader, ClubTitle } from './ClubHeader';
import { CourtsControls, CourtsSection, GridSkeleton } from './CourtsSection';
import { SectionTabs } from './SectionTabs';
import { useClub } from './useClub';
import { useClubParams } from './useClubParams';
import { useLiveClub } from './useLiveClub';

/** In a shorter window, the photos and the title would leave too few rows for the grid. */
const MIN_HEIGHT_FOR_PHOTOS = 660;

function ClubDetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={28} width="55%" />
      <Skeleton height={36} />
      <Skeleton height={52} />
      <GridSkeleton />
    </>
  );
}

export function ClubDetailScreen(): ReactElement {
  const params = useClubParams();
  const query = useClub(params.id);
  const isLive = useLiveClub(params.id);
  const isOnline = useIsOnline();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_PHOTOS;
  // The offline banner replaces the photo header's rounded edge, which pads the title.
  const isTitleBelowBanner = !isOnline && !isCompact;
  return (
    <Screen
      header={<ClubHeader club={query.data} isCompact={isCompact} />}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryState query={query} skeleton={<ClubDetailSkeleton />}>
        {(club) => (
          <>
            <Column gap="xs" style={[styles.toolbar, isTitleBelowBanner && styles.belowBanner]}>
              {!isCompact && <ClubTitle club={club} isLive={isLive} />}
              <SectionTabs selectedSection={params.section} />
              {params.section === 'courts' && <CourtsControls params={params} />}
            </Column>
            {params.section === 'courts' && <CourtsSection club={club} params={params} />}
            {params.section === 'games' && <ClubGamesList clubId={club.id} />}
            {params.section === 'activities' && <ActivitiesList clubId={club.id} />}
            {params.section === 'about' && <AboutSection club={club} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: Spacing.lg },
  belowBanner: { paddingTop: Spacing.sm },
});

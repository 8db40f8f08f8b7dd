import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Club } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { ClubPhoto } from '@/components/ClubPhoto';
import { ListRow } from '@/components/ListRow';
import { Radius, Shadows, Spacing } from '@/constants/theme';
import { useDistanceLabel } from '@/hooks/useDistanceLabel';
import { getLocalized } from '@/i18n';
import { formatClubAddress } from '@/utils/address';
import { joinDetails } from '@/utils/text';

import { MapFrame } from './MapFrame';

function SelectedClubCard({ club }: { club: Club }): ReactElement {
  const distance = useDistanceLabel(club);
  return (
    <ListCard style={styles.card}>
      <ListRow
        leading={<ClubPhoto url={club.photoUrl} style={styles.photo} />}
        title={getLocalized(club, 'name')}
        subtitle={joinDetails(formatClubAddress(club), distance)}
        onPress={() => router.push(`/clubs/${club.id}`)}
      />
    </ListCard>
  );
}

/** Centres on the first of `clubs`, and again whenever a search changes which one is first. */
export function ClubsMap({ clubs }: { clubs: Club[] }): ReactElement | null {
  const [selectedId, setSelectedId] = useState<string>();
  const selectedClub = clubs.find((club) => club.id === selectedId);
  const [firstClub] = clubs;
  if (!firstClub) return null;
  return (
    <MapFrame
      key={firstClub.id}
      clubs={clubs}
      initialCamera={{ lat: firstClub.lat, lng: firstClub.lng, zoom: 11 }}
      selectedId={selectedId}
      onSelect={setSelectedId}
      style={styles.map}
    >
      {selectedClub && <SelectedClubCard club={selectedClub} />}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  card: {
    position: 'absolute',
    bottom: Spacing.md,
    start: Spacing.lg,
    end: Spacing.lg,
    boxShadow: Shadows.raised,
  },
  photo: { width: 84, height: 64, borderRadius: Radius.sm },
});

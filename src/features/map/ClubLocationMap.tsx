import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ClubSummary } from '@/api/generated';
import { Colors, Radius } from '@/constants/theme';

import { MapFrame } from './MapFrame';

export function ClubLocationMap({ club }: { club: ClubSummary }): ReactElement {
  return (
    <MapFrame
      clubs={[club]}
      selectedId={club.id}
      initialCamera={{ lat: club.lat, lng: club.lng, zoom: 11 }}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: {
    height: 180,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.md,
    // A drag on the map scrolls the screen.
    pointerEvents: 'none',
  },
});

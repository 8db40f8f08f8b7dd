import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ClubSummary } from '@/api/generated';
import { Colors } from '@/constants/theme';
import { getLocalized } from '@/i18n';
import { useServices } from '@/services/context';
import type { MapViewProps } from '@/services/media';

interface MapFrameProps extends Omit<MapViewProps, 'markers'> {
  clubs: ClubSummary[];
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function MapFrame({ clubs, style, children, ...mapProps }: MapFrameProps): ReactElement {
  const { MapView } = useServices();
  const markers = clubs.map((club) => ({
    id: club.id,
    lat: club.lat,
    lng: club.lng,
    label: getLocalized(club, 'name'),
  }));
  return (
    <View style={[styles.frame, style]}>
      <MapView markers={markers} {...mapProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: Colors.neutralFill },
});

import { type ReactElement, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Marker, type Region, UrlTile } from 'react-native-maps';

import type { MapViewProps } from '@/services/media';

import { MapPin, PIN_CENTER_OFFSET } from './MapPin';
import { clampToBounds, MAX_TILE_ZOOM, MAX_ZOOM, MIN_ZOOM, TILE_SIZE } from './projection';
import { extractTileFiles } from './tileFiles';
import { useTileUrlResolver } from './tilePack';

export function NativeMapView({
  initialCamera,
  markers,
  selectedId,
  onSelect,
}: MapViewProps): ReactElement | null {
  const map = useRef<MapView>(null);
  const getTileUrl = useTileUrlResolver(extractTileFiles);
  const { width } = useWindowDimensions();
  const longitudeDelta = (360 * width) / (TILE_SIZE * 2 ** initialCamera.zoom);

  function returnToBounds({ latitude, longitude }: Region): void {
    const { lat, lng } = clampToBounds({ lat: latitude, lng: longitude });
    const toleranceDegrees = 0.01;
    if (Math.hypot(lat - latitude, lng - longitude) > toleranceDegrees) {
      map.current?.animateCamera({ center: { latitude: lat, longitude: lng } });
    }
  }

  if (!getTileUrl) return null;
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      // The map fits the larger span, so a small latitude span leaves the width in charge.
      initialRegion={{
        latitude: initialCamera.lat,
        longitude: initialCamera.lng,
        latitudeDelta: longitudeDelta / 4,
        longitudeDelta,
      }}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onRegionChangeComplete={returnToBounds}
    >
      <UrlTile
        urlTemplate={getTileUrl('{z}-{x}-{y}')}
        maximumNativeZ={MAX_TILE_ZOOM}
        shouldReplaceMapContent
      />
      {markers.map(({ id, lat, lng, label }) => (
        <Marker
          key={id}
          accessibilityLabel={label}
          coordinate={{ latitude: lat, longitude: lng }}
          // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
          anchor={{ x: 0.5, y: 1 }}
          centerOffset={PIN_CENTER_OFFSET}
          onPress={() => onSelect?.(id)}
        >
          <MapPin isSelected={id === selectedId} />
        </Marker>
      ))}
    </MapView>
  );
}

import { Image } from 'expo-image';
import { type ComponentType, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { Spacing } from '@/constants/theme';
import { t } from '@/i18n';
import type { MapViewProps } from '@/services/media';

import { MapPin, PIN_CENTER_OFFSET } from './MapPin';
import {
  getOffset,
  listVisibleTiles,
  MAX_ZOOM,
  MIN_ZOOM,
  panCamera,
  type Point,
  zoomCamera,
} from './projection';
import { type TileLoader, useTileUrlResolver } from './tilePack';

/** Closes the hairline gaps that rounding leaves between tiles. */
const TILE_OVERLAP = 1;

/** A transform from the centre, unlike `left`, is not mirrored in a right-to-left layout. */
function getPositionStyle({ x, y }: Point): Pick<ViewStyle, 'position' | 'transform'> {
  return { position: 'absolute', transform: [{ translateX: x }, { translateY: y }] };
}

function getPinCenter({ x, y }: Point): Point {
  return { x: x + PIN_CENTER_OFFSET.x, y: y + PIN_CENTER_OFFSET.y };
}

/** Creates a map that draws the bundled tiles itself, for where react-native-maps cannot mount. */
export function createTileMapView(loadTiles: TileLoader): ComponentType<MapViewProps> {
  return function TileMapView({ initialCamera, markers, selectedId, onSelect }) {
    const getTileUrl = useTileUrlResolver(loadTiles);
    const [camera, setCamera] = useState(initialCamera);
    const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
    const changeZoom = (levelCount: number): void =>
      setCamera((current) => zoomCamera(current, levelCount));
    const gesture = Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .onChange(({ changeX, changeY }) =>
          setCamera((current) => panCamera(current, { x: changeX, y: changeY })),
        ),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange))),
    );

    const map = (
      <View
        collapsable={false}
        style={styles.map}
        onLayout={(event) => setViewSize(event.nativeEvent.layout)}
      >
        {getTileUrl &&
          listVisibleTiles(camera, viewSize).map(({ name, size, offset }) => (
            <View key={name} style={[styles.tile, getPositionStyle(offset)]}>
              <Image
                accessible={false}
                source={{ uri: getTileUrl(name) }}
                style={{ width: size + TILE_OVERLAP, height: size + TILE_OVERLAP }}
              />
            </View>
          ))}
        {markers.map((marker) => (
          <Touchable
            key={marker.id}
            aria-label={marker.label}
            aria-selected={marker.id === selectedId}
            disabled={!onSelect}
            onPress={() => onSelect?.(marker.id)}
            style={getPositionStyle(getPinCenter(getOffset(camera, marker)))}
          >
            <MapPin isSelected={marker.id === selectedId} />
          </Touchable>
        ))}
      </View>
    );
    if (!onSelect) return map;
    return (
      <>
        <GestureDetector gesture={gesture}>{map}</GestureDetector>
        <View style={styles.zoomButtons}>
          <IconButton
            isFloating
            icon="add"
            label={t('map.zoomIn')}
            isDisabled={camera.zoom === MAX_ZOOM}
            onPress={() => changeZoom(1)}
          />
          <IconButton
            isFloating
            icon="remove"
            label={t('map.zoomOut')}
            isDisabled={camera.zoom === MIN_ZOOM}
            onPress={() => changeZoom(-1)}
          />
        </View>
      </>
    );
  };
}

const styles = StyleSheet.create({
  map: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  tile: { pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', top: Spacing.sm, end: Spacing.sm },
});

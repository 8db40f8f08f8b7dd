import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { MapViewProps } from '@/services/media';

import { NativeMapView } from './NativeMapView';
import { extractTileFiles } from './tileFiles';
import { createTileMapView } from './TileMapView';

/** On Android, react-native-maps crashes without a Google Maps key, even with local tiles. */
export function selectMapView(): ComponentType<MapViewProps> {
  const canMountNativeMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return canMountNativeMap ? NativeMapView : createTileMapView(extractTileFiles);
}

import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { createTileMapView } from '@/device/map/TileMapView';
import type { VideoPlayerProps } from '@/services/media';

export const FakeMapView = createTileMapView(async () => (name) => `file:///tiles/${name}.png`);

/** Exposes the URL as its source, and fails when a test fires its `error` event. */
export function FakeVideoPlayer({ url, onError }: VideoPlayerProps): ReactElement {
  return <Image aria-label="Video" source={{ uri: url }} onError={onError} />;
}

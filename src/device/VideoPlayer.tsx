import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '@/services/media';

export function VideoPlayer({ url, onError }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.loop = true;
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => {
    player.play();
  }, [player]);
  return (
    <VideoView
      player={player}
      nativeControls
      fullscreenOptions={{ enable: true, orientation: 'landscape' }}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});

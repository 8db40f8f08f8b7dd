import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Clip } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { StatusPill } from '@/components/StatusPill';
import { Touchable } from '@/components/Touchable';
import { Colors, Radius, Spacing } from '@/constants/theme';
import { t } from '@/i18n';
import { formatTime } from '@/utils/time';

function formatClipDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function ClipThumbnail({ clip, isWide }: { clip: Clip; isWide: boolean }): ReactElement {
  return (
    <Touchable
      aria-label={t('clips.play', { time: formatTime(clip.start) })}
      onPress={() => router.push(`/moves/${clip.id}`)}
      style={[styles.thumbnail, isWide && styles.wide]}
    >
      <Image source={{ uri: clip.thumbUrl, cacheKey: clip.id }} style={StyleSheet.absoluteFill} />
      <View style={styles.playDisc}>
        <Icon name="play" color="text" />
      </View>
      <View style={styles.duration}>
        <StatusPill tone="overlay" label={formatClipDuration(clip.durationSec)} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: '48.8%',
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.md,
    backgroundColor: Colors.bannerFill,
    overflow: 'hidden',
  },
  wide: { width: '100%' },
  playDisc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    backgroundColor: Colors.background,
  },
  duration: { position: 'absolute', bottom: Spacing.sm, end: Spacing.sm },
});

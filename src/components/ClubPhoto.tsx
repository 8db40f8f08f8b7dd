import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet } from 'react-native';

import { Colors } from '@/constants/theme';

const DEFAULT_PHOTO = require('../../assets/images/court-day.jpg');

interface ClubPhotoProps {
  /** Without a URL, a bundled illustration of a court is shown. */
  url?: string | null;
  /** Defaults to filling the parent. */
  style?: StyleProp<ImageStyle>;
}

export function ClubPhoto({ url, style = StyleSheet.absoluteFill }: ClubPhotoProps): ReactElement {
  return (
    <Image
      accessible={false}
      source={url ?? DEFAULT_PHOTO}
      contentFit="cover"
      style={[styles.photo, style]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: Colors.tint, pointerEvents: 'none' },
});

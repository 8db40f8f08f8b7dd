import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, Colors } from '@/constants/theme';
import { isRtl } from '@/i18n';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const DIRECTIONAL_NAME = /^((chevron|arrow)-(back|forward|undo|redo)|send|log-out|exit)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. Arrows and chevrons mirror in Hebrew. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactElement {
  const isMirrored = isRtl() && DIRECTIONAL_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={Colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

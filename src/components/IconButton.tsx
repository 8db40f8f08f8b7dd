import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, Colors, MIN_TOUCH_TARGET, Radius, Shadows } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  /** Draws a white disc behind the icon, for use over a photo or a map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  badge?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFloating = false,
  color = isFloating ? 'text' : 'primaryDark',
  isDisabled = false,
  badge,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={isFloating && styles.disc}>
        <Icon name={icon} size={isFloating ? 21 : 24} color={isDisabled ? 'textMuted' : color} />
      </View>
      {badge && <View style={styles.badge}>{badge}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    backgroundColor: Colors.background,
    boxShadow: Shadows.raised,
  },
  badge: { position: 'absolute', top: 5, end: 4 },
});

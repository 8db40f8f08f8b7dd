import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, Colors, MIN_TOUCH_TARGET, Radius, Spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: Colors.primary, color: 'textInverse' },
  secondary: { fill: Colors.tint, color: 'primaryDark' },
  destructive: { fill: Colors.errorFill, color: 'error' },
  accent: { fill: Colors.accent, color: 'onAccent' },
  plain: { fill: 'transparent', color: 'textSecondary' },
} as const;
const DISABLED = { fill: Colors.neutralFill, color: 'textMuted' } as const;

export interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'style' | 'aria-label'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Disables the button while the device is offline. */
  requiresNetwork?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isSmall = false,
  isDisabled = false,
  isLoading = false,
  requiresNetwork = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresNetwork && !isOnline);
  const { fill, color } = isUnavailable ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      style={[styles.button, isSmall && styles.small, { backgroundColor: fill }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={Colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
      <Text variant={isSmall ? 'label' : 'subheading'} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.md,
  },
  small: { minHeight: MIN_TOUCH_TARGET },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_TARGET, Spacing } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextLinkProps {
  label: string;
  onPress: () => unknown;
  color?: ColorName;
}

export function TextLink({ label, onPress, color = 'primary' }: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target from stretching the row around it.
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    padding: Spacing.md,
    margin: -Spacing.md,
  },
});

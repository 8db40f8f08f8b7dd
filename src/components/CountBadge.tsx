import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors, Radius, Spacing } from '@/constants/theme';
import { isolateLtr } from '@/utils/text';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 9;

/** Hidden from screen readers: the control that carries it puts the count in its label. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="caption" weight="bold" color="textInverse" isCentered allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? isolateLtr(`${MAX_DISPLAYED_COUNT}+`) : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.pill,
    backgroundColor: Colors.error,
  },
});

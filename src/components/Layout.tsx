import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { Colors, Spacing } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: LayoutProps): ReactElement {
  const layout = { gap: gap && Spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: Colors.borderLight },
});

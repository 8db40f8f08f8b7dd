import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Colors, Spacing } from '@/constants/theme';

import { Column } from './Layout';
import { Text } from './Text';

/** Holds a screen's main action below its scrolling content. */
export function FooterBar({
  children,
  caption,
}: {
  children: ReactNode;
  caption?: string;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column
      gap="sm"
      style={[styles.footer, { paddingBottom: Math.max(bottom, Spacing.sm) + Spacing.xs }]}
    >
      {children}
      {caption ? (
        <Text variant="caption" color="textMuted" isCentered>
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: Colors.border,
    backgroundColor: Colors.background,
  },
});

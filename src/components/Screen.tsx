import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Colors, Spacing } from '@/constants/theme';

import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  header: ReactNode;
  /** The `dataUpdatedAt` of the screen's main query, which the offline banner shows. */
  updatedAt?: number;
  children: ReactNode;
}

export function Screen({ header, updatedAt, children }: ScreenProps): ReactElement {
  // The keyboard covers the home bar, so it may also cover the padding that content keeps for it.
  const keyboardOverlap = Math.max(useSafeAreaInsets().bottom - Spacing.sm, 0);
  // Android draws edge to edge, so the keyboard does not resize the window there either.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-keyboardOverlap}
      style={styles.screen}
    >
      {header}
      <OfflineBanner updatedAt={updatedAt} />
      {children}
    </KeyboardAvoidingView>
  );
}

/** Segments and filters that stay in place above a screen's scrolling content. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { gap: Spacing.xs, paddingHorizontal: Spacing.lg, paddingTop: Spacing.md },
  screen: { flex: 1, backgroundColor: Colors.background },
});

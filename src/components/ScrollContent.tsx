import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Spacing } from '@/constants/theme';
import { useRefreshControl } from '@/hooks/useRefreshControl';

/** The padding and spacing of a screen's scrolling content. */
export function useContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.md,
    paddingBottom: Spacing.lg + bottom,
  };
}

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function ScrollContent({ children, onRefresh }: ScrollContentProps): ReactElement {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}

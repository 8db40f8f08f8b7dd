import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Colors, Radius, Spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

const WINDOW_HEIGHT_FRACTION = 0.17;

interface PhotoHeaderProps {
  /** A photo or a photo pager that fills the header. */
  children: ReactNode;
  start: ReactNode;
  end?: ReactNode;
}

/** A header whose photo runs under the status bar, with floating buttons. */
export function PhotoHeader({ children, start, end }: PhotoHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return (
    <View style={[styles.header, { height: top + height * WINDOW_HEIGHT_FRACTION }]}>
      {isFocused && <StatusBar style="light" />}
      {children}
      <LinearGradient
        colors={[Colors.overlay, 'transparent']}
        style={[styles.scrim, { height: top + Spacing.xl }]}
      />
      <View style={[styles.actions, { top }]}>
        {start}
        {end}
      </View>
      {isOnline && <View style={styles.roundedEdge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: Colors.primaryDark },
  scrim: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
  actions: {
    position: 'absolute',
    start: Spacing.md,
    end: Spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  roundedEdge: {
    position: 'absolute',
    bottom: -1,
    start: 0,
    end: 0,
    height: Radius.lg,
    borderTopStartRadius: Radius.lg,
    borderTopEndRadius: Radius.lg,
    backgroundColor: Colors.background,
  },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Gradients, Radius, Spacing } from '@/constants/theme';
import { isRtl } from '@/i18n';

interface HeroCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function HeroCard({ children, style }: HeroCardProps): ReactElement {
  return (
    <LinearGradient
      colors={Gradients.hero}
      start={[isRtl() ? 1 : 0, 0]}
      end={[isRtl() ? 0 : 1, 1]}
      style={[styles.card, style]}
    >
      <View style={styles.circle} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: Spacing.xl, gap: Spacing.sm, borderRadius: Radius.lg, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -72,
    end: -56,
    width: 208,
    height: 208,
    borderRadius: Radius.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.07)',
  },
});

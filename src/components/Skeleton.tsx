import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, type DimensionValue, StyleSheet, View } from 'react-native';

import { Colors, Radius, Spacing } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { t } from '@/i18n';

import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 700;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width, radius = Radius.md }: SkeletonProps): ReactElement {
  return <View style={[styles.block, { height, width, borderRadius: radius }]} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Column gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton height={48} width={48} />
            <Column isFlexible gap="sm">
              <Skeleton height={14} width="70%" />
              <Skeleton height={12} width="45%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

export function QuickActionsSkeleton(): ReactElement {
  return (
    <Row justify="space-around">
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} height={50} width={50} />
      ))}
    </Row>
  );
}

/** Pads and pulses the skeletons of one screen, and announces them as one element. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useIsMotionReduced();
  // An unfocused screen does not follow its queries, so its skeleton can stay mounted for long.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isMotionReduced || !isFocused) return;
    const createFade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([createFade(0.5), createFade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isFocused, isMotionReduced, opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: Colors.neutralFill },
  group: { flexGrow: 1, flexShrink: 1, gap: Spacing.md, padding: Spacing.lg, overflow: 'hidden' },
});

import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type ScaledSize,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Court } from '@/api/generated';
import { Text } from '@/components/Text';
import { MAX_LABEL_FONT_SCALE, Spacing } from '@/constants/theme';
import { getLocalized } from '@/i18n';

import { type GridRow, ROW_HEIGHT } from './gridLayout';
import { TIME_COLUMN_WIDTH, TimeColumn } from './TimeColumn';

const HEADER_HEIGHT = 36;
const MIN_COLUMN_WIDTH = 80;
/** Part of the previous row stays visible, to show that the grid scrolls up. */
const INITIAL_ROW_MARGIN = ROW_HEIGHT / 4;

/** If the courts do not all fit, half of a column shows that the grid scrolls sideways. */
function getColumnWidth({ width, fontScale }: ScaledSize, courtCount: number): number {
  const minWidth = MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const viewportWidth = width - Spacing.lg - TIME_COLUMN_WIDTH;
  const fittedWidth = (viewportWidth - Spacing.lg) / courtCount;
  if (fittedWidth >= minWidth) return fittedWidth;
  return viewportWidth / (Math.round(viewportWidth / minWidth) - 0.5);
}

interface GridFrameProps {
  courts: Court[];
  rows: GridRow[];
  /** Applies on mounting only. */
  initialRowIndex: number;
  /** One flexible view per court. */
  children: ReactNode;
}

/**
 * Scrolls in both directions under fixed court headers and a fixed time column. The time column
 * follows the vertical offset, because horizontal offsets differ by platform in Hebrew.
 */
export function GridFrame({
  courts,
  rows,
  initialRowIndex,
  children,
}: GridFrameProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const columnWidth = getColumnWidth(useWindowDimensions(), courts.length);
  const scrollView = useRef<ScrollView>(null);
  const hasScrolledToInitialRow = useRef(false);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const translateY = useMemo(() => Animated.multiply<number>(scrollOffset, -1), [scrollOffset]);

  function scrollToInitialRow(): void {
    if (hasScrolledToInitialRow.current) return;
    hasScrolledToInitialRow.current = true;
    const y = Math.max(initialRowIndex * ROW_HEIGHT - INITIAL_ROW_MARGIN, 0);
    scrollView.current?.scrollTo({ y, animated: false });
  }

  return (
    <View style={styles.frame}>
      <View style={styles.times}>
        <TimeColumn rows={rows} translateY={translateY} />
      </View>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.courts}
      >
        <View style={{ width: columnWidth * courts.length }}>
          <View style={styles.header}>
            {courts.map((court) => (
              <Text key={court.courtId} variant="label" isCentered isCompact style={styles.fill}>
                {getLocalized(court, 'name')}
              </Text>
            ))}
          </View>
          <Animated.ScrollView
            ref={scrollView}
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
              useNativeDriver: true,
            })}
            onContentSizeChange={scrollToInitialRow}
            style={styles.fill}
            contentContainerStyle={{ paddingBottom: bottom + Spacing.md }}
          >
            <View style={[styles.columns, { height: rows.length * ROW_HEIGHT }]}>{children}</View>
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', paddingStart: Spacing.lg },
  times: { paddingTop: HEADER_HEIGHT },
  courts: { paddingEnd: Spacing.lg },
  header: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
});

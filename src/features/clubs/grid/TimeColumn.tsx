import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatMinuteOfDay } from '@/utils/time';

import { type GridRow, ROW_HEIGHT } from './gridLayout';

export const TIME_COLUMN_WIDTH = 46;

interface TimeColumnProps {
  rows: GridRow[];
  /** The negated scroll offset of the cells. */
  translateY: Animated.AnimatedMultiplication<number>;
}

export function TimeColumn({ rows, translateY }: TimeColumnProps): ReactElement {
  return (
    <View aria-hidden style={styles.viewport}>
      <Animated.View style={{ transform: [{ translateY }] }}>
        {rows.map((row) => (
          <View key={row.start} style={styles.row}>
            <Text variant="caption" color="textMuted" isCompact>
              {formatMinuteOfDay(row.fromMin)}
            </Text>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, width: TIME_COLUMN_WIDTH, overflow: 'hidden' },
  row: { height: ROW_HEIGHT, justifyContent: 'center' },
});

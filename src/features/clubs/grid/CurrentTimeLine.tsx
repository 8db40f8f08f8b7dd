import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors, Radius } from '@/constants/theme';
import { t } from '@/i18n';
import { formatTime } from '@/utils/time';

import { ROW_HEIGHT } from './gridLayout';

const DOT_SIZE = 8;

/** Separates the rows that have started from those to come. */
export function CurrentTimeLine({
  rowIndex,
  now,
}: {
  rowIndex: number;
  now: number;
}): ReactElement {
  return (
    <View
      accessible
      aria-label={t('clubs.grid.now', { time: formatTime(now) })}
      style={[styles.marker, { top: Math.max(rowIndex * ROW_HEIGHT - DOT_SIZE / 2, 0) }]}
    >
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: Radius.pill,
    backgroundColor: Colors.error,
  },
  line: { flex: 1, height: 2, backgroundColor: Colors.error },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Colors, MIN_TOUCH_TARGET, Radius, Spacing } from '@/constants/theme';
import { joinDetails } from '@/utils/text';
import { formatWeekday } from '@/utils/time';

import { type Coverage, WEEKDAYS } from './availability';

const CHECKED_STATES = { none: false, partial: 'mixed', full: true } as const;
const TEXT_COLORS = { none: 'textSecondary', partial: 'primaryDark', full: 'textInverse' } as const;
const CELL_INSET = Spacing.xs;
/** Below this width, seven touch targets do not fit in one row. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 360;

interface WeekdayRowProps {
  role: 'checkbox' | 'radio';
  /** Follows the weekday in each cell's accessible name. */
  periodName?: string;
  getCoverage: (weekday: number) => Coverage;
  onPress: (weekday: number) => void;
}

export function WeekdayRow({
  role,
  periodName,
  getCoverage,
  onPress,
}: WeekdayRowProps): ReactElement {
  const isWrapped = useWindowDimensions().width < MIN_SINGLE_ROW_WINDOW_WIDTH;
  return (
    <View style={styles.row}>
      {WEEKDAYS.map((weekday) => {
        const coverage = getCoverage(weekday);
        return (
          <Touchable
            key={weekday}
            role={role}
            aria-label={joinDetails(formatWeekday(weekday, 'weekday'), periodName)}
            aria-checked={CHECKED_STATES[coverage]}
            isSelector
            onPress={() => onPress(weekday)}
            style={[styles.target, isWrapped ? styles.quarterWidth : styles.flexible]}
          >
            <View style={[styles.cell, styles[coverage]]}>
              <Text
                variant="caption"
                weight="semibold"
                color={TEXT_COLORS[coverage]}
                isCentered
                isCompact
                adjustsFontSizeToFit
              >
                {formatWeekday(weekday, 'weekdayShort')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_INSET },
  target: { height: MIN_TOUCH_TARGET, padding: CELL_INSET },
  flexible: { flex: 1 },
  quarterWidth: { width: '25%' },
  cell: { flex: 1, justifyContent: 'center', borderRadius: Radius.sm },
  none: { backgroundColor: Colors.neutralFill },
  partial: { borderWidth: 1.5, borderColor: Colors.primary, backgroundColor: Colors.tintStrong },
  full: { backgroundColor: Colors.primary },
});

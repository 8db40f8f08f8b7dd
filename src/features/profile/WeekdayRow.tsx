import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Colors, MIN_TOUCH_TARGET, Radius } from '@/constants/theme';
import { joinDetails } from '@/utils/text';
import { formatWeekday } from '@/utils/time';

import { type Coverage, WEEKDAYS } from './availability';

const CHECKED_STATES = { none: false, partial: 'mixed', full: true } as const;
const TEXT_COLORS = { none: 'textSecondary', partial: 'primaryDark', full: 'textInverse' } as const;
const CELL_INSET = 2;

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
            style={styles.target}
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
  row: { flexDirection: 'row', marginHorizontal: -CELL_INSET },
  target: {
    flex: 1,
    height: MIN_TOUCH_TARGET,
    paddingHorizontal: CELL_INSET,
    paddingVertical: 2 * CELL_INSET,
  },
  cell: { flex: 1, justifyContent: 'center', borderRadius: Radius.sm },
  none: { backgroundColor: Colors.neutralFill },
  partial: { borderWidth: 1.5, borderColor: Colors.primary, backgroundColor: Colors.tintStrong },
  full: { backgroundColor: Colors.primary },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors, MIN_TOUCH_TARGET, Radius, Shadows, Spacing } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isSelector
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primaryDark' : 'textSecondary'}
                isCentered
                isCompact
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = 3;

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: TRACK_INSET },
  track: {
    ...StyleSheet.absoluteFill,
    marginVertical: TRACK_INSET,
    borderRadius: Radius.md,
    backgroundColor: Colors.neutralFill,
  },
  target: { flex: 1, height: MIN_TOUCH_TARGET, paddingVertical: 2 * TRACK_INSET },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.md - TRACK_INSET,
  },
  selected: { backgroundColor: Colors.background, boxShadow: Shadows.raised },
});

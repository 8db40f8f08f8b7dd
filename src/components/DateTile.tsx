import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors, Radius, Spacing } from '@/constants/theme';
import { formatDate, type TimeValue } from '@/utils/time';

import { Text } from './Text';

const VARIANTS = {
  tinted: { fill: Colors.tintSubtle, border: Colors.tintSubtle, color: 'primaryDark' },
  outlined: { fill: Colors.background, border: Colors.border, color: 'text' },
  selected: { fill: Colors.primary, border: Colors.primary, color: 'textInverse' },
} as const;

interface DateTileProps {
  date: TimeValue;
  variant?: keyof typeof VARIANTS;
}

export function DateTile({ date, variant = 'tinted' }: DateTileProps): ReactElement {
  const { fill, border, color } = VARIANTS[variant];
  return (
    <View
      accessible
      aria-label={formatDate(date, 'long')}
      style={[styles.tile, { backgroundColor: fill, borderColor: border }]}
    >
      <Text variant="caption" color={color} isCentered isCompact>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="heading" color={color} isCentered isCompact>
        {formatDate(date, 'dayOfMonth')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    minHeight: 52,
    justifyContent: 'center',
    padding: Spacing.xs,
    borderWidth: 1,
    borderRadius: Radius.sm,
  },
});

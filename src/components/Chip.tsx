import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Colors, MIN_TOUCH_TARGET, Radius, Spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected = false, icon }: ChipProps): ReactElement {
  const color = isSelected ? 'textInverse' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      isSelector
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" weight="medium" color={color} isCompact>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A row that scrolls sideways to the screen's edges. Its parent has the standard side padding. */
export function ScrollRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.pill,
    backgroundColor: Colors.background,
  },
  selected: { borderColor: Colors.primary, backgroundColor: Colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -Spacing.lg },
  rowContent: { gap: Spacing.sm, paddingHorizontal: Spacing.lg },
});

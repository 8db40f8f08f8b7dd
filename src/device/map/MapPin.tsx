import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Colors, MIN_TOUCH_TARGET, Radius, Shadows } from '@/constants/theme';

export function MapPin({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View style={styles.target}>
      <View style={[styles.pin, isSelected && styles.selected]}>
        <Icon
          name="tennisball"
          size={isSelected ? 22 : 14}
          color={isSelected ? 'accent' : 'textInverse'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    width: 28,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: Colors.background,
    borderRadius: Radius.pill,
    backgroundColor: Colors.primary,
    boxShadow: Shadows.raised,
  },
  selected: { width: 42, backgroundColor: Colors.primaryDark },
});

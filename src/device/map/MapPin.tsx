import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Colors, MIN_TOUCH_TARGET } from '@/constants/theme';

/** From the marked point to the pin's centre. The pin stands above it, clear of the town's name. */
export const PIN_CENTER_OFFSET = { x: 0, y: -MIN_TOUCH_TARGET / 2 };

export function MapPin({ isSelected }: { isSelected: boolean }): ReactElement {
  const size = isSelected ? MIN_TOUCH_TARGET : 36;
  return (
    <View style={styles.target}>
      <Svg width={size} height={size} viewBox="0 0 36 36">
        <Path
          d="M18 35C13 29 4 24 4 15a14 14 0 0 1 28 0c0 9-9 14-14 20z"
          fill={isSelected ? Colors.primaryDark : Colors.primary}
          stroke={Colors.background}
          strokeWidth={1.5}
        />
      </Svg>
      <View style={[styles.icon, { bottom: size * 0.36 }]}>
        <Icon name="tennisball" size={size * 0.42} color={isSelected ? 'accent' : 'textInverse'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  icon: { position: 'absolute' },
});

import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useServices } from '@/services/context';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** Plays the selection haptic. */
  isSelector?: boolean;
}

/** The base of every control: a button role and a pressed state. */
export function Touchable({ onPress, style, isSelector, ...props }: TouchableProps): ReactElement {
  const { haptics } = useServices();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={() => {
        if (isSelector) haptics.playFeedback('selection');
        onPress();
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});

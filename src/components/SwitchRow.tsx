import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Colors } from '@/constants/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the system's switch is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        disabled={props.isDisabled}
        trackColor={{ true: Colors.primary, false: Colors.controlOff }}
        ios_backgroundColor={Colors.controlOff}
        thumbColor={Colors.background}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={indicator}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

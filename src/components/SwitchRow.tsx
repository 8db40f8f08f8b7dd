import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { Colors } from '@/constants/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const control = (
    <Switch
      aria-label={props.title}
      value={value}
      disabled={props.isDisabled}
      onValueChange={onChange}
      trackColor={{ true: Colors.primary, false: Colors.controlOff }}
      thumbColor={Colors.background}
    />
  );
  return <ListRow trailing={control} {...props} />;
}

import type { ReactElement } from 'react';

import { Colors, Radius, Spacing } from '@/constants/theme';
import type { DatePickerProps } from '@/services/interfaces';

const STYLE = {
  padding: Spacing.lg,
  border: 0,
  borderRadius: Radius.md,
  background: Colors.inputFill,
  font: '16px Inter-regular',
};

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      style={STYLE}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) =>
        target.value && target.validity.valid && props.onSelect(target.value)
      }
    />
  );
}

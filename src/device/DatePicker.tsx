import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Colors } from '@/constants/theme';
import { getLanguage } from '@/i18n';
import type { DatePickerProps } from '@/services/interfaces';

/** An inline calendar on iOS. On Android, mounting it opens the system dialog. */
export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={getLanguage()}
      accentColor={Colors.primary}
      value={parseISO(props.value)}
      minimumDate={parseISO(props.minimumDate)}
      maximumDate={parseISO(props.maximumDate)}
      onValueChange={(_, date) => props.onSelect(formatISO(date, { representation: 'date' }))}
      onDismiss={props.onDismiss}
    />
  );
}

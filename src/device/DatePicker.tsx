import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { Colors } from '@/constants/theme';
import { getLanguage } from '@/i18n';
import type { DatePickerProps } from '@/services/interfaces';

interface PickerOptions {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange: (event: unknown, date: Date) => void;
  onDismiss: () => void;
}

function buildPickerOptions(props: DatePickerProps): PickerOptions {
  return {
    value: parseISO(props.value),
    minimumDate: parseISO(props.minimumDate),
    maximumDate: parseISO(props.maximumDate),
    onValueChange: (_, date) => props.onSelect(formatISO(date, { representation: 'date' })),
    onDismiss: props.onDismiss,
  };
}

function InlineCalendar(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale={getLanguage()}
      accentColor={Colors.primary}
      {...buildPickerOptions(props)}
    />
  );
}

/** Opens once. The library's component reopens on each render, which resets the marked day. */
function CalendarDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(buildPickerOptions(props)));
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const DatePicker = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;

import { type ReactElement, useState } from 'react';

import { t } from '@/i18n';
import { useServices } from '@/services/context';
import { addDays, formatDay, getLocalDate } from '@/utils/time';

import { Button } from './Button';
import { Chip } from './Chip';
import { DayStrip } from './DayStrip';
import { Sheet } from './Sheet';

const MAX_DAYS_AHEAD = 60;

interface DateFilterChipProps {
  /** A calendar date, or null for no filter. */
  date: string | null;
  onChange: (date: string | null) => void;
}

export function DateFilterChip({ date, onChange }: DateFilterChipProps): ReactElement {
  const { DatePicker } = useServices();
  const [picker, setPicker] = useState<'strip' | 'calendar' | null>(null);
  const today = getLocalDate();

  function selectDate(selectedDate: string | null): void {
    setPicker(null);
    onChange(selectedDate);
  }

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={date ? formatDay(date) : t('clubs.dateFilter.label')}
        isSelected={date !== null}
        onPress={() => setPicker('strip')}
      />
      {picker && (
        <Sheet title={t('clubs.dateFilter.title')} onClose={() => setPicker(null)}>
          <DayStrip date={date} onChange={selectDate} />
          {picker === 'calendar' ? (
            <DatePicker
              value={date ?? today}
              minimumDate={today}
              maximumDate={addDays(today, MAX_DAYS_AHEAD)}
              onSelect={selectDate}
              onDismiss={() => setPicker('strip')}
            />
          ) : (
            <Button
              variant="secondary"
              icon="calendar-outline"
              label={t('clubs.dateFilter.openCalendar')}
              onPress={() => setPicker('calendar')}
            />
          )}
          {date && (
            <Button
              variant="plain"
              label={t('clubs.dateFilter.clear')}
              onPress={() => selectDate(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

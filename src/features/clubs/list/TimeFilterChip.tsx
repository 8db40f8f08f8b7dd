import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Chip, ScrollRow } from '@/components/Chip';
import { Column } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { formatMinutes } from '@/utils/time';

import { DEFAULT_DURATION_MIN, DurationControl } from '../DurationControl';
import { formatWindow, isSameWindow, WHOLE_DAY, WINDOW_PRESETS } from '../timeWindow';
import { TimeWindowField } from '../TimeWindowField';
import { hasTimeFilter, NO_TIME_FILTER, type TimeFilter } from './filters';

interface TimeFilterProps {
  filter: TimeFilter;
  onChange: (filter: TimeFilter) => void;
}

function TimeFilterSheet({
  filter,
  onChange,
  onClose,
}: TimeFilterProps & { onClose: () => void }): ReactElement {
  const [window, setWindow] = useState(filter.window);
  const [durationMin, setDurationMin] = useState(filter.durationMin);

  function applyFilter(newFilter: TimeFilter): void {
    onChange(newFilter);
    onClose();
  }

  const footer = (
    <>
      <Button
        label={t('clubs.timeFilter.apply')}
        onPress={() => applyFilter({ window, durationMin })}
      />
      {hasTimeFilter(filter) && (
        <Button
          variant="plain"
          label={formatWindow(WHOLE_DAY)}
          onPress={() => applyFilter(NO_TIME_FILTER)}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('clubs.timeFilter.title')} onClose={onClose} footer={footer}>
      <ScrollRow>
        {WINDOW_PRESETS.map((preset) => (
          <Chip
            key={preset.name}
            label={formatWindow(preset.window)}
            isSelected={isSameWindow(preset.window, window)}
            onPress={() => setWindow(preset.window)}
          />
        ))}
      </ScrollRow>
      <TimeWindowField value={window} onChange={setWindow} />
      <Column gap="xs">
        <Text variant="label">{t('clubs.timeFilter.duration')}</Text>
        <DurationControl value={durationMin} onChange={setDurationMin} />
      </Column>
    </Sheet>
  );
}

export function TimeFilterChip({ filter, onChange }: TimeFilterProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = joinDetails(
    !isSameWindow(filter.window, WHOLE_DAY) && formatWindow(filter.window),
    filter.durationMin !== DEFAULT_DURATION_MIN && formatMinutes(filter.durationMin),
  );
  return (
    <>
      <Chip
        icon="time-outline"
        label={label || t('clubs.timeFilter.label')}
        isSelected={hasTimeFilter(filter)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeFilterSheet
          filter={filter}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

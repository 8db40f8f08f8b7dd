import type { ReactElement } from 'react';

import { Column } from '@/components/Layout';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import { formatWindowBound, type TimeWindow, WHOLE_DAY, WINDOW_STEP_MIN } from './timeWindow';

interface TimeStepperProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (minuteOfDay: number) => void;
}

function TimeStepper({ label, value, minimum, maximum, onChange }: TimeStepperProps): ReactElement {
  return (
    <Stepper
      decrement={{
        label: t('clubs.timeFilter.earlier', { field: label }),
        isDisabled: value <= minimum,
        onPress: () => onChange(Math.max(value - WINDOW_STEP_MIN, minimum)),
      }}
      increment={{
        label: t('clubs.timeFilter.later', { field: label }),
        isDisabled: value >= maximum,
        onPress: () => onChange(Math.min(value + WINDOW_STEP_MIN, maximum)),
      }}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="heading">{formatWindowBound(value)}</Text>
    </Stepper>
  );
}

interface TimeWindowFieldProps {
  value: TimeWindow;
  onChange: (window: TimeWindow) => void;
  bounds?: TimeWindow;
}

export function TimeWindowField({
  value,
  onChange,
  bounds = WHOLE_DAY,
}: TimeWindowFieldProps): ReactElement {
  return (
    <Column gap="sm">
      <TimeStepper
        label={t('clubs.timeFilter.from')}
        value={value.fromMin}
        minimum={bounds.fromMin}
        maximum={value.toMin - WINDOW_STEP_MIN}
        onChange={(fromMin) => onChange({ ...value, fromMin })}
      />
      <TimeStepper
        label={t('clubs.timeFilter.to')}
        value={value.toMin}
        minimum={value.fromMin + WINDOW_STEP_MIN}
        maximum={bounds.toMin}
        onChange={(toMin) => onChange({ ...value, toMin })}
      />
    </Column>
  );
}

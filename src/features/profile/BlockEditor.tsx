import type { ReactElement } from 'react';

import type { AvailabilityBlock } from '@/api/generated';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Layout';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { clampValue } from '@/utils/numbers';
import { formatMinuteOfDay } from '@/utils/time';

import { getDurationMin, MINUTES_PER_DAY } from './availability';
import { WeekdayRow } from './WeekdayRow';

const STEP_MIN = 30;

interface BlockEditorProps {
  block: AvailabilityBlock;
  onChange: (block: AvailabilityBlock) => void;
}

function TimeValue({ label, minuteOfDay }: { label: string; minuteOfDay: number }): ReactElement {
  return (
    <>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="title">{formatMinuteOfDay(minuteOfDay)}</Text>
    </>
  );
}

export function BlockEditor({ block, onChange }: BlockEditorProps): ReactElement {
  const durationMin = getDurationMin(block);
  const isOvernight = block.startMin + durationMin > MINUTES_PER_DAY;

  function setHours(startMin: number, requestedDurationMin: number): void {
    const validDurationMin = clampValue(requestedDurationMin, STEP_MIN, MINUTES_PER_DAY);
    onChange({ ...block, startMin, endMin: startMin + validDurationMin });
  }

  function moveStart(offsetMin: number): void {
    const startMin = (block.startMin + offsetMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    setHours(startMin, durationMin - offsetMin);
  }

  function moveEnd(offsetMin: number): void {
    setHours(block.startMin, durationMin + offsetMin);
  }

  return (
    <>
      <WeekdayRow
        role="radio"
        getCoverage={(weekday) => (weekday === block.weekday ? 'full' : 'none')}
        onPress={(weekday) => onChange({ ...block, weekday })}
      />
      <Card>
        <Stepper
          decrement={{ label: t('profile.startEarlier'), onPress: () => moveStart(-STEP_MIN) }}
          increment={{ label: t('profile.startLater'), onPress: () => moveStart(STEP_MIN) }}
        >
          <TimeValue label={t('profile.from')} minuteOfDay={block.startMin} />
        </Stepper>
        <Divider />
        <Stepper
          decrement={{
            label: t('profile.endEarlier'),
            isDisabled: durationMin <= STEP_MIN,
            onPress: () => moveEnd(-STEP_MIN),
          }}
          increment={{
            label: t('profile.endLater'),
            isDisabled: durationMin >= MINUTES_PER_DAY,
            onPress: () => moveEnd(STEP_MIN),
          }}
        >
          <TimeValue
            label={t(isOvernight ? 'profile.untilNextDay' : 'profile.until')}
            minuteOfDay={block.endMin}
          />
        </Stepper>
      </Card>
    </>
  );
}

import type { ReactElement } from 'react';

import type { SlotDuration } from '@/api/generated';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatMinutes } from '@/utils/time';

const DURATIONS_MIN: readonly SlotDuration[] = [60, 90, 120];
export const DEFAULT_DURATION_MIN: SlotDuration = 90;

interface DurationControlProps {
  value: SlotDuration;
  onChange: (durationMin: SlotDuration) => void;
}

export function DurationControl(props: DurationControlProps): ReactElement {
  const options = DURATIONS_MIN.map((value) => ({ value, label: formatMinutes(value) }));
  return <SegmentedControl options={options} {...props} />;
}

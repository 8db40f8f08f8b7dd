import type { ReactElement } from 'react';

import { formatDate } from '@/utils/time';

import { SectionHeader } from './SectionHeader';

interface MonthHeaderProps {
  time: string;
  /** The time of the preceding list item, if there is one. */
  previousTime?: string;
}

/** Renders nothing unless `time` is the first of its month in the list. */
export function MonthHeader({ time, previousTime }: MonthHeaderProps): ReactElement | null {
  const month = formatDate(time, 'monthYear');
  if (previousTime && formatDate(previousTime, 'monthYear') === month) return null;
  return <SectionHeader title={month} />;
}

import type { ReactElement } from 'react';

import type { ActivityType } from '@/api/generated';
import { Chip, ScrollRow } from '@/components/Chip';
import { DateFilterChip } from '@/components/DateFilterChip';
import { t } from '@/i18n';

const ACTIVITY_TYPES = ['class', 'tournament'] as const;

export interface ActivityFilters {
  type: ActivityType | null;
  date: string | null;
  isOwnLevelOnly: boolean;
}

export const NO_FILTERS: ActivityFilters = { type: null, date: null, isOwnLevelOnly: false };

interface ActivityFilterChipsProps {
  filters: ActivityFilters;
  onChange: (filters: ActivityFilters) => void;
}

export function ActivityFilterChips({ filters, onChange }: ActivityFilterChipsProps): ReactElement {
  return (
    <ScrollRow>
      {ACTIVITY_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`activities.filters.${type}`)}
          isSelected={filters.type === type}
          onPress={() => onChange({ ...filters, type: filters.type === type ? null : type })}
        />
      ))}
      <Chip
        label={t('activities.filters.ownLevel')}
        isSelected={filters.isOwnLevelOnly}
        onPress={() => onChange({ ...filters, isOwnLevelOnly: !filters.isOwnLevelOnly })}
      />
      <DateFilterChip date={filters.date} onChange={(date) => onChange({ ...filters, date })} />
    </ScrollRow>
  );
}

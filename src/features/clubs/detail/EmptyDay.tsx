import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Slot } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';
import { addDays, formatMinutes } from '@/utils/time';

import type { ClubParams } from './useClubParams';

interface EmptyDayProps {
  /** The day's slots of every duration. */
  slots: Slot[];
  params: ClubParams;
  now: number;
}

/** Says why no slot of the selected duration is still to come, and offers the nearest choice. */
export function EmptyDay({ slots, params, now }: EmptyDayProps): ReactElement {
  const upcomingSlot = slots.find((slot) => Date.parse(slot.start) > now);
  if (upcomingSlot) {
    const { durationMin } = upcomingSlot;
    return (
      <EmptyState
        icon="timer"
        title={t('clubs.grid.noDurationTitle', { duration: formatMinutes(params.durationMin) })}
        message={t('clubs.grid.noDurationMessage')}
        action={{
          label: t('clubs.grid.showDuration', { duration: formatMinutes(durationMin) }),
          onPress: () => router.setParams({ durationMin }),
        }}
      />
    );
  }
  const reason = slots.length === 0 ? 'closed' : 'ended';
  return (
    <EmptyState
      icon="moon"
      title={t(`clubs.grid.${reason}Title`)}
      message={t(`clubs.grid.${reason}Message`)}
      action={{
        label: t('clubs.grid.nextDay'),
        onPress: () => router.setParams({ date: addDays(params.date, 1) }),
      }}
    />
  );
}

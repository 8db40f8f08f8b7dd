import type { ReactElement, ReactNode } from 'react';

import type { SlotAlert } from '@/api/generated';
import { DateCard } from '@/components/DateCard';
import { formatWindow } from '@/features/clubs/timeWindow';
import { getLocalized, t } from '@/i18n';
import { isolateName, joinDetails, joinNames } from '@/utils/text';
import { formatDate, formatMinutes } from '@/utils/time';

interface AlertRowProps {
  alert: Omit<SlotAlert, 'id'>;
  trailing?: ReactNode;
}

export function formatAlertClubs({ clubs }: Pick<SlotAlert, 'clubs'>): string {
  return joinNames(clubs.map((club) => isolateName(getLocalized(club, 'name'))));
}

export function AlertRow({ alert, trailing }: AlertRowProps): ReactElement {
  return (
    <DateCard
      date={alert.date}
      title={formatAlertClubs(alert) || t('slotAlerts.noClub')}
      subtitle={joinDetails(
        formatDate(alert.date, 'dayMonth'),
        formatWindow(alert),
        formatMinutes(alert.durationMin),
        alert.court ? getLocalized(alert.court, 'name') : t('slotAlerts.anyCourt'),
      )}
      trailing={trailing}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';

import type { SlotAlert } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';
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
    <ListCard>
      <ListRow
        leading={<DateTile date={alert.date} />}
        title={formatAlertClubs(alert) || t('slotAlerts.noClub')}
        subtitle={joinDetails(
          formatDate(alert.date, 'dayMonth'),
          formatWindow(alert),
          formatMinutes(alert.durationMin),
          alert.court ? getLocalized(alert.court, 'name') : t('slotAlerts.anyCourt'),
        )}
        trailing={trailing}
      />
    </ListCard>
  );
}

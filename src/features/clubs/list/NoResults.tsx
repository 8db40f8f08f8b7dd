import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';

import { clearClubFilters } from './filters';

interface NoResultsProps {
  /** True if clubs match the text and the setting, but none has a free time. */
  hasFullClubs: boolean;
  hasWindowEnded: boolean;
  onCreateAlert: () => void;
}

export function NoResults({
  hasFullClubs,
  hasWindowEnded,
  onCreateAlert,
}: NoResultsProps): ReactElement {
  const clearAction = { label: t('clubs.clearFilters'), onPress: clearClubFilters };
  if (!hasFullClubs) {
    return (
      <EmptyState
        icon="search"
        title={t('clubs.noMatchTitle')}
        message={t('clubs.noMatchMessage')}
        action={clearAction}
      />
    );
  }
  if (hasWindowEnded) {
    return (
      <EmptyState
        icon="time"
        title={t('clubs.timePassedTitle')}
        message={t('clubs.timePassedMessage')}
        action={clearAction}
      />
    );
  }
  return (
    <EmptyState
      icon="notifications"
      title={t('clubs.noTimesTitle')}
      message={t('clubs.noTimesMessage')}
      action={{ label: t('slotAlerts.create'), requiresNetwork: true, onPress: onCreateAlert }}
    >
      <Button variant="plain" {...clearAction} />
    </EmptyState>
  );
}

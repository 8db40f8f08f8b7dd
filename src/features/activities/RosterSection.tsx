import type { ReactElement } from 'react';

import type { ActivityDetail } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { findMutualPartner } from '@/features/tournaments/partners';
import { t } from '@/i18n';

import { RosterRow } from './RosterRow';

export function RosterSection({ activity }: { activity: ActivityDetail }): ReactElement {
  const { players, externalRegistrationCount, heldSeatCount } = activity;
  if (activity.registeredCount === 0) {
    return (
      <EmptyState
        icon="people"
        title={t('activities.roster.emptyTitle')}
        message={t('activities.roster.emptyMessage')}
      />
    );
  }
  return (
    <ListCard>
      {players.map((player) => (
        <RosterRow key={player.id} player={player} partner={findMutualPartner(players, player)} />
      ))}
      {externalRegistrationCount > 0 && (
        <ListRow
          icon="business-outline"
          title={t('activities.roster.external', { count: externalRegistrationCount })}
        />
      )}
      {heldSeatCount > 0 && (
        <ListRow
          icon="time-outline"
          title={t('activities.roster.held', { count: heldSeatCount })}
        />
      )}
    </ListCard>
  );
}

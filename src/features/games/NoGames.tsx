import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';

export interface NoGamesProps {
  onCreate: () => void;
  /** Set while a filter is active. */
  onClearFilters?: () => void;
}

export function NoGames({ onCreate, onClearFilters }: NoGamesProps): ReactElement {
  const createAction: ButtonProps = {
    label: t('games.create'),
    icon: 'add',
    requiresNetwork: true,
    onPress: onCreate,
  };
  if (!onClearFilters) {
    return (
      <EmptyState
        icon="tennisball"
        title={t('games.emptyTitle')}
        message={t('games.emptyMessage')}
        action={createAction}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('games.noResultsTitle')}
      message={t('games.noResultsMessage')}
      action={{ label: t('games.filters.clear'), onPress: onClearFilters }}
    >
      <Button variant="plain" {...createAction} />
    </EmptyState>
  );
}

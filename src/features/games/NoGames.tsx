import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';

export interface NoGamesProps {
  onCreate: () => void;
  /** Set while a filter is active. */
  onClearFilters?: () => void;
}

export function NoGames({ onCreate, onClearFilters }: NoGamesProps): ReactElement {
  return (
    <EmptyState
      icon="tennisball"
      title={t(onClearFilters ? 'games.noResultsTitle' : 'games.emptyTitle')}
      message={t(onClearFilters ? 'games.noResultsMessage' : 'games.emptyMessage')}
      action={{ label: t('games.create'), icon: 'add', requiresNetwork: true, onPress: onCreate }}
    >
      {onClearFilters && (
        <Button variant="plain" label={t('games.filters.clear')} onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}

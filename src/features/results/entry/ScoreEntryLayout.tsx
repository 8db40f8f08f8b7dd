import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { BackButton, Header } from '@/components/Header';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';
import { navigateBack } from '@/utils/navigation';

import { ResultDetail } from '../ResultScreen';
import { ResultSkeleton } from '../ResultSkeleton';

export function ScoreEntryUnavailable({ reason }: { reason: string }): ReactElement {
  return (
    <EmptyState
      icon="trophy"
      title={t('results.unavailableTitle')}
      message={reason}
      action={{ label: t('common.back'), onPress: navigateBack }}
    />
  );
}

interface ScoreEntryLayoutProps<Game> {
  gameQuery: UseQueryResult<Game>;
  /** The game's undisputed result, which is shown instead of the form. */
  resultId?: string | null;
  children: (game: Game) => ReactNode;
}

export function ScoreEntryLayout<Game>({
  gameQuery,
  resultId,
  children,
}: ScoreEntryLayoutProps<Game>): ReactElement {
  if (resultId) return <ResultDetail resultId={resultId} />;
  return (
    <Screen
      header={<Header title={t('results.entryTitle')} start={<BackButton isClose />} />}
      updatedAt={gameQuery.dataUpdatedAt}
    >
      <QueryState query={gameQuery} skeleton={<ResultSkeleton />}>
        {children}
      </QueryState>
    </Screen>
  );
}

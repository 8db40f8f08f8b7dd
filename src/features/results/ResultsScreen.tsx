import type { ReactElement } from 'react';

import type { Result } from '@/api/generated';
import { listResultsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ItemList } from '@/components/ItemList';
import { Column } from '@/components/Layout';
import { MonthHeader } from '@/components/MonthHeader';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';

import { ResultCard } from './ResultCard';

function ResultListItem({ result, previous }: { result: Result; previous?: Result }): ReactElement {
  return (
    <Column gap="md">
      <MonthHeader time={result.playedAt} previousTime={previous?.playedAt} />
      <ResultCard result={result} />
    </Column>
  );
}

export function ResultsScreen(): ReactElement {
  const query = useScreenInfiniteQuery({
    ...listResultsInfiniteOptions(),
    ...CURSOR_PAGINATION,
    select: flattenPages<Result>,
  });
  return (
    <Screen header={<Header title={t('results.listTitle')} />} updatedAt={query.dataUpdatedAt}>
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(results) => (
          <ItemList
            query={query}
            data={results}
            renderItem={({ item, index }) => (
              <ResultListItem result={item} previous={results[index - 1]} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="trophy"
                title={t('results.emptyTitle')}
                message={t('results.emptyMessage')}
                action={{ label: t('stats.findGame'), onPress: () => openTab('/play') }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

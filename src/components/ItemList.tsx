import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import { t } from '@/i18n';

import { Button } from './Button';
import { useContentStyle } from './ScrollContent';
import { ListSkeleton } from './Skeleton';

interface ListQuery {
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

/** A screen's virtualised list, with pull to refresh and, for an infinite query, paging. */
export function ItemList<Item>({
  query,
  ListFooterComponent,
  ...props
}: FlatListProps<Item> & { query: ListQuery }): ReactElement {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage?.();
  }

  let footer = ListFooterComponent;
  if (query.isFetchingNextPage) {
    footer = <ListSkeleton rowCount={1} />;
  } else if (query.isFetchNextPageError) {
    footer = <Button variant="secondary" label={t('common.retry')} onPress={loadNextPage} />;
  }
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      ListFooterComponent={footer}
      {...props}
    />
  );
}

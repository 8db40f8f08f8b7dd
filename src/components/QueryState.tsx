import type { FetchStatus } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';

import { EmptyState } from './EmptyState';
import { SkeletonGroup } from './Skeleton';

function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const action =
    getErrorCode(error) === 'not_found'
      ? { label: t('common.goHome'), onPress: () => openTab('/') }
      : { label: t('common.retry'), onPress: onRetry };
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

interface QueryStateProps<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else its offline, error or loading state. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  // Cached data outlives a failed refresh, unless the user has lost access to it.
  if (query.data !== undefined && getErrorCode(query.error) !== 'not_found') {
    return children(query.data);
  }
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.loadFailed')}
        message={t('common.offlineHint')}
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

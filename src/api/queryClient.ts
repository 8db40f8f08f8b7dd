import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { AppState } from 'react-native';

import type { KeyValueStorage, NetworkMonitor } from '@/services/interfaces';
import { DAY_MS } from '@/utils/time';

import { getErrorStatus, isRefusal } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** Set `isPersisted` to false for large or short-lived data, such as grids and quotes. */
    queryMeta: { isPersisted?: boolean };
    /** The OpenAPI tags of the queries that the mutation changes. The default is every query. */
    mutationMeta: { invalidatedTags?: string[] };
  }
}

const STALE_TIME_MS = 10_000;
const MAX_CACHE_AGE_MS = 21 * DAY_MS;

export function invalidateTags(queryClient: QueryClient, tags: string[]): void {
  for (const tag of tags) void queryClient.invalidateQueries({ queryKey: [{ tags: [tag] }] });
}

export function createQueryClient(network: NetworkMonitor): QueryClient {
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener.remove();
  });
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: MAX_CACHE_AGE_MS,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
      // The default would queue an offline payment and send it when the user no longer expects it.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSettled(_data, error, _variables, _context, { meta }) {
        // A 409 means that the screen showed outdated data.
        if (error && getErrorStatus(error) !== 409) return;
        if (meta?.invalidatedTags) invalidateTags(queryClient, meta.invalidatedTags);
        else void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}

export function createPersistOptions(
  storage: KeyValueStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'reva.queryCache' }),
    maxAge: MAX_CACHE_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default drops a query whose latest refresh failed, which is when its data is needed.
      shouldDehydrateQuery: ({ state, meta }) =>
        meta?.isPersisted !== false &&
        Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS &&
        !isRefusal(state.error),
    },
  };
}

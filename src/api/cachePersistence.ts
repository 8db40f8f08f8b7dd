import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import type { KeyValueStorage } from '@/services/interfaces';

import { getSessionToken } from './client';
import { isRefusal } from './errors';
import { MAX_CACHE_AGE_MS } from './queryClient';

/** Omits each query's errors, because an AxiosError serializes its Authorization header. */
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
}

export function createPersistOptions(
  storage: KeyValueStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'reva.queryCache',
      serialize: serializeCache,
    }),
    maxAge: MAX_CACHE_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // A restored mutation has no mutationFn, so it could never run.
      shouldDehydrateMutation: () => false,
      // The default drops a query whose latest refresh failed, which is when its data is needed.
      shouldDehydrateQuery: ({ state, meta }) =>
        getSessionToken() !== undefined &&
        meta?.isPersisted !== false &&
        Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS &&
        !isRefusal(state.error),
    },
  };
}

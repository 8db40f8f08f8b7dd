import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/services/interfaces';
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
export const MAX_CACHE_AGE_MS = 21 * DAY_MS;

/** For data that is valid only while it is on screen, such as a quote or a signed URL. */
export const UNCACHED_QUERY_OPTIONS = { gcTime: 0, meta: { isPersisted: false } };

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

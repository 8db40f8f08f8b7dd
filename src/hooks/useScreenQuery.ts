import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/**
 * Screens stay mounted in tabs and under other screens. This query neither refetches nor polls
 * while its screen is unfocused, and refetches stale data when the screen regains focus.
 */
export function useScreenQuery<Response, QueryError, Key extends QueryKey, Data = Response>(
  options: UseQueryOptions<Response, QueryError, Data, Key>,
): UseQueryResult<NoInfer<Data>, QueryError> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

/** Like `useScreenQuery`, for a paginated list. */
export function useScreenInfiniteQuery<Page, QueryError, Key extends QueryKey, PageParam, Data>(
  options: UseInfiniteQueryOptions<Page, QueryError, Data, Key, PageParam>,
): UseInfiniteQueryResult<Data, QueryError> {
  return useInfiniteQuery({ ...options, subscribed: useIsFocused() });
}

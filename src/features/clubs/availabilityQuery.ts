import { MINUTE_MS } from '@/utils/time';

/** Grids and search results are large and soon outdated, so they stay in memory only. */
export const AVAILABILITY_QUERY_OPTIONS = { gcTime: 30 * MINUTE_MS, meta: { isPersisted: false } };

import type { InfiniteData } from '@tanstack/react-query';

/** Spread after a generated `…InfiniteOptions()` to follow the API's `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: {},
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

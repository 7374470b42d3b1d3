import type { InfiniteData } from '@tanstack/react-query';

type Page<Item> = { items: Item[]; nextCursor: string | null };

export async function unwrapData<Data>(request: Promise<{ data: Data }>): Promise<Data> {
  return (await request).data;
}

/** Spread into `useInfiniteQuery` for any `{items, nextCursor}` route. */
export const PAGED_QUERY_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined => page.nextCursor ?? undefined,
};

export function getPageItems<Item>(data: InfiniteData<Page<Item>, unknown> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

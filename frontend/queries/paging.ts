import { MAX_PAGE_SIZE, type Page, type Paging } from '@gym/domain/contracts/common';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';
import type { Loadable } from '@/utils/loadable';

type PageReader<Item> = (paging: Paging) => Promise<Page<Item>>;

const SCROLL_PAGE_SIZE = 20;

function nextPage({ page, pageSize, total }: Page<unknown>): number | undefined {
  return page * pageSize < total ? page + 1 : undefined;
}

function itemsOf<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export async function everyPage<Item>(readPage: PageReader<Item>): Promise<Item[]> {
  const items: Item[] = [];
  for (let page: number | undefined = 1; page;) {
    const answer: Page<Item> = await readPage({ page, pageSize: MAX_PAGE_SIZE });
    items.push(...answer.items);
    page = nextPage(answer);
  }
  return items;
}

export interface Feed<Item> extends Loadable<Item[]> {
  loadMore?: () => void;
  loadingMore?: boolean;
}

/** A list that grows as it is scrolled. */
export function useFeed<Item>(
  queryKey: QueryKey,
  readPage: PageReader<Item>,
  meta?: QueryMeta,
): Feed<Item> {
  const { data, error, fetchStatus, refetch, fetchNextPage, hasNextPage, isFetchingNextPage } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => readPage({ page: pageParam, pageSize: SCROLL_PAGE_SIZE }),
      initialPageParam: 1,
      getNextPageParam: nextPage,
      select: itemsOf<Item>,
      meta,
    });
  return {
    data,
    error,
    fetchStatus,
    refetch,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
    loadingMore: isFetchingNextPage,
  };
}

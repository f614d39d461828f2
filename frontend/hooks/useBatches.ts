import { useMemo, useState } from 'react';
import type { Feed } from '@/queries/paging';
import type { Loadable } from '@/utils/loadable';

const BATCH = 60;

/**
 * Hands a long list over as it is scrolled, because FlashList lays out every row it is given.
 * A new `search` starts again from one batch; a refresh of the same one keeps the reader's place.
 */
export function useBatches<Item>(all: Loadable<Item[]>, search: string): Feed<Item> {
  const [grown, setGrown] = useState({ search, count: BATCH });
  const count = grown.search === search ? grown.count : BATCH;
  const data = useMemo(() => all.data?.slice(0, count), [all.data, count]);
  const hasMore = count < (all.data?.length ?? 0);
  return {
    ...all,
    data,
    loadMore: hasMore ? () => setGrown({ search, count: count + BATCH }) : undefined,
  };
}

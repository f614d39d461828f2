import { newsApi, type NewsItem, type NewsPost } from '@gym/domain/contracts/news';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { callerFor } from '@/services/api';
import type { Loadable } from '@/utils/loadable';
import { useFeed, type Feed } from './paging';

const call = callerFor(newsApi);

export const NEWS = ['news'];

export function useNews(): Feed<NewsItem> {
  return useFeed(NEWS, (query) => call('GET /news', { query }), { offline: true });
}

/** The list holds whole items, so one that was listed opens at once, and offline. */
export function useNewsItem(id: string): Loadable<NewsItem> {
  const news = useNews();
  const listed = news.data?.find((item) => item.id === id);
  const single = useQuery({
    queryKey: [...NEWS, id],
    queryFn: () => call('GET /news/:id', { params: { id } }),
    enabled: !listed,
  });
  return listed ? { ...news, data: listed } : single;
}

export function usePostNews(): UseMutationResult<NewsItem, Error, z.input<typeof NewsPost>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => call('POST /news', { body }),
    onSuccess: () => void client.invalidateQueries({ queryKey: NEWS }),
    meta: { formShowsError: true },
  });
}

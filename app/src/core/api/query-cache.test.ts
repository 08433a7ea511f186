import { InfiniteQueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createMemoryDevice } from '../../../../dev/device/memory-device';
import { createQueryCache } from './query-cache';

const queryKey = ['history'];
const FIRST_PAGE_ONLY = { pages: ['page 0'], pageParams: [0] };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function loadThreePages() {
  const device = createMemoryDevice();
  const { queryClient, loaded } = createQueryCache(device);
  await loaded;
  const options = {
    queryKey,
    meta: { keep: true },
    initialPageParam: 0,
    queryFn: async ({ pageParam }: { pageParam: number }) => `page ${pageParam}`,
    getNextPageParam: (_: string, pages: string[]) => pages.length,
  };
  const observer = new InfiniteQueryObserver(queryClient, options);
  const unsubscribe = observer.subscribe(() => {});
  await observer.refetch();
  await observer.fetchNextPage();
  await observer.fetchNextPage();
  const disableObserver = () => observer.setOptions({ ...options, enabled: false });
  return { device, queryClient, unsubscribe, disableObserver };
}

test('an observed list keeps every loaded page', async () => {
  const { queryClient } = await loadThreePages();
  await vi.advanceTimersByTimeAsync(1000);
  expect(queryClient.getQueryData(queryKey)).toMatchObject({ pageParams: [0, 1, 2] });
});

test('an unobserved list keeps only its first page', async () => {
  const { queryClient, unsubscribe } = await loadThreePages();
  unsubscribe();
  expect(queryClient.getQueryData(queryKey)).toEqual(FIRST_PAGE_ONLY);
});

test('a disabled list keeps only its first page', async () => {
  const { queryClient, disableObserver } = await loadThreePages();
  disableObserver();
  expect(queryClient.getQueryData(queryKey)).toEqual(FIRST_PAGE_ONLY);
});

test('an invalidated list is still invalidated after its later pages are dropped', async () => {
  const { queryClient, unsubscribe } = await loadThreePages();
  await queryClient.invalidateQueries({ refetchType: 'none' });
  unsubscribe();
  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

test('only the first page is restored after a restart', async () => {
  const { device } = await loadThreePages();
  await vi.advanceTimersByTimeAsync(1000);
  const restarted = createQueryCache(device);
  await restarted.loaded;
  expect(restarted.queryClient.getQueryData(queryKey)).toEqual(FIRST_PAGE_ONLY);
});

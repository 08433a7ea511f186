import { getMe } from '@sycee/domain/api/auth';
import type { Endpoint, InputOf, RawInput, ReplyOf } from '@sycee/domain/api/endpoint';
import type { SocketEvent } from '@sycee/domain/api/socket';
import {
  type QueryClient,
  type UseQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useReducer } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { useServices } from '../services-context';

export const queryKeyOf = <E extends Endpoint>(endpoint: E, input?: InputOf<E>) => [
  endpoint.path,
  input ?? {},
];

async function invalidatePath(queryClient: QueryClient, path: string): Promise<void> {
  const queryKey = [path];
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ queryKey });
  // React Query awaits a first request instead of restarting it, so its reply may predate the change.
  if (firstLoads.length > 0)
    await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

/** Marks every cached reply of these endpoints as old, and fetches those on screen. */
export const refresh = (queryClient: QueryClient, endpoints: Endpoint[]) =>
  Promise.all(endpoints.map(({ path }) => invalidatePath(queryClient, path)));

interface Keep {
  /** Stored unencrypted across restarts: for balances and prices, never for personal data. */
  keep?: boolean;
}
const keeping = (keep?: boolean) => keep && { meta: { keep }, gcTime: Number.POSITIVE_INFINITY };

export function useApi<E extends Endpoint>(
  endpoint: E,
  input?: InputOf<E>,
  { keep, ...options }: Keep & Omit<UseQueryOptions<ReplyOf<E>>, 'queryKey' | 'queryFn'> = {},
) {
  const { api } = useServices();
  return useQuery<ReplyOf<E>>({
    queryKey: queryKeyOf(endpoint, input),
    queryFn: () => api.call(endpoint, input),
    ...keeping(keep),
    ...options,
  });
}

type ItemOf<E extends Endpoint> = ReplyOf<E> extends { items: (infer Item)[] } ? Item : never;

interface PagesOptions<Item> extends Keep {
  enabled?: boolean;
  /** The polling interval in milliseconds for the loaded items, or false for no polling. */
  getRefetchInterval?(items: Item[]): number | false;
}

/** For an endpoint that replies `pageOf(…)`. `data` is every item loaded so far. */
export function usePages<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { keep, enabled, getRefetchInterval }: PagesOptions<ItemOf<E>> = {},
) {
  const { api } = useServices();
  const pages = useInfiniteQuery({
    queryKey: [...queryKeyOf(endpoint, input), 'pages'],
    initialPageParam: undefined as string | undefined,
    async queryFn({ pageParam: cursor }) {
      const query = { ...(input as RawInput).query, cursor };
      return (await api.call(endpoint, { ...input, query })) as {
        items: ItemOf<E>[];
        next: string | null;
      };
    },
    getNextPageParam: (page) => page.next ?? undefined,
    enabled,
    refetchInterval: ({ state }) =>
      getRefetchInterval?.(state.data?.pages.flatMap((page) => page.items) ?? []),
    ...keeping(keep),
  });
  return {
    data: useMemo(() => pages.data?.pages.flatMap((page) => page.items), [pages.data]),
    error: pages.error,
    refetch: pages.refetch,
    hasMore: pages.hasNextPage,
    loadMore: () => void (pages.hasNextPage && !pages.isFetching && pages.fetchNextPage()),
  };
}

/** A call that changes something. It resolves once the endpoints in `refreshes` show the change. */
export function useAction<E extends Endpoint>(endpoint: E, refreshes: Endpoint[] = []) {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input: InputOf<E>) => api.call(endpoint, input),
    onSuccess: () => refresh(queryClient, refreshes),
  });
}

export const useMe = () => useApi(getMe, undefined, { keep: true, staleTime: 60_000 }).data;

export const useOnline = () => useStore(useServices().connection, ({ online }) => online);

export function useSocketEvent<Data extends z.ZodType>(
  event: SocketEvent<Data>,
  listener: (data: z.output<Data>) => void,
) {
  const { socket } = useServices();
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const subscription = socket.on(event).subscribe((data) => onEvent(data));
    return () => subscription.unsubscribe();
  }, [socket, event]);
}

/** The server's time, redrawn on each tick. */
export function useServerNow(tickMs = 1000): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return useServices().api.serverNow();
}

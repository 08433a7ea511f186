import { SyceeError } from '@sycee/domain/errors';
import { type InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { auditTime, Subject } from 'rxjs';
import type { Device } from '@/device/device';

const STORAGE_KEY = 'query-cache';
const FORMAT_VERSION = '1';
const SAVE_EVERY_MS = 1000;

const isRefusal = (error: Error) => error instanceof SyceeError && error.status !== 500;

const hasSeveralPages = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' &&
  data !== null &&
  'pageParams' in data &&
  Array.isArray(data.pageParams) &&
  data.pageParams.length > 1;

/** A stale infinite query refetches its pages in sequence, and shows nothing new until the last. */
const keepFirstPage = (data: unknown) =>
  hasSeveralPages(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

/** Server data. Queries marked `keep` outlive a restart, so that screens can draw offline. */
export function createQueryCache({ storage }: Device) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: 5000,
        retry: (failures, error) => failures < 2 && !isRefusal(error),
      },
      // Money is never queued offline, and what a form sent is not kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const persister: Persister = {
    persistClient: (client) => storage.set(STORAGE_KEY, JSON.stringify(client)),
    restoreClient: async () => JSON.parse((await storage.get(STORAGE_KEY)) ?? 'null') ?? undefined,
    removeClient: () => storage.remove(STORAGE_KEY),
  };
  const options = { queryClient, persister, buster: FORMAT_VERSION };

  queryClient.getQueryCache().subscribe(({ query }) => {
    const { data } = query.state;
    if (hasSeveralPages(data) && !query.isActive()) query.setState({ data: keepFirstPage(data) });
  });

  const changes = new Subject<void>();
  queryClient.getQueryCache().subscribe((event) => {
    const changed =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (changed && event.query.meta?.keep) changes.next();
  });
  changes.pipe(auditTime(SAVE_EVERY_MS)).subscribe(() =>
    persistQueryClientSave({
      ...options,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.keep) && state.data !== undefined,
        serializeData: keepFirstPage,
      },
    }),
  );

  // An unreadable cache is dropped by the restore, and filled again from the server.
  const loaded = persistQueryClientRestore({
    ...options,
    maxAge: Number.POSITIVE_INFINITY,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Number.POSITIVE_INFINITY } } },
  }).catch(() => {});
  return { queryClient, loaded };
}

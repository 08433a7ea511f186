import { getBalances } from '@sycee/domain/api/ledger';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { queryKeyOf, refresh } from './hooks';

test('a refresh during a query’s first request replaces that request’s reply', async () => {
  const queryClient = new QueryClient();
  let serverValue = 'old';
  const observer = new QueryObserver(queryClient, {
    queryKey: queryKeyOf(getBalances),
    queryFn: async () => serverValue,
  });
  const unsubscribe = observer.subscribe(() => {});

  serverValue = 'new';
  await refresh(queryClient, [getBalances]);

  expect(observer.getCurrentResult().data).toBe('new');
  unsubscribe();
});

import { merchantError } from '@sycee/domain/api/merchant-errors';
import { getStore, type Store } from '@sycee/domain/api/merchant-store';
import type { ReactNode } from 'react';
import { useApi } from '@/core/api/hooks';
import { ScreenLoader } from './ScreenLoader';

interface StoreLoaderProps {
  title: string;
  children(store: Store): ReactNode;
}

/** For screens that need the user's registered store. */
export function StoreLoader({ title, children }: StoreLoaderProps) {
  const { data, error, refetch } = useApi(getStore);
  const source = {
    data: data?.store ?? undefined,
    error: data ? merchantError('store_missing') : error,
    refetch,
  };
  return (
    <ScreenLoader title={title} source={source}>
      {children}
    </ScreenLoader>
  );
}

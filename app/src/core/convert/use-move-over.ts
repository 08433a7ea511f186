import { listPendingDeposits } from '@sycee/domain/api/custody';
import { listTransactions } from '@sycee/domain/api/ledger';
import { getWalletTransaction } from '@sycee/domain/api/wallets';
import { useStore } from 'zustand';
import { useApi, useMe } from '../api/hooks';
import { useServices } from '../services-context';
import { convertStoreOf, type MoveOver } from './convert-store';

/** Kept across restarts, as confirmations can take an hour. */
export function useMoveOver() {
  const store = convertStoreOf(useServices());
  const userId = useMe()?.id;
  const moving = useStore(store, (state) => state.moving);
  return {
    moving: moving?.userId === userId ? moving : null,
    follow: (accountId: string, id: string) =>
      void (userId && store.setState({ moving: { userId, accountId, id } })),
    forget: () => void store.setState({ moving: null }),
  };
}

export type MoveProgress = NonNullable<ReturnType<typeof useMoveProgress>['data']>;

/** The deposit is found by the transfer's current hash, which changes if it is sped up. */
export function useMoveProgress({ accountId, id }: MoveOver) {
  const {
    data: sent,
    error,
    refetch,
  } = useApi(getWalletTransaction, { params: { accountId, id } });
  const asset = sent?.token.asset ?? undefined;
  const pending = useApi(listPendingDeposits).data;
  const activity = useApi(
    listTransactions,
    { query: { tokenId: asset, limit: 200 } },
    { enabled: Boolean(asset) },
  ).data;
  const deposit = pending?.find(({ txHash }) => txHash === sent?.txHash);
  const credited = activity?.items.find(
    ({ type, txHash, status }) =>
      type === 'receive' && txHash === sent?.txHash && status === 'confirmed',
  );

  const since = credited && activity?.items.slice(0, activity.items.indexOf(credited));
  const spent = since?.some(({ direction, tokenId }) => direction === 'out' && tokenId === asset);
  const data = sent && { sent, deposit, credited, spent };
  return { data, error, refetch };
}

import { getWithdrawal, listPendingDeposits, type PendingDeposit } from '@sycee/domain/api/custody';
import { getTransaction, listTransactions, type Transaction } from '@sycee/domain/api/ledger';
import { getWalletTransaction } from '@sycee/domain/api/wallets';
import type { Side } from '@/stores/settings';
import { useApi } from '../api/hooks';

/** A transfer between the user's custodial account and one of their self-custody accounts. */
export interface SideTransfer {
  from: Side;
  accountId: string;
  /** The id of the outgoing transaction, on the side `from`. */
  id: string;
}

export interface SideTransferProgress {
  sent: Transaction;
  assetId: string | null;
  waitsFor: PendingDeposit['waitsFor'];
  confirmations?: Transaction['confirmations'];
  /** Set once the funds can be spent on the other side. */
  arrived?: Transaction;
  /** Whether the asset has left the custodial account since a deposit arrived. */
  isSpent?: boolean;
}

/** The deposit is found by the transfer's current hash, which changes if it is sped up. */
function useDepositProgress({ from, accountId, id }: SideTransfer) {
  const enabled = from === 'self';
  const {
    data: sent,
    error,
    refetch,
  } = useApi(getWalletTransaction, { params: { accountId, id } }, { enabled });
  const assetId = sent?.token.asset ?? null;
  const pendingDeposits = useApi(listPendingDeposits, undefined, { enabled }).data;
  const activity = useApi(
    listTransactions,
    { query: { tokenId: assetId ?? undefined, limit: 200 } },
    { enabled: assetId !== null },
  ).data?.items;

  const deposit = pendingDeposits?.find(({ txHash }) => txHash === sent?.txHash);
  const arrived = activity?.find(
    ({ type, txHash, status }) =>
      type === 'receive' && txHash === sent?.txHash && status === 'confirmed',
  );
  const laterActivity = arrived && activity?.slice(0, activity.indexOf(arrived));
  const data: SideTransferProgress | undefined = sent && {
    sent,
    assetId,
    waitsFor: deposit?.waitsFor ?? 'confirmations',
    confirmations: deposit?.confirmations,
    arrived,
    isSpent: laterActivity?.some(
      ({ direction, tokenId }) => direction === 'out' && tokenId === assetId,
    ),
  };
  return { data, error, refetch };
}

function useWithdrawalProgress({ from, id }: SideTransfer) {
  const enabled = from === 'custodial';
  const { data: sent, error, refetch } = useApi(getTransaction, { params: { id } }, { enabled });
  const withdrawal = useApi(getWithdrawal, { params: { id } }, { enabled }).data;
  const data: SideTransferProgress | undefined = sent && {
    sent,
    assetId: sent.tokenId,
    waitsFor: withdrawal?.status === 'review' ? 'review' : 'confirmations',
    confirmations: sent.confirmations,
    arrived: sent.status === 'confirmed' ? sent : undefined,
  };
  return { data, error, refetch };
}

export function useSideTransfer(transfer: SideTransfer) {
  const deposit = useDepositProgress(transfer);
  const withdrawal = useWithdrawalProgress(transfer);
  return transfer.from === 'self' ? deposit : withdrawal;
}

import { searchCoinAccounts } from '@sycee/domain/api/wallets';
import { useEffect, useState } from 'react';
import { listCandidateSlots } from '@/core/accounts/candidate-slots';
import { useApi } from '@/core/api/hooks';
import { useTask } from '@/core/use-task';
import { useVault } from '@/core/vault/vault';
import type { Wallet } from '@/core/vault/vault-file';
import { useAddAccounts } from '../../Accounts/hooks/use-add-accounts';

/** The server's search of an imported phrase's candidate accounts for Bitcoin and Litecoin. */
export function useCoinSearch({ id: walletId, accounts, candidates }: Wallet) {
  const vault = useVault();
  const addAccounts = useAddAccounts();
  const saving = useTask();
  const [excludedIndexes, setExcludedIndexes] = useState<number[]>([]);
  const { data, error, refetch } = useApi(searchCoinAccounts, {
    body: { accounts: candidates.map(({ coins }) => ({ coins })) },
  });

  const addedSlots = accounts.map(({ slot }) => slot);
  const hasEnded = data?.searching === false;
  const found = candidates
    .map(({ slot }, position) => ({ slot, holdings: data?.accounts[position]?.holdings ?? [] }))
    .filter(({ holdings }) => holdings.length > 0)
    .filter(({ slot }) => !addedSlots.some(({ index }) => index === slot.index));
  const selectedSlots = found
    .map(({ slot }) => slot)
    .filter(({ index }) => !excludedIndexes.includes(index));

  const foundNothing = hasEnded && found.length === 0;
  useEffect(() => {
    // If the write fails, the next start reads the same result and tries again.
    if (foundNothing) vault.clearCandidates(walletId).catch(() => {});
  }, [foundNothing, vault, walletId]);

  function addSelected() {
    const nextIndex = Math.max(...candidates.map(({ slot }) => slot.index)) + 1;
    return addAccounts(selectedSlots, (open, added) =>
      open.addAccounts(walletId, added, listCandidateSlots(addedSlots, nextIndex)),
    );
  }

  return {
    hasEnded,
    error,
    found,
    selectedSlots,
    saving,
    retry: refetch,
    setSelected: (index: number, isSelected: boolean) =>
      setExcludedIndexes(
        isSelected
          ? excludedIndexes.filter((other) => other !== index)
          : [...excludedIndexes, index],
      ),
    addSelected: () => saving.run(addSelected),
    discardResult: () => saving.run(() => vault.clearCandidates(walletId)),
  };
}

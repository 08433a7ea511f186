import {
  getReplacementFacts,
  getWalletTransaction,
  type WalletTransaction,
} from '@sycee/domain/api/wallets';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { emptyCall } from '@sycee/domain/evm/calls';
import { planEvmCall } from '@sycee/domain/evm/plan';
import { useMutation } from '@tanstack/react-query';
import { useAccounts } from '@/core/accounts/use-accounts';
import { refresh, useApi } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { type Plan, planReplacement } from '@/core/wallet/send-plan';
import { useChains } from '@/core/wallet/use-chains';
import { useSignAndSend } from '@/core/wallet/use-sign-and-send';

export type Remedy = 'speedUp' | 'cancelSend' | 'unblock';

export interface RemedyRequest {
  remedy: Remedy;
  transaction: WalletTransaction;
  accountId: string;
  onClose(): void;
}

/** The ways out for a send that is stuck. */
export function useRemedy({
  remedy,
  transaction: { id, pending, chain: chainKey },
  accountId,
  onClose,
}: RemedyRequest) {
  const { queryClient } = useServices();
  const signer = useSignAndSend();
  const chain = useChains()?.find(({ key }) => key === chainKey);
  const keys = useAccounts().find((account) => account.id === accountId)?.keys;
  const {
    data: facts,
    error,
    refetch,
  } = useApi(getReplacementFacts, { params: { accountId, id } }, { gcTime: 0 });
  const action = remedy === 'cancelSend' || pending?.cancelling ? 'cancel' : 'speedUp';

  const plan = orRefusal(() => {
    if (!facts || !chain || !keys || !pending) return undefined;
    if (remedy !== 'unblock')
      return planReplacement({ chain, keys, facts, speed: 'fast' }, pending, action);
    if (chain.family !== 'evm' || facts.family !== 'evm' || pending.missingNonce === null)
      return undefined;
    const inTheGap = { ...facts, nonce: pending.missingNonce };
    return planEvmCall({
      chain,
      from: keys.evm,
      facts: inTheGap,
      speed: 'fast',
      call: emptyCall(keys.evm),
    });
  });

  const sending = useMutation({
    mutationFn: (order: { plan: Plan; summary: string }) =>
      signer.send({
        ...order,
        accountId,
        chain: chainKey,
        replaces: remedy === 'unblock' ? undefined : { id, action },
      }),
    async onSuccess(sent) {
      if (!sent) return;
      await refresh(queryClient, [getWalletTransaction]);
      onClose();
    },
  });
  const source =
    plan instanceof SyceeError
      ? { data: undefined, error: plan, refetch }
      : { data: plan && chain && { plan, chain }, error, refetch };
  return { source, sending };
}

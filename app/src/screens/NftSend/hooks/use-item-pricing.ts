import { nftError } from '@sycee/domain/api/nfts';
import { getCallFacts } from '@sycee/domain/api/wallets';
import { hasCode, orRefusal, SyceeError } from '@sycee/domain/errors';
import { itemTransferCall } from '@sycee/domain/evm/calls';
import type { EvmFacts, Speed } from '@sycee/domain/evm/facts';
import { planEvmCall } from '@sycee/domain/evm/plan';
import { itemOf } from '@sycee/domain/money/item-asset';
import { toDecimal } from '@sycee/domain/money/units';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { queryKeyOf, useApi } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { isOutdated } from '@/core/wallet/send-plan';
import { useSignAndSend } from '@/core/wallet/use-sign-and-send';
import { listFeeNotes, REPRICE_EVERY_MS } from '@/screens/Send/hooks/use-own-pricing';
import type { Intent, Offer, Pricing } from '@/screens/Send/offer';

/** Prices a self-custody `safeTransferFrom`. The device encodes the call; the server dry-runs it. */
export function useItemPricing({ position, rail, address }: Intent, speed: Speed): Pricing {
  const { api, queryClient } = useServices();
  const { id: accountId, keys } = useActiveAccount();
  const signer = useSignAndSend();
  const chain = rail?.chain;
  const item = position && itemOf(position.tokenId);
  const call =
    item && address ? itemTransferCall(item.contract, keys.evm, address, item.itemId) : undefined;
  const input = {
    params: { accountId },
    body: { chain: chain?.key ?? '', to: call?.to ?? '', data: call?.data ?? '0x', value: '0' },
  };
  const { data: facts, error } = useApi(getCallFacts, input, {
    enabled: call !== undefined,
    gcTime: 0,
    refetchInterval: REPRICE_EVERY_MS,
  });
  if (!call || chain?.family !== 'evm') return { loading: false };
  // The revert reason is not shown: a spam contract controls its text.
  if (hasCode(error, 'would_revert')) {
    return { loading: false, amountError: nftError('nft_transfer_reverts') };
  }
  if (!facts) return { loading: !error, amountError: error };

  const createPlan = (callFacts: EvmFacts) =>
    planEvmCall({ chain, from: keys.evm, facts: callFacts, speed, call });
  const plan = orRefusal(() => createPlan(facts));
  if (plan instanceof SyceeError) return { loading: false, amountError: plan };

  const offer: Offer = {
    amount: '1',
    balanceAfter: '0',
    fee: { ...chain.coin, amount: toDecimal(plan.fee, chain.coin.decimals) },
    feeNotes: listFeeNotes(plan, chain.coin.decimals),
    seconds: plan.seconds,
    async send(summary) {
      if (!signer.isUnanswered()) {
        const latestFacts = await api.call(getCallFacts, input);
        if (isOutdated(plan, createPlan(latestFacts))) {
          queryClient.setQueryData(queryKeyOf(getCallFacts, input), latestFacts);
          return 'outdated';
        }
      }
      const transaction = await signer.send({ accountId, chain: chain.key, plan, summary });
      return transaction && { id: transaction.id, accountId };
    },
  };
  return { loading: false, offer };
}

import { getSendFacts, type SendFacts } from '@sycee/domain/api/wallets';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import type { Speed } from '@sycee/domain/evm/facts';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { greatest, toDecimal } from '@sycee/domain/money/units';
import { useCallback, useMemo } from 'react';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { queryKeyOf, useApi } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { useDebounced } from '@/core/use-debounced';
import { isOutdated, type Plan, planSend } from '@/core/wallet/send-plan';
import { useSignAndSend } from '@/core/wallet/use-sign-and-send';
import type { Intent, Offer, Pricing } from '../offer';

export const REPRICE_EVERY_MS = 15_000;

export function listFeeNotes(plan: Plan, decimals: number): Offer['feeNotes'] {
  const costs = plan.family === 'tron' ? plan.costs : undefined;
  const parts = {
    ...costs,
    feeAtMost: plan.family !== 'utxo' && plan.maxFee > plan.fee ? plan.maxFee : 0n,
  };
  return (['bandwidth', 'energy', 'activation', 'feeAtMost'] as const).flatMap((label) =>
    parts[label] ? [{ label, amount: toDecimal(parts[label], decimals) }] : [],
  );
}

/** A self-custody send: the server gives the facts, and the plan is made and signed here. */
export function useOwnPricing(
  { position, rail, address, amount, max }: Intent,
  speed: Speed,
): Pricing {
  const { api, queryClient } = useServices();
  const { id: accountId, keys } = useActiveAccount();
  const signer = useSignAndSend();
  const token = position?.token;
  const chain = rail?.chain;
  const wanted = token && amount ? (max ? 'max' : parseAmount(amount, token.decimals)) : undefined;
  const settled = useDebounced(wanted) === wanted;
  const complete = Boolean(token && address && wanted);

  const body = {
    chain: chain?.key ?? '',
    contract: token?.contract ?? null,
    to: address ?? '',
    amount: String(wanted),
  };
  const input = { params: { accountId }, body };
  const facts = useApi(getSendFacts, input, {
    enabled: complete && settled,
    gcTime: 0,
    refetchInterval: REPRICE_EVERY_MS,
  });
  const planFrom = useCallback(
    (known: SendFacts | undefined) =>
      known && chain && token && address && wanted
        ? planSend({ chain, keys, facts: known, speed }, token, address, wanted)
        : undefined,
    [chain, keys, speed, token, address, wanted],
  );
  const plan = useMemo(() => orRefusal(() => planFrom(facts.data)), [planFrom, facts.data]);

  if (plan instanceof SyceeError) return { loading: false, amountError: plan };
  if (!plan || !position || !token || !chain)
    return { loading: complete && !facts.error, amountError: facts.error };

  const spent = plan.amount + (token.contract ? 0n : plan.fee);
  const offer: Offer = {
    amount: toDecimal(plan.amount, token.decimals),
    fee: { ...chain.coin, amount: toDecimal(plan.fee, chain.coin.decimals) },
    feeNotes: listFeeNotes(plan, chain.coin.decimals),
    seconds: plan.seconds,
    balanceAfter: toDecimal(
      greatest(0n, parseAmount(position.amount, token.decimals) - spent),
      token.decimals,
    ),
    async send(summary) {
      if (!signer.isUnanswered()) {
        const latest = await api.call(getSendFacts, input);
        if (isOutdated(plan, planFrom(latest) ?? plan)) {
          queryClient.setQueryData(queryKeyOf(getSendFacts, input), latest);
          return 'outdated';
        }
      }
      const sent = await signer.send({ accountId, chain: chain.key, plan, summary });
      return sent && { id: sent.id, accountId };
    },
  };
  return { loading: false, offer };
}

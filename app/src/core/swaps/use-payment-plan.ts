import type { SwapTermsView } from '@sycee/domain/api/swaps';
import { getSendFacts } from '@sycee/domain/api/wallets';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import { SECOND } from '@sycee/domain/time';
import { useMemo } from 'react';
import { useActiveAccount } from '../accounts/use-accounts';
import { useApi } from '../api/hooks';
import { type Plan, planSend } from '../wallet/send-plan';
import { useNetworks, usePositions } from '../wallet/use-positions';
import { findNetwork } from './routes';

const REFETCH_MS = 15 * SECOND;

export interface PlannedPayment {
  accountId: string;
  chain: string;
  plan: Plan;
  /** The terms to confirm. The input symbol is that of the token in `plan`, not the server's. */
  terms: SwapTermsView;
  fee: { asset: string; symbol: string; amount: string };
}

/** Plans the first leg of an on-chain swap: `amountIn` from the active account to the deposit address. */
export function usePaymentPlan(terms: SwapTermsView | undefined): {
  payment?: PlannedPayment;
  error?: Error | null;
} {
  const { id: accountId, keys } = useActiveAccount();
  const networks = useNetworks().data ?? [];
  const position = usePositions('self').data?.find((candidate) => {
    const network = findNetwork(candidate, networks);
    return network && network.chain === terms?.from.chain && network.asset === terms.from.asset;
  });
  const token = position?.token;
  const chain = position?.rails[0]?.chain;
  const to = terms?.addresses?.deposit;
  const amount = token && terms && parseAmount(terms.amountIn, token.decimals);

  const input =
    token && to
      ? {
          params: { accountId },
          body: { chain: token.chain, contract: token.contract, to, amount: String(amount) },
        }
      : undefined;
  const { data: facts, error } = useApi(getSendFacts, input, {
    enabled: input !== undefined,
    gcTime: 0,
    refetchInterval: REFETCH_MS,
  });
  const plan = useMemo(() => {
    if (!facts || !chain || !token || !to || !amount) return undefined;
    return orRefusal(() => planSend({ chain, keys, facts, speed: 'normal' }, token, to, amount));
  }, [facts, chain, keys, token, to, amount]);

  if (plan instanceof SyceeError) return { error: plan };
  if (!plan || !chain || !token || !terms || error) return { error };
  const fee = { ...chain.coin, amount: toDecimal(plan.fee, chain.coin.decimals) };
  const from = { ...terms.from, symbol: token.symbol };
  return { payment: { accountId, chain: chain.key, plan, fee, terms: { ...terms, from } } };
}

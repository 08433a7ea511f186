import { DEFAULT_SLIPPAGE_BPS } from '@sycee/domain/dex/slippage';
import { useState } from 'react';
import { useDexQuote } from '@/core/dex/use-dex-quote';
import type { Side } from '@/stores/settings';
import { usePairSelection } from './use-pair-selection';
import { type SwapDraft, useReserveSwap } from './use-reserve-swap';
import { useSwapAmount } from './use-swap-amount';

function toDexRequest({ pair, amountIn, slippageBps }: SwapDraft) {
  const from = pair?.from.token;
  const to = pair?.to.token;
  if (pair?.route.kind !== 'dex' || !from || !to || !amountIn) return undefined;
  return { from, to, amount: amountIn, slippageBps };
}

export function useSwap(side: Side) {
  const selection = usePairSelection(side);
  const amount = useSwapAmount(selection.pair);
  const [slippageBps, setSlippageBps] = useState(DEFAULT_SLIPPAGE_BPS);
  const draft = { pair: selection.pair, amountIn: amount.units, slippageBps };
  const dex = useDexQuote(toDexRequest(draft));
  const reserves = useReserveSwap(draft);
  const error = amount.error ?? dex.error ?? dex.trade?.fundsError ?? reserves.error;
  return { selection, amount, slippageBps, setSlippageBps, dex, reserves, error };
}

export type SwapModel = ReturnType<typeof useSwap>;

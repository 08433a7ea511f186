import { type DexPair, getTradeTokens, listDexPairs } from '@sycee/domain/dex/pairs';
import { useChains } from '@/core/wallet/use-chains';
import { usePortfolio } from '@/core/wallet/use-positions';
import type { OrderDraft, TradePair } from '../venue';

/** Selects `draft.chain`, or else the chain with the largest balance of the asset paid. */
export function useDexPair({ base, quote }: TradePair, draft: OrderDraft) {
  const chains = useChains();
  const holdings = usePortfolio().data?.holdings ?? [];
  const options = listDexPairs(chains ?? [], base.id, quote.id);

  function getPaidBalance(option: DexPair): number {
    const { from } = getTradeTokens(option, draft.side);
    return Number(holdings.find(({ token }) => token.id === from.id)?.amount ?? 0);
  }
  const maxBalance = Math.max(...options.map(getPaidBalance));
  const dexPair =
    options.find(({ chain }) => chain.key === draft.chain) ??
    options.find((option) => getPaidBalance(option) === maxBalance);
  return {
    dexPair,
    chains: options.map(({ chain }) => chain),
    isOffered: chains && options.length > 0,
  };
}

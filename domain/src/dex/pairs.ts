import type { Chain, EvmChain } from '../chains/chain';
import type { Token } from '../tokens/token';
import { verifiedOn } from '../tokens/verified';
import { hasDex } from './contracts';

export type TradeSide = 'buy' | 'sell';

export interface DexPair {
  chain: EvmChain;
  base: Token;
  quote: Token;
}

/** One pair for each chain that has a DEX and both assets. */
export const listDexPairs = (chains: Chain[], baseAsset: string, quoteAsset: string): DexPair[] =>
  chains.filter(hasDex).flatMap((chain) => {
    const [base, quote] = [baseAsset, quoteAsset].map((id) =>
      verifiedOn(chain).find(({ asset }) => asset === id),
    );
    return base && quote && baseAsset !== quoteAsset ? [{ chain, base, quote }] : [];
  });

export const getTradeTokens = ({ base, quote }: DexPair, side: TradeSide) =>
  side === 'buy' ? { from: quote, to: base } : { from: base, to: quote };

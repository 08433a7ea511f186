import type { TradePair } from '../venue';

export const DexOpenOrders = (_props: { pair: TradePair }) => null;

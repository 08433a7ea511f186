import { DexOrderList } from '@/components/dex/DexOrderList';
import type { TradePair } from '../venue';

export const DexOpenOrders = ({ pair }: { pair: TradePair }) => (
  <DexOrderList state="open" asset={pair.base.id} />
);

import { getNft } from '@sycee/domain/api/nfts';
import type { TradedAsset } from '@sycee/domain/api/otc';
import { itemOf } from '@sycee/domain/money/item-asset';
import { MINUTE } from '@sycee/domain/time';
import { useApi } from '../api/hooks';
import { formatExact } from '../format/numbers';

/** Display data for a coin or an NFT. `item` and `nft` are set only for an NFT. */
export function useTradedAsset({ id, symbol }: Pick<TradedAsset, 'id' | 'symbol'>) {
  const item = itemOf(id);
  const { data: nft } = useApi(
    getNft,
    { params: { asset: id }, query: {} },
    { enabled: item !== null, staleTime: MINUTE },
  );
  const name = nft && !nft.spam ? nft.name : symbol;
  const formatQuantity = (amount: string) => (item ? name : `${formatExact(amount)} ${symbol}`);
  return { item, nft, name, formatQuantity };
}
